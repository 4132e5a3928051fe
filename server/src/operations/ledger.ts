// The ledger is a folder that a restore never rolls back. It holds what has ended for good.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Settings } from '../settings';
import { ifMissing, writeWhole } from './disk';

export type Ending = 'account' | 'session' | 'passkey' | 'staff-key' | 'device-link';

export const ledgerFolder = ({ dataDir, environment }: Settings): string =>
  resolve(environment.LEDGER_DIR || join(dataDir, 'ledger'));

const folderOf = (settings: Settings, kind: Ending): string => join(ledgerFolder(settings), `ended-${kind}s`);

/** An ending is an empty file, named by a hash that says nothing of whose it was. */
export const noteNameOf = (id: string): string => createHash('sha256').update(id).digest('hex');

export const writeNote = (settings: Settings, kind: Ending, name: string): Promise<void> =>
  writeWhole(join(folderOf(settings, kind), name), '');

/** Call it once the caller's right to end the thing is checked, and before its row changes. */
export const noteEnded = (settings: Settings, kind: Ending, id: string): Promise<void> =>
  writeNote(settings, kind, noteNameOf(id));

const inUseMark = (settings: Settings): string => join(ledgerFolder(settings), 'in-use');

// Where 1.1.0 kept each session, with its patient's name and address.
const formerSessions = (settings: Settings): string => join(ledgerFolder(settings), 'sessions');

/** Whether any patient has signed in. An empty database then means that data has gone missing. */
export const isInUse = (settings: Settings): boolean =>
  [inUseMark(settings), formerSessions(settings)].some(existsSync);

export const noteInUse = async (settings: Settings): Promise<void> => {
  if (!existsSync(inUseMark(settings))) {
    await writeWhole(inUseMark(settings), '');
  }
  await rm(formerSessions(settings), { recursive: true, force: true });
};

export const readNotes = async (settings: Settings, kind: Ending): Promise<Set<string>> => {
  const names = (await readdir(folderOf(settings, kind)).catch(ifMissing)) ?? [];
  return new Set(names.filter((name) => /^[\da-f]{64}$/.test(name)));
};
