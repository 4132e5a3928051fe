#!/usr/bin/env node
import { Command } from 'commander';
import { serveCommand } from './serve';

const program = new Command('patient-protocol')
  .description('The server and back office of Patient Protocol')
  .addCommand(serveCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
}
