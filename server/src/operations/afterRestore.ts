import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findOrCreateAccount } from '../auth/accounts';
import { newEpoch } from '../records/feeds';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { endAllAccess, repeatEndings, type EndedAgain } from './endings';
import { adoptLedger, hasAccounts, readFact, readLedgerId } from './installation';
import { readKeptSessions } from './keptSessions';
import { ledgerFolder, noteNameOf, readNotes } from './ledger';
import { namedFiles } from './namedFiles';
import { setAsideOwnerlessMedia } from './replacedData';

export interface Recovery {
  hasLedger: boolean;
  endedAgain: EndedAgain;
  /** The addresses of accounts that the backup lacked and the ledger knew. */
  remadeAccounts: string[];
  missingFiles: string[];
  /** The folder that holds what the backup replaced. */
  replaced?: string;
}

/** Whether the ledger is the one that the backup belongs to. If it is not, the operator has to say so. */
export const checkLedger = async (settings: Settings, id: string | undefined, mayBeLost: boolean): Promise<boolean> => {
  const hasLedger = id !== undefined && (await readLedgerId(settings)) === id;
  if (!hasLedger && !mayBeLost) {
    throw new Error(
      `The ledger of deleted accounts and revoked keys that this backup needs is not in ${ledgerFolder(settings)}. Move the old server's ledger folder there, or set LEDGER_DIR. If it is lost, add --without-ledger`,
    );
  }
  return hasLedger;
};

/** Gives each phone the session that it holds now, and its account if that was made after the backup. */
const bringBackSessions = async (services: Services): Promise<string[]> => {
  const { db, settings } = services;
  const [deleted, signedOut] = [await readNotes(settings, 'account'), await readNotes(settings, 'session')];
  const known = new Set((await db.selectFrom('users').select('id').execute()).map(({ id }) => id));
  const remade: string[] = [];
  for (const { user, session } of await readKeptSessions(settings)) {
    if (deleted.has(noteNameOf(user.id))) {
      continue;
    }
    if (!known.has(user.id)) {
      // An earlier restore may have given the address to a new account, which then stands.
      if ((await findOrCreateAccount(services, user, user.id)) !== user.id) {
        continue;
      }
      await db.updateTable('users').set({ created_at: user.created_at }).where('id', '=', user.id).execute();
      known.add(user.id);
      remade.push(user.email);
    }
    if (!signedOut.has(noteNameOf(session.id))) {
      await db
        .insertInto('sessions')
        .values(session)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(session).where('sessions.refreshed_at', '<=', session.refreshed_at),
        )
        .execute();
    }
  }
  return remade.sort();
};

/** Makes a database that was rolled back fit to serve. It can be run again. */
export const recover = async (services: Services, hasLedger: boolean): Promise<Recovery> => {
  const { db, settings } = services;
  // A new epoch makes every phone send all that it holds.
  await db.updateTable('feeds').set({ epoch: newEpoch() }).execute();
  // A code or challenge that was used since the backup must not work again.
  await db.deleteFrom('sign_in_codes').execute();
  await db.deleteFrom('passkey_challenges').execute();
  await db.deleteFrom('device_consents').execute();
  const endedAgain = await repeatEndings(services);
  const remadeAccounts = hasLedger ? await bringBackSessions(services) : [];
  if (!hasLedger) {
    await endAllAccess(services);
  }
  await adoptLedger(services);
  const missingFiles = (await namedFiles(db)).filter((path) => !existsSync(join(settings.dataDir, path)));
  return { hasLedger, endedAgain, remadeAccounts, missingFiles };
};

/** A database from before there were ledgers belongs to the one that its upgrade began. */
const ledgerIdOf = async ({ db, settings }: Services): Promise<string | undefined> => {
  const id = await readFact(db, 'ledger');
  if (!id && !(await hasAccounts(db))) {
    throw new Error('This database is empty. Check DATA_DIR and DATABASE_URL, and that the backup was loaded');
  }
  return id ?? readLedgerId(settings);
};

/** For a database that other tools have restored. */
export const afterRestore = async (services: Services, withoutLedger: boolean): Promise<Recovery> => {
  const hasLedger = await checkLedger(services.settings, await ledgerIdOf(services), withoutLedger);
  return { ...(await recover(services, hasLedger)), replaced: await setAsideOwnerlessMedia(services) };
};
