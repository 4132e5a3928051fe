import { requiredText } from '@protocol/core/records';
import { z } from 'zod';
import { HttpError, parseOrRefuse } from '../http/httpError';
import { noteEnded } from '../operations/ledger';
import { hashToken, randomToken } from '../secret';
import type { Services } from '../services';

const newKey = (): string => `staff_${randomToken()}`;

/** A name is never used again, even after revoking, so that a name in the log means one key. */
export const createStaffKey = async ({ db, now }: Services, typedName: string): Promise<string> => {
  const { name } = parseOrRefuse(z.object({ name: requiredText(80) }), { name: typedName });
  const key = newKey();
  const created = await db
    .insertInto('staff_keys')
    .values({ name, key_hash: hashToken(key), created_at: now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('name')
    .executeTakeFirst();
  if (!created) {
    throw new HttpError(409, `name: "${name}" is taken. Choose another name`);
  }
  return key;
};

/** Only a hash is stored, so the sample clinic gets a new key at each start, and the last one stops working. */
export const renewSampleKey = async ({ db, now }: Services): Promise<string> => {
  const key = newKey();
  const fresh = { key_hash: hashToken(key), created_at: now(), revoked_at: null };
  await db
    .insertInto('staff_keys')
    .values({ name: 'Sample clinic', ...fresh })
    .onConflict((conflict) => conflict.column('name').doUpdateSet(fresh))
    .execute();
  return key;
};

export const revokeStaffKey = async ({ db, now, settings }: Services, name: string): Promise<void> => {
  const key = await db.selectFrom('staff_keys').selectAll().where('name', '=', name).executeTakeFirst();
  if (!key) {
    throw new HttpError(404, `name: No key is named "${name}"`);
  }
  await noteEnded(settings, 'staff-key', key.key_hash);
  await db
    .updateTable('staff_keys')
    .set({ revoked_at: key.revoked_at ?? now() })
    .where('name', '=', name)
    .execute();
};

export const nameOfStaffKey = async ({ db }: Services, key: string): Promise<string> => {
  const found = await db
    .selectFrom('staff_keys')
    .select('name')
    .where('key_hash', '=', hashToken(key))
    .where('revoked_at', 'is', null)
    .executeTakeFirst();
  if (!found) {
    throw new HttpError(401, 'This staff key is unknown or revoked');
  }
  return found.name;
};
