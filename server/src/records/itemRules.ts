import { alignDoses, itemIdOf } from '@protocol/core/adherence';
import { earlierDate, type LocalDate } from '@protocol/core/calendar';
import { splitDatedId } from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import { checkWrite, type CheckedWrite } from './checkWrite';
import type { TaskRules } from './taskRules';
import type { TaskVersions } from './taskVersions';
import { notesOf, type WorkingSet } from './workingSet';

/** Brings a patient's own items back in step, after a batch that edited one or added a dose to it. */
export const alignItems = (rows: WorkingSet, tasks: TaskRules, writes: readonly CheckedWrite[]): void => {
  // Only each task's last version is read here. The others matter only to a changed item with several doses.
  const items = new Map<string, TaskVersions[]>();
  const itemIds = new Map<TaskVersions, string>();
  for (const task of tasks.all()) {
    const latest = task.latest();
    if (latest?.source === 'custom') {
      itemIds.set(task, itemIdOf(latest));
      items.set(itemIdOf(latest), [...(items.get(itemIdOf(latest)) ?? []), task]);
    }
  }
  const changedSince = new Map<string, LocalDate>();
  for (const { id, kind } of writes.filter(({ collection }) => collection === 'tasks')) {
    const task = tasks.taskOf(id);
    const itemId = itemIds.get(task);
    if (itemId && items.get(itemId)?.length !== 1 && (kind === 'edit' || task.firstId === id)) {
      const { date } = splitDatedId(id);
      changedSince.set(itemId, earlierDate(date, changedSince.get(itemId) ?? date));
    }
  }
  for (const [itemId, since] of changedSince) {
    const doses = (items.get(itemId) ?? []).map((task) => task.live());
    for (const { version, source } of alignDoses(doses, since)) {
      // It keeps its source's stamps, so that an edit still on its way can change its amount or reminders.
      const row = rows.get(keyOfRow({ collection: 'tasks', id: source.id }));
      const { whole = row?.stamp, stamps } = notesOf(row);
      const write = { collection: 'tasks' as const, id: version.id, stamp: null, record: version };
      rows.put(checkWrite('server', write, rows.now), { whole, stamps });
    }
  }
};
