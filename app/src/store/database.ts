import { createStore } from 'zustand/vanilla';
import { RECORDS_PREFIX } from '../constants/pageKeys';
import { PageFiles, type KeyValueStorage, type Page } from './pageFiles';
import { Transaction } from './transaction';

export interface DatabaseState {
  /** The pages read so far. A page is replaced, never changed, so screens compare by identity. */
  pages: ReadonlyMap<string, Page>;
}

interface TransactOptions {
  /** Keeps records that no screen has asked for out of memory, as in a first download. */
  isBulk?: boolean;
}

/** The device's pages: read when first needed, and changed by one transaction at a time. */
export class Database {
  readonly state = createStore<DatabaseState>(() => ({ pages: new Map() }));
  private readonly files: PageFiles;
  private last: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStorage) {
    this.files = new PageFiles(storage);
  }

  /** Screens see the change before it is written. If the write fails they see the old state again, and this rejects. */
  transact<T>(work: (tx: Transaction) => Promise<T>, { isBulk = false }: TransactOptions = {}): Promise<T> {
    return this.inTurn(async () => {
      const before = this.state.getState().pages;
      const tx = new Transaction(this.files, before);
      const result = await work(tx);
      const show = (changed: [string, Page][]): void => {
        const kept = changed.filter(([key]) => !isBulk || before.has(key) || !key.startsWith(RECORDS_PREFIX));
        this.state.setState({ pages: new Map([...before, ...kept]) });
      };
      if (tx.loaded.size + tx.edited.size > 0) {
        show([...tx.loaded, ...tx.edited]);
      }
      if (tx.edited.size > 0) {
        await this.files.write(tx.edited).catch((error: unknown) => {
          show([...tx.loaded]);
          throw error;
        });
      }
      return result;
    });
  }

  read<V>(keys: readonly string[]): Promise<Page<V>[]> {
    return this.transact(async (tx) => {
      await tx.load(keys);
      return keys.map((key) => tx.page<V>(key));
    });
  }

  wipe(): Promise<void> {
    return this.inTurn(async () => {
      await this.files.clear();
      this.state.setState({ pages: new Map() });
    });
  }

  private inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = this.last.then(job);
    this.last = result.catch(() => undefined);
    return result;
  }
}
