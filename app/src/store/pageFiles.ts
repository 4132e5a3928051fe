import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<AsyncStorage, 'getMany' | 'setMany' | 'getAllKeys' | 'clear'>;

/** Everything on the device is kept in pages: small maps that are read and written whole. */
export type Page<V = unknown> = ReadonlyMap<string, V>;

// A UTF-16 unit takes at most 3 bytes, so no stored value passes 256 kB.
const LONGEST_PART = 85_000;
const PART_SEPARATOR = '#';
// Each key is a variable of one SQL statement, and SQLite before Android 12 takes no more.
const MOST_KEYS = 999;

const partKeys = (key: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => `${key}${PART_SEPARATOR}${index}`);

const splitIntoParts = (text: string): string[] => {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair would not survive the trip to native code.
    const end = start + LONGEST_PART - ((text.codePointAt(start + LONGEST_PART - 1) ?? 0) > 0xffff ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
};

/** Turns pages into stored values and back. A long page is stored as the number of its parts, and the parts. */
export class PageFiles {
  private readonly partCounts = new Map<string, number>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** A key that was never written is an empty page. Anything unreadable throws. */
  async read(keys: string[]): Promise<Map<string, Page>> {
    const values = await this.getMany(keys);
    const pages = new Map<string, Page>();
    for (const key of keys) {
      const stored: unknown = JSON.parse(values[key] ?? '[]');
      const entries = typeof stored === 'number' ? await this.readParts(key, stored) : stored;
      if (!Array.isArray(entries)) {
        throw new Error('A stored page is damaged');
      }
      pages.set(key, new Map(entries as [string, unknown][]));
    }
    return pages;
  }

  /** All or nothing: AsyncStorage runs one `setMany` as one transaction. Keep it under `MOST_KEYS` pages. */
  async write(pages: ReadonlyMap<string, Page>): Promise<void> {
    const values: Record<string, string> = {};
    const counts = new Map<string, number>();
    for (const [key, page] of pages) {
      const text = JSON.stringify([...page]);
      const parts = text.length > LONGEST_PART ? splitIntoParts(text) : [];
      values[key] = parts.length > 0 ? String(parts.length) : text;
      // Parts that are no longer needed are blanked, since they may hold what was deleted.
      partKeys(key, Math.max(parts.length, this.partCounts.get(key) ?? 0)).forEach((partKey, index) => {
        values[partKey] = parts[index] ?? '';
      });
      counts.set(key, parts.length);
    }
    await this.storage.setMany(values);
    counts.forEach((count, key) => this.partCounts.set(key, count));
  }

  async keys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => !key.includes(PART_SEPARATOR));
  }

  async clear(): Promise<void> {
    await this.storage.clear();
    this.partCounts.clear();
  }

  private async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const values = {};
    for (let start = 0; start < keys.length; start += MOST_KEYS) {
      Object.assign(values, await this.storage.getMany(keys.slice(start, start + MOST_KEYS)));
    }
    return values;
  }

  private async readParts(key: string, count: number): Promise<unknown> {
    const keys = partKeys(key, count);
    const parts = await this.getMany(keys);
    if (keys.some((partKey) => !parts[partKey])) {
      throw new Error('A part of a stored page is missing');
    }
    this.partCounts.set(key, count);
    return JSON.parse(keys.map((partKey) => parts[partKey]).join(''));
  }
}
