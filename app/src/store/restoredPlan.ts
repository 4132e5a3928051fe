// After a restore, the clinic's tasks and targets stay as they were until the server's have all arrived. They are
// then replaced in the same write that notes what went back in time, so that no stopped dose resumes unannounced.
import { dateAt } from '@protocol/core/calendar';
import { PROFILE_ID, splitDatedId } from '@protocol/core/records';
import { targetsSetback, taskSetbacks, type Setback } from '@protocol/core/setbacks';
import { keyOfRow, type Row, type SyncReply } from '@protocol/core/sync';
import { heldRows } from './heldRows';
import type { Entry } from './pageFiles';
import { PAGE_KEYS } from './pageKeys';
import { placeRows, readRow } from './placeRows';
import { pagesOfSeries } from './series';
import { readSyncState } from './syncState';
import type { Transaction } from './transaction';

/** `at` is when the phone noticed, by the server's clock. */
type NotedSetback = Setback & { at: number };

const PLAN_COLLECTIONS = ['tasks', 'targets'] as const;

const isOfPlan = ({ collection, fields }: Row): boolean =>
  collection === 'targets' || (collection === 'tasks' && fields?.source === 'assigned');

const subjectOf = ({ collection, id }: Row): string => (collection === 'tasks' ? splitDatedId(id).taskId : '');

const forget = (tx: Transaction, rows: readonly Row[]): Promise<unknown> =>
  placeRows(
    tx,
    rows.map((row) => ({ ...row, stamp: 0, fields: null })),
    'keep',
  );

const heldPlanRows = async (tx: Transaction): Promise<Row[]> => {
  await tx.load(PLAN_COLLECTIONS.flatMap((collection) => pagesOfSeries(collection)));
  return PLAN_COLLECTIONS.flatMap((collection) =>
    pagesOfSeries(collection).flatMap((key) =>
      [...tx.page<Entry>(key).values()].map((row) => ({ ...row, collection })),
    ),
  );
};

const noteSetbacks = async (tx: Transaction, held: Row[], restored: Row[], at: number): Promise<void> => {
  const zone = (await readRow(tx, { collection: 'profile', id: PROFILE_ID })).fields?.timezone as string | undefined;
  const only = (collection: string, rows: Row[]): Row[] => rows.filter((row) => row.collection === collection);
  const setbacks = [
    ...taskSetbacks(only('tasks', held), only('tasks', restored), dateAt(at, zone ?? 'UTC')),
    targetsSetback(only('targets', held)[0], only('targets', restored)[0]),
  ];
  for (const setback of setbacks.filter((each) => each !== undefined)) {
    tx.edit<NotedSetback>(PAGE_KEYS.setbacks).set(setback.type === 'task' ? setback.taskId : '', { ...setback, at });
  }
};

/** Once the clinic has published again, the notice would name a plan that no longer holds. */
const dropSettled = (tx: Transaction, rows: readonly Row[]): void => {
  for (const row of tx.page(PAGE_KEYS.setbacks).size > 0 ? rows.filter(isOfPlan) : []) {
    if (row.stamp > (tx.page<NotedSetback>(PAGE_KEYS.setbacks).get(subjectOf(row))?.at ?? Infinity)) {
      tx.edit(PAGE_KEYS.setbacks).delete(subjectOf(row));
    }
  }
};

/** Call it before the reply's cursor is stored. Gives the rows that are left to store as usual. */
export const followRestore = async (tx: Transaction, reply: SyncReply, rows: Row[]): Promise<Row[]> => {
  await tx.load([PAGE_KEYS.setbacks]);
  if (!reply.restarted && !(await readSyncState(tx)).isRestarting) {
    dropSettled(tx, rows);
    return rows;
  }
  await tx.load([PAGE_KEYS.restoredPlan]);
  const arrived = tx.edit<Row>(PAGE_KEYS.restoredPlan);
  if (reply.restarted) {
    arrived.clear();
    // The download brings back what the server has. The clinic could never withdraw what only this phone knew.
    await forget(
      tx,
      (await heldRows(tx)).published.filter((row) => !isOfPlan(row)),
    );
  }
  const held = await heldPlanRows(tx);
  const clinics = new Set([...held.filter(isOfPlan).map(keyOfRow), ...arrived.keys()]);
  const waits = (row: Row): boolean => isOfPlan(row) || clinics.has(keyOfRow(row));
  rows.filter(waits).forEach((row) => arrived.set(keyOfRow(row), row));
  if (!reply.more) {
    const restored = [...arrived.values()];
    await noteSetbacks(tx, held, restored, reply.now);
    await forget(tx, held.filter(isOfPlan));
    await placeRows(tx, restored, 'keep');
    arrived.clear();
  }
  return rows.filter((row) => !waits(row));
};
