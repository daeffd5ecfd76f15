import { StyleSheet } from 'react-native';
import { colors, typeScale, weights } from './theme';
import { typeface } from './typeface';

function stylesFrom<Key extends string, Value, Style extends object>(
  tokens: Record<Key, Value>,
  toStyle: (value: Value) => Style,
): Record<Key, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, toStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Key, Style>;
}

// Registered once: on the web these become classes, where a style built while rendering is written inline each time.
export const textStyles = stylesFrom(typeScale, ([size, line, weight]) => typeface(weights[weight], size, line));
export const inks = stylesFrom(colors, (color) => ({ color }));
export const fills = stylesFrom(colors, (backgroundColor) => ({ backgroundColor }));
export const fixedTextStyles = stylesFrom(typeScale, ([fontSize, lineHeight]) => ({ fontSize, lineHeight }));
