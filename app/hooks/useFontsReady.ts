import { useFonts } from 'expo-font';
import { FONTS } from '../constants/fonts';

/** A phone must have its fonts before any text is laid out. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
