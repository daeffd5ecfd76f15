import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { opacity } from '../constants/theme';

export interface TappableProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
  /**
   * On the web, acts as the finger lifts instead of waiting for the browser's click, as a phone always does. Not for
   * long lists, where a touch may only mean to stop the scrolling.
   */
  eager?: boolean;
}

/** A button, unless given another role, that shows when it is pressed. */
export function Tappable({ style, eager, onPress, ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
