import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import { AppText } from '../AppText';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK = { true: colors.primary, false: colors.supporting };
// Only the web's switch has this, and it is green without it.
const WEB_THUMB = { activeThumbColor: colors.card };

export function Toggle({ label, value, onChange }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <AppText aria-hidden onPress={() => onChange(!value)} style={styles.label}>
        {label}
      </AppText>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={TRACK}
        thumbColor={colors.card}
        {...WEB_THUMB}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1, paddingVertical: space.md },
});
