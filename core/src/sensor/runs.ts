import { instantOf, livedTimeWithOffset, wallInstantOf, type LivedTime } from '../calendar';
import type { Run } from '../records';

export interface Timed<Value> {
  measuredAt: LivedTime;
  value: Value;
}

const OFFSET = /Z|[+-]\d\d:\d\d$/;

/** Keeps the order, and times to the second. */
export const packRuns = <Value>(items: readonly Timed<Value>[]): Run<Value>[] => {
  const runs: Run<Value>[] = [];
  let [lastSecond, lastOffset] = [0, ''];
  for (const { measuredAt, value } of items) {
    const second = Math.floor(instantOf(measuredAt) / 1000);
    const offset = OFFSET.exec(measuredAt)?.[0] ?? '';
    const run = runs.at(-1);
    if (run && offset === lastOffset) {
      run.gaps.push(second - lastSecond);
      run.values.push(value);
    } else {
      runs.push({ from: measuredAt, gaps: [], values: [value] });
    }
    [lastSecond, lastOffset] = [second, offset];
  }
  return runs;
};

/** Times as numbers, since writing out a year of them is slow. */
export interface Moment<Value> {
  at: number;
  wall: number;
  value: Value;
}

export const unpackRuns = <Value>(runs: readonly Run<Value>[]): Moment<Value>[] =>
  runs.flatMap(({ from, gaps, values }) => {
    let at = instantOf(from);
    const offset = wallInstantOf(from) - at;
    return values.map((value, place) => {
      at += (gaps[place - 1] ?? 0) * 1000;
      return { at, wall: at + offset, value };
    });
  });

export const livedTimeOfMoment = ({ at, wall }: Moment<unknown>): LivedTime => livedTimeWithOffset(at, wall - at);
