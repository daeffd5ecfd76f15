import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface SelectProps<Value extends string | number> extends FieldFrameProps {
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
  /** A choice is being saved: `value` is still the old one, and no other can be made. */
  busy?: boolean;
}

/** What a select looks like. Each platform lays its own control over it, as `children`. */
export function SelectFace<Value extends string | number>(
  props: SelectProps<Value> & { focused?: boolean; children: ReactNode },
): ReactNode {
  const { value, options, busy, children, ...frame } = props;
  return (
    <FieldFrame {...frame}>
      <View aria-hidden style={styles.face}>
        <AppText kind="input" numberOfLines={1} style={styles.value}>
          {options.find((option) => option.value === value)?.label}
        </AppText>
        {busy ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="chevron-down" color="supporting" size={sizes.smallIcon} />
        )}
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  value: { flex: 1, textAlign: 'left' },
});
