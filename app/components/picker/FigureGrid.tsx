import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Question } from '@quiz/core/bank/question';
import { groupBy, inChunksOf } from '@quiz/core/collections';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { Figure } from '../question/Figure';
import { Tappable } from '../Tappable';
import { keysWithin } from './keys';

interface Props {
  questions: readonly Question[];
  onChoose: (imageKey: string, byKeyboard: boolean) => void;
}

/** The figures of these questions, in their order. */
export function FigureGrid({ questions, onChoose }: Props): ReactNode {
  const t = useTranslation();
  const [width, setWidth] = useState(0);
  const columns = Math.floor(width / sizes.smallFigure);
  const figures = [...groupBy(questions, ({ imageKey }) => imageKey)].flatMap(([imageKey, [first]]) =>
    imageKey && first ? { imageKey, id: first.id } : [],
  );
  const side = (width + space.sm) / columns - space.sm;
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <FlatList
        data={columns > 0 ? inChunksOf(columns, figures) : []}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={6}
        windowSize={5}
        renderItem={({ item }) => (
          <View style={styles.line}>
            {item.map(({ imageKey, id }) => (
              <Tappable
                key={imageKey}
                aria-label={t('picker.figureOf', { id })}
                onPress={() => onChoose(imageKey, false)}
                {...keysWithin({ Enter: () => onChoose(imageKey, true) })}
                style={[styles.cell, { width: side, height: side }]}
              >
                <Figure thumbnail imageKey={imageKey} style={styles.grid} />
              </Tappable>
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  line: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
  cell: { flexShrink: 1, padding: space.sm, borderRadius: radii.row, backgroundColor: colors.card, outlineOffset: -2 },
});
