import { useWindowDimensions } from 'react-native';
import { LARGE_TEXT_SCALE, sizes } from '../constants/theme';

export function useScreenSize(): { short: boolean; wide: boolean; largeText: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    short: height < sizes.shortScreen,
    wide: width >= sizes.wideScreen,
    largeText: fontScale > LARGE_TEXT_SCALE,
  };
}
