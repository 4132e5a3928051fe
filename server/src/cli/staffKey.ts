import { Command } from 'commander';
import { withServices } from './clinic/withServices';

const create = (name: string): Promise<void> =>
  withServices(async (services) => {
    const key = await (await import('../clinic/staffKeys')).createStaffKey(services, name);
    console.error(`This key is for the server whose data folder is ${services.settings.dataDir}. It is shown once.`);
    console.log(key);
  });

const list = (): Promise<void> =>
  withServices(async ({ db }) => {
    for (const key of await db.selectFrom('staff_keys').selectAll().orderBy('name').execute()) {
      console.log([key.name, new Date(key.created_at).toISOString(), key.revoked_at ? 'revoked' : 'active'].join('\t'));
    }
  });

const revoke = (name: string): Promise<void> =>
  withServices(async (services) => {
    await (await import('../operations/installation')).requireLedger(services);
    await (await import('../clinic/staffKeys')).revokeStaffKey(services, name);
    console.log(`Revoked ${name}`);
  });

export const staffKeyCommand = (): Command => {
  const command = new Command('staff-key').description('Manage the keys that clinic staff publish with');
  command.command('create <name>').description('Print a new key. Changes are logged under its name').action(create);
  command.command('list').description('List the names of all keys').action(list);
  command.command('revoke <name>').description('Refuse this key from now on').action(revoke);
  return command;
};
