import { expect, test, vi } from 'vitest';
import { MemoryDevice } from '../../testing/memoryDevice';
import type { Api } from './client';
import { ServerCopies } from './ServerCopies';

const api = { call: async (_: string, path: string) => [path] } as Api;

test('no copy is written after a stop, not even one that was waiting', async () => {
  const copies = new ServerCopies(new MemoryDevice().ports(), api, 'copy');
  await copies.fetch('/cards');
  await vi.waitFor(async () => expect(await copies.read('/cards')).toEqual(['/cards']), 60_000);

  await copies.fetch('/sheets');
  await copies.stop();
  expect(await copies.read('/sheets')).toBeNull();
});

test('a reply that arrives after a newer one is not kept', async () => {
  const replies: ((data: string[]) => void)[] = [];
  const slowApi = { call: () => new Promise((resolve) => replies.push(resolve)) } as unknown as Api;
  const copies = new ServerCopies(new MemoryDevice().ports(), slowApi, 'copy');
  const reads = ['/cards', '/cards', '/sheets'].map((path) => copies.fetch(path));
  for (const n of [1, 0, 2]) {
    replies[n]!([`reply ${n}`]);
    await reads[n];
  }
  // Copies are written in order, so the last one says that the others are done.
  await vi.waitFor(async () => expect(await copies.read('/sheets')).toEqual(['reply 2']), 60_000);
  expect(await copies.read('/cards')).toEqual(['reply 1']);
});
