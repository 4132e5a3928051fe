import { readFile } from 'node:fs/promises';
import { buildPlan } from '@protocol/core/adherence';
import type { DateOrder } from '@protocol/core/csv';
import { ANSWERS, planRequestSchema, type PlanRequest, type Question, type TypedTask } from '@protocol/core/office';
import type { Published } from '../../clinic/published';
import { changePlan, openDoseQuestions } from '../../clinic/plan/changePlan';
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

const send = async ({ office, id }: PatientContext, request: PlanRequest, options: Answers = {}): Promise<string> => {
  const checked = parseOrRefuse(planRequestSchema, { ...request, answers: answersIn(options) });
  const { changes, notes, questions = [] } = await changePlan(office, id, checked);
  if (questions.length > 0) {
    throw new Error(['Nothing was saved. Say what is meant:', ...questions.map(questionText)].join('\n'));
  }
  return outcome(office, changes, notes);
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

export const listPublished = async ({ office, id, today }: PatientContext, collection: Published): Promise<string> => {
  if (collection === 'tasks') {
    openDoseQuestions(buildPlan(await office.published(id, 'tasks')), today).forEach((note) => console.error(note));
  }
  return JSON.stringify(await office.published(id, collection), null, 2);
};
