import type { Grant } from '@protocol/core/records';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/apiError';
import type { TokenPair } from '../api/client';
import type { Transport } from '../api/transport';
import { PAGE_KEYS } from './pageKeys';
import { readAccount, writeAccount, type Account } from './account';
import type { Database } from './database';
import { pagesOfSeries } from './series';
import type { SyncLoop } from './syncLoop';
import type { TokenVault } from './tokenVault';

export type SessionState =
  | { status: 'opening' | 'open-elsewhere' | 'unreadable' | 'newer-format' | 'signed-out'; account?: undefined }
  /** An expired session keeps the data and the queue for when the same address signs in again. */
  | { status: 'signed-in' | 'expired'; account: Account };

export interface SessionParts {
  database: Database;
  vault: TokenVault;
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
    const { database, vault, claimStorage } = this.parts;
    this.show({ status: 'opening' });
    try {
      await claimStorage(() => this.show({ status: 'open-elsewhere' }));
      const isReadable = await database.upgrade();
      const account = isReadable && (await database.transact(readAccount));
      if (!account) {
        this.show({ status: isReadable ? 'signed-out' : 'newer-format' });
        return;
      }
      await Promise.all([vault.open(account.id), database.transact((tx) => tx.load(FIRST_PAGES))]);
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
    const account = await database.transact((tx) => writeAccount(tx, user));
    await vault.keep(user.id, pair);
    await database.transact((tx) => tx.load(FIRST_PAGES));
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
      await this.wipe().catch(() => this.show({ status: 'unreadable' }));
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
