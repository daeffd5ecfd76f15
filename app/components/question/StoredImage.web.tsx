import type { CSSProperties, ReactNode } from 'react';
import type { StoredImageProps } from './StoredImage';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

/** On the web, expo-image draws several times for each new picture, which slows Next and the search. */
export function StoredImage({ uri, label, onError }: StoredImageProps): ReactNode {
  return <img key={uri} src={uri} alt={label} draggable={false} onError={onError} style={FILL} />;
}
