import { Directory, File, Paths } from 'expo-file-system';
import type { FigureStore } from './types';

// Built on each use and never stored: iOS moves the documents folder when the app is updated.
const folder = (): Directory => new Directory(Paths.document, 'figures');
const fileOf = (imageKey: string): File => new File(folder(), imageKey);

export const figures: FigureStore = {
  keys: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  async write(entries) {
    folder().create({ idempotent: true });
    for (const [imageKey, bytes] of entries) {
      // A figure takes its name only when whole, so a kill cannot leave half of one.
      const partial = fileOf(`${imageKey}.partial`);
      partial.write(bytes);
      await partial.move(fileOf(imageKey), { overwrite: true });
    }
  },
  async remove(imageKey) {
    if (fileOf(imageKey).exists) fileOf(imageKey).delete();
  },
  uri: async (imageKey) => (fileOf(imageKey).exists ? fileOf(imageKey).uri : null),
};
