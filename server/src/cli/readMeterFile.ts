import { Command } from 'commander';

export const readMeterFileCommand = (): Command => new Command('read-meter-file');
