import { setImmediate } from 'node:timers/promises';
import { changeLine, counted, type Change, type ListPage, type Outcome, type RosterEntry } from '@protocol/core/office';
import { emailField, PROFILE_ID, profileFields, timeZoneField } from '@protocol/core/records';
import { z } from 'zod';
import { findOrCreateAccount, type NewAccount } from '../auth/accounts';
import { eraseAccount } from '../auth/eraseAccount';
import { usualGlucoseUnit } from '../auth/usualUnit';
import { inTransaction, type Db } from '../db/database';
import { HttpError } from '../http/httpError';
import { RecordStore, saving } from '../records/recordStore';
import { recordOfRow } from '../records/storedRows';
import type { BackOffice } from './backOffice';
import { settlePlanInZone } from './firstZone';

export const newPatientSchema = z.object({
  email: emailField,
  displayName: profileFields.displayName.optional(),
  timezone: timeZoneField.optional(),
});

export const correctionSchema = z.strictObject(newPatientSchema.partial().shape);

const PATIENTS_PER_PAGE = 1000;
/** Few enough that patients' own writes do not wait for a long list. */
const PATIENTS_PER_COMMIT = 20;

/** By address. A cursor is the last address of the page before. */
export const listPatients = async ({ services }: BackOffice, cursor = ''): Promise<ListPage<RosterEntry>> => {
  const rows = await services.db
    .selectFrom('users')
    .innerJoin('records', (join) =>
      join.onRef('owner', '=', 'users.id').on('collection', '=', 'profile').on('records.id', '=', PROFILE_ID),
    )
    .select(['users.id', 'email', 'has_signed_in', 'stamp', 'data'])
    .where('email', '>', Buffer.from(cursor, 'base64url').toString().replaceAll('\0', ''))
    .orderBy('email')
    .limit(PATIENTS_PER_PAGE + 1)
    .execute();
  const items = rows.slice(0, PATIENTS_PER_PAGE).map(({ id, email, has_signed_in, ...row }) => ({
    id,
    email,
    displayName: recordOfRow('profile', { id: PROFILE_ID, ...row }).displayName,
    hasSignedIn: has_signed_in === 1,
  }));
  const last = rows.length > PATIENTS_PER_PAGE ? items.at(-1) : undefined;
  return { items, next: last ? Buffer.from(last.email).toString('base64url') : null };
};

const idOfAddress = async (db: Db, email: string): Promise<string | undefined> =>
  (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())?.id;

const lacksZone = async (db: Db, id: string): Promise<boolean> =>
  Boolean(await db.selectFrom('unknown_zones').select('user_id').where('user_id', '=', id).executeTakeFirst());

/** Those who are on the list already are left as they are, but for a missing zone. `added` is empty in a dry run. */
export const addPatients = async (
  office: BackOffice,
  accounts: readonly NewAccount[],
): Promise<Outcome & { added: string[] }> => {
  const { services } = office;
  const [changes, added]: [Change[], string[]] = [[], []];
  const add = async (db: Db, account: NewAccount): Promise<void> => {
    const knownId = await idOfAddress(db, account.email);
    if (knownId && !(account.timezone && (await lacksZone(db, knownId)))) {
      return;
    }
    const after = [account.email, account.displayName, account.timezone].filter(Boolean).join(', ');
    const change = knownId
      ? { subject: `${account.email}, time zone`, before: null, after: account.timezone ?? null }
      : { subject: 'Patient', before: null, after };
    changes.push(change);
    if (!office.isDryRun) {
      const id = await findOrCreateAccount({ ...services, db }, account);
      added.push(...(knownId ? [] : [id]));
      const action = knownId ? 'correct' : 'add';
      await office.log(db, id, [{ action, subject: 'patient', summary: changeLine(change) }]);
    }
  };
  for (let first = 0; first < accounts.length; first += PATIENTS_PER_COMMIT) {
    await inTransaction(services.db, async (db) => {
      for (const account of accounts.slice(first, first + PATIENTS_PER_COMMIT)) {
        await add(db, account);
      }
    });
    await setImmediate();
  }
  const known = accounts.length - changes.length;
  return { changes, added, notes: known > 0 ? [`On the list already, and kept: ${counted(known, 'patient')}`] : [] };
};

const signedInAlready = (): HttpError =>
  new HttpError(409, 'This patient has signed in, so the account is theirs. The clinic cannot correct or remove it');

export const correctPatient = async (
  office: BackOffice,
  id: string,
  wanted: z.output<typeof correctionSchema>,
): Promise<Outcome> => {
  const patient = await office.patient('id', id);
  const { email = patient.email, displayName = patient.displayName, timezone = patient.timezone } = wanted;
  const changes = [
    { subject: 'E-mail address', before: patient.email, after: email },
    { subject: 'Name', before: patient.displayName || null, after: displayName || null },
    { subject: 'Time zone', before: patient.timezone, after: timezone },
  ].filter(({ before, after }) => before !== after);

  await new RecordStore(office.services, id).transaction(async (records, db) => {
    if (((await idOfAddress(db, email)) ?? id) !== id) {
      throw new HttpError(409, 'email: Another patient has this address');
    }
    // One statement checks and changes, so that a sign-in cannot come between.
    const { numUpdatedRows } = await db
      .updateTable('users')
      .set({ email: office.isDryRun ? patient.email : email })
      .where('id', '=', id)
      .where('has_signed_in', '=', 0)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) {
      throw signedInAlready();
    }
    if (office.isDryRun || changes.length === 0) {
      return;
    }
    const zone = timezone ?? 'UTC';
    const profile = { ...(await records.profile()), displayName, timezone: zone, glucoseUnit: usualGlucoseUnit(zone) };
    await records.writeAll('server', [saving('profile', profile)]);
    if (timezone && !patient.timezone) {
      await db.deleteFrom('unknown_zones').where('user_id', '=', id).execute();
      await settlePlanInZone(records, timezone);
    }
    await office.log(db, id, [{ action: 'correct', subject: 'patient', summary: changes.map(changeLine).join('\n') }]);
  });
  return { changes, notes: [] };
};

export const removePatient = async (office: BackOffice, id: string): Promise<Outcome> => {
  const { email, hasSignedIn } = await office.patient('id', id);
  if (hasSignedIn) {
    throw signedInAlready();
  }
  if (!office.isDryRun) {
    await eraseAccount(office.services, id);
  }
  // Nothing that names an erased account may stay.
  const summary = 'Removed a patient who had not signed in';
  await office.log(office.services.db, null, [{ action: 'remove', subject: 'patient', summary }]);
  return { changes: [{ subject: 'Patient', before: email, after: null }], notes: [] };
};
