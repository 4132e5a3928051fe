import { shiftDate } from '@protocol/core/calendar';
import { compareText } from '@protocol/core/order';
import { providerOfId, type Reading, type SensorDay } from '@protocol/core/records';
import { livedTimeOfMoment, unpackRuns } from '@protocol/core/sensor';
import type { ListPosition, RecordStore } from './recordStore';

// A wearable's glucose is stored by the day, and `/readings` gives each value as a reading.

const DAYS_AT_ONCE = 8;

/** None for a day that came from a file. */
export const readingsOfDay = ({ id, runs, labels = [], updatedAt }: SensorDay): Reading[] => {
  const source = providerOfId(id);
  if (!source) {
    return [];
  }
  return unpackRuns(runs).map((moment, place) => {
    const [externalId, context] = labels[place] ?? [String(moment.at), 'random' as const];
    const { value } = moment;
    return {
      id: `${id}:${externalId}`,
      type: 'glucose',
      ...(typeof value === 'number' ? { value } : { value: null, qualifier: value }),
      unit: 'mg/dL',
      measuredAt: livedTimeOfMoment(moment),
      context,
      source,
      externalId,
      updatedAt,
    };
  });
};

export const findWearableReading = async (records: RecordStore, id: string): Promise<Reading | undefined> => {
  const day = await records.get('sensor-days', id.split(':', 2).join(':'));
  return day && readingsOfDay(day).find((reading) => reading.id === id);
};

const positionOf = ({ id, measuredAt }: Reading): ListPosition => [measuredAt.slice(0, 10), id];

const compare = (a: ListPosition, b: ListPosition): number => compareText(a[0], b[0]) || compareText(a[1], b[1]);

/** At least the first `least` after this place, if there are that many, and none of a day after `lastDay`. */
const wearableReadingsAfter = async (
  records: RecordStore,
  after: ListPosition,
  least: number,
  lastDay: string | undefined,
): Promise<Reading[]> => {
  const found: Reading[] = [];
  let place: ListPosition | null = [after[0], ''];
  while (place && found.length < least && place[0] <= (lastDay ?? place[0])) {
    const page: { items: SensorDay[]; next: ListPosition | null } = await records.page(
      'sensor-days',
      place,
      DAYS_AT_ONCE,
    );
    found.push(...page.items.flatMap(readingsOfDay).filter((reading) => compare(positionOf(reading), after) > 0));
    place = page.next;
  }
  return found;
};

/** Finger-sticks and wearables' values together, by day and then by id. */
export const pageOfReadings = async (
  records: RecordStore,
  after: ListPosition,
  limit: number,
): Promise<{ items: Reading[]; next: ListPosition | null }> => {
  // Whole days are read and ordered here, since the database may order ids otherwise.
  const { items: first, next } = await records.page('readings', [after[0], ''], limit + 1);
  const lastDay = next?.[0];
  const rest = lastDay ? await records.all('readings', { from: lastDay, to: lastDay }) : [];
  const sticks = [...first.filter((reading) => positionOf(reading)[0] !== lastDay), ...rest];
  const all = [...sticks, ...(await wearableReadingsAfter(records, after, limit + 1, lastDay))]
    .filter((reading) => compare(positionOf(reading), after) > 0 && (!lastDay || positionOf(reading)[0] <= lastDay))
    .sort((a, b) => compare(positionOf(a), positionOf(b)));
  const items = all.slice(0, limit);
  const last = items.at(-1);
  if (all.length > limit && last) {
    return { items, next: positionOf(last) };
  }
  return { items, next: lastDay ? [shiftDate(lastDay, 1), ''] : null };
};
