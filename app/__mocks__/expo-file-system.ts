/** The phone's disk, by URI. */
export const disk = new Map<string, Uint8Array>();

type Part = string | { uri: string };

const joined = (parts: Part[]) =>
  parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');

export class Directory {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = `${joined(parts)}/`;
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...disk.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export class File {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = joined(parts);
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
  get extension() {
    return /\.\w+$/.exec(this.name)?.[0] ?? '';
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  create() {
    disk.set(this.uri, new Uint8Array());
  }
  write(content: string | Uint8Array) {
    disk.set(this.uri, typeof content === 'string' ? new TextEncoder().encode(content) : content);
  }
  bytesSync() {
    const content = disk.get(this.uri);
    if (!content) throw new Error('The file does not exist');
    return content;
  }
  async bytes() {
    return this.bytesSync();
  }
  async text() {
    return Buffer.from(this.bytesSync()).toString();
  }
  async base64() {
    return Buffer.from(this.bytesSync()).toString('base64');
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error('The file does not exist');
  }
  async move(destination: File) {
    destination.write(this.bytesSync());
    this.delete();
    this.uri = destination.uri;
  }
  open() {
    const content = this.bytesSync();
    return {
      offset: 0,
      size: content.length,
      readBytes(length: number) {
        return content.slice(this.offset, (this.offset = Math.min(this.offset + length, content.length)));
      },
      close() {},
    };
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
