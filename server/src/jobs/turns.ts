import { setImmediate } from 'node:timers/promises';
import { HttpError } from '../http/httpError';

/** Runs each patient's jobs one after another, and refuses more than `most` at once. */
export class Turns {
  private readonly lines = new Map<string, { last: Promise<unknown>; length: number }>();

  constructor(private readonly most: number) {}

  async take<T>(patientId: string, job: () => Promise<T>): Promise<T> {
    const line = this.lines.get(patientId) ?? { last: Promise.resolve(), length: 0 };
    if (line.length >= this.most) {
      throw new HttpError(429, 'Your earlier requests are still being worked on. Try again in a moment', {
        headers: { 'retry-after': '5' },
      });
    }
    // SQLite answers without yielding, so only this pause lets others' requests in between.
    const result = line.last.then(() => setImmediate()).then(job);
    line.last = result.catch(() => undefined);
    line.length += 1;
    this.lines.set(patientId, line);
    try {
      return await result;
    } finally {
      if (--line.length === 0) {
        this.lines.delete(patientId);
      }
    }
  }
}

const MOST_PAGES_PER_PATIENT = 20;

/** For syncs and lists. One page is quick to make, but many at once would keep everyone waiting. */
export const pageTurns = new Turns(MOST_PAGES_PER_PATIENT);
