import { useEffect } from 'react';
import { FONTS } from '../constants/fonts';

/** A browser swaps a font in when it arrives, so nothing waits for one or is drawn again. */
export function useFontsReady(): boolean {
  useEffect(() => {
    for (const [family, address] of Object.entries(FONTS))
      document.fonts.add(new FontFace(family, `url("${address}")`));
  }, []);
  return true;
}
