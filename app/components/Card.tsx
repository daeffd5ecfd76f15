import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, space } from '../constants/theme';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[cardStyles.card, style]} {...rest} />;
}

export const cardStyles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    padding: space.lg,
    gap: space.md,
    boxShadow: shadows.card,
  },
});
