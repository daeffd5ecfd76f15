import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { useScreenSize } from '../hooks/useScreenSize';
import { AppText } from './AppText';
import { Card } from './Card';

/** Two or three figures side by side, each over its label. */
export function NumberCard({ numbers }: { numbers: readonly { label: string; value: string | number }[] }): ReactNode {
  const { largeText } = useScreenSize();
  return (
    <Card style={[styles.card, largeText && styles.stacked]}>
      {numbers.map(({ label, value }, n) => (
        <View
          key={label}
          accessible
          style={[styles.number, !largeText && styles.column, !largeText && n > 0 && styles.divided]}
        >
          <AppText kind="title">{value}</AppText>
          <AppText kind="label" centered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: space.xs },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap' },
  column: { flexGrow: 1, flexBasis: 0, minWidth: 'auto' },
  number: { alignItems: 'center', paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.outline },
});
