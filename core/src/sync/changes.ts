import { clockTimeOf, dateOf, DAY_MS, fromDayNumber, minutesOfDay, toDayNumber } from '../calendar';
import { COLLECTIONS, type Collection } from '../records';
import { forEachInTable, toTable } from './columns';
import type { Row } from './rows';
import type { SyncReply } from './wire';

// A lived time is nearly always its row's stamp over again. Sent as the difference, it compresses to almost nothing.

type Changes = SyncReply['changes'][number];

/** The seconds by which the wall clock is ahead of the stamp, and the text that followed the seconds. */
type PackedTime = [lead: number, rest: string];

const SECONDS_END = 'YYYY-MM-DDTHH:mm:ss'.length;
const DAY_SECONDS = DAY_MS / 1000;
const TWO_DIGITS = Array.from({ length: 60 }, (_, number) => String(number).padStart(2, '0'));

const secondsOf = (instant: number): number => Math.floor(instant / 1000);

// A `Date` for every row would be the largest part of a download, and neighbours mostly share their day.
const rememberingLast = <In, Out>(work: (input: In) => Out): ((input: In) => Out) => {
  let last: [In, Out] | undefined;
  return (input) => (last?.[0] === input ? last : (last = [input, work(input)]))[1];
};
const dayNumberOf = rememberingLast(toDayNumber);
const dateOfDay = rememberingLast(fromDayNumber);

/** A time written without seconds stays as it is. */
const packTime = (time: unknown, stamp: number): unknown => {
  if (typeof time !== 'string' || time[SECONDS_END - 3] !== ':') {
    return time;
  }
  const ofDay = minutesOfDay(clockTimeOf(time)) * 60 + Number(time.slice(SECONDS_END - 2, SECONDS_END));
  return [dayNumberOf(dateOf(time)) * DAY_SECONDS + ofDay - secondsOf(stamp), time.slice(SECONDS_END)];
};

const unpackTime = (time: unknown, stamp: number): unknown => {
  if (!Array.isArray(time)) {
    return time;
  }
  const [lead, rest] = time as PackedTime;
  const wall = secondsOf(stamp) + lead;
  const [hour, minute] = [Math.floor(wall / 3600) % 24, Math.floor(wall / 60) % 60];
  return `${dateOfDay(Math.floor(wall / DAY_SECONDS))}T${TWO_DIGITS[hour]}:${TWO_DIGITS[minute]}:${TWO_DIGITS[wall % 60]}${rest}`;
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
