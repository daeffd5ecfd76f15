import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Notice } from '../../components/Notice';
import { colors, radii } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';

export function Player({ uri, onRetry }: { uri: string; onRetry: () => void }): ReactNode {
  const t = useTranslation();
  const { height } = useWindowDimensions();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') {
    return <Notice tone="danger" title={t('video.failed')} action={{ label: t('common.retry'), onPress: onRetry }} />;
  }
  return (
    <VideoView
      nativeControls
      playsInline
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      style={[styles.screen, { maxHeight: height * 0.7 }]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card, backgroundColor: colors.text },
});
