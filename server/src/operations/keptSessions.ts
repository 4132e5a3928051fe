// Tokens change every hour, so a backup's are useless. The ledger has the latest, and phones stay signed in.
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Profile } from '@protocol/core/records';
import type { Tables } from '../db/tables';
import { RecordStore } from '../records/recordStore';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { ifMissing, writeWhole } from './disk';
import { hasEnded, ledgerFolder, noteNameOf } from './ledger';

/** A session, and enough to make its account again under the same id. */
export interface KeptSession {
  session: Tables['sessions'];
  user: Omit<Tables['users'], 'has_signed_in'> & Pick<Profile, 'displayName' | 'timezone'>;
}

const keptFolder = (settings: Settings): string => join(ledgerFolder(settings), 'sessions');

export const forgetSessions = (settings: Settings, userId: string): Promise<void> =>
  rm(join(keptFolder(settings), userId), { recursive: true, force: true, maxRetries: 3 });

const writeSession = async (services: Services, sessionId: string): Promise<void> => {
  const { db, settings } = services;
  const session = await db.selectFrom('sessions').selectAll().where('id', '=', sessionId).executeTakeFirstOrThrow();
  const user = await db.selectFrom('users').selectAll().where('id', '=', session.user_id).executeTakeFirstOrThrow();
  const { displayName, timezone } = await new RecordStore(services, user.id).profile();
  const kept: KeptSession = { session, user: { ...user, displayName, timezone } };
  await writeWhole(join(keptFolder(settings), user.id, `${noteNameOf(sessionId)}.json`), JSON.stringify(kept));
  if (await hasEnded(settings, 'account', user.id)) {
    await forgetSessions(settings, user.id);
  }
};

/** Call it after a session began or was refreshed. It never fails: the cost would be one sign-in after a restore. */
export const keepSession = (services: Services, sessionId: string): Promise<void> =>
  writeSession(services, sessionId).catch(() => undefined);

export const readKeptSessions = async (settings: Settings): Promise<KeptSession[]> => {
  const folder = keptFolder(settings);
  const kept: KeptSession[] = [];
  for (const name of (await readdir(folder, { recursive: true }).catch(ifMissing)) ?? []) {
    if (name.endsWith('.json')) {
      kept.push(JSON.parse(await readFile(join(folder, name), 'utf8')) as KeptSession);
    }
  }
  return kept;
};
