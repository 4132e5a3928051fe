import { allowedRange } from '../records';
import { strayDates } from './dateOrders';
import type { Entry } from './entries';
import type { Settled } from './settle';
import type { SkipReason } from './types';
import type { ValueColumn } from './valueColumns';

// A value can be possible by itself, and yet be wrong beside the rest of its column.

/** Nobody's usual glucose is this low in mmol/L, and nearly everybody's is in g/L. */
const HIGHEST_IN_GRAMS = 2.5;
/** Fewer ketone values past the range are slips. More show the scale of a breath meter or of urine strips. */
const OFF_SCALE = { count: 2, share: 0.25 };

type Doubt = (entry: Entry) => SkipReason | undefined;

const sourcesWhere = (
  entries: readonly Entry[],
  isOdd: (value: number) => boolean,
  isTooMany: (odd: number, all: number) => boolean,
): Set<ValueColumn> => {
  const counts = new Map<ValueColumn, { odd: number; all: number }>();
  for (const { source, value } of entries) {
    const { odd = 0, all = 0 } = counts.get(source) ?? {};
    if (value) counts.set(source, { odd: odd + Number(isOdd(value)), all: all + 1 });
  }
  return new Set([...counts].flatMap(([source, { odd, all }]) => (isTooMany(odd, all) ? source : [])));
};

/** `isUnitGiven` says that a person named the glucose unit. */
export const doubtsAbout = (
  entries: readonly Entry[],
  { order, outOfTurn, eitherHalf, answers }: Settled,
  isUnitGiven: boolean,
): Doubt => {
  const offScale = sourcesWhere(
    entries.filter(({ measure }) => measure === 'ketone'),
    (value) => value > allowedRange('ketone', 'mmol/L').max,
    (odd, all) => odd >= OFF_SCALE.count && odd >= all * OFF_SCALE.share,
  );
  const inGrams = sourcesWhere(
    isUnitGiven ? [] : entries.filter(({ unit }) => !unit),
    (value) => value <= HIGHEST_IN_GRAMS,
    (odd, all) => odd > all / 2,
  );
  const strays = strayDates(
    entries.map(({ when }) => when.date),
    order,
  );
  return (entry) => {
    if (entry.measure === 'ketone' && offScale.has(entry.source)) {
      return 'other-scale';
    }
    if (!entry.unit && inGrams.has(entry.source)) {
      return 'unknown-unit';
    }
    if (strays.has(entry.when.date)) {
      return 'stray-date';
    }
    return outOfTurn.has(entry) && !(answers.halfOfDay === 'pm' && eitherHalf.has(entry)) ? 'bad-time' : undefined;
  };
};
