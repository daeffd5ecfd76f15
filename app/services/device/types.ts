export type Row = [key: string, value: string];

/** Text rows, each under 500 kB. One row is written whole or not at all; several together may not be. */
export interface RowStore {
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(rows: readonly Row[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Calls back when another browser tab changes a row under the prefix. Returns the way to stop. */
  watch(prefix: string, onChange: () => void): () => void;
}

export type StoredFigure = [imageKey: string, bytes: Uint8Array<ArrayBuffer>];

export interface FigureStore {
  keys(): Promise<string[]>;
  write(figures: readonly StoredFigure[]): Promise<void>;
  remove(imageKey: string): Promise<void>;
  /** An address to show the figure by, good for this run of the app only; null if it is not stored. */
  uri(imageKey: string): Promise<string | null>;
}

export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** All that the services need from the phone or the browser. */
export interface Device {
  rows: RowStore;
  figures: FigureStore;
  secret: SecretStore;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
  newId(): string;
  now(): number;
  /** Milliseconds on a clock that nobody can set. */
  steadyNow(): number;
}
