/** The part of expo-file-system that the app uses, in memory. */
export const files = new Map<string, Uint8Array>();
export const folders = new Set<string>();

class Entry {
  uri: string;
  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  write(bytes: Uint8Array) {
    if (!folders.has(this.uri.slice(0, this.uri.lastIndexOf('/')))) throw new Error('No such folder');
    files.set(this.uri, bytes);
  }
  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('The destination exists');
    files.set(destination.uri, files.get(this.uri)!);
    this.delete();
    this.uri = destination.uri;
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error('No such file');
  }
}

export class Directory extends Entry {
  get exists() {
    return folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder exists');
    folders.add(this.uri);
  }
  list() {
    const inside = [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return inside.map((uri) => new File(this, uri.slice(this.uri.length + 1)));
  }
}

export const Paths = { document: { uri: 'file:///documents' } };
