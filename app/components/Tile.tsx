import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { useScreenSize } from '../hooks/useScreenSize';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  title: string;
  note: string;
  count?: number;
  /** See `Tappable`. */
  eager?: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function Tile({ icon, title, note, count, eager, onPress, disabled }: Props): ReactNode {
  const { short, largeText } = useScreenSize();
  return (
    <Tappable
      eager={eager}
      disabled={disabled}
      onPress={onPress}
      style={[
        cardStyles.card,
        styles.tile,
        short && styles.tight,
        largeText && styles.alone,
        disabled && styles.disabled,
      ]}
    >
      <IconSquare icon={icon} tone={disabled ? 'neutral' : 'primary'} large={!short} />
      <View>
        <AppText kind="strong" color={disabled ? 'supporting' : 'text'}>
          {title}
        </AppText>
        <AppText kind="note">{note}</AppText>
      </View>
      {count === undefined ? null : (
        <AppText kind="title" color={count > 0 ? 'primary' : 'supporting'} style={styles.count}>
          {count}
        </AppText>
      )}
    </Tappable>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // Two to a row, and one where large text would otherwise break a word.
  tile: { flexGrow: 1, flexBasis: '40%', minWidth: 'auto', maxWidth: '100%' },
  count: { position: 'absolute', top: space.lg, right: space.lg },
  alone: { flexBasis: '100%' },
  tight: { padding: space.md, gap: space.xs },
  disabled: { backgroundColor: colors.field },
});
