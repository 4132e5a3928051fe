import { dateOf, datesIn, isWithin, shiftDate, type DateRange } from '@protocol/core/calendar';
import { allowedRange, isInRange, sensorDateOf, sensorReadingId, type Provider } from '@protocol/core/records';
import type { Write } from '../records/checkWrite';
import { removing, saving, type RecordStore } from '../records/recordStore';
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

const glucoseWrites = async (
  records: RecordStore,
  provider: Provider,
  range: DateRange,
  samples: GlucoseSample[],
): Promise<Write[]> => {
  const idOf = ({ measuredAt, externalId }: GlucoseSample): string =>
    sensorReadingId(provider, dateOf(measuredAt), externalId);
  const valid = samples.filter(
    ({ measuredAt, mgPerDl }) =>
      isWithin(dateOf(measuredAt), range) && isInRange(mgPerDl, allowedRange('glucose', 'mg/dL')),
  );
  const current = new Map(valid.map((sample) => [sample.externalId, sample]));
  if (current.size === 0) {
    return [];
  }
  // A corrected time can change a reading's id, so the copy under the old id must go.
  const nearby = { from: shiftDate(range.from, -HISTORY_DAYS), to: shiftDate(range.to, HISTORY_DAYS) };
  const outdated = (await records.liveRows('readings', nearby)).filter(({ id }) => {
    const date = id.startsWith(provider) && sensorDateOf(id);
    if (!date) {
      return false;
    }
    const sample = current.get(id.slice(sensorReadingId(provider, date, '').length));
    return sample ? idOf(sample) !== id : isWithin(date, range);
  });
  return [
    ...outdated.map(({ id }) => removing('readings', id)),
    ...[...current.values()].map((sample) =>
      saving('readings', {
        id: idOf(sample),
        type: 'glucose',
        value: sample.mgPerDl,
        unit: 'mg/dL',
        measuredAt: sample.measuredAt,
        context: sample.context,
        source: provider,
        externalId: sample.externalId,
      }),
    ),
  ];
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
