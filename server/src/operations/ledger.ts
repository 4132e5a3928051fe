// The ledger is a folder that a restore never rolls back. It holds what has ended for good.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { ifMissing, removeAll, writeWhole } from '../disk';
import type { Settings } from '../settings';

export type Ending = 'account' | 'session' | 'passkey' | 'staff-key' | 'device-link';

// Where 1.1.0 kept each session, with its patient's name and address.
const FORMER_SESSIONS = 'sessions';

export const ledgerPath = ({ dataDir, environment }: Settings, ...names: string[]): string =>
  resolve(environment.LEDGER_DIR || join(dataDir, 'ledger'), ...names);

/** Nothing in the ledger is written twice. */
export const writeOnce = async (settings: Settings, name: string, text = ''): Promise<void> => {
  if (!existsSync(ledgerPath(settings, name))) {
    await writeWhole(ledgerPath(settings, name), text);
  }
};

/** An ending is an empty file, named by a hash that says nothing of whose it was. */
export const noteNameOf = (id: string): string => createHash('sha256').update(id).digest('hex');

export const writeNote = (settings: Settings, kind: Ending, name: string): Promise<void> =>
  writeOnce(settings, join(`ended-${kind}s`, name));

/** Call it once the caller's right to end the thing is checked, and before its row changes. */
export const noteEnded = (settings: Settings, kind: Ending, id: string): Promise<void> =>
  writeNote(settings, kind, noteNameOf(id));

export const readNotes = async (settings: Settings, kind: Ending): Promise<Set<string>> => {
  const names = (await readdir(ledgerPath(settings, `ended-${kind}s`)).catch(ifMissing)) ?? [];
  return new Set(names.filter((name) => /^[\da-f]{64}$/.test(name)));
};

/** Whether any patient has signed in. An empty database then means that data has gone missing. */
export const isInUse = (settings: Settings): boolean =>
  ['in-use', FORMER_SESSIONS].some((name) => existsSync(ledgerPath(settings, name)));

export const noteInUse = async (settings: Settings): Promise<void> => {
  await writeOnce(settings, 'in-use');
  await removeAll(ledgerPath(settings, FORMER_SESSIONS));
};

export const readLedgerId = (settings: Settings): Promise<string | undefined> =>
  readFile(ledgerPath(settings, 'id'), 'utf8').catch(ifMissing);

/** Whether the ledger is the one that a backup belongs to. If it is not, the operator has to say so. */
export const checkLedger = async (settings: Settings, id: string | undefined, mayBeLost = false): Promise<boolean> => {
  const hasLedger = id !== undefined && (await readLedgerId(settings)) === id;
  if (!hasLedger && !mayBeLost) {
    throw new Error(
      `The ledger of deleted accounts and revoked keys that this backup needs is not in ${ledgerPath(settings)}. Move the old server's ledger folder there, or set LEDGER_DIR. If it is lost, add --without-ledger`,
    );
  }
  return hasLedger;
};
