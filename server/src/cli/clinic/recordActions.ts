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
import { parseDate } from '../../clinic/plan/spellings';
import type { Published } from '../../clinic/published';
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
  outcome(patient.office, await patient.office.publish(patient.id, [{ collection, id, stamp: null, record }]));

// The same words give the same id, so a repeat replaces. They are hashed because an id outlives its record.
const idFor = (words: string): string => Buffer.from(hashToken(words), 'base64url').toString('hex').slice(0, 16);

const isSameName = (a: string, b: string): boolean => a.trim().toLowerCase() === b.trim().toLowerCase();

export const recordScore = async (
  patient: PatientContext,
  typedTest: string,
  score: string,
  { date, subscore }: { date: string; subscore?: string[] },
): Promise<string> => {
  // Staff write the tests' own names: MoCA, AQ-21, CNS Vital Signs.
  const letters = (text: string): string => text.toLowerCase().replace(/[\s_-]/g, '');
  const test = ASSESSMENT_TESTS.find((name) => letters(name) === letters(typedTest)) ?? typedTest;
  const takenAt = parseDate('date', date);
  const results = await patient.office.published(patient.id, 'assessments');
  const earlier = results.find((result) => result.test === test && result.takenAt === takenAt);
  let pairs = Object.entries(earlier?.subscores ?? {});
  for (const typed of subscore ?? []) {
    const [, name, value = ''] = /^(.+)=(.*)$/.exec(typed) ?? [];
    if (!name) {
      throw new Error(`subscore: Write "${typed}" as NAME=NUMBER`);
    }
    const pair: [string, number][] = value ? [[name, parseNumber('subscore', value)]] : [];
    const isKnown = pairs.some(([known]) => isSameName(known, name));
    pairs = isKnown ? pairs.flatMap((each) => (isSameName(each[0], name) ? pair : [each])) : [...pairs, ...pair];
  }
  const subscores = pairs.length > 0 ? Object.fromEntries(pairs) : undefined;
  const record = { test, takenAt, score: parseNumber('score', score), subscores };
  return save(patient, 'assessments', earlier?.id ?? idFor(`${test} ${takenAt}`), record);
};

export const setMember = async (
  patient: PatientContext,
  name: string,
  { role, phone, email, practitioner }: { role?: string; phone?: string; email?: string; practitioner?: boolean },
): Promise<string> => {
  const members = await patient.office.published(patient.id, 'care-team');
  const earlier = members.find((member) => isSameName(member.name, name));
  // A member who was renamed on the page still has the id of the old name.
  const freeId = (id: string): string => (members.some((member) => member.id === id) ? freeId(idFor(id)) : id);
  return save(patient, 'care-team', earlier?.id ?? freeId(idFor(name.trim().toLowerCase())), {
    name: earlier?.name ?? name,
    role: role ?? earlier?.role,
    phone: (phone ?? earlier?.phone) || undefined,
    email: (email ?? earlier?.email) || undefined,
    isPractitioner: practitioner ?? earlier?.isPractitioner,
  });
};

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
