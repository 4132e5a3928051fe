#!/usr/bin/env node
import { Command } from 'commander';
import { clinicCommand } from './clinic';
import { readMeterFileCommand } from './readMeterFile';
import { serveCommand } from './serve';
import { staffKeyCommand } from './staffKey';

const program = new Command('patient-protocol')
  .description('The server and back office of Patient Protocol')
  .addCommand(serveCommand())
  .addCommand(staffKeyCommand())
  .addCommand(clinicCommand())
  .addCommand(readMeterFileCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
}
