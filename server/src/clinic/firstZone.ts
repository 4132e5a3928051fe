import { dateAt, instantOf, type LocalDate } from '@protocol/core/calendar';
import { datedId, splitDatedId } from '@protocol/core/records';
import { HttpError } from '../http/httpError';
import type { Write } from '../records/checkWrite';
import { removing, saving, type RecordStore } from '../records/recordStore';
import { isPatientsOwn, publishedIn } from './published';

/** While a patient's zone is not known, a plan starts on this zone's date, which has begun wherever they live. */
export const EARLIEST_ZONE = 'Pacific/Pago_Pago';

/** The store would go by UTC, so such a plan is written in the server's name, and the clinic's two limits are kept here. */
export const checkUnzonedTasks = (writes: readonly Write[], today: LocalDate): void => {
  for (const { id, record } of writes.filter(({ collection }) => collection === 'tasks')) {
    if (isPatientsOwn(record ?? {})) {
      throw new HttpError(403, 'source: The clinic can write only assigned tasks');
    }
    if (splitDatedId(id).date < today) {
      throw new HttpError(400, `from: The clinic's changes start today (${today}) or later`);
    }
  }
};

/** Once the zone is known, a step dated before the day on which it was written moves to that day, so no day looks missed. */
export const settlePlanInZone = async (records: RecordStore, zone: string): Promise<void> => {
  const versions = await publishedIn(records, 'tasks');
  const ids = new Set(versions.map(({ id }) => id));
  const writes = versions.flatMap((version) => {
    const from = dateAt(instantOf(version.updatedAt), zone);
    const id = datedId(version.taskId, from);
    if (version.from >= from || !version.active || (version.until ?? from) < from) {
      return [];
    }
    const { schedule } = version;
    const begun = schedule?.type === 'cycle' && schedule.anchor === version.from && { ...schedule, anchor: from };
    const moved = saving('tasks', { ...version, id, from, schedule: begun || schedule });
    return [removing('tasks', version.id), ...(ids.has(id) ? [] : [moved])];
  });
  await records.writeAll('server', writes);
};
