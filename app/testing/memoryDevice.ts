import { randomUUID, webcrypto } from 'node:crypto';
import type { Device } from '../services/device/types';

/** A device's storage and clocks, which outlive each run of the app and can be made to fail. */
export class MemoryDevice {
  readonly rows = new Map<string, string>();
  readonly figures = new Map<string, Uint8Array>();
  secret: string | null = null;
  clockOffset = 0;
  /** Writes of single rows and figures still allowed before the app is killed. */
  writesLeft = Infinity;
  full = false;
  unreadable: (key: string) => boolean = () => false;
  private elapsed = 0;
  private run = 0;

  get killed() {
    return this.writesLeft < 0;
  }

  wait(ms: number) {
    this.elapsed += ms;
  }

  copy() {
    const copy = new MemoryDevice();
    this.rows.forEach((value, key) => copy.rows.set(key, value));
    this.figures.forEach((value, key) => copy.figures.set(key, value));
    return Object.assign(copy, { secret: this.secret, elapsed: this.elapsed });
  }

  /** Ends every earlier run: nothing that one still tries reaches storage. */
  restart() {
    this.run += 1;
    this.writesLeft = Infinity;
  }

  /** The view of one run. Several rows are written one by one, as on iOS, so a kill can fall between them. */
  ports(): Device {
    const run = this.run;
    const change = (grows: boolean, apply: () => unknown) => {
      if (run !== this.run || --this.writesLeft < 0) throw new Error('killed');
      if (grows && this.full) throw new Error('database or disk is full');
      apply();
    };
    const read = <Value>(key: string, value: Value) => {
      if (this.unreadable(key)) throw new Error('unreadable');
      return value;
    };
    return {
      rows: {
        read: async (keys) => keys.map((key) => read(key, this.rows.get(key) ?? null)),
        write: async (rows) => rows.forEach(([key, value]) => change(true, () => this.rows.set(key, value))),
        remove: async (keys) => keys.forEach((key) => change(false, () => this.rows.delete(key))),
        keys: async (prefix) => [...this.rows.keys()].filter((key) => key.startsWith(prefix)).sort(),
        watch: () => () => undefined,
      },
      figures: {
        keys: async () => [...this.figures.keys()],
        write: async (figures) => figures.forEach(([key, bytes]) => change(true, () => this.figures.set(key, bytes))),
        remove: async (key) => change(false, () => this.figures.delete(key)),
        uri: async (key) => (this.figures.has(key) ? `memory:${key}` : null),
      },
      secret: {
        read: async () => read('secret', this.secret),
        write: async (value) => change(false, () => (this.secret = value)),
        clear: async () => change(false, () => (this.secret = null)),
      },
      sha256: (bytes) => webcrypto.subtle.digest('SHA-256', bytes),
      newId: randomUUID,
      now: () => Date.parse('2027-01-06T09:00:00Z') + this.elapsed + this.clockOffset,
      steadyNow: () => this.elapsed,
    };
  }
}
