import { alignDoses, buildPlan, itemIdOf } from '@protocol/core/adherence';
import { earlierDate, type LocalDate } from '@protocol/core/calendar';
import { splitDatedId, type Task } from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import { checkWrite, type CheckedWrite } from './checkWrite';
import { notesOf, type WorkingSet } from './workingSet';

/** Brings a patient's own items back in step, after a batch that edited one or added a dose to it. */
export const alignItems = (rows: WorkingSet, writes: readonly CheckedWrite[]): void => {
  const plan = buildPlan(rows.recordsOf('tasks').filter(({ source }) => source === 'custom'));
  const changedSince = new Map<string, LocalDate>();
  for (const { id, kind } of writes.filter(({ collection }) => collection === 'tasks')) {
    const { taskId, date } = splitDatedId(id);
    const versions = plan.get(taskId);
    if (versions && (kind === 'edit' || versions[0]?.id === id)) {
      const itemId = itemIdOf(versions.at(-1) as Task);
      changedSince.set(itemId, earlierDate(date, changedSince.get(itemId) ?? date));
    }
  }
  const items = new Map<string, (readonly Task[])[]>();
  for (const versions of plan.values()) {
    const itemId = itemIdOf(versions.at(-1) as Task);
    const doses = items.get(itemId) ?? [];
    doses.push(versions);
    items.set(itemId, doses);
  }
  for (const [itemId, since] of changedSince) {
    for (const { version, source } of alignDoses(items.get(itemId) ?? [], since)) {
      // It keeps its source's stamps, so that an edit still on its way can change its amount or reminders.
      const row = rows.get(keyOfRow({ collection: 'tasks', id: source.id }));
      const { whole = row?.stamp, stamps } = notesOf(row);
      const write = { collection: 'tasks' as const, id: version.id, stamp: null, record: version };
      rows.put(checkWrite('server', write, rows.now), { whole, stamps });
    }
  }
};
