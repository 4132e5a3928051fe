import { setTimeout as wait } from 'node:timers/promises';
import { HttpError } from '../http/httpError';
import type { Db } from './database';

const PATIENCE_MS = 2000;

/** Throws 503 if the database is down or hangs, sooner than a load balancer would give up. */
export const requireDatabase = async (db: Db): Promise<void> => {
  const answer = db.selectFrom('feeds').select('seq').limit(1).execute();
  if (!(await Promise.race([answer.catch(() => undefined), wait(PATIENCE_MS, undefined, { ref: false })]))) {
    throw new HttpError(503, 'The database does not answer');
  }
};
