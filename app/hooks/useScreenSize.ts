import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export function useScreenSize(): { short: boolean; wide: boolean } {
  const { width, height } = useWindowDimensions();
  return { short: height < sizes.shortScreen, wide: width >= sizes.wideScreen };
}
