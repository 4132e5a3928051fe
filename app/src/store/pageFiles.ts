import { forEachInTable, toTable, type Table, type TableRow } from '@protocol/core/sync';
import { RECORDS_PREFIX } from './pageKeys';
import { TextFiles, type KeyValueStorage } from './textFiles';

/** Everything on the device is kept in pages: small maps that are read and written whole. */
export type Page<V = unknown> = ReadonlyMap<string, V>;

/** What a records page holds under an id. Null fields are a delete marker. */
export type Entry = TableRow;

const encode = (key: string, page: Page): string =>
  JSON.stringify(key.startsWith(RECORDS_PREFIX) ? toTable((page as Page<Entry>).values()) : [...page]);

const decode = (key: string, text: string): Page => {
  const stored: unknown = JSON.parse(text);
  if (key.startsWith(RECORDS_PREFIX)) {
    const page = new Map<string, Entry>();
    forEachInTable(stored as Table, (id, stamp, fields) => page.set(id, { id, stamp, fields }));
    return page;
  }
  if (!Array.isArray(stored)) {
    throw new Error('A stored page is damaged');
  }
  return new Map(stored as [string, unknown][]);
};

/** Turns pages into stored text and back. A page of records names each field once. */
export class PageFiles {
  private readonly texts: TextFiles;
  private readonly lengths = new Map<string, number>();

  constructor(storage: KeyValueStorage) {
    this.texts = new TextFiles(storage);
  }

  /** A key that was never written is an empty page. Anything unreadable throws. */
  async read(keys: readonly string[]): Promise<Map<string, Page>> {
    const texts = await this.texts.read(keys);
    this.noteLengths(texts);
    return new Map(keys.map((key) => [key, texts.has(key) ? decode(key, texts.get(key) as string) : new Map()]));
  }

  /** All or nothing. */
  async write(pages: ReadonlyMap<string, Page>): Promise<void> {
    const texts = new Map([...pages].map(([key, page]) => [key, encode(key, page)]));
    await this.texts.write(texts);
    this.noteLengths(texts);
  }

  /** In characters, when the page was last read or written. */
  lengthOf(key: string): number {
    return this.lengths.get(key) ?? 0;
  }

  keys(): Promise<string[]> {
    return this.texts.names();
  }

  async clear(): Promise<void> {
    await this.texts.clear();
    this.lengths.clear();
  }

  private noteLengths(texts: ReadonlyMap<string, string>): void {
    texts.forEach((text, key) => this.lengths.set(key, text.length));
  }
}
