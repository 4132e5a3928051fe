import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<AsyncStorage, 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys' | 'clear'>;

// A UTF-16 unit takes at most 3 bytes, so no stored value passes 256 kB.
const LONGEST_PART = 85_000;
const PART_SEPARATOR = '#';
// Each key is a variable of one SQL statement, and SQLite before Android 12 takes no more.
const MOST_KEYS = 999;

export const inBatches = (keys: readonly string[], size = MOST_KEYS): string[][] =>
  Array.from({ length: Math.ceil(keys.length / size) }, (_, index) => keys.slice(index * size, (index + 1) * size));

/** The name of the text that a stored key belongs to. */
export const nameOfKey = (key: string): string => key.split(PART_SEPARATOR)[0] as string;

const partKeys = (name: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => `${name}${PART_SEPARATOR}${index}`);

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

/** JSON texts of any length. A long one is stored as the number of its parts, and the parts. */
export class TextFiles {
  private readonly partCounts = new Map<string, number>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** A name that was never written is left out. A missing part throws. */
  async read(names: readonly string[]): Promise<Map<string, string>> {
    const texts = new Map<string, string>();
    for (const [name, value] of Object.entries(await this.getMany(names))) {
      if (value !== null) {
        texts.set(name, /^\d+$/.test(value) ? await this.readParts(name, Number(value)) : value);
      }
    }
    return texts;
  }

  /** All or nothing: AsyncStorage runs one `setMany` as one transaction. Keep it under `MOST_KEYS` texts. */
  async write(texts: ReadonlyMap<string, string>): Promise<void> {
    const values: Record<string, string> = {};
    const counts = new Map<string, number>();
    for (const [name, text] of texts) {
      const parts = text.length > LONGEST_PART ? splitIntoParts(text) : [];
      values[name] = parts.length > 0 ? String(parts.length) : text;
      // Parts that are no longer needed are blanked, since they may hold what was deleted.
      partKeys(name, Math.max(parts.length, this.partCounts.get(name) ?? 0)).forEach((key, index) => {
        values[key] = parts[index] ?? '';
      });
      counts.set(name, parts.length);
    }
    await this.storage.setMany(values);
    counts.forEach((count, name) => this.partCounts.set(name, count));
  }

  async names(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => !key.includes(PART_SEPARATOR));
  }

  async clear(): Promise<void> {
    await this.storage.clear();
    this.partCounts.clear();
  }

  private async getMany(keys: readonly string[]): Promise<Record<string, string | null>> {
    const values = {};
    for (const batch of inBatches(keys)) {
      Object.assign(values, await this.storage.getMany(batch));
    }
    return values;
  }

  private async readParts(name: string, count: number): Promise<string> {
    const keys = partKeys(name, count);
    const parts = await this.getMany(keys);
    if (keys.some((key) => !parts[key])) {
      throw new Error('A part of a stored page is missing');
    }
    this.partCounts.set(name, count);
    return keys.map((key) => parts[key]).join('');
  }
}
