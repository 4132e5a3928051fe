import { COLLECTIONS, type Collection } from '../records';
import { STORED_FIELDS, type Values } from './rows';

// A lived time is nearly always its row's stamp over again. Sent as the difference, it compresses to almost nothing.

/** The seconds by which the wall clock is ahead of the stamp, and the text that followed the seconds. */
type PackedTime = [lead: number, rest: string];

const SECONDS_END = 'YYYY-MM-DDTHH:mm:ss'.length;

/** The place of the lived time among a row's values, or -1. */
export const placeOfLivedTime = (collection: Collection): number =>
  STORED_FIELDS[collection].findIndex(({ name }) => name === COLLECTIONS[collection].livedField);

const secondsOf = (instant: number): number => Math.floor(instant / 1000);

/** Changes `values`. A time written without seconds stays as it is. */
export const packTime = (values: Values | null, place: number, stamp: number): void => {
  const time = values?.[place];
  if (values && typeof time === 'string' && time[SECONDS_END - 3] === ':') {
    const lead = secondsOf(Date.parse(`${time.slice(0, SECONDS_END)}Z`)) - secondsOf(stamp);
    values[place] = [lead, time.slice(SECONDS_END)] satisfies PackedTime;
  }
};

/** Changes `values`. */
export const unpackTime = (values: Values | null, place: number, stamp: number): void => {
  const time = values?.[place];
  if (values && Array.isArray(time)) {
    const [lead, rest] = time as PackedTime;
    values[place] = new Date((secondsOf(stamp) + lead) * 1000).toISOString().slice(0, SECONDS_END) + rest;
  }
};
