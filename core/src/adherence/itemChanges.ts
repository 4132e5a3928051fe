import { clockTimeOf, laterDate, shiftDate, type LocalDate } from '../calendar';
import { compareText } from '../order';
import { datedId, type Completion, type Slot, type Task, type TaskDetails } from '../records';
import { changedFields, isSameValue } from '../sync';
import { DOSES_APART_MINUTES, itemIdOf, sinceDawn } from './items';
import type { Marks } from './marks';
import {
  createTask,
  editTask,
  openDaysOf,
  setTaskState,
  type OpenDays,
  type TaskChoices,
  type TaskEdit,
  type TaskState,
  type TaskVersion,
} from './revisions';

type Versions = readonly Task[];
type OwnField = 'slot' | 'dose' | 'reminderTimes' | 'isOneDose';

/** Without `taskId` it is a new dose. */
export type DoseChoices = Pick<TaskDetails, OwnField> & { taskId?: string };

/** What the form for a whole item holds. */
export type ItemChoices = Omit<TaskChoices, OwnField> & { doses: DoseChoices[] };

export const asItem = (
  taskId: string,
  { slot, dose, reminderTimes, isOneDose, ...shared }: TaskChoices,
): ItemChoices => ({
  ...shared,
  doses: [{ taskId, slot, dose, reminderTimes, isOneDose }],
});

const choicesFor = (item: ItemChoices, { slot, dose, reminderTimes, isOneDose }: DoseChoices): TaskChoices => ({
  ...item,
  slot,
  dose,
  reminderTimes,
  isOneDose,
});

const firstOf = (versions: Versions): Task => versions[0] as Task;
const latestOf = (versions: Versions): Task => versions.at(-1) as Task;

/** The doses that are not deleted. If all are, it gives them all, so that a change to them is refused. */
const liveOf = (doses: readonly Versions[]): readonly Versions[] => {
  const live = doses.filter((versions) => !latestOf(versions).deleted);
  return live.length > 0 ? live : doses;
};

/** It is named after its routine, so that two devices that add the same dose do not double it. */
const claimDoseId = (itemId: string, slot: Slot, taken: Set<string>): string => {
  const stem = `${itemId.slice(0, 85)}.${slot}`;
  let id = stem;
  for (let number = 2; taken.has(id); number++) {
    id = `${stem}-${number}`;
  }
  taken.add(id);
  return id;
};

export const createItem = (itemId: string, item: ItemChoices, from: LocalDate): TaskVersion[] => {
  const taken = new Set<string>();
  return item.doses.map((dose, index) => ({
    ...createTask(index === 0 ? itemId : claimDoseId(itemId, dose.slot, taken), choicesFor(item, dose), from),
    ...(item.doses.length > 1 && { itemId }),
  }));
};

/** The doses change together, so the first open day is the latest of theirs. A new amount waits only for its own tick. */
const openDaysIn = (doses: readonly Versions[], marks: Marks, today: LocalDate): ((taskId?: string) => OpenDays) => {
  const days = new Map(doses.map(firstOf).map(({ taskId }) => [taskId, openDaysOf(taskId, marks, today)]));
  const from = [...days.values()].map((each) => each.from).reduce(laterDate, today);
  return (taskId = '') => ({ from, doseFrom: laterDate(from, days.get(taskId)?.doseFrom ?? from) });
};

export const setItemState = (
  doses: readonly Versions[],
  state: TaskState,
  marks: Marks,
  today: LocalDate,
): TaskEdit[] => {
  const daysOf = openDaysIn(doses, marks, today);
  return liveOf(doses).map((versions) => setTaskState(firstOf(versions), state, daysOf()));
};

/** A dose that is split off another may be the very one that today's tick was for, and must not be taken twice. */
const mayBeTaken = (
  { reminderTimes: [time] }: DoseChoices,
  before: ItemChoices,
  ticks: readonly Completion[],
): boolean => {
  const source = time && before.doses.find(({ reminderTimes }) => reminderTimes.includes(time));
  const tick = source && ticks.find(({ taskId, status }) => taskId === source.taskId && status === 'done');
  return Boolean(time && tick && sinceDawn(clockTimeOf(tick.completedAt)) >= sinceDawn(time) - DOSES_APART_MINUTES / 2);
};

interface Moment {
  today: LocalDate;
  marks: Marks;
  /** Today's. */
  ticks: readonly Completion[];
}

/** Only what the person changed between `before` and `after`, applied to the doses as they now stand. */
export const reviseItem = (
  doses: readonly Versions[],
  before: ItemChoices,
  after: ItemChoices,
  { today, marks, ticks }: Moment,
): { added: TaskVersion[]; edits: TaskEdit[] } => {
  const live = liveOf(doses);
  const daysOf = openDaysIn(doses, marks, today);
  const edits = live.flatMap((versions) => {
    const [first, days] = [firstOf(versions), daysOf(firstOf(versions).taskId)];
    const [old, wanted] = [before, after].map((item) => item.doses.find(({ taskId }) => taskId === first.taskId));
    if (old && !wanted) {
      return [setTaskState(first, 'dropped', days)];
    }
    // A dose that the form never showed still takes what the doses share.
    const latest = latestOf(versions);
    const firstDay = first.from === before.firstDay ? after.firstDay : before.firstDay;
    return editTask(
      first,
      choicesFor(before, old ?? latest),
      { ...choicesFor(after, wanted ?? latest), firstDay },
      days,
    );
  });

  const standing = latestOf(live[0] as Versions);
  const itemId = itemIdOf(standing);
  const shared = { ...standing, ...changedFields('tasks', before, after), doses: [] };
  const start = laterDate(daysOf().from, after.firstDay ?? today);
  // One that another device added meanwhile is written over, as it would be had this one been offline.
  const known = doses.filter(
    (each) => latestOf(each).deleted || before.doses.some(({ taskId }) => taskId === firstOf(each).taskId),
  );
  const taken = new Set(known.map((versions) => firstOf(versions).taskId));
  const added = after.doses
    .filter(({ taskId }) => !taskId && !standing.deleted)
    .map((dose) => {
      const from = mayBeTaken(dose, before, ticks) ? laterDate(start, shiftDate(today, 1)) : start;
      const task = createTask(claimDoseId(itemId, dose.slot, taken), choicesFor(shared, dose), from);
      return { ...task, itemId, active: standing.active };
    });
  return { added, edits };
};

const SHARED_FIELDS = [
  'title',
  'instructions',
  'repeatDays',
  'schedule',
  'until',
  'active',
  'deleted',
  'endsItem',
] as const;

/** As `versionOn`, for dates that are asked for in order. */
const walkerOf = (versions: Versions): ((date: LocalDate) => Task | undefined) => {
  let next = 0;
  return (date) => {
    while (next < versions.length && (versions[next] as Task).from <= date) {
      next++;
    }
    return versions[next - 1];
  };
};

/**
 * A device can change an item without knowing a dose that another added. This gives the versions that bring the doses
 * back in step from a date on, each with the version that it is made from. The eldest dose, which both knew, leads.
 */
export const alignDoses = (doses: readonly Versions[], since: LocalDate): { version: Task; source: Task }[] => {
  const live = doses.filter((versions) => !latestOf(versions).deleted);
  const [eldest] = [...live].sort(
    (a, b) => compareText(firstOf(a).from, firstOf(b).from) || compareText(firstOf(a).taskId, firstOf(b).taskId),
  );
  const lead = doses.find((versions) => latestOf(versions).endsItem) ?? eldest ?? [];
  return live
    .filter((versions) => versions !== lead)
    .flatMap((versions) => {
      const dates = [...new Set([...lead, ...versions].map(({ from }) => from))].filter((date) => date >= since).sort();
      const [modelOn, sourceOn] = [walkerOf(lead), walkerOf(versions)];
      return dates.flatMap((from, index) => {
        const [model, source] = [modelOn(from), sourceOn(from)];
        if (!model || !source) {
          return [];
        }
        // A new kind reaches a dose that was ticked a day after the others, so only the last word on it counts.
        const { kind } = index === dates.length - 1 ? model : source;
        const shared = { kind, ...Object.fromEntries(SHARED_FIELDS.map((name) => [name, model[name]])) };
        if (Object.entries(shared).every(([name, value]) => isSameValue(value, source[name as keyof Task]))) {
          return [];
        }
        const dose = kind === 'supplement' ? source.dose : undefined;
        return { version: { ...source, ...shared, dose, from, id: datedId(source.taskId, from) }, source };
      });
    });
};
