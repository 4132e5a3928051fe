import { Command } from 'commander';
import { withServices } from './clinic/withServices';

const list = (): Promise<void> =>
  withServices(async ({ db }) => {
    for (const user of await db.selectFrom('users').selectAll().orderBy('email').execute()) {
      const state = user.has_signed_in ? 'has signed in' : 'never signed in';
      console.log([user.email, new Date(user.created_at).toISOString(), state].join('\t'));
    }
  });

const remove = (typedEmail: string, { yes = false }: { yes?: boolean }): Promise<void> =>
  withServices(async (services) => {
    const email = typedEmail.trim().toLowerCase();
    const id = await (await import('../auth/accounts')).accountIdOf(services, email);
    if (!id) {
      throw new Error(`There is no account for ${email}. "patient-protocol accounts list" shows them all`);
    }
    if (!yes) {
      throw new Error(
        `This erases every record and file of ${email} for good, on their phones too. Add --yes to do it`,
      );
    }
    await (await import('../operations/installation')).requireLedger(services);
    // The app's parts listen for an erasure, as when a wearable's tokens are revoked. It serves nothing here.
    const app = await (await import('../app')).buildApp(services);
    await (await import('../auth/eraseAccount')).eraseAccount(services, id).finally(() => app.close());
    console.log(`Removed ${email}`);
  });

export const accountsCommand = (): Command => {
  const command = new Command('accounts').description("List and remove patients' accounts");
  command.command('list').description('List every address, and when its account was made').action(list);
  command
    .command('remove <email>')
    .description('Erase an account with all its records and files. No restore brings it back')
    .option('--yes', 'confirm it')
    .action(remove);
  return command;
};
