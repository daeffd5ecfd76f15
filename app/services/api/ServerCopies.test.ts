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
