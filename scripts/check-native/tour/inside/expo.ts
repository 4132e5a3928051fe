// The native halves of Expo's modules.
import type { Reply } from '../scene';
import { answering, ensure, host, lenient, scene } from './engine';

const { files } = scene.kept;

class SharedObject {
  addListener(): { remove: () => void } {
    return { remove: () => {} };
  }
  removeListener(): void {}
  removeAllListeners(): void {}
  release(): void {}
}

const subclass = (): typeof SharedObject => class extends SharedObject {};

const urisUnder = (folder: string): string[] =>
  Object.keys(files).filter((uri) => uri.startsWith(folder.replace(/\/?$/, '/')));

class Entry extends SharedObject {
  constructor(public uri: string) {
    super();
  }
  validatePath(): void {}
}

class FileSystemDirectory extends Entry {
  get exists(): boolean {
    return urisUnder(this.uri).length > 0;
  }
  create(): void {}
  listAsRecords(): object[] {
    return urisUnder(this.uri).map((uri) => ({ uri, isDirectory: false }));
  }
  delete(): void {
    urisUnder(this.uri).forEach((uri) => delete files[uri]);
  }
}

class FileSystemFile extends Entry {
  private get content(): number[] {
    const content = files[this.uri];
    ensure(content, `There is no file ${this.uri}`);
    return content;
  }
  get exists(): boolean {
    return this.uri in files;
  }
  get size(): number {
    return this.content.length;
  }
  create(): void {
    files[this.uri] = [];
  }
  write(data: string | Uint8Array): void {
    files[this.uri] = Array.from(typeof data === 'string' ? new TextEncoder().encode(data) : data);
  }
  async bytes(): Promise<Uint8Array> {
    return new Uint8Array(this.content);
  }
  async move({ uri }: Entry): Promise<void> {
    files[uri] = this.content;
    this.delete();
    this.uri = uri;
  }
  delete(): void {
    delete files[this.uri];
  }
}

class NativeResponse extends SharedObject {
  reply: Reply | undefined;
  get status(): number | undefined {
    return this.reply?.status;
  }
  get _rawHeaders(): Reply['headers'] | undefined {
    return this.reply?.headers;
  }
  async arrayBuffer(): Promise<ArrayBuffer> {
    return new Uint8Array(this.reply?.body ?? []).buffer;
  }
  async text(): Promise<string> {
    return new TextDecoder().decode(new Uint8Array(this.reply?.body ?? []));
  }
}

class NativeRequest {
  constructor(private readonly response: NativeResponse) {}
  async start(url: string, { method }: { method: string }): Promise<void> {
    this.response.reply = scene.replies[url.replace(/^https:\/\/[^/]+/, '')];
    ensure(method === 'GET' && this.response.reply, 'The network is out of reach');
  }
  cancel(): void {}
}

const pickWorkbook = async (): Promise<object> => {
  const uri = 'file:///cache/DocumentPicker/meter.xlsx';
  files[uri] = scene.workbook;
  return { canceled: false, assets: [{ uri, name: 'meter.xlsx' }] };
};

/** Only these exist, as in a build that links no others. */
const modules: Record<string, object> = {
  ExpoAsset: {},
  ExpoCrypto: { getRandomValues: (bytes: Uint8Array) => bytes.set(bytes.map(() => Math.random() * 256)) },
  ExpoCryptoAES: { EncryptionKey: subclass(), SealedData: subclass() },
  ExpoDocumentPicker: { getDocumentAsync: pickWorkbook },
  ExpoFetchModule: { NativeRequest, NativeResponse },
  ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: answering() },
  ExpoImage: { Image: subclass(), clearDiskCache: answering(true), clearMemoryCache: answering(true) },
  ExpoKeepAwake: { activate: answering(), deactivate: answering() },
  ExpoWebBrowser: {},
  ExponentConstants: { manifest: null },
  FileSystem: {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemDownloadTask: subclass(),
    FileSystemUploadTask: subclass(),
    cacheDirectory: 'file:///cache/',
    documentDirectory: 'file:///documents/',
  },
};

export function installExpo(): void {
  host.expo = {
    EventEmitter: subclass(),
    NativeModule: subclass(),
    SharedObject,
    SharedRef: subclass(),
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: Object.fromEntries(Object.entries(modules).map(([name, methods]) => [name, lenient(methods)])),
  };
}
