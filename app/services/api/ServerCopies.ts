import { readLarge, writeLarge } from '../device/largeValue';
import type { Device } from '../device/types';
import type { Api } from './client';

/** Lets the reply be drawn before it is stored. */
const WRITE_DELAY_MS = 50;

/** One user's last reply to each read, kept with no expiry so that screens have something to show offline. */
export class ServerCopies {
  private readonly written = new Map<string, string>();
  /** For each path, the number of the newest read that has been answered. */
  private readonly answered = new Map<string, number>();
  private reads = 0;
  private writes: Promise<unknown> = Promise.resolve();
  private stopped = false;

  constructor(
    private readonly device: Device,
    private readonly api: Api,
    private readonly prefix: string,
  ) {}

  read<Data>(path: string): Promise<Data | null> {
    return readLarge<Data>(this.device, this.prefix + path);
  }

  /** The copy is written behind the reply. If that fails, the older copy stays. */
  async fetch<Data>(path: string): Promise<Data> {
    const read = ++this.reads;
    const data = await this.api.call<Data>('GET', path);
    if (read < (this.answered.get(path) ?? 0)) return data;
    this.answered.set(path, read);
    this.writes = this.writes.then(() => this.keep(path, data)).catch(() => undefined);
    return data;
  }

  /** Resolves once no more copies will be written, so that the user's rows can be removed for good. */
  async stop(): Promise<void> {
    this.stopped = true;
    await this.writes;
  }

  private async keep(path: string, data: unknown): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
    const text = JSON.stringify(data);
    if (this.stopped || this.written.get(path) === text) return;
    await writeLarge(this.device, this.prefix + path, text);
    this.written.set(path, text);
  }
}
