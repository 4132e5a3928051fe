import { buildPlan, isRunningOn } from '@protocol/core/adherence';
import { earlierDate, NIGHT_ENDS, shiftDate, type LocalDate } from '@protocol/core/calendar';
import { typedOf, type AssignedPlan, type Outcome, type PlanRequest, type TypedTask } from '@protocol/core/office';
import type { Task } from '@protocol/core/records';
import { HttpError } from '../../http/httpError';
import { hashToken } from '../../secret';
import type { BackOffice } from '../backOffice';
import { publishedIn } from '../published';
import { refusal } from '../staffFile';
import { assignRows } from './assign';
import { changeItem, stopItem } from './change';
import { Dialogue } from './dialogue';
import { PlanDraft } from './draft';
import type { Row } from './matchRows';
import { readPlanFile } from './planFile';
import { parseDate } from './spellings';
import { readTypedTask } from './typedTask';

const revisionOf = (tasks: readonly Task[]): string =>
  hashToken(
    tasks
      .map(({ id, updatedAt }) => `${id} ${updatedAt}`)
      .sort()
      .join(),
  );

export const readPlan = async (office: BackOffice, patientId: string): Promise<AssignedPlan> => {
  const { today } = await office.patient('id', patientId);
  const tasks = await office.published(patientId, 'tasks');
  return { today, revision: revisionOf(tasks), tasks };
};

const rowsOf = (typed: TypedTask, from?: LocalDate, place?: string): Row[] =>
  readTypedTask(typed).map((named) => ({ ...named, title: named.title ?? '', from, place }));

/** Another patient's plan as a file would give it: what runs now, and its coming steps. A planned stop becomes a last day. */
const rowsOfPlan = (tasks: readonly Task[], today: LocalDate): Row[] =>
  [...buildPlan(tasks).values()].flatMap((versions) =>
    versions.flatMap((step, index) => {
      const next = versions[index + 1];
      if ((next && next.from <= today) || !isRunningOn(step, step.from > today ? step.from : today)) {
        return [];
      }
      const beforeStop = next && !next.active && shiftDate(next.from, -1);
      const until = beforeStop ? earlierDate(step.until ?? beforeStop, beforeStop) : step.until;
      const place = `The other patient's ${step.title} (${step.slot}${step.from > today ? `, from ${step.from}` : ''})`;
      return rowsOf(typedOf({ ...step, until }), step.from > today ? step.from : undefined, place);
    }),
  );

const rowsFor = async (office: BackOffice, request: PlanRequest, today: LocalDate): Promise<Row[]> => {
  if (request.action === 'assign') {
    const from = request.from ? parseDate('from', request.from) : undefined;
    return request.rows.flatMap((typed) => rowsOf(typed, from)).map((row) => ({ ...row, keepsDates: !from }));
  }
  if (request.action === 'copy') {
    const source = await readPlan(office, request.patientId);
    const rows = rowsOfPlan(source.tasks, source.today > today ? source.today : today);
    if (rows.length === 0) {
      throw refusal('patientId: That patient has no assigned tasks to copy');
    }
    return rows;
  }
  return request.action === 'load' ? readPlanFile(request.csv, request.dateOrder) : [];
};

/** An evening dose at "8:00" was probably meant for 20:00, and one at 21:00 with no slot for the evening. */
const noteOddReminders = (draft: PlanDraft, dialogue: Dialogue): void => {
  for (const { title, slot, active, reminderTimes } of draft.newVersions()) {
    const isOdd = (time: string): boolean =>
      slot === 'morning' ? time >= '17:00' : time >= NIGHT_ENDS && time < (slot === 'evening' ? '12:00' : '09:00');
    if (active && reminderTimes.length > 0 && reminderTimes.every(isOdd)) {
      dialogue.notes.add(`Check ${title}: it is in the ${slot} routine, but its reminder is at ${reminderTimes[0]}`);
    }
  }
};

/** Every change to a plan by command or on the page. If the outcome has questions, nothing was saved. */
export const changePlan = async (office: BackOffice, patientId: string, request: PlanRequest): Promise<Outcome> => {
  const { today, timezone } = await office.patient('id', patientId);
  const rows = await rowsFor(office, request, today);
  const dialogue = new Dialogue(request.answers);
  const changes = await office.publish(patientId, async (records) => {
    const tasks = await publishedIn(records, 'tasks');
    if (request.revision !== undefined && request.revision !== revisionOf(tasks)) {
      throw new HttpError(409, 'Someone else changed this plan meanwhile, so nothing was saved. Look at it again');
    }
    const draft = new PlanDraft(buildPlan(tasks), today);
    if (request.action === 'change') {
      changeItem(draft, dialogue, request);
    } else if (request.action === 'stop') {
      stopItem(draft, request);
    } else {
      const stopOthers = request.action !== 'assign' && request.stopOthers;
      assignRows({ draft, dialogue, isWhole: request.action !== 'assign', stopOthers }, rows);
    }
    noteOddReminders(draft, dialogue);
    return dialogue.questions.length > 0 ? [] : draft.writes();
  });
  if (timezone === null && changes.length > 0) {
    dialogue.notes.add(`This patient has no time zone yet, so today is taken to be ${today} until they sign in`);
  }
  const { questions, notes } = dialogue;
  return { changes, questions, notes: questions.length > 0 ? [] : [...notes] };
};
