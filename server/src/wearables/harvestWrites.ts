import { dateOf, datesIn, instantOf, isWithin, shiftDate, type DateRange } from '@protocol/core/calendar';
import { allowedRange, isInRange, providerOfId, type Provider } from '@protocol/core/records';
import { groupByDate, packRuns } from '@protocol/core/sensor';
import type { Write } from '../records/checkWrite';
import { removing, saving, type RecordStore } from '../records/recordStore';
import { readingsOfDay } from '../records/wearableReadings';
import { HISTORY_DAYS } from './links';
import type { GlucoseSample, Harvest } from './provider';

/** A day that the provider says nothing about is left as it is, and so is a figure that is no longer shared. */
const dayWrites = async (
  records: RecordStore,
  provider: Provider,
  range: DateRange,
  figures: Harvest['figures'],
): Promise<Write[]> => {
  const stored = new Map((await records.all('wearable-days', range)).map((day) => [day.id, day]));
  const shared = Object.entries(figures).filter(([, byDay]) => byDay);
  return datesIn(range)
    .filter((date) => shared.some(([, byDay]) => byDay.has(date)))
    .map((date) => {
      const id = `${provider}:${date}`;
      const values = shared.map(([name, byDay]) => {
        const value = byDay.get(date);
        return [name, value === undefined ? null : Math.round(value)] as const;
      });
      const day = { ...stored.get(id), ...Object.fromEntries(values) };
      return saving('wearable-days', { ...day, id, provider, date, externalId: date });
    });
};

const sensorDayWrite = (provider: Provider, date: string, samples: GlucoseSample[]): Write => {
  const id = `${provider}:${date}`;
  const ordered = samples.sort((a, b) => instantOf(a.measuredAt) - instantOf(b.measuredAt));
  const runs = packRuns(ordered.map(({ measuredAt, mgPerDl }) => ({ measuredAt, value: mgPerDl })));
  const labels = ordered.map(({ externalId, context }): [string, typeof context] => [externalId, context]);
  return runs.length > 0 ? saving('sensor-days', { id, date, runs, labels }) : removing('sensor-days', id);
};

const glucoseWrites = async (
  records: RecordStore,
  provider: Provider,
  range: DateRange,
  samples: GlucoseSample[],
): Promise<Write[]> => {
  const valid = samples.filter(
    ({ measuredAt, mgPerDl }) =>
      isWithin(dateOf(measuredAt), range) && isInRange(mgPerDl, allowedRange('glucose', 'mg/dL')),
  );
  const current = new Map(valid.map((sample) => [sample.externalId, sample]));
  if (current.size === 0) {
    return [];
  }
  const days = groupByDate([...current.values()]);
  const nearby = { from: shiftDate(range.from, -HISTORY_DAYS), to: shiftDate(range.to, HISTORY_DAYS) };
  for (const day of (await records.all('sensor-days', nearby)).filter(({ id }) => providerOfId(id) === provider)) {
    if (isWithin(day.date, range)) {
      days.set(day.date, days.get(day.date) ?? []);
    } else if (day.labels?.some(([externalId]) => current.has(externalId))) {
      // A corrected time has moved a value into the range, so it leaves its old day.
      const held = readingsOfDay(day).map(({ externalId, measuredAt, value, context }) => ({
        externalId: externalId as string,
        measuredAt,
        mgPerDl: value as number,
        context,
      }));
      days.set(
        day.date,
        held.filter(({ externalId }) => !current.has(externalId)),
      );
    }
  }
  return [...days].map(([date, ofDay]) => sensorDayWrite(provider, date, ofDay));
};

export const harvestWrites = async (
  records: RecordStore,
  provider: Provider,
  range: DateRange,
  { figures, glucose = [] }: Harvest,
): Promise<Write[]> => [
  ...(await dayWrites(records, provider, range, figures)),
  ...(await glucoseWrites(records, provider, range, glucose)),
];
