import { buildPlan } from '@protocol/core/adherence';
import {
  dateAt,
  datesIn,
  daysBetween,
  earlierDate,
  instantAt,
  shiftDate,
  type LocalDate,
} from '@protocol/core/calendar';
import { TARGETS_ID, type Collection } from '@protocol/core/records';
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

/** The plan, with its past changes already read, and all else that is there from the first start. */
const firstWrites = (start: LocalDate, today: LocalDate, zone: string): Write[] => {
  const morningOf = (date: LocalDate): number => instantAt(date, '06:00', zone);
  const versions = samplePlan(start).map((task) => ({
    ...task,
    updatedAt: new Date(morningOf(earlierDate(task.from, shiftDate(start, HISTORY_DAYS - 1)))).toISOString(),
  }));
  const changesRead = unreadClinicChanges(buildPlan(versions), [], today).filter(({ task }) => task.from < today);
  const [from, to] = [shiftDate(start, 150), shiftDate(start, 153)];
  const trip = { id: 'sample-trip', reason: 'travel', from, to, note: 'Visiting family' } as const;
  return [
    ...versions.map((task) => ({ ...saving('tasks', task), stamp: Date.parse(task.updatedAt) })),
    ...changesRead.map((change) => ({
      ...saving('acknowledgements', acknowledgementOf(change)),
      stamp: morningOf(change.task.from),
    })),
    ...CLINIC_RECORDS,
    { ...saving('absences', trip), stamp: morningOf(from) },
  ];
};

/** Such as "meals lunch". A made-up day has at most one of each. */
const kindOf = (collection: Collection, record: unknown): string =>
  `${collection} ${(record as { type?: string }).type}`;

/** Ids are drawn by chance, and differ once the plan or the release does. So a day's records are known by their kind. */
const kindsRecordedOn = async (records: RecordStore, date: LocalDate): Promise<Set<string>> => {
  const kinds = new Set<string>();
  for (const collection of ['takings', 'readings', 'meals', 'journal-entries'] as const) {
    for (const record of await records.all(collection, { from: date, to: date })) kinds.add(kindOf(collection, record));
  }
  return kinds;
};

/**
 * Gives the sample patient six months that end now, and returns their records. Each later start adds the days since
 * the last, by the plan as it then stands, so whatever a visitor changed stays changed.
 */
export const addSamplePatient = async (services: Services, timezone: string): Promise<RecordStore> => {
  const id = await findOrCreateAccount(services, { email: SAMPLE_EMAIL, displayName: 'Sample patient', timezone });
  const { createdAt, timezone: zone } = await readUser(services, id);
  const start = shiftDate(dateAt(Date.parse(createdAt), zone), -HISTORY_DAYS);
  const today = dateAt(services.now(), zone);
  const records = new RecordStore(services, id);
  if ((await records.all('tasks')).length === 0) await records.writeAll('server', firstWrites(start, today, zone));

  const plan = buildPlan((await records.all('tasks')).filter(({ taskId }) => SAMPLE_HABITS.has(taskId)));
  const life: SampleLife = { seed: SAMPLE_EMAIL, zone, plan, habitOf };
  // A made-up day ends with its wearable's figures.
  const lastDay = (await records.all('wearable-days'))
    .map(({ date }) => date)
    .sort()
    .at(-1);
  const history: Write[] = [];
  for (const date of datesIn({ from: lastDay ? shiftDate(lastDay, 1) : start, to: today })) {
    const recorded = await kindsRecordedOn(records, date);
    const { writes } = new SampleDay(life, date, Math.min(1, daysBetween(start, date) / HISTORY_DAYS))
      .addTicks()
      .addTakings()
      .addReadings()
      .addMeals()
      .addJournal()
      .addWearableDay();
    history.push(...writes.filter(({ collection, record }) => !recorded.has(kindOf(collection, record))));
  }
  await records.writeAll(
    'server',
    history.filter(({ stamp }) => (stamp ?? 0) <= services.now()),
  );
  return records;
};
