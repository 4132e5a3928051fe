import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { promisify } from 'node:util';
import { BUNDLE } from '../../integration/support/builtServer';

/** Gives a function that runs the built `patient-protocol clinic …` on a server started with `onDisk`. */
export const clinicCommandLine = async (server) => {
  const run = async (args, environment = {}) => {
    const env = { PATH: process.env.PATH, DATA_DIR: server.dataDir, ...environment };
    return (await promisify(execFile)(process.execPath, [BUNDLE, ...args], { env })).stdout.trim();
  };
  const key = await run(['staff-key', 'create', `test-${randomUUID()}`]);
  return (...args) => run(['clinic', ...args], { STAFF_KEY: key });
};
