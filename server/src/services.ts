import { mkdirSync } from 'node:fs';
import type { RowKey } from '@protocol/core/sync';
import { openDatabase, type Db } from './db/database';
import { createMailer, type Mailer } from './mail/mailer';
import { Secret } from './secret';
import type { Settings } from './settings';

/** What every part of the server is given. */
export interface Services {
  settings: Settings;
  db: Db;
  secret: Secret;
  mailer: Mailer;
  now: () => number;
  /** Called after records were deleted, so that their files can follow. */
  removalListeners: ((owner: string, removed: RowKey[]) => Promise<void>)[];
  /** Called before an account's rows are erased, for what lies outside the database. */
  erasureListeners: ((userId: string) => Promise<void>)[];
}

export type ServiceOverrides = Partial<Pick<Services, 'db' | 'mailer' | 'now'>>;

export const openServices = async (settings: Settings, overrides: ServiceOverrides = {}): Promise<Services> => {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  return {
    settings,
    db: overrides.db ?? (await openDatabase(settings)),
    secret: Secret.inFolder(settings.dataDir),
    mailer: overrides.mailer ?? createMailer(settings),
    now: overrides.now ?? Date.now,
    removalListeners: [],
    erasureListeners: [],
  };
};
