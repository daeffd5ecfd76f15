import { expect, test } from 'vitest';
import { MemoryDevice } from '../../testing/memoryDevice';
import { readLarge, writeLarge } from './largeValue';

test.each(['中', '🚗', 'a🚗'])('a long text of %s is cut into small rows that survive UTF-8', async (unit) => {
  const device = new MemoryDevice();
  const value = unit.repeat(400_000);
  await writeLarge(device.ports(), 'copy', JSON.stringify(value));
  for (const [key, row] of device.rows) {
    expect(Buffer.byteLength(row)).toBeLessThan(500_000);
    device.rows.set(key, Buffer.from(row).toString());
  }
  expect(await readLarge(device.ports(), 'copy')).toBe(value);
});

test('a kill at any write leaves the old value or the new', async () => {
  const [old, fresh] = ['a'.repeat(200_000), 'b'.repeat(200_000)];
  const outcomes = [];
  for (let writes = 0; writes < 5; writes++) {
    const device = new MemoryDevice();
    await writeLarge(device.ports(), 'copy', JSON.stringify(old));
    device.writesLeft = writes;
    await writeLarge(device.ports(), 'copy', JSON.stringify(fresh)).catch(() => undefined);
    outcomes.push([old, fresh].indexOf((await readLarge(device.ports(), 'copy'))!));
  }
  expect(outcomes).toEqual([0, 0, 0, 1, 1]);
});
