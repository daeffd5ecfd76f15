import type { ImagePickerAsset } from 'expo-image-picker';

export function readPicked({ file }: ImagePickerAsset): Promise<ArrayBuffer> {
  return new Response(file).arrayBuffer();
}
