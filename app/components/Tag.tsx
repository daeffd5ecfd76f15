import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, tones, type Tone } from '../constants/theme';
import { fills } from '../constants/tokenStyles';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone?: Tone;
  /** For a tag in a column, which would otherwise stretch. */
  alignStart?: boolean;
}

export function Tag({ label, tone = 'primary', alignStart }: Props): ReactNode {
  return (
    <AppText
      kind="label"
      color={tones[tone].ink}
      style={[styles.tag, fills[tones[tone].wash], alignStart && styles.start]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: radii.tag, paddingHorizontal: space.sm, paddingVertical: space.xs, flexShrink: 1 },
  start: { alignSelf: 'flex-start' },
});
