import { readFile } from 'node:fs/promises';
import { buildPlan, versionOn, type Plan } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import type { DateOrder } from '@protocol/core/csv';
import { assignWrites, changeWrites, findTask, stopWrites, tasksLeftOut } from '../../clinic/assignments';
import { parseDate, readPlanFile } from '../../clinic/planFile';
import { parseSlot, parseTypedTask, type TypedTask } from '../../clinic/typedTask';
import { outcome, type PatientContext } from './context';

type TaskOptions = TypedTask & { from?: string; in?: string };

const planOf = async ({ office, id }: PatientContext): Promise<Plan> => buildPlan(await office.published(id, 'tasks'));

const firstDay = ({ from }: TaskOptions): LocalDate | undefined => (from ? parseDate('from', from) : undefined);

export const assignTask = async (patient: PatientContext, title: string, options: TaskOptions): Promise<string> => {
  const row = { details: parseTypedTask({ ...options, title }), from: firstDay(options) };
  const writes = assignWrites(await planOf(patient), [row], patient.today, false);
  return outcome(await patient.office.publish(patient.id, writes));
};

export const changeTask = async (patient: PatientContext, title: string, options: TaskOptions): Promise<string> => {
  const plan = await planOf(patient);
  const from = firstDay(options);
  const { taskId, ...latest } = findTask(plan, title, parseSlot(options.in ?? ''));
  const versions = plan.get(taskId) ?? [];
  // What is not typed stays as it is on that day, not as a later step of a taper has it.
  const base = versionOn(versions, from ?? patient.today) ?? latest;
  if (!base.active) {
    throw new Error('This task is stopped on that day. Use "assign" to start it again');
  }
  const writes = changeWrites(versions, taskId, [{ details: parseTypedTask(options, base), from }], patient.today);
  return outcome(await patient.office.publish(patient.id, writes));
};

export const stopTask = async (patient: PatientContext, title: string, options: TaskOptions): Promise<string> => {
  const plan = await planOf(patient);
  const task = findTask(plan, title, parseSlot(options.in ?? ''));
  return outcome(await patient.office.publish(patient.id, stopWrites(plan, task, firstDay(options) ?? patient.today)));
};

export const loadPlan = async (
  patient: PatientContext,
  path: string,
  options: { dateOrder?: DateOrder; stopOthers?: boolean },
): Promise<string> => {
  const rows = readPlanFile(await readFile(path, 'utf8'), options.dateOrder);
  const plan = await planOf(patient);
  const writes = assignWrites(plan, rows, patient.today, true);
  const others = tasksLeftOut(plan, rows).filter(({ taskId }) => !writes.some(({ id }) => id.startsWith(`${taskId}:`)));
  const stops = options.stopOthers ? others.flatMap((task) => stopWrites(plan, task, patient.today)) : [];
  const changed = await patient.office.publish(patient.id, [...writes, ...stops]);
  const note = options.stopOthers ? 'Stopped' : 'Not in the file, and still assigned';
  const droppedIds = new Set(writes.filter(({ record }) => !record).map(({ id }) => id));
  const dropped = [...plan.values()].flat().filter(({ id }) => droppedIds.has(id));
  return [
    ...dropped.map(({ title, slot, from }) => `Not in the file, and removed: ${title} (${slot}) from ${from}`),
    ...others.map(({ title, slot }) => `${note}: ${title} (${slot})`),
    outcome(changed),
  ].join('\n');
};
