import { buildPlan } from '@protocol/core/adherence';
import { dateAt, datesIn, earlierDate, instantAt, shiftDate } from '@protocol/core/calendar';
import { TARGETS_ID } from '@protocol/core/records';
import { acknowledgementOf, unreadClinicChanges } from '@protocol/core/today';
import { findOrCreateAccount, readUser } from '../auth/accounts';
import type { Write } from '../records/checkWrite';
import { RecordStore, saving } from '../records/recordStore';
import type { Services } from '../services';
import { SampleDay, type SampleLife } from './sampleDay';
import { SAMPLE_HABITS, samplePlan } from './samplePlan';

export const SAMPLE_EMAIL = 'sample@example.com';

const HISTORY_DAYS = 182;

// 555-01xx numbers and example.com are reserved, so they reach nobody.
const CLINIC_RECORDS = [
  saving('targets', { id: TARGETS_ID, ketone: { min: 0.5, max: 3 }, fastingGlucose: { min: 70, max: 95 } }),
  saving('care-team', {
    id: 'practitioner',
    name: 'Sample Practitioner',
    role: 'Physician',
    isPractitioner: true,
    phone: '+1 202 555 0100',
    email: 'practitioner@example.com',
  }),
  saving('care-team', {
    id: 'coach',
    name: 'Sample Coach',
    role: 'Health coach',
    phone: '+1 202 555 0101',
    email: 'coach@example.com',
  }),
];

const habitOf: SampleLife['habitOf'] = (taskId, progress, weekday) => {
  const habit = SAMPLE_HABITS.get(taskId) ?? 0;
  return habit - 0.16 * (1 - progress) - (weekday === 6 ? 0.12 : 0) + 0.03;
};

/**
 * Gives the sample patient six months that end now, and returns their records. Each start adds the days since the
 * last. The made-up records carry their own old stamps, so whatever a visitor changed stays changed.
 */
export const addSamplePatient = async (services: Services, timezone: string): Promise<RecordStore> => {
  const id = await findOrCreateAccount(services, { email: SAMPLE_EMAIL, displayName: 'Sample patient', timezone });
  const { createdAt, timezone: zone } = await readUser(services, id);
  const start = shiftDate(dateAt(Date.parse(createdAt), zone), -HISTORY_DAYS);
  const versions = samplePlan(start).map((task) => ({
    ...task,
    updatedAt: new Date(
      instantAt(earlierDate(task.from, shiftDate(start, HISTORY_DAYS - 1)), '06:00', zone),
    ).toISOString(),
  }));
  const life: SampleLife = { seed: SAMPLE_EMAIL, zone, plan: buildPlan(versions), habitOf };

  const history = datesIn({ from: start, to: dateAt(services.now(), zone) }).flatMap(
    (date, index) =>
      new SampleDay(life, date, Math.min(1, index / HISTORY_DAYS))
        .addTicks()
        .addTakings()
        .addReadings()
        .addMeals()
        .addJournal()
        .addWearableDay().writes,
  );
  const plan = versions.map((record): Write => ({
    collection: 'tasks',
    id: record.id,
    stamp: Date.parse(record.updatedAt),
    record,
  }));
  const trip = {
    id: 'sample-trip',
    reason: 'travel',
    from: shiftDate(start, 150),
    to: shiftDate(start, 153),
    note: 'Visiting family',
  };
  const today = dateAt(services.now(), zone);
  const changesRead = unreadClinicChanges(life.plan, [], today)
    .filter(({ task }) => task.from < today)
    .map((change): Write => ({
      ...saving('acknowledgements', acknowledgementOf(change)),
      stamp: instantAt(change.task.from, '06:00', zone),
    }));
  const records = new RecordStore(services, id);
  await records.writeAll('server', [
    ...plan,
    ...changesRead,
    ...CLINIC_RECORDS,
    { collection: 'absences', id: trip.id, stamp: instantAt(trip.from, '06:00', zone), record: trip },
    ...history.filter(({ stamp }) => (stamp ?? 0) <= services.now()),
  ]);
  return records;
};
