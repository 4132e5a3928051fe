import { Command } from 'commander';

export const staffKeyCommand = (): Command => new Command('staff-key');
