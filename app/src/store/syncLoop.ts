import { LIMITS } from '@protocol/core/records';
import { ROWS_PER_PULL, SYNC_PROTOCOL, type SyncReply, type SyncRequest, type Write } from '@protocol/core/sync';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/apiError';
import type { ApiClient } from '../api/client';
import { PAGE_KEYS } from './pageKeys';
import { applyReply } from './applyReply';
import type { Clock } from './clock';
import type { Database } from './database';
import { heldRows } from './heldRows';
import { enqueue, peekQueue, queueLength } from './queue';
import { readSyncState } from './syncState';
import { cellValue } from './transaction';

interface SyncActivity {
  isSyncing: boolean;
  /** Why the last try failed, if it did. */
  problem: 'server' | 'storage' | 'update-required' | null;
}

interface Answer {
  sent: Write[];
  reply: SyncReply;
}

const AFTER_CHANGE_MS = 300;
const WHEN_IDLE_MS = 60_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

// At three bytes a character this is still under the server's limit for a body.
const CHARACTERS_PER_BATCH = 1_000_000;
const SMALLEST_SHARE = 1 / 256;

const takeByLength = (writes: Write[], longest: number): Write[] => {
  if (JSON.stringify(writes).length <= longest) {
    return writes;
  }
  let length = 0;
  const tooMany = writes.findIndex((write) => (length += JSON.stringify(write).length) > longest);
  return tooMany === -1 ? writes : writes.slice(0, Math.max(1, tooMany));
};

const problemOf = (error: unknown): SyncActivity['problem'] => {
  if (!(error instanceof ApiError)) {
    return 'storage';
  }
  return error.code === 'update-required' ? error.code : 'server';
};

/** Sends the queue and pulls changes: soon after a change, on request, and again after a failure. */
export class SyncLoop {
  readonly activity = createStore<SyncActivity>(() => ({ isSyncing: false, problem: null }));
  private session: AbortController | undefined;
  private running: Promise<boolean> = Promise.resolve(true);
  private waiting: Promise<boolean> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  /** The part of a full batch that this connection is trusted to carry in time. */
  private share = 1;

  constructor(
    private readonly database: Database,
    private readonly api: ApiClient,
    private readonly clock: Clock,
  ) {}

  start(): void {
    this.session ??= new AbortController();
    void this.syncNow();
  }

  /** Once this resolves, nothing more is sent or stored. */
  async stop(): Promise<void> {
    this.session?.abort();
    this.session = undefined;
    clearTimeout(this.timer);
    await this.running;
    this.failures = 0;
    this.activity.setState({ problem: null });
  }

  soon(): void {
    this.runAfter(AFTER_CHANGE_MS);
  }

  /** Resolves to whether everything queued before the call was answered. Never rejects. */
  syncNow(): Promise<boolean> {
    this.waiting ??= this.running.then(() => {
      this.waiting = undefined;
      return this.session ? this.run(this.session.signal) : false;
    });
    this.running = this.waiting;
    return this.waiting;
  }

  private async run(signal: AbortSignal): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.activity.setState({ isSyncing: true });
    try {
      while (await this.round(signal)) {
        this.activity.setState({ problem: null });
      }
      this.failures = 0;
      this.activity.setState({ isSyncing: false, problem: null });
    } catch (error) {
      if (error instanceof ApiError && (error.code === 'timeout' || error.status === 413)) {
        this.share = Math.max(SMALLEST_SHARE, this.share / 4);
      }
      this.failures++;
      this.activity.setState({ isSyncing: false, problem: problemOf(error) });
    }
    if (this.timer === undefined) {
      const retry = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1));
      this.runAfter(this.failures > 0 ? retry : WHEN_IDLE_MS);
    }
    return this.failures === 0;
  }

  private async round(signal: AbortSignal): Promise<boolean> {
    const { cursor, queued } = await this.database.transact(async (tx) => ({
      cursor: (await readSyncState(tx)).cursor,
      queued: await peekQueue(tx, Math.ceil(LIMITS.writesPerSync * this.share)),
    }));
    const writes = takeByLength(queued, CHARACTERS_PER_BATCH * this.share);
    let answer = await this.exchange(cursor, writes, signal);
    // In a long download the next page travels while this one is stored, unless a write is waiting for its turn.
    // A first look is stored at once and alone, so that Today is drawn before the history arrives.
    const mayRunAhead = ({ reply, sent }: Answer): boolean =>
      reply.more && !reply.restarted && !reply.completeFrom && this.unsentCount() === sent.length;
    while (mayRunAhead(answer)) {
      const next = this.exchange(answer.reply.cursor, [], signal);
      await Promise.all([this.store(answer), next.catch(() => undefined)]);
      this.activity.setState({ problem: null });
      answer = await next;
    }
    return this.store(answer);
  }

  private unsentCount(): number {
    return queueLength(cellValue(this.database.state.getState().pages.get(PAGE_KEYS.queueEnds)));
  }

  private async exchange(cursor: string | null, writes: Write[], signal: AbortSignal): Promise<Answer> {
    const body: SyncRequest = { protocol: SYNC_PROTOCOL, cursor, writes, limit: Math.ceil(ROWS_PER_PULL * this.share) };
    const reply = await this.api.request<SyncReply>('POST', '/sync', { body, signal });
    // It grows slowly, or every other batch on a weak connection would time out again.
    this.share = Math.min(1, this.share * 1.2);
    this.clock.setByServer(reply.now);
    return { sent: writes, reply };
  }

  /** Ahead of the edits that change them. If this stops part way, the old cursor is still stored, so the server asks again. */
  private async queueEverything(): Promise<void> {
    const { own } = await this.database.transact(heldRows);
    // Deletes end up ahead, or the server could drop a reading as the copy of one that is about to go.
    for (const rows of [own.filter(({ fields }) => fields), own.filter(({ fields }) => !fields)]) {
      for (let start = 0; start < rows.length; start += ROWS_PER_PULL) {
        await this.database.transact((tx) => enqueue(tx, rows.slice(start, start + ROWS_PER_PULL), 'front'));
      }
    }
  }

  private async store({ sent, reply }: Answer): Promise<boolean> {
    if (reply.restarted) {
      await this.queueEverything();
    }
    return this.database.transact(async (tx) => {
      await this.clock.save(tx);
      return applyReply(tx, sent, reply);
    });
  }

  private runAfter(delay: number): void {
    clearTimeout(this.timer);
    this.timer = this.session && setTimeout(() => void this.syncNow(), delay);
  }
}
