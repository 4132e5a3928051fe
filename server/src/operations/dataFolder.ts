import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

/** This file is there while a restore has moved some files into place and not yet others. */
export const unfinishedRestoreMark = (dataDir: string): string => join(dataDir, 'restore-unfinished');

export const requireWritable = (setting: string, folder: string): void => {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK | constants.X_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(`${setting}: Cannot write to ${folder} (${code}). Name a folder that this user may write to`);
  }
};

export const refuseUnfinishedRestore = (dataDir: string): void => {
  if (existsSync(unfinishedRestoreMark(dataDir))) {
    throw new Error(`A restore into ${dataDir} was cut short. Run "patient-protocol restore" again`);
  }
};
