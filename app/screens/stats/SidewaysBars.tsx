import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { colors, sizes, space } from '../../constants/theme';
import { useChartWidth } from './chartWidth';

/** The gap between a bar and the bottom of its row. */
const MARGIN = space.xs;

/** Lies behind a column of rows and underlines each with its bar: an upright chart, turned a quarter clockwise. */
export function SidewaysBars({ bars }: { bars: readonly { value: number; rowHeight: number }[] }): ReactNode {
  const across = useChartWidth();
  const start = (bars[0]?.rowHeight ?? 0) - sizes.bar - MARGIN;
  const down = bars.reduce((sum, { rowHeight }) => sum + rowHeight, -start);
  const turned = { width: down, height: across, left: (across - down) / 2, top: start + (down - across) / 2 };
  return (
    <View aria-hidden style={[styles.turned, turned]}>
      <BarChart
        data={bars.map(({ value }, n) => ({ value, spacing: (bars[n + 1]?.rowHeight ?? sizes.bar) - sizes.bar }))}
        width={down}
        height={across}
        maxValue={Math.max(...bars.map(({ value }) => value))}
        initialSpacing={0}
        endSpacing={0}
        barWidth={sizes.bar}
        barBorderRadius={sizes.bar / 2}
        minHeight={sizes.bar}
        frontColor={colors.primary}
        hideAxesAndRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        disableScroll
        disablePress
      />
    </View>
  );
}

const styles = StyleSheet.create({
  turned: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '90deg' }] },
});
