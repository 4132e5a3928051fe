import type { RowKey } from '@protocol/core/sync';
import { openDatabase, type Db } from './db/database';
import type { Mailer } from './mail/mailer';
import { refuseUnfinishedRestore, requireWritable } from './operations/dataFolder';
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
  requireWritable('DATA_DIR', settings.dataDir);
  refuseUnfinishedRestore(settings.dataDir);
  return {
    settings,
    db: overrides.db ?? (await openDatabase(settings)),
    secret: Secret.inFolder(settings.dataDir),
    // Commands send no mail, so they do not wait for its library to load.
    mailer: overrides.mailer ?? (async (mail) => (await import('./mail/mailer')).createMailer(settings)(mail)),
    now: overrides.now ?? Date.now,
    removalListeners: [],
    erasureListeners: [],
  };
};
