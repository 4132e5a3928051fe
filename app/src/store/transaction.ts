import type { Page, PageFiles } from './pageFiles';

const CELL = 'value';

/** A cell is a page that holds a single value. */
export const cellValue = <V>(page: Page | undefined): V | undefined => page?.get(CELL) as V | undefined;

/** Changes to pages that are stored together or not at all. Load a page before reading or editing it. */
export class Transaction {
  readonly loaded = new Map<string, Page>();
  readonly edited = new Map<string, Map<string, unknown>>();

  constructor(
    private readonly files: PageFiles,
    private readonly cached: ReadonlyMap<string, Page>,
  ) {}

  async load(keys: Iterable<string>): Promise<void> {
    const missing = [...new Set(keys)].filter((key) => !this.cached.has(key) && !this.loaded.has(key));
    if (missing.length > 0) {
      (await this.files.read(missing)).forEach((page, key) => this.loaded.set(key, page));
    }
  }

  storedKeys(): Promise<string[]> {
    return this.files.keys();
  }

  page<V>(key: string): Page<V> {
    const page = this.edited.get(key) ?? this.loaded.get(key) ?? this.cached.get(key);
    if (!page) {
      throw new Error('A page was used before it was loaded');
    }
    return page as Page<V>;
  }

  edit<V>(key: string): Map<string, V> {
    let page = this.edited.get(key);
    if (!page) {
      page = new Map(this.page(key));
      this.edited.set(key, page);
    }
    return page as Map<string, V>;
  }

  async readCell<V>(key: string): Promise<V | undefined> {
    await this.load([key]);
    return cellValue<V>(this.page(key));
  }

  async writeCell<V>(key: string, value: V | undefined): Promise<void> {
    await this.load([key]);
    if (value === undefined) {
      this.edit(key).clear();
    } else {
      this.edit(key).set(CELL, value);
    }
  }
}
