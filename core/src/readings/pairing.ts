import { instantOf, MINUTE_MS } from '../calendar';
import { compareText } from '../order';
import type { Reading } from '../records';
import { levelIn, roundHalfUp } from './units';

const PAIR_WINDOW_MS = 15 * MINUTE_MS;
// Keeps the work linear if a file gives thousands of readings the same time.
const MOST_NEIGHBOURS = 50;

export interface IndexPair {
  glucose: Reading;
  ketone: Reading;
  /** Glucose in mmol/L over ketones, to one decimal. */
  index: number;
}

interface Timed {
  reading: Reading;
  at: number;
}

/** Pairs the nearest finger-stick readings first, each once. Oldest first; HI, LO and ketones of 0 give no index. */
export const glucoseKetoneIndexes = (readings: readonly Reading[]): IndexPair[] => {
  const timed: Timed[] = readings
    .map((reading) => ({ reading, at: instantOf(reading.measuredAt) }))
    .sort((a, b) => a.at - b.at || compareText(a.reading.id, b.reading.id));

  const candidates: { first: Timed; second: Timed }[] = [];
  timed.forEach((first, position) => {
    for (const second of timed.slice(position + 1, position + 1 + MOST_NEIGHBOURS)) {
      if (second.at - first.at > PAIR_WINDOW_MS) {
        break;
      }
      if (second.reading.type !== first.reading.type) {
        candidates.push({ first, second });
      }
    }
  });

  const paired = new Set<Timed>();
  return candidates
    .sort((a, b) => a.second.at - a.first.at - (b.second.at - b.first.at))
    .filter(({ first, second }) => !paired.has(first) && !paired.has(second) && paired.add(first).add(second))
    .sort((a, b) => a.first.at - b.first.at)
    .flatMap(({ first: { reading: a }, second: { reading: b } }) => {
      const [glucose, ketone] = a.type === 'glucose' ? [a, b] : [b, a];
      if (glucose.value === null || !ketone.value) {
        return [];
      }
      return [{ glucose, ketone, index: roundHalfUp(levelIn(glucose, 'mmol/L') / ketone.value, 1) }];
    });
};
