import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { accountDeleted } from '../http/httpError';
import { randomToken } from '../secret';

/** The owner of the content that all patients share. */
export const LIBRARY = 'library';

/** An owner's counter of changes. A restore gives it a new epoch, which voids every cursor. */
export type Feed = Tables['feeds'];

export const newEpoch = (): string => randomToken(9);

export const newFeed = (owner: string): Feed => ({ owner, epoch: newEpoch(), seq: 0 });

const raiseCounter = prepared((db, owner: string, count: number) =>
  db
    .updateTable('feeds')
    .set((eb) => ({ seq: eb('seq', '+', count) }))
    .where('owner', '=', owner)
    .returning('seq'),
);

/**
 * Reserves `count` places and returns the last place before them. Call it first in a transaction: it locks the feed,
 * so an owner's writers commit in the order of their places and a reader can never skip a row.
 */
export const reservePlaces = async (db: Db, owner: string, count: number): Promise<{ seq: number }> => {
  const [feed] = await raiseCounter(db, owner, count);
  if (!feed) {
    throw accountDeleted();
  }
  return { seq: feed.seq - count };
};

const selectFeeds = prepared((db, owner: string) =>
  db
    .selectFrom('feeds')
    .selectAll()
    .where('owner', '=', owner)
    .unionAll(db.selectFrom('feeds').selectAll().where('owner', '=', LIBRARY)),
);

export const readFeeds = async (db: Db, owner: string): Promise<{ own: Feed; library: Feed }> => {
  const feeds = await selectFeeds(db, owner);
  const [own, library] = [owner, LIBRARY].map((name) => feeds.find((feed) => feed.owner === name));
  if (!own || !library) {
    throw accountDeleted();
  }
  return { own, library };
};
