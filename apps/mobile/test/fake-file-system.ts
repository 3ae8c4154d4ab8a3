/** expo-file-system in memory. Like the real one, it throws where it would have to guess. */
export const disk = new Map<string, string | Uint8Array>();

type Place = string | { uri: string };

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

const join = (places: Place[]) =>
  places.map((place) => (typeof place === 'string' ? place : place.uri)).join('/');

const filesIn = (uri: string) => [...disk.keys()].filter((file) => file.startsWith(`${uri}/`));

export class Directory {
  uri: string;

  constructor(...places: Place[]) {
    this.uri = join(places);
  }

  get exists() {
    return filesIn(this.uri).length > 0 || Object.values(Paths).some(({ uri }) => uri === this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const file of filesIn(this.uri)) disk.delete(file);
  }
}

export class File {
  uri: string;

  constructor(...places: Place[]) {
    this.uri = join(places);
  }

  get exists() {
    return disk.has(this.uri);
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    const parent = new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    if (!parent.exists && !intermediates) throw new Error(`${parent.uri} does not exist`);
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    disk.set(this.uri, '');
  }

  write(content: string | Uint8Array) {
    disk.set(this.uri, content);
  }

  textSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return String(disk.get(this.uri));
  }

  async bytes() {
    return disk.get(this.uri);
  }

  async move(destination: File, options?: { overwrite?: boolean }) {
    destination.create(options);
    destination.write(disk.get(this.uri) ?? '');
    disk.delete(this.uri);
    this.uri = destination.uri;
  }
}
