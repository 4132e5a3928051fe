import { asRuns } from '@protocol/core/format1';
import type { Kysely } from 'kysely';

export interface Row {
  owner: string;
  collection: string;
  id: string;
  seq: number;
  stamp: number;
  day: string | null;
  data: string | null;
}

export type RecordsDb = Kysely<{ records: Row; feeds: { owner: string; seq: number } }>;

interface Imported {
  importId: string;
  place: number;
  stamp: number;
  measuredAt: string;
  value: string;
}

const PART_SIZE = 500;

/** Version 1.1.0 gave an import's readings the ids `{import}.{n}`, and noted only the last import, on its phone. */
export const logEarlierImports = async (db: RecordsDb, feed: { owner: string; seq: number }): Promise<void> => {
  const { owner } = feed;
  const rows = await db
    .selectFrom('records')
    .select(['id', 'stamp', 'data'])
    .where('owner', '=', owner)
    .where('collection', '=', 'readings')
    .where('data', 'like', '%"import"%')
    .execute();
  const imported = rows.flatMap(({ id, stamp, data }): Imported | [] => {
    const [, importId, place] = /^([\da-f-]{36})\.(\d{1,9})$/.exec(id) ?? [];
    const { source, type, measuredAt } = JSON.parse(data as string) as Record<'source' | 'type' | 'measuredAt', string>;
    return importId && source === 'import' ? { importId, place: Number(place), stamp, measuredAt, value: type } : [];
  });
  const stamps = new Map<string, number>();
  const parts: [Imported, ...Imported[]][] = [];
  for (const each of imported.sort((a, b) => a.importId.localeCompare(b.importId) || a.place - b.place)) {
    stamps.set(each.importId, Math.min(each.stamp, stamps.get(each.importId) ?? Infinity));
    const part = parts.at(-1);
    if (part?.[0].importId === each.importId && part[0].place + part.length === each.place && part.length < PART_SIZE) {
      part.push(each);
    } else {
      parts.push([each]);
    }
  }
  let seq = Number(feed.seq);
  for (const part of parts) {
    const [{ importId, place }] = part;
    const stamp = Number(stamps.get(importId));
    // Each was stored in full, so none is the dropped copy of another.
    const apartFrom = [...stamps.keys()].filter((other) => other !== importId).slice(0, 1000);
    const data = JSON.stringify({ apartFrom, importedAt: new Date(stamp).toISOString(), readings: asRuns(part) });
    await db
      .insertInto('records')
      .values({ owner, collection: 'imports', id: `${importId}.${place}`, seq: ++seq, stamp, day: '', data })
      .execute();
  }
  await db.updateTable('feeds').set({ seq }).where('owner', '=', owner).execute();
};
