import { standingOf, versionOn } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import type { Task, TaskDetails } from '@protocol/core/records';
import { at, refusal } from '../staffFile';
import { liveVersion } from './draft';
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

const applyRows = (job: Assigning, taskId: string, rows: readonly Row[], namesakes: readonly string[]): void => {
  const { draft, dialogue, isWhole } = job;
  const stored = draft.stored.get(taskId) ?? [];
  const firstRefused = rows.findIndex((row) => !mayStart(job, taskId, row));
  if (isWhole) {
    // A file cannot say "stop", so a stop that is planned stays.
    draft.dropComing(taskId, ({ active, from }) => active && !rows.some((row) => row.from === from));
  }
  let previous: TaskDetails | undefined;
  for (const row of firstRefused < 0 ? rows : rows.slice(0, firstRefused)) {
    const { from = draft.today } = row;
    const exact = versionOn(stored, from);
    const own = exact?.from === from && exact.active ? exact : (previous ?? liveVersion(stored, from));
    const sibling = own ? undefined : siblingOf(job, row, from, namesakes);
    const modelId = sibling?.taskId ?? taskId;
    // A file that is loaded again does not make a course of "10 days" longer.
    const countFrom = row.from ?? (isWhole ? draft.begunOn(modelId, from) : undefined) ?? from;
    const dates = { from, countFrom, isUnderWay: Boolean(draft.runningOn(modelId, from)) };
    const title = (isWhole ? undefined : (own ?? sibling)?.title) ?? row.title;
    previous = at(row.place, () => {
      const details = detailsOf({ ...row, title }, own ?? sibling, dates);
      if (isWhole) {
        draft.put(taskId, from, details);
      } else {
        draft.edit(taskId, from, own ?? details, details);
      }
      return details;
    });
  }
  const last = draft.plan.get(taskId)?.at(-1);
  if (last && !last.active && firstRefused < 0) {
    dialogue.notes.add(`${last.title} (${last.slot}) is stopped from ${last.from}, and stays so`);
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

  for (const { taskId, title, slot } of job.isWhole ? latest : []) {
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
