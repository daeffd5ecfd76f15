import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { FONTS } from '../constants/fonts';

/** A browser swaps a font in when it arrives, so nothing waits for one or is drawn again. */
export function useFontsReady(): boolean {
  useEffect(() => void loadAsync(FONTS).catch(() => undefined), []);
  return true;
}
