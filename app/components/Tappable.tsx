import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacity } from '../constants/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button, unless given another role, that shows when it is pressed. */
export function Tappable({ style, ...rest }: TappableProps): ReactNode {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />;
}

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
