import type { Database } from './database';
import type { Page } from './pageFiles';
import type { Query } from './queries';
import { inBatches } from './textFiles';
import type { Transaction } from './transaction';

class StorageReadError extends Error {
  override readonly name = 'StorageReadError';
}

const isSame = <T>(a: readonly T[], b: readonly T[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Answers a query inside a transaction, with its changes so far. */
export const answerIn = async <T>(tx: Transaction, query: Query<T>): Promise<T> => {
  await tx.load(query.pagesOf(() => undefined));
  const keys = query.pagesOf((key) => tx.page(key));
  await tx.load(keys);
  return query.answer(keys.map((key) => tx.page(key)));
};

/** A query's answer as it changes. Its pages stay in memory for as long as it has a subscriber. */
export class Watch<T> {
  private pages: readonly Page[] = [];
  private answer: T | undefined;
  private hasFailed = false;

  constructor(
    private readonly database: Database,
    private readonly query: Query<T>,
  ) {}

  /** Undefined while it is read, and the same value until it changes. A failed read throws, so it never looks empty. */
  readonly current = (): T | undefined => {
    const pages = this.keys().map(this.open);
    if (!pages.every((page) => page !== undefined)) {
      if (this.hasFailed) {
        throw new StorageReadError('Stored data could not be read');
      }
      return undefined;
    }
    if (this.answer === undefined || !isSame(pages, this.pages)) {
      this.pages = pages;
      this.answer = this.query.answer(pages);
    }
    return this.answer;
  };

  /** Calls back when `current` may give something else. */
  readonly subscribe = (onChange: () => void): (() => void) => {
    let held: readonly string[] = [];
    let seen: (Page | undefined)[] = [];
    let release = (): void => undefined;
    let isReading = false;
    const follow = (): boolean => {
      const keys = this.keys();
      if (!isSame(keys, held)) {
        release();
        [held, release] = [keys, this.database.hold(keys)];
      }
      const [before, pages] = [seen, keys.map(this.open)];
      seen = pages;
      if (pages.includes(undefined) && !isReading && !this.hasFailed) {
        isReading = true;
        void this.read(keys).then(() => {
          isReading = false;
          if (isOn && (follow() || this.hasFailed)) onChange();
        });
      }
      return !isSame(pages, before);
    };
    let isOn = true;
    const stop = this.database.state.subscribe(() => follow() && onChange());
    follow();
    return () => {
      isOn = false;
      stop();
      release();
    };
  };

  private readonly open = (key: string): Page | undefined => this.database.state.getState().pages.get(key);

  private keys(): readonly string[] {
    return this.query.pagesOf(this.open);
  }

  private async read(keys: readonly string[]): Promise<void> {
    try {
      for (const batch of this.query.isLarge ? inBatches(keys, 1) : [keys]) {
        await this.database.transact((tx) => tx.load(batch));
      }
    } catch {
      this.hasFailed = true;
    }
  }
}
