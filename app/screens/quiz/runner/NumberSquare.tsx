import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tappable } from '../../../components/Tappable';
import { colors, radii, sizes } from '../../../constants/theme';
import { useTranslation } from '../../../hooks/useTranslation';
import { useQuiz } from './quizView';

const INKS = { current: 'onColor', answered: 'onPrimaryWash', blank: 'onOpenWash' } as const;

interface Props {
  position: number;
  onPick: (position: number) => void;
}

export const NumberSquare = memo(function NumberSquare({ position, onPick }: Props): ReactNode {
  const t = useTranslation();
  const state = useQuiz(({ position: current, answers, questionIds }) => {
    if (position === current) return 'current';
    return (questionIds[position] ?? '') in answers ? 'answered' : 'blank';
  });
  return (
    <Tappable
      aria-label={t(`square.${state}`, { number: position + 1 })}
      onPress={() => onPick(position)}
      style={[styles.square, styles[state]]}
    >
      <AppText kind="strong" color={INKS[state]} fixedSize>
        {position + 1}
      </AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  square: {
    width: sizes.numberSquare,
    height: sizes.numberSquare,
    borderRadius: radii.field,
    borderWidth: sizes.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  current: { backgroundColor: colors.primary, borderColor: colors.primary },
  answered: { backgroundColor: colors.primaryWash, borderColor: colors.band },
  blank: { backgroundColor: colors.openWash, borderColor: colors.openOutline, borderStyle: 'dashed' },
});
