import type { TextStyle } from 'react-native';

export function typeface(family: string, size: number, lineHeight: number): TextStyle {
  return { fontFamily: family, fontSize: size, lineHeight };
}
