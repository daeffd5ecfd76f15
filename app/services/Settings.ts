import { createStore, type StoreApi } from 'zustand/vanilla';
import { readJson, writeJson } from './device/json';
import type { RowStore } from './device/types';

/** A few choices kept in one row. */
export class Settings<Values extends object> {
  readonly store: StoreApi<Values>;

  constructor(
    private readonly rows: RowStore,
    private readonly key: string,
    defaults: Values,
  ) {
    this.store = createStore(() => defaults);
  }

  async load(): Promise<void> {
    this.store.setState((await readJson<Values>(this.rows, this.key)) ?? {});
  }

  /** The choice holds at once. If it cannot be stored it lasts until the app closes, which loses no work. */
  change(changes: Partial<Values>): void {
    this.store.setState(changes);
    writeJson(this.rows, this.key, this.store.getState()).catch(() => undefined);
  }
}
