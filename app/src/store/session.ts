import type { Grant } from '@protocol/core/records';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/apiError';
import type { TokenPair } from '../api/client';
import type { Transport } from '../api/transport';
import { PAGE_KEYS } from './pageKeys';
import { readAccount, writeAccount, type Account } from './account';
import type { Clock } from './clock';
import type { Database } from './database';
import { pagesOfSeries } from './series';
import type { SyncLoop } from './syncLoop';
import type { TokenVault } from './tokenVault';

export type SessionState =
  | {
      status: 'opening' | 'open-elsewhere' | 'unreadable' | 'newer-format' | 'signed-out';
      account?: undefined;
      wasDeleted?: boolean;
    }
  /** An expired session keeps the data and the queue for when the same address signs in again. */
  | { status: 'signed-in' | 'expired'; account: Account; wasDeleted?: undefined };

export interface SessionParts {
  database: Database;
  vault: TokenVault;
  clock: Clock;
  syncLoop: SyncLoop;
  transport: Transport;
  /** Resolves once no other window uses the storage, and calls `onBusy` if one does. */
  claimStorage: (onBusy: () => void) => Promise<void>;
}

/** Read before the first screen, so that the hooks on them never have to wait. */
const FIRST_PAGES = [
  PAGE_KEYS.account,
  PAGE_KEYS.syncState,
  PAGE_KEYS.queueEnds,
  PAGE_KEYS.refusals,
  PAGE_KEYS.ownEdits,
  PAGE_KEYS.setbacks,
  PAGE_KEYS.signIn,
  PAGE_KEYS.clock,
  ...pagesOfSeries('profile'),
  ...pagesOfSeries('tasks'),
];

/** Who is signed in on this device, and what happens to its data when that changes. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: 'opening' }));
  private readonly wipeListeners = new Set<() => Promise<void>>();

  constructor(private readonly parts: SessionParts) {
    parts.database.hold(FIRST_PAGES);
  }

  /** Call it again to retry after `unreadable`. */
  async open(): Promise<void> {
    const { database, vault, clock, claimStorage } = this.parts;
    this.show({ status: 'opening' });
    try {
      await claimStorage(() => this.show({ status: 'open-elsewhere' }));
      if (!(await database.upgrade())) {
        this.show({ status: 'newer-format' });
        return;
      }
      const account = await database.transact(async (tx) => {
        await tx.load(FIRST_PAGES);
        await clock.load(tx);
        return readAccount(tx);
      });
      if (!account) {
        this.show({ status: 'signed-out' });
        return;
      }
      await vault.open(account.id);
      this.enter(account);
    } catch {
      this.show({ status: 'unreadable' });
    }
  }

  /** Wipes the data of any other address, so ask first if some of it is unsent. */
  async signIn({ user, ...pair }: Grant): Promise<void> {
    const { database, vault, syncLoop } = this.parts;
    await syncLoop.stop();
    const held = await database.transact(readAccount);
    if (held && (held.email !== user.email || (held.id !== user.id && (await this.wasDeleted())))) {
      await this.wipe();
    }
    const account = await database.transact(async (tx) => {
      await tx.load(FIRST_PAGES);
      tx.edit(PAGE_KEYS.signIn).clear();
      return writeAccount(tx, user);
    });
    await vault.keep(user.id, pair);
    this.enter(account);
  }

  /** Leaves no health data on the device, sent or not. It works offline; the server's session then just runs out. */
  async signOut(): Promise<void> {
    const token = this.parts.vault.pair?.token;
    await this.wipe();
    if (token) {
      this.parts.transport('POST', '/auth/sign-out', {}, token).catch(() => undefined);
    }
  }

  /** So that the code can still be typed after the app was closed to read the mail. */
  noteCodeSent(email: string, at: number): Promise<void> {
    return this.parts.database.transact(async (tx) => {
      await tx.load([PAGE_KEYS.signIn]);
      tx.edit(PAGE_KEYS.signIn).delete(email);
      tx.edit(PAGE_KEYS.signIn).set(email, at);
    });
  }

  /** For whatever else holds the patient's data: files, reminders, playback. */
  onWipe(listener: () => Promise<void>): () => void {
    this.wipeListeners.add(listener);
    return () => this.wipeListeners.delete(listener);
  }

  async end(pair: TokenPair, cause: 'expired' | 'deleted'): Promise<void> {
    const { account } = this.state.getState();
    if (!account || this.parts.vault.pair !== pair) {
      return;
    }
    if (cause === 'deleted') {
      await this.wipe().then(
        () => this.state.setState((state) => (state.account ? state : { ...state, wasDeleted: true })),
        () => this.show({ status: 'unreadable' }),
      );
    } else {
      this.show({ status: 'expired', account });
      await this.parts.syncLoop.stop();
    }
  }

  /** The same address with a new id: either the account was deleted, or a restore lost it and needs these records. */
  private async wasDeleted(): Promise<boolean> {
    const { transport, vault } = this.parts;
    try {
      await transport('GET', '/me', {}, vault.pair?.token);
      return false;
    } catch (error) {
      if (error instanceof ApiError && (error.code === 'session-expired' || error.code === 'account-deleted')) {
        return error.code === 'account-deleted';
      }
      throw error;
    }
  }

  private enter(account: Account): void {
    const { vault, syncLoop } = this.parts;
    this.show({ status: vault.pair ? 'signed-in' : 'expired', account });
    if (vault.pair) {
      syncLoop.start();
    }
  }

  private async wipe(): Promise<void> {
    const { database, vault, syncLoop } = this.parts;
    await syncLoop.stop();
    this.show({ status: 'opening' });
    try {
      await Promise.all([...this.wipeListeners].map((listener) => listener()));
      await database.wipe();
      await vault.clear();
    } finally {
      // Whatever happened, show what is really stored.
      await this.open();
    }
  }

  private show(state: SessionState): void {
    this.state.setState(state, true);
  }
}
