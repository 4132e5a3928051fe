import { readFile } from 'node:fs/promises';
import { rosterSearch, type ListPage } from '@protocol/core/office';
import type { BackOffice } from '../../clinic/backOffice';
import { readLog } from '../../clinic/changeLog';
import { invitePatient, invitePatients } from '../../clinic/invitations';
import * as roster from '../../clinic/roster';
import { readRosterFile } from '../../clinic/rosterFile';
import { parseOrRefuse } from '../../http/httpError';
import { requireLedger } from '../../operations/installation';
import { openPatient, outcome, type PatientContext } from './context';

interface PatientOptions {
  email?: string;
  name?: string;
  timezone?: string;
  invite?: boolean;
}

const allOf = async <T>(read: (cursor?: string) => Promise<ListPage<T>>, cursor?: string): Promise<T[]> => {
  const { items, next } = await read(cursor);
  return next ? [...items, ...(await allOf(read, next))] : items;
};

const appUrlOf = ({ services: { settings } }: BackOffice): string => {
  if (!settings.publicUrl && (!settings.isLocal || settings.environment.SMTP_URL)) {
    throw new Error('Set PUBLIC_URL to the address that patients open, so that the invitation can name it');
  }
  return settings.publicUrl ?? `http://localhost:${settings.port}`;
};

/** Standard output has the id alone, for scripts. */
export const addPatient = async (office: BackOffice, email: string, options: PatientOptions): Promise<string> => {
  const { name: displayName, timezone } = options;
  const account = parseOrRefuse(roster.newPatientSchema, { email, displayName, timezone });
  const appUrl = options.invite && appUrlOf(office);
  const { changes, notes } = await roster.addPatients(office, [account]);
  if (office.isDryRun) {
    return outcome(office, changes, notes);
  }
  const { id } = await openPatient(office, email);
  console.error(outcome(office, changes, notes));
  if (appUrl) {
    console.error(await invitePatient(office, id, appUrl));
  }
  return id;
};

export const addPatients = async (office: BackOffice, path: string, { invite }: PatientOptions): Promise<string> => {
  const appUrl = invite && appUrlOf(office);
  const { changes, notes, added } = await roster.addPatients(office, readRosterFile(await readFile(path, 'utf8')));
  return outcome(office, changes, [...notes, ...(appUrl ? await invitePatients(office, added, appUrl) : [])]);
};

export const invite = ({ office, id }: PatientContext): Promise<string> => invitePatient(office, id, appUrlOf(office));

export const listPatients = async (office: BackOffice, query = ''): Promise<string> =>
  rosterSearch(await allOf((cursor) => roster.listPatients(office, cursor)))(query)
    .map(({ email, displayName, hasSignedIn, id }) =>
      [email, displayName.replace(/\p{Cc}/gu, ' '), hasSignedIn ? 'signed in' : 'not signed in yet', id].join('\t'),
    )
    .join('\n');

export const correctPatient = async ({ office, id }: PatientContext, options: PatientOptions): Promise<string> => {
  const { email, name: displayName, timezone } = options;
  const wanted = parseOrRefuse(roster.correctionSchema, { email, displayName, timezone });
  return outcome(office, (await roster.correctPatient(office, id, wanted)).changes);
};

export const removePatient = async ({ office, id }: PatientContext): Promise<string> => {
  await requireLedger(office.services);
  return outcome(office, (await roster.removePatient(office, id)).changes);
};

export const showLog = async ({ services: { db } }: BackOffice): Promise<string> =>
  (await allOf((cursor) => readLog(db, { cursor })))
    .reverse()
    .map(({ at, keyName, email, action, subject, summary }) => {
      const owner = email ?? (subject === 'patient' ? 'removed' : 'library');
      return [at, keyName, owner, action, subject, summary?.replaceAll('\n', '; ') ?? ''].join('\t');
    })
    .join('\n');
