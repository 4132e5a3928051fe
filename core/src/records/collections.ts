import type { z } from 'zod';
import { absenceSchema } from './absences';
import { acknowledgementSchema } from './acknowledgements';
import { assessmentSchema, careTeamMemberSchema, reportSchema } from './clinic';
import { contentSchema } from './content';
import { attachmentSchema, journalEntrySchema, mealSchema } from './diary';
import { importPartSchema } from './imports';
import { profileSchema } from './profile';
import { readingSchema } from './readings';
import { sensorDaySchema } from './sensor';
import { targetsSchema } from './targets';
import { completionSchema, splitDatedId, takingSchema, taskSchema } from './tasks';
import { deviceSchema, wearableDaySchema } from './wearables';

export type Writer = 'patient' | 'clinic' | 'server';

export interface CollectionRules {
  schema: z.ZodObject;
  /** The server may write to any collection. */
  writers: readonly Writer[];
  /** The most records of one patient, deleted ones included. Each is well above 25 years of heavy use. */
  cap: number;
  /** The field whose first ten characters are the day that the record belongs to. */
  dayField?: string;
  /** The field that holds a time that the patient lived. */
  livedField?: string;
  /** Groups of fields that mean something only together, so that a change to one is a change to its group. */
  linkedFields?: readonly (readonly string[])[];
  /** Writing that is never thrown away: when it loses to another device's, it is kept as a marked copy. */
  keptFields?: readonly string[];
  /** A field that only the server needs, which phones are not sent. */
  unsentField?: string;
  /** Fields that the id spells out, which are therefore not stored. */
  fieldsOfId?: (id: string) => Record<string, string>;
}

const byPatient = (livedField: string): Omit<CollectionRules, 'schema' | 'cap'> => ({
  writers: ['patient'],
  dayField: livedField,
  livedField,
});

const table = {
  profile: { schema: profileSchema, cap: 1, writers: ['patient'] },
  tasks: {
    schema: taskSchema,
    cap: 50_000,
    writers: ['patient', 'clinic'],
    linkedFields: [
      ['kind', 'dose'],
      ['repeatDays', 'schedule'],
    ],
    fieldsOfId: (id: string): Record<string, string> => {
      const { taskId, date } = splitDatedId(id);
      return { taskId, from: date };
    },
  },
  completions: {
    schema: completionSchema,
    cap: 2_500_000,
    ...byPatient('completedAt'),
    dayField: 'date',
    fieldsOfId: splitDatedId,
  },
  takings: { schema: takingSchema, cap: 250_000, ...byPatient('takenAt') },
  absences: {
    schema: absenceSchema,
    cap: 10_000,
    writers: ['patient'],
    linkedFields: [['from', 'to', 'silenceReminders']],
  },
  readings: {
    schema: readingSchema,
    cap: 500_000,
    ...byPatient('measuredAt'),
    linkedFields: [['type', 'value', 'unit', 'qualifier']],
  },
  'sensor-days': {
    schema: sensorDaySchema,
    cap: 100_000,
    writers: ['patient'],
    dayField: 'date',
    unsentField: 'labels',
  },
  imports: { schema: importPartSchema, cap: 100_000, writers: ['patient'] },
  meals: { schema: mealSchema, cap: 200_000, ...byPatient('eatenAt') },
  'journal-entries': {
    schema: journalEntrySchema,
    cap: 100_000,
    ...byPatient('createdAt'),
    keptFields: ['title', 'body'],
  },
  acknowledgements: { schema: acknowledgementSchema, cap: 100_000, writers: ['patient'] },
  attachments: { schema: attachmentSchema, cap: 300_000, writers: [] },
  reports: { schema: reportSchema, cap: 10_000, writers: ['clinic'] },
  assessments: { schema: assessmentSchema, cap: 10_000, writers: ['clinic'] },
  'care-team': { schema: careTeamMemberSchema, cap: 10_000, writers: ['clinic'] },
  targets: { schema: targetsSchema, cap: 1, writers: ['clinic'] },
  content: { schema: contentSchema, cap: 100_000, writers: ['clinic'] },
  'wearable-days': { schema: wearableDaySchema, cap: 100_000, writers: [], dayField: 'date' },
  devices: { schema: deviceSchema, cap: 100, writers: [] },
} satisfies Record<string, CollectionRules>;

export type Collection = keyof typeof table;
export type RecordOf<C extends Collection> = z.output<(typeof table)[C]['schema']>;

/** A record before it is stamped. Fields that have a default may be left out. */
export type DraftOf<C extends Collection> = Omit<z.input<(typeof table)[C]['schema']>, 'updatedAt'>;

export const COLLECTIONS: Record<Collection, CollectionRules> = table;
export const COLLECTION_NAMES = Object.keys(table) as Collection[];

export const isCollection = (name: string): name is Collection => Object.hasOwn(table, name);
