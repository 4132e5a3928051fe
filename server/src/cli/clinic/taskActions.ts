import { readFile } from 'node:fs/promises';
import { buildPlan, mayBeSeveralDoses, splitReminders } from '@protocol/core/adherence';
import type { DateOrder } from '@protocol/core/csv';
import { ANSWERS, planRequestSchema, type PlanRequest, type Question, type TypedTask } from '@protocol/core/office';
import type { Published } from '../../clinic/published';
import { changePlan } from '../../clinic/plan/changePlan';
import { liveVersion } from '../../clinic/plan/draft';
import { parseOrRefuse } from '../../http/httpError';
import { openPatient, outcome, type PatientContext } from './context';

/** An answer's option is true when it is given with no titles. */
type Answers = Partial<Record<'move' | 'replace' | 'secondDose' | 'restart' | 'keepStopped', true | string[]>>;
type TaskOptions = TypedTask & Answers & { from?: string; in?: string };
type WholePlanOptions = Answers & { dateOrder?: DateOrder; stopOthers?: boolean };

const answersIn = (options: Answers): PlanRequest['answers'] =>
  ANSWERS.flatMap((answer) => {
    const given = options[answer.replace(/-(.)/, (_, letter: string) => letter.toUpperCase()) as keyof Answers];
    return given === true ? [{ answer }] : (given ?? []).map((title) => ({ answer, title }));
  });

const questionText = ({ title, text, choices }: Question): string =>
  [text, ...choices.map(({ answer, label }) => `  ${label}: add --${answer} "${title}"`)].join('\n');

/** One dose or several, for each stored task that still leaves it open. */
const openDoseQuestions = async ({ office, id, today }: PatientContext): Promise<string[]> =>
  [...buildPlan(await office.published(id, 'tasks')).values()]
    .flatMap((versions) => liveVersion(versions, today) ?? [])
    .filter(mayBeSeveralDoses)
    .map(({ title, reminderTimes }) => {
      const slots = splitReminders(reminderTimes).map(({ slot }) => slot);
      return `${title} has reminders at ${reminderTimes.join(' and ')}, which could be one dose or several. Answer with "change", and either --doses 1 or --slot ${slots.join()}`;
    });

const send = async (patient: PatientContext, request: PlanRequest, options: Answers = {}): Promise<string> => {
  const checked = parseOrRefuse(planRequestSchema, { ...request, answers: answersIn(options) });
  const { changes, notes, questions = [] } = await changePlan(patient.office, patient.id, checked);
  if (questions.length > 0) {
    throw new Error(['Nothing was saved. Say what is meant:', ...questions.map(questionText)].join('\n'));
  }
  return outcome(patient.office, changes, [...notes, ...(await openDoseQuestions(patient))]);
};

const typedIn = ({ title, kind, dose, slot, days, reminders, doses, until, instructions }: TaskOptions): TypedTask => ({
  ...{ title, kind, days, until, instructions },
  ...{ dose, slot, reminders, doses },
});

export const assignTask = (patient: PatientContext, title: string, options: TaskOptions): Promise<string> =>
  send(patient, { action: 'assign', rows: [{ ...typedIn(options), title }], from: options.from }, options);

export const changeTask = (patient: PatientContext, title: string, options: TaskOptions): Promise<string> =>
  send(patient, { action: 'change', title, in: options.in, from: options.from, fields: typedIn(options) });

export const stopTask = (patient: PatientContext, title: string, options: TaskOptions): Promise<string> =>
  send(patient, { action: 'stop', title, in: options.in, from: options.from });

export const loadPlan = async (patient: PatientContext, path: string, options: WholePlanOptions): Promise<string> => {
  const { dateOrder, stopOthers } = options;
  return send(patient, { action: 'load', csv: await readFile(path, 'utf8'), dateOrder, stopOthers }, options);
};

export const copyPlan = async (patient: PatientContext, email: string, options: WholePlanOptions): Promise<string> => {
  const { id: patientId } = await openPatient(patient.office, email);
  return send(patient, { action: 'copy', patientId, stopOthers: options.stopOthers }, options);
};

export const listPublished = async (patient: PatientContext, collection: Published): Promise<string> => {
  if (collection === 'tasks') {
    (await openDoseQuestions(patient)).forEach((question) => console.error(question));
  }
  return JSON.stringify(await patient.office.published(patient.id, collection), null, 2);
};
