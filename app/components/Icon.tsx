import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors, sizes, type ColorName } from '../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, color = 'primary', size = sizes.icon }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
