import { Command } from 'commander';

export const clinicCommand = (): Command => new Command('clinic');
