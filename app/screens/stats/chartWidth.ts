import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../constants/theme';

/** The room inside a card on the page. Charts need it in points, and measuring would cost a second drawing. */
export function useChartWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, sizes.column) - 2 * (space.gutter + space.lg);
}
