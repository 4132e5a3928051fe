import { HOUR_MS, MINUTE_MS } from '@protocol/core/calendar';
import { PAGE_KEYS } from './pageKeys';
import type { Transaction } from './transaction';

interface Bearings {
  /** How far the server's clock is ahead of this device's. */
  offset: number;
  /** The server's time at the last sync. */
  syncedAt: number;
  /** The device's time when it was last read. */
  readAt?: number;
}

const NEVER_SYNCED: Bearings = { offset: 0, syncedAt: 0 };

// Below this, a difference between the clocks is only the time that the reply took to arrive.
const NOISE_MS = 2000;
const WRONG_FROM_MS = HOUR_MS;
// Time also passes while the app is closed, so a jump never matches the offset exactly.
const JUMP_TOLERANCE = 0.1;

/** The app's one clock: the device's, unless the server has shown that to be wrong. */
export class Clock {
  private bearings = { ...NEVER_SYNCED };
  private stored = NEVER_SYNCED;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: () => number) {}

  /** Never earlier than the server's time at the last sync. */
  now(): number {
    const time = this.readDevice();
    return Math.max(time + this.shiftOf(), this.bearings.syncedAt);
  }

  /** What `now` adds to the device's time. It is 0 unless that is over an hour from the server's. */
  shift(): number {
    this.readDevice();
    return this.shiftOf();
  }

  /** The best guess at the server's time, which puts the changes of several devices in order. */
  stamp(): number {
    return this.readDevice() + this.bearings.offset;
  }

  /** Calls back when the server has moved the clock. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setByServer(serverTime: number): void {
    const [before, readAt] = [this.now(), this.device()];
    const offset = serverTime - readAt;
    const isNoise = Math.abs(offset - this.bearings.offset) <= NOISE_MS;
    this.bearings = { offset: isNoise ? this.bearings.offset : offset, syncedAt: serverTime, readAt };
    if (!isNoise || Math.abs(this.now() - before) > NOISE_MS) {
      this.listeners.forEach((listener) => listener());
    }
  }

  async load(tx: Transaction): Promise<void> {
    this.stored = (await tx.readCell<Bearings>(PAGE_KEYS.clock)) ?? NEVER_SYNCED;
    this.bearings = { ...this.stored };
  }

  /** Writes only if something has moved by enough to matter. */
  async save(tx: Transaction): Promise<void> {
    const [{ offset, syncedAt }, { stored }] = [this.bearings, this];
    if (offset !== stored.offset || Math.abs(syncedAt - stored.syncedAt) >= MINUTE_MS) {
      this.stored = { ...this.bearings };
      await tx.writeCell(PAGE_KEYS.clock, this.stored);
    }
  }

  private shiftOf(): number {
    return Math.abs(this.bearings.offset) > WRONG_FROM_MS ? this.bearings.offset : 0;
  }

  /** Also notices that the device's clock was set since it was last read. */
  private readDevice(): number {
    const { bearings } = this;
    const time = this.device();
    const [shift, jump] = [this.shiftOf(), time - (bearings.readAt ?? time)];
    bearings.readAt = time;
    if (shift !== 0 && Math.abs(jump - shift) <= Math.abs(shift) * JUMP_TOLERANCE) {
      bearings.offset = 0;
    }
    if (time + bearings.offset < bearings.syncedAt - NOISE_MS) {
      bearings.offset = Math.max(0, bearings.syncedAt - time);
    }
    return time;
  }
}
