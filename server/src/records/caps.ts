import { COLLECTIONS, type Collection } from '@protocol/core/records';
import type { Db } from '../db/database';
import type { CheckedWrite } from './checkWrite';
import type { StoredRow } from './storedRows';

/**
 * How many more rows fit in each collection that these writes could fill. Every row has taken a place in the feed,
 * so a collection is counted only once the feed is as long as its cap.
 */
export const roomLeft = async (
  db: Db,
  owner: string,
  feedLength: number,
  writes: readonly CheckedWrite[],
  stored: ReadonlyMap<string, StoredRow>,
): Promise<Map<Collection, number>> => {
  // An edit or a delete can leave a copy of the writing that it replaced.
  const adding = writes.filter(({ key, kind, saw }) => !stored.has(key) || kind === 'edit' || saw);
  const room = new Map<Collection, number>();
  for (const collection of new Set(adding.map((write) => write.collection))) {
    const { cap } = COLLECTIONS[collection];
    if (feedLength + 2 * adding.length > cap) {
      const { count } = await db
        .selectFrom('records')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('owner', '=', owner)
        .where('collection', '=', collection)
        .executeTakeFirstOrThrow();
      room.set(collection, cap - count);
    }
  }
  return room;
};
