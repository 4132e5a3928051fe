import type { Collection } from '../records';
import { packTime, placeOfLivedTime, unpackTime } from './packedTimes';
import type { Row } from './rows';
import type { SyncReply } from './wire';

type Columns = SyncReply['changes'][number];

/** The rows' values pass into the result, and are changed if times are packed. */
export const toColumns = (rows: readonly Row[], packTimes = false): Columns[] => {
  const groups = new Map<Collection, { columns: Columns; lastStamp: number; timePlace: number }>();
  for (const { collection, id, stamp, values } of rows) {
    let group = groups.get(collection);
    if (!group) {
      const columns = { collection, ids: [], stampSteps: [], values: [] };
      group = { columns, lastStamp: 0, timePlace: placeOfLivedTime(collection) };
      groups.set(collection, group);
    }
    if (packTimes) {
      packTime(values, group.timePlace, stamp);
    }
    group.columns.ids.push(id);
    group.columns.stampSteps.push(stamp - group.lastStamp);
    group.columns.values.push(values);
    group.lastStamp = stamp;
  }
  return [...groups.values()].map(({ columns }) => columns);
};

export const fromColumns = (changes: readonly Columns[]): Row[] => {
  const rows: Row[] = [];
  for (const { collection, ids, stampSteps, values: column } of changes) {
    const timePlace = placeOfLivedTime(collection);
    let stamp = 0;
    ids.forEach((id, index) => {
      const values = column[index] ?? null;
      stamp += stampSteps[index] ?? 0;
      unpackTime(values, timePlace, stamp);
      rows.push({ collection, id, stamp, values });
    });
  }
  return rows;
};
