import type { LocalDate } from '@protocol/core/calendar';
import { datedId, EVERY_DAY, type DraftOf, type User } from '@protocol/core/records';
import type { Change } from '../../src/store';

/** A Wednesday. Every test starts at noon on it, in the patient's zone. */
export const TODAY = '2027-01-06';
export const NOW = `${TODAY}T12:00:00-05:00`;

export const patient: User = {
  id: '7d3f6a52-1c0b-4e8a-9f47-2b5d8c91e630',
  email: 'ruth@example.org',
  displayName: 'Ruth',
  glucoseUnit: 'mg/dL',
  timezone: 'America/New_York',
  bedtime: '22:00',
  createdAt: '2026-12-01T14:00:00.000Z',
  updatedAt: '2026-12-01T14:00:00.000Z',
};

/** A custom morning routine, due every day from today unless `fields` say otherwise. */
export function task(taskId: string, title: string, fields: Partial<DraftOf<'tasks'>> = {}): Change {
  const from = fields.from ?? TODAY;
  const defaults = { source: 'custom', kind: 'routine', slot: 'morning', active: true } as const;
  const schedule = { repeatDays: [...EVERY_DAY], reminderTimes: [] };
  return {
    collection: 'tasks',
    save: { id: datedId(taskId, from), taskId, from, title, ...defaults, ...schedule, ...fields },
  };
}

export function tick(taskId: string, date: LocalDate = TODAY): Change {
  return {
    collection: 'completions',
    save: { id: datedId(taskId, date), taskId, date, completedAt: `${date}T08:30:00-05:00`, status: 'done' },
  };
}

/** A fasting glucose of 90 mg/dL this morning unless `fields` say otherwise. */
export function reading(id: string, fields: Partial<DraftOf<'readings'>> = {}): Change {
  const defaults = { type: 'glucose', value: 90, unit: 'mg/dL', context: 'fasting', source: 'manual' } as const;
  return { collection: 'readings', save: { id, measuredAt: `${TODAY}T07:15:00-05:00`, ...defaults, ...fields } };
}
