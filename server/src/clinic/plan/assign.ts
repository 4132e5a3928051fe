import { compareTasks, standingOf, versionOn } from '@protocol/core/adherence';
import { laterDate, type LocalDate } from '@protocol/core/calendar';
import type { Task, TaskDetails } from '@protocol/core/records';
import { at, refusal } from '../staffFile';
import type { Dialogue } from './dialogue';
import { liveVersion, type PlanDraft } from './draft';
import { daysText, matchRows, type Assigning, type Row } from './matchRows';
import { detailsOf, titleKey } from './typedTask';

const MOST_STEPS = 200;

const groupBy = <T>(items: Iterable<T>, keyOf: (item: T) => string): Map<string, T[]> => {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  }
  return groups;
};

/** Loading a plan again must not quietly undo a stop, nor begin a finished course again. */
const mayStart = ({ draft, dialogue, isWhole }: Assigning, taskId: string, row: Row): boolean => {
  const { standing, date } = standingOf(draft.stored.get(taskId) ?? [], row.from ?? draft.today) ?? {};
  if (!isWhole || !(standing === 'stopped' || (standing === 'finished' && !row.from))) {
    return true;
  }
  const fact = `${row.title} ${standing === 'stopped' ? 'is stopped from' : 'finished on'} ${date}`;
  const isOver = typeof row.until === 'string' && row.until < draft.today;
  const labels = { restart: 'Start it again', 'keep-stopped': 'Leave it stopped' };
  if (!isOver && dialogue.ask(row.title, `${fact}, but this plan has it.`, labels) === 'restart') {
    return true;
  }
  dialogue.notes.add(`${fact}, and stays so`);
  return false;
};

/** A further dose of an item is like the others in all that was not said, but for its amount and reminders. */
const siblingOf = ({ draft }: Assigning, row: Row, from: LocalDate, taskIds: readonly string[]): Task | undefined => {
  const sibling = taskIds
    .flatMap((taskId) => draft.runningOn(taskId, from) ?? [])
    .find((task) => !row.days || daysText(task) === daysText(row.days));
  return sibling && { ...sibling, slot: 'morning', dose: undefined, reminderTimes: [] };
};

/** A dose that starts later still does, and a further dose of such a task starts with it. */
const firstDayOf = ({ draft }: Assigning, row: Row, taskId: string, namesakes: readonly string[]): LocalDate => {
  const startOf = (id: string): LocalDate | undefined => liveVersion(draft.stored.get(id), draft.today)?.from;
  const start = row.keepsDates && (startOf(taskId) ?? namesakes.flatMap((id) => startOf(id) ?? []).sort()[0]);
  return row.from ?? laterDate(draft.today, start || draft.today);
};

/** A dose that starts again is as it last was in all that was not said, but has no last day. */
const lastTaken = (versions: readonly Task[], from: LocalDate): Task | undefined => {
  const last = versionOn(versions, from);
  return last && { ...last, until: undefined };
};

export const notePlannedStop = (draft: PlanDraft, dialogue: Dialogue, taskId: string): void => {
  const last = draft.plan.get(taskId)?.at(-1);
  if (last && !last.active) {
    dialogue.notes.add(`${last.title} (${last.slot}) is stopped from ${last.from}, and stays so`);
  }
};

const applyRows = (job: Assigning, taskId: string, rows: readonly Row[], namesakes: readonly string[]): void => {
  const { draft, dialogue, isWhole } = job;
  const stored = draft.stored.get(taskId) ?? [];
  const firstRefused = rows.findIndex((row) => !mayStart(job, taskId, row));
  const givesEveryStep = isWhole && !rows.some(({ keepsDates }) => keepsDates);
  if (givesEveryStep) {
    // A file cannot say "stop", so a stop that is planned stays.
    draft.dropComing(taskId, ({ active, from }) => active && !rows.some((row) => row.from === from));
  }
  let previous: TaskDetails | undefined;
  for (const row of firstRefused < 0 ? rows : rows.slice(0, firstRefused)) {
    const from = firstDayOf(job, row, taskId, namesakes);
    const exact = versionOn(stored, from);
    const own = exact?.from === from && exact.active ? exact : (previous ?? liveVersion(stored, from));
    const sibling = own ? undefined : siblingOf(job, row, from, namesakes);
    const modelId = sibling?.taskId ?? taskId;
    // A file that is loaded again does not make a course of "10 days" longer.
    const countFrom = row.from ?? (isWhole ? draft.begunOn(modelId, from) : undefined) ?? from;
    const dates = { from, countFrom, isUnderWay: Boolean(draft.runningOn(modelId, from)) };
    const title = (isWhole ? undefined : (own ?? sibling)?.title) ?? row.title;
    previous = at(row.place, () => {
      const details = detailsOf({ ...row, title }, own ?? sibling ?? lastTaken(stored, from), dates);
      if (givesEveryStep) {
        draft.put(taskId, from, details);
      } else {
        draft.edit(taskId, from, own ?? details, details);
      }
      return details;
    });
  }
  const coming = draft.plan.get(taskId)?.find(({ from, active }) => active && from > draft.today);
  if (coming && rows.some(({ keepsDates }) => keepsDates)) {
    const what = draft.runningOn(taskId, draft.today) ? 'has a step from' : 'starts on';
    dialogue.notes.add(`${coming.title} (${coming.slot}) still ${what} ${coming.from}`);
  }
  if (firstRefused < 0) {
    notePlannedStop(draft, dialogue, taskId);
  }
};

/** A dose is known by its title and slot. Where that leaves a doubt, the dialogue gets a question. */
export const assignRows = (job: Assigning, rows: readonly Row[]): void => {
  const { draft, dialogue } = job;
  const latest = [...draft.stored.values()].flatMap((versions) => standingOf(versions, draft.today)?.task ?? []);
  const storedByTitle = groupBy(latest, ({ title }) => titleKey(title));
  const named = new Set<string>();

  for (const [key, titled] of groupBy(rows, ({ title }) => titleKey(title))) {
    if (titled.length > MOST_STEPS) {
      throw refusal(`title: ${titled[0]?.title} has over ${MOST_STEPS} doses and steps in all`);
    }
    const storedIds = storedByTitle.get(key)?.map(({ taskId }) => taskId) ?? [];
    const spelledAlike = titled.map((row) => ({ ...row, title: titled[0]?.title ?? row.title }));
    const { rowsOf, stops } = matchRows(job, spelledAlike, storedIds);
    const taskIds = [...new Set([...storedIds, ...rowsOf.keys()])];
    taskIds.forEach((taskId) => rowsOf.has(taskId) && applyRows(job, taskId, rowsOf.get(taskId) ?? [], taskIds));
    stops.forEach((from, taskId) => draft.stop(taskId, from));
    draft.regroup(taskIds);
    [...rowsOf.keys(), ...stops.keys()].forEach((taskId) => named.add(taskId));
  }

  for (const { taskId, title, slot } of job.isWhole ? latest.sort(compareTasks) : []) {
    if (named.has(taskId) || !liveVersion(draft.stored.get(taskId), draft.today)) {
      continue;
    }
    if (job.stopOthers) {
      draft.stop(taskId, draft.today);
    } else {
      dialogue.notes.add(`Not in this plan, and still assigned: ${title} (${slot})`);
    }
  }
};
