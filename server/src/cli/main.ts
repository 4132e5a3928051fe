#!/usr/bin/env node
// A command's module holds only its words and options, and imports its work when it runs.
import { Command } from 'commander';
import { version } from '../../../package.json';
import { accountsCommand } from './accounts';
import { backupCommands } from './backups';
import { clinicCommand } from './clinic';
import { readMeterFileCommand } from './readMeterFile';
import { serveCommand } from './serve';
import { staffKeyCommand } from './staffKey';

const program = new Command('patient-protocol')
  .description('The server and back office of Patient Protocol')
  .version(version);
for (const command of [
  serveCommand(),
  staffKeyCommand(),
  accountsCommand(),
  clinicCommand(),
  ...backupCommands(),
  readMeterFileCommand(),
]) {
  program.addCommand(command);
}

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
}
