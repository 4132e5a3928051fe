// Each of these runs inside the caller's transaction.
import type { Db } from '../db/database';
import type { Write } from './checkWrite';
import { reservePlaces } from './feeds';
import { isHeavy } from './heavyWrites';
import { planWrites, type WriteContext, type WritePlan } from './planWrites';
import { saveRows } from './storedRows';

export interface WriteResult extends WritePlan {
  seqAfter: number;
}

const store = async (db: Db, owner: string, plan: WritePlan, reserved: number): Promise<WriteResult> => {
  const { changed, seqBefore } = plan;
  if (changed.length > reserved) {
    await reservePlaces(db, owner, changed.length - reserved);
  }
  await saveRows(db, owner, changed, seqBefore);
  return { ...plan, seqAfter: seqBefore + Math.max(reserved, changed.length) };
};

/** With `onlyIfLight`, writes that would keep other patients waiting are left undone, and there is no result. */
export const applyWrites = async (
  context: WriteContext,
  writes: readonly Write[],
  onlyIfLight: boolean,
): Promise<WriteResult | undefined> => {
  const { db, owner } = context;
  const { seq } = await reservePlaces(db, owner, writes.length);
  if (onlyIfLight && (await isHeavy(db, owner, writes, seq))) {
    await reservePlaces(db, owner, -writes.length);
    return undefined;
  }
  return store(db, owner, await planWrites(context, writes, seq), writes.length);
};

/** Undefined if anything was written since the plan was made, which may have made it wrong. */
export const applyPlan = async (db: Db, owner: string, plan: WritePlan): Promise<WriteResult | undefined> =>
  (await reservePlaces(db, owner, 0)).seq === plan.seqBefore ? store(db, owner, plan, 0) : undefined;
