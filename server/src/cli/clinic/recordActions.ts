import { parseTypedNumber } from '@protocol/core/readings';
import {
  allowedRange,
  ASSESSMENT_TESTS,
  DEFAULT_TARGETS,
  TARGETS_ID,
  type ReadingType,
  type Unit,
  type ValueRange,
} from '@protocol/core/records';
import type { BackOffice, Published } from '../../clinic/backOffice';
import { newPatientSchema } from '../../clinic/newPatient';
import { parseDate } from '../../clinic/planFile';
import { parseOrRefuse } from '../../http/httpError';
import { RecordStore } from '../../records/recordStore';
import { hashToken } from '../../secret';
import { outcome, type PatientContext } from './context';

const parseNumber = (field: string, typed: string): number => {
  const { value } = parseTypedNumber(typed);
  if (value === undefined) {
    throw new Error(`${field}: "${typed}" is not a number`);
  }
  return value;
};

const parseRange = (field: ReadingType, unit: Unit, typed: string): ValueRange => {
  const [min, max, extra] = typed.split(/[-–]/).map((end) => parseNumber(field, end));
  if (min === undefined || max === undefined || extra !== undefined) {
    throw new Error(`${field}: Write a range as LOW-HIGH`);
  }
  const allowed = allowedRange(field, unit);
  if (min < allowed.min || max > allowed.max) {
    throw new Error(`${field}: Give the range in ${unit}, within ${allowed.min}-${allowed.max}`);
  }
  return { min, max };
};

const save = async (patient: PatientContext, collection: Published, id: string, record: object): Promise<string> =>
  outcome(await patient.office.publish(patient.id, [{ collection, id, stamp: null, record }]));

// The same words give the same id, so a repeat replaces. They are hashed because an id outlives its record.
const idFor = (words: string): string => Buffer.from(hashToken(words), 'base64url').toString('hex').slice(0, 16);

export const addPatient = async (
  office: BackOffice,
  email: string,
  { name, timezone }: { name?: string; timezone?: string },
): Promise<string> => {
  const account = parseOrRefuse(newPatientSchema, { email, displayName: name, timezone });
  const id = await office.addPatient(account);
  const profile = await new RecordStore(office.services, id).profile();
  if ((name && account.displayName !== profile.displayName) || (timezone && timezone !== profile.timezone)) {
    console.error('This patient already has an account. Its name and time zone stay as they are');
  }
  return id;
};

export const recordScore = (
  patient: PatientContext,
  typedTest: string,
  score: string,
  { date, subscore }: { date: string; subscore?: string[] },
): Promise<string> => {
  // Staff write the tests' own names: MoCA, AQ-21, CNS Vital Signs.
  const letters = (text: string): string => text.toLowerCase().replace(/[\s_-]/g, '');
  const test = ASSESSMENT_TESTS.find((name) => letters(name) === letters(typedTest)) ?? typedTest;
  const takenAt = parseDate('date', date);
  if (takenAt > patient.today) {
    throw new Error(`date: ${takenAt} is in the future`);
  }
  const pairs = subscore?.map((typed) => {
    const [, name, value] = /^(.+)=(.+)$/.exec(typed) ?? [];
    if (!name || !value) {
      throw new Error(`subscore: Write "${typed}" as NAME=NUMBER`);
    }
    return [name, parseNumber('subscore', value)];
  });
  const record = { test, takenAt, score: parseNumber('score', score), subscores: pairs && Object.fromEntries(pairs) };
  return save(patient, 'assessments', idFor(`${test} ${takenAt}`), record);
};

export const setMember = (
  patient: PatientContext,
  name: string,
  { practitioner, ...contact }: { role: string; phone?: string; email?: string; practitioner?: boolean },
): Promise<string> =>
  save(patient, 'care-team', idFor(name.trim().toLowerCase()), { ...contact, name, isPractitioner: practitioner });

export const setTargets = async (
  patient: PatientContext,
  { ketone, glucose, higherRisk }: { ketone?: string; glucose?: string; higherRisk?: boolean },
): Promise<string> => {
  const earlier = (await patient.office.get(patient.id, 'targets', TARGETS_ID)) ?? DEFAULT_TARGETS;
  return save(patient, 'targets', TARGETS_ID, {
    ketone: ketone ? parseRange('ketone', 'mmol/L', ketone) : earlier.ketone,
    fastingGlucose: glucose ? parseRange('glucose', 'mg/dL', glucose) : earlier.fastingGlucose,
    higherRisk: higherRisk ?? earlier.higherRisk,
  });
};

export const showLog = async ({ services: { db } }: BackOffice): Promise<string> => {
  const changes = await db
    .selectFrom('staff_changes')
    .leftJoin('users', 'users.id', 'patient_id')
    .select(['at', 'key_name', 'email', 'action', 'subject'])
    .orderBy('at')
    .execute();
  return changes
    .map(({ at, key_name, email, action, subject }) =>
      [new Date(at).toISOString(), key_name, email ?? 'library', action, subject].join('\t'),
    )
    .join('\n');
};
