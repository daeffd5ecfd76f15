import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { FONTS } from '../constants/fonts';

/** A browser swaps a font in when it arrives; a phone must have it before any text is laid out. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null || Platform.OS === 'web';
}
