import { createStore } from 'zustand/vanilla';
import { takeTurns } from '../utils/takeTurns';
import { migrate } from './migrations';
import { PageFiles, type Page } from './pageFiles';
import type { KeyValueStorage } from './textFiles';
import { Transaction } from './transaction';

export type OpenPages = ReadonlyMap<string, Page>;

// Pages that nothing holds stay up to this length, so that a run of ticks or a step back reads nothing again.
const MOST_IDLE_CHARACTERS = 500_000;
const LEAST_PAGE_COST = 2000;

/** The device's pages: read when first needed, changed by one transaction at a time, and dropped when none is held. */
export class Database {
  /** Least recently used first. A page is replaced, never changed, so readers compare by identity. */
  readonly state = createStore<{ pages: OpenPages }>(() => ({ pages: new Map() }));
  private readonly files: PageFiles;
  private readonly holds = new Map<string, number>();
  private readonly inTurn = takeTurns();

  constructor(private readonly storage: KeyValueStorage) {
    this.files = new PageFiles(storage);
  }

  /** Brings what an earlier version stored up to date. False if a later one stored it, and it is left alone. */
  upgrade(): Promise<boolean> {
    return this.inTurn(() => migrate(this.storage));
  }

  /** Screens see the change before it is written. If the write fails they see the old state again, and this rejects. */
  transact<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      const before = this.state.getState().pages;
      const tx = new Transaction(this.files, before);
      const result = await work(tx);
      if (tx.loaded.size + tx.edited.size > 0) {
        this.show(before, [...tx.loaded, ...tx.edited]);
      }
      if (tx.edited.size > 0) {
        await this.files.write(tx.edited).catch((error: unknown) => {
          this.show(before, [...tx.loaded]);
          throw error;
        });
      }
      return result;
    });
  }

  /** Keeps these pages in memory once they are read, until the function that this returns is called. */
  hold(keys: readonly string[]): () => void {
    const count = (change: number): void =>
      keys.forEach((key) => {
        const holders = (this.holds.get(key) ?? 0) + change;
        return holders > 0 ? this.holds.set(key, holders) : this.holds.delete(key);
      });
    count(1);
    return () => {
      count(-1);
      // Later, since a screen lets go of its pages just before it takes hold of the next ones.
      void this.inTurn(async () => this.show(this.state.getState().pages, []));
    };
  }

  wipe(): Promise<void> {
    return this.inTurn(async () => {
      await this.files.clear();
      this.state.setState({ pages: new Map() });
    });
  }

  private show(before: OpenPages, changed: readonly [string, Page][]): void {
    const pages = new Map(before);
    for (const [key, page] of changed) {
      pages.delete(key);
      pages.set(key, page);
    }
    let room = MOST_IDLE_CHARACTERS;
    for (const key of [...pages.keys()].reverse()) {
      if (!this.holds.has(key) && (room -= Math.max(LEAST_PAGE_COST, this.files.lengthOf(key))) < 0) {
        pages.delete(key);
      }
    }
    if (changed.length > 0 || pages.size < before.size || before !== this.state.getState().pages) {
      this.state.setState({ pages });
    }
  }
}
