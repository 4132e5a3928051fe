import type { Kysely } from 'kysely';
import type { Tables } from '../db/tables';
import { accountDeleted } from '../http/httpError';
import { randomToken } from '../secret';

/** The owner of the content that all patients share. */
export const LIBRARY = 'library';

/** An owner's counter of changes. A restore gives it a new epoch, which voids every cursor. */
export type Feed = Tables['feeds'];

export const newEpoch = (): string => randomToken(9);

export const newFeed = (owner: string): Feed => ({ owner, epoch: newEpoch(), seq: 0 });

/**
 * Reserves `count` places and returns the feed as it was. Call it first in a transaction: it locks the feed, so an
 * owner's writers commit in the order of their places and a reader can never skip a row.
 */
export const reservePlaces = async (db: Kysely<Tables>, owner: string, count: number): Promise<Feed> => {
  const feed = await db
    .updateTable('feeds')
    .set((eb) => ({ seq: eb('seq', '+', count) }))
    .where('owner', '=', owner)
    .returningAll()
    .executeTakeFirst();
  if (!feed) {
    throw accountDeleted();
  }
  return { ...feed, seq: feed.seq - count };
};

export const readFeeds = async (db: Kysely<Tables>, owner: string): Promise<{ own: Feed; library: Feed }> => {
  const feeds = await db.selectFrom('feeds').selectAll().where('owner', 'in', [owner, LIBRARY]).execute();
  const [own, library] = [owner, LIBRARY].map((name) => feeds.find((feed) => feed.owner === name));
  if (!own || !library) {
    throw accountDeleted();
  }
  return { own, library };
};
