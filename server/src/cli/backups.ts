import { resolve } from 'node:path';
import { Command } from 'commander';
import type { RestoreOptions } from '../operations/afterRestore';
import { withServices } from './clinic/withServices';

const backUp = async (typedFolder: string): Promise<void> => {
  const [settings, folder] = [(await import('../settings')).readSettings(process.env), resolve(typedFolder)];
  if (settings.databaseUrl) {
    throw new Error(
      'This is for the embedded database. With DATABASE_URL, use pg_dump and pg_restore, then "patient-protocol after-restore"',
    );
  }
  const { mediaFiles, missingFiles } = await (await import('../operations/backup')).backUp(settings, folder);
  missingFiles.forEach((path) => console.error(`A record names ${path}, which is not in DATA_DIR`));
  console.log(`Backed up the database, the secret and the media (files: ${mediaFiles}) to ${folder}`);
};

const checked = async (options: RestoreOptions): Promise<RestoreOptions> => {
  const { holdsDatabase, isDatabaseUrl } = await import('../operations/replacedDatabase');
  const { replaced } = options;
  if (!replaced || isDatabaseUrl(replaced)) {
    return options;
  }
  if (!holdsDatabase(replaced)) {
    throw new Error(`--replaced: There is no database in ${replaced}. Name a data folder or a postgres:// address`);
  }
  return { ...options, replaced: resolve(replaced) };
};

const restore = async (folder: string, options: RestoreOptions): Promise<void> => {
  const settings = (await import('../settings')).readSettings(process.env);
  const operation = await import('../operations/restore');
  const restored = await operation.restore(settings, resolve(folder), await checked(options));
  console.log((await import('../operations/restoreReport')).describeRestore(restored));
};

const afterRestore = (options: RestoreOptions): Promise<void> =>
  withServices(async (services) => {
    const recovery = await (await import('../operations/afterRestore')).afterRestore(services, await checked(options));
    console.log((await import('../operations/restoreReport')).describeRestore(recovery));
  });

const withRestoreOptions = (command: Command, usualPlace: string): Command =>
  command
    .option('--replaced <place>', `a data folder or postgres:// address with replaced data, besides ${usualPlace}`)
    .option('--roll-back', 'drop and list what is newer than the backup, in place of carrying it over')
    .option('--without-ledger', 'the ledger is lost too: end every session, passkey, staff key and wearable link');

export const backupCommands = (): Command[] => [
  new Command('backup')
    .description('Copy the embedded database, the media and the secret. The server may keep running')
    .argument('<folder>', 'a new folder')
    .action(backUp),
  withRestoreOptions(new Command('restore'), 'DATA_DIR')
    .description(
      'Load a backup, and carry over what is newer. With DATABASE_URL it goes into that empty PostgreSQL. Stop the server first',
    )
    .argument('<folder>', 'a folder that "backup" made')
    .action(restore),
  withRestoreOptions(new Command('after-restore'), 'the database, or the folder in DATA_DIR, named "replaced"')
    .description("Make a database fit to serve after a restore with other tools, such as PostgreSQL's")
    .action(afterRestore),
];
