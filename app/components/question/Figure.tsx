import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFigure } from '../../hooks/useFigure';
import { useTranslation } from '../../hooks/useTranslation';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props {
  imageKey: string;
  /** Gives the figure its size. */
  style: StyleProp<ViewStyle>;
  /** Too small for words: a missing figure is shown by its icon alone. */
  thumbnail?: boolean;
}

export function Figure({ imageKey, style, thumbnail }: Props): ReactNode {
  const t = useTranslation();
  const { uri, missing, onUndrawable } = useFigure(imageKey);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessibilityLabel={t('question.figure')}
          source={{ uri }}
          recyclingKey={uri}
          contentFit="contain"
          cachePolicy="memory"
          loading="eager"
          onError={onUndrawable}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {missing ? <Icon name="image-outline" color="supporting" /> : null}
      {missing && !thumbnail ? (
        <AppText kind="note" centered>
          {t('question.figureMissing')}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
