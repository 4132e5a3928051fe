import { compareTasks, itemIdOf, mayBeSeveralDoses, splitReminders, standingOf } from '@protocol/core/adherence';
import { laterDate, type LocalDate } from '@protocol/core/calendar';
import type { PlanRequest, TypedTask } from '@protocol/core/office';
import type { Task } from '@protocol/core/records';
import { HttpError } from '../../http/httpError';
import { refusal } from '../staffFile';
import { notePlannedStop } from './assign';
import type { Dialogue } from './dialogue';
import { liveVersion, type PlanDraft } from './draft';
import { daysText } from './matchRows';
import { parseDate, parseDays, slotNamed } from './spellings';
import { detailsOf, readTypedTask, titleKey, type Named } from './typedTask';

type Change = Extract<PlanRequest, { action: 'change' }>;
type Target = Pick<Change, 'title' | 'itemId' | 'in' | 'from'>;

interface Found {
  from: LocalDate;
  /** The item's doses that run on that day or start later, and those of them that staff mean. */
  doses: Task[];
  meant: Task[];
}

const findItem = (draft: PlanDraft, { title, itemId, in: which, from: typedFrom }: Target): Found => {
  const from = typedFrom ? parseDate('from', typedFrom) : draft.today;
  const known = [...draft.stored.values()].filter((versions) => {
    const task = standingOf(versions, draft.today)?.task;
    return task && (itemId ? itemIdOf(task) === itemId : titleKey(task.title) === titleKey(title));
  });
  if (known.length === 0) {
    throw new HttpError(404, itemId ? 'itemId: There is no such task' : `title: No task is "${title ?? ''}"`);
  }
  const live = known.flatMap((versions) => liveVersion(versions, from) ?? []).sort(compareTasks);
  const isMeant = (task: Task): boolean =>
    !which || (slotNamed(which) ? task.slot === slotNamed(which) : daysText(task) === daysText(parseDays(which)));
  const meant = live.filter(isMeant);
  const choices = live.map((task) => `${task.slot} (${daysText(task)})`).join(', ');
  if (live.length > 0 && meant.length === 0) {
    throw refusal(`in: It has no dose for "${which}". Its doses: ${choices}`);
  }
  const [item, another] = new Set(meant.map(itemIdOf));
  if (another && !itemId) {
    throw refusal(`title: Several tasks have this title: ${choices}. Pick one with --in and its slot or days`);
  }
  return { from, meant, doses: live.filter((task) => itemId ?? itemIdOf(task) === item) };
};

/** What each dose is to become. A new one has no `dose`. */
type Wanted = { dose?: Task; named: Named }[];

const wantedOfFields = (fields: TypedTask, meant: readonly Task[]): Wanted => {
  const [first] = meant as [Task];
  const said = readTypedTask({ ...fields, slot: fields.slot ?? meant.map(({ slot }) => slot).join() });
  if (said.length < meant.length) {
    throw refusal(`slot: ${first.title} has ${meant.length} doses. Pick one with --in to move or stop it`);
  }
  if (fields.dose !== undefined && meant.some(({ dose }) => dose !== first.dose)) {
    throw refusal(`dose: The doses of ${first.title} differ. Pick one with --in`);
  }
  const free = [...meant];
  const take = (index: number): Task | undefined => (index < 0 ? undefined : free.splice(index, 1)[0]);
  const staying = said.map(({ slot }) => take(free.findIndex((dose) => dose.slot === slot)));
  // One task whose reminders stood for several doses shares them out.
  const shares =
    meant.length === 1 && said.length > 1 && mayBeSeveralDoses(first) && splitReminders(first.reminderTimes);
  if (shares && shares.length !== said.length && fields.reminders === undefined) {
    throw refusal('reminders: Give one reminder for each dose, or none');
  }
  return said.map((named, index) => ({
    dose: staying[index] ?? take(0),
    named: { ...named, reminderTimes: named.reminderTimes ?? (shares ? shares[index]?.reminderTimes : undefined) },
  }));
};

const wantedOfEach = (eachDose: NonNullable<Change['eachDose']>, doses: readonly Task[]): Wanted =>
  eachDose.flatMap(({ taskId, ...fields }) => {
    const dose = doses.find((each) => each.taskId === taskId);
    if (taskId && !dose) {
      throw refusal('from: One of these doses is stopped by that day');
    }
    return readTypedTask(fields).map((named, index) => ({ dose: index === 0 ? dose : undefined, named }));
  });

/** Two tasks alike in title, slot and days could not be told apart again, by staff or by the patient. */
const refuseTwin = (draft: PlanDraft, title: string, doses: readonly Task[], from: LocalDate): void => {
  const others = [...draft.stored.values()]
    .flatMap((versions) => liveVersion(versions, from) ?? [])
    .filter((task) => titleKey(task.title) === titleKey(title) && !doses.includes(task));
  const twin = others.find((task) =>
    doses.some((dose) => dose.slot === task.slot && daysText(dose) === daysText(task)),
  );
  if (twin) {
    throw refusal(`title: ${twin.title} is in the ${twin.slot} routine already. Stop one, or choose another title`);
  }
};

/** Only what is named changes. A task that starts later still does, and its later steps follow. */
export const changeItem = (draft: PlanDraft, dialogue: Dialogue, request: Change): void => {
  const { from, doses, meant } = findItem(draft, request);
  const [model] = meant;
  if (!model) {
    throw refusal('from: This task is stopped or finished by that day. Assign it to start it again');
  }
  const { slot, dose, reminders, doses: count, ...ofTheItem } = request.fields;
  const [{ title, kind, instructions, days, until }] = readTypedTask(ofTheItem) as [Named];
  if (title) {
    refuseTwin(draft, title, doses, from);
  }
  const wanted: Wanted = request.eachDose
    ? wantedOfEach(request.eachDose, doses)
    : [
        ...wantedOfFields({ slot, dose, reminders, doses: count }, meant),
        ...doses.filter((each) => !meant.includes(each)).map((each) => ({ dose: each, named: {} })),
      ];
  const firstDayOf = (task: Task): LocalDate => laterDate(from, task.from);
  // Copies are made first, while the model is as it was.
  const taskIds = wanted.map((each) => each.dose?.taskId ?? draft.copy(model.taskId, firstDayOf(model)));
  wanted.forEach(({ dose: stored, named }, index) => {
    const before = stored ?? model;
    const reminderTimes = named.reminderTimes ?? (stored ? undefined : []);
    const dates = { from: firstDayOf(before), countFrom: firstDayOf(model), isUnderWay: true };
    const after = detailsOf({ ...named, reminderTimes, title, kind, instructions, days, until }, before, dates);
    draft.edit(taskIds[index] as string, dates.from, before, after);
  });
  doses.filter(({ taskId }) => !taskIds.includes(taskId)).forEach(({ taskId }) => draft.stop(taskId, from));
  draft.regroup(taskIds);
  taskIds.forEach((taskId) => notePlannedStop(draft, dialogue, taskId));
};

export const stopItem = (draft: PlanDraft, target: Target): void => {
  const { from, meant } = findItem(draft, target);
  meant.forEach(({ taskId }) => draft.stop(taskId, from));
};
