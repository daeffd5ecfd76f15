import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones, type Tone } from '../constants/theme';
import { fills } from '../constants/tokenStyles';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconSquare({ icon, tone = 'primary', large }: Props): ReactNode {
  return (
    <View style={[styles.square, large && styles.large, fills[tones[tone].wash]]}>
      <Icon name={icon} color={tones[tone].solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.iconSquare, height: sizes.iconSquare, borderRadius: radii.row },
});
