import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { ICON_FONT, sizes, type ColorName } from '../constants/theme';
import { inks } from '../constants/tokenStyles';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the control around it has the label. Plain text, as the library's icons each check for the font. */
export const Icon = memo(function Icon({ name, color = 'primary', size = sizes.icon }: Props): ReactNode {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, inks[color], { fontSize: size }]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: ICON_FONT, userSelect: 'none' } });
