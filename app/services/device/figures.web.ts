import type { FigureStore } from './types';

const FOLDER = '/figures/';
let cache: Promise<Cache> | undefined;
const open = (): Promise<Cache> => (cache ??= caches.open('figures'));

export const figures: FigureStore = {
  keys: async () => (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(FOLDER.length)),
  write: async (imageKey, bytes) => (await open()).put(FOLDER + imageKey, new Response(bytes)),
  async remove(imageKey) {
    await (await open()).delete(FOLDER + imageKey);
  },
  async uri(imageKey) {
    const stored = await (await open()).match(FOLDER + imageKey);
    return stored ? URL.createObjectURL(await stored.blob()) : null;
  },
};
