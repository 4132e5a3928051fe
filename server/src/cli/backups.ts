import { resolve } from 'node:path';
import { Command, Option } from 'commander';
import type { Settings } from '../settings';
import { withServices } from './clinic/withServices';

interface RestoreOptions {
  withoutLedger?: boolean;
}

const embeddedSettings = async (): Promise<Settings> => {
  const settings = (await import('../settings')).readSettings(process.env);
  if (settings.databaseUrl) {
    throw new Error(
      'This is for the embedded database. With DATABASE_URL, use pg_dump and pg_restore, then "patient-protocol after-restore"',
    );
  }
  return settings;
};

const backUp = async (typedFolder: string): Promise<void> => {
  const [settings, folder] = [await embeddedSettings(), resolve(typedFolder)];
  const { mediaFiles, missingFiles } = await (await import('../operations/backup')).backUp(settings, folder);
  missingFiles.forEach((path) => console.error(`A record names ${path}, which is not in DATA_DIR`));
  console.log(`Backed up the database, the secret and the media (files: ${mediaFiles}) to ${folder}`);
};

const restore = async (folder: string, { withoutLedger = false }: RestoreOptions): Promise<void> => {
  const settings = await embeddedSettings();
  const restored = await (await import('../operations/restore')).restore(settings, resolve(folder), withoutLedger);
  console.log((await import('../operations/restoreReport')).describeRestore(restored));
};

const afterRestore = ({ withoutLedger = false }: RestoreOptions): Promise<void> =>
  withServices(async (services) => {
    const recovery = await (await import('../operations/afterRestore')).afterRestore(services, withoutLedger);
    console.log((await import('../operations/restoreReport')).describeRestore(recovery));
  });

const withoutLedgerOption = (): Option =>
  new Option('--without-ledger', 'the ledger is lost too: end every session, passkey, staff key and wearable link');

export const backupCommands = (): Command[] => [
  new Command('backup')
    .description('Copy the embedded database, the media and the secret. The server may keep running')
    .argument('<folder>', 'a new folder')
    .action(backUp),
  new Command('restore')
    .description('Go back to a backup. Stop the server first')
    .argument('<folder>', 'a folder that "backup" made')
    .addOption(withoutLedgerOption())
    .action(restore),
  new Command('after-restore')
    .description("Make a database fit to serve after a restore with other tools, such as PostgreSQL's")
    .addOption(withoutLedgerOption())
    .action(afterRestore),
];
