import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface StoredImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fits a picture that is on the device into its parent. The last picture never lingers while the next one loads. */
export function StoredImage({ uri, label, onError }: StoredImageProps): ReactNode {
  return (
    <Image
      accessibilityLabel={label}
      source={{ uri }}
      recyclingKey={uri}
      contentFit="contain"
      cachePolicy="memory"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
