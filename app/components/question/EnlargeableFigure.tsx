import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Tappable } from '../Tappable';
import { Figure } from './Figure';

export function EnlargeableFigure({ imageKey, small }: { imageKey: string; small?: boolean }): ReactNode {
  const t = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Tappable aria-label={t('question.enlarge')} onPress={() => setEnlarged(true)} style={styles.backing}>
        <Figure imageKey={imageKey} style={small ? styles.small : styles.usual} />
      </Tappable>
      {enlarged ? <Enlargement imageKey={imageKey} onClose={() => setEnlarged(false)} /> : null}
    </>
  );
}

function Enlargement({ imageKey, onClose }: { imageKey: string; onClose: () => void }): ReactNode {
  const t = useTranslation();
  const { width, height } = useWindowDimensions();
  return (
    <Dialog wide label={t('question.figure')} onClose={onClose}>
      <Figure imageKey={imageKey} style={{ height: Math.min(width, height * 0.6) }} />
      <Button look="quiet" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backing: { backgroundColor: colors.field, borderRadius: radii.row, padding: space.sm },
  usual: { height: sizes.figure },
  small: { height: sizes.smallFigure },
});
