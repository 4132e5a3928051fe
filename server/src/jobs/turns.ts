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
    const result = line.last.then(job);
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
