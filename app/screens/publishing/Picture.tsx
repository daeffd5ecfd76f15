import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure } from '../../components/question/Figure';
import { colors, radii } from '../../constants/theme';

interface Props {
  imageKey: string;
  label: string;
  /** Without it, the picture takes the room that a page can spare. */
  height?: number;
}

/** A picture that a teacher uploaded. Its frame has a size of its own, so the text does not jump as it loads. */
export function Picture({ imageKey, label, height }: Props): ReactNode {
  const window = useWindowDimensions();
  return (
    <View accessible role="img" aria-label={label} style={styles.backing}>
      <Figure imageKey={imageKey} style={{ height: height ?? Math.min(window.width * 0.7, window.height * 0.5) }} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Untouchable, or a browser would drag the picture in place of the slide.
  backing: { backgroundColor: colors.field, borderRadius: radii.row, overflow: 'hidden', pointerEvents: 'none' },
});
