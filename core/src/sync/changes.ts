import { COLLECTIONS, type Collection } from '../records';
import { forEachInTable, toTable } from './columns';
import type { Row } from './rows';
import type { SyncReply } from './wire';

// A lived time is nearly always its row's stamp over again. Sent as the difference, it compresses to almost nothing.

type Changes = SyncReply['changes'][number];

/** The seconds by which the wall clock is ahead of the stamp, and the text that followed the seconds. */
type PackedTime = [lead: number, rest: string];

const SECONDS_END = 'YYYY-MM-DDTHH:mm:ss'.length;

const secondsOf = (instant: number): number => Math.floor(instant / 1000);

/** A time written without seconds stays as it is. */
const packTime = (time: unknown, stamp: number): unknown =>
  typeof time === 'string' && time[SECONDS_END - 3] === ':'
    ? [secondsOf(Date.parse(`${time.slice(0, SECONDS_END)}Z`)) - secondsOf(stamp), time.slice(SECONDS_END)]
    : time;

const unpackTime = (time: unknown, stamp: number): unknown => {
  if (!Array.isArray(time)) {
    return time;
  }
  const [lead, rest] = time as PackedTime;
  return new Date((secondsOf(stamp) + lead) * 1000).toISOString().slice(0, SECONDS_END) + rest;
};

const withTimes = (changes: Changes, convert: typeof packTime): Changes => {
  const { collection, stampSteps, columns } = changes;
  const { livedField = '' } = COLLECTIONS[collection];
  let stamp = 0;
  const times = columns[livedField]?.map((time, place) => convert(time, (stamp += stampSteps[place] ?? 0)));
  return times ? { ...changes, columns: { ...columns, [livedField]: times } } : changes;
};

/** The rows as a reply carries them: a table for each collection. */
export const toChanges = (rows: readonly Row[]): Changes[] => {
  const groups = new Map<Collection, Row[]>();
  for (const row of rows) {
    if (!groups.get(row.collection)?.push(row)) {
      groups.set(row.collection, [row]);
    }
  }
  return [...groups].map(([collection, group]) => {
    const table = toTable(group);
    delete table.columns[COLLECTIONS[collection].unsentField ?? ''];
    return withTimes({ collection, ...table }, packTime);
  });
};

export const fromChanges = (changes: readonly Changes[]): Row[] => {
  const rows: Row[] = [];
  for (const table of changes) {
    const { collection } = table;
    forEachInTable(withTimes(table, unpackTime), (id, stamp, fields) => rows.push({ collection, id, stamp, fields }));
  }
  return rows;
};
