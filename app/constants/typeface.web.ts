import type { TextStyle } from 'react-native';

/** Sizes in rem follow the browser's text size, as a phone's follow its own. React Native's types lack the unit. */
export function typeface(family: string, size: number, lineHeight: number): TextStyle {
  const css = { fontFamily: `${family}, sans-serif`, fontSize: `${size / 16}rem`, lineHeight: `${lineHeight / 16}rem` };
  return css as unknown as TextStyle;
}
