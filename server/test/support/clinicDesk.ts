import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, vi } from 'vitest';
import { clinicCommand } from '../../src/cli/clinic';
import { staffKeyCommand } from '../../src/cli/staffKey';
import { createStaffKey } from '../../src/clinic/staffKeys';
import { startTestServer } from './testServer';

/** A server for a test file, and the commands on its database. Both stand still at noon on 4 January 2027 in New York. */
export const clinicDesk = () => {
  const desk = { files: new Set() };
  let printed;
  beforeAll(async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-04T17:00:00Z') });
    desk.server = await startTestServer({ onDisk: true });
    desk.key = await createStaffKey(desk.server.services, 'desk');
    printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
    vi.spyOn(console, 'error').mockImplementation(() => undefined);
    vi.stubEnv('DATA_DIR', desk.server.dataDir);
    vi.stubEnv('DATABASE_URL', desk.server.databaseUrl);
    vi.stubEnv('STAFF_KEY', desk.key);
  });
  afterAll(() => {
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
    vi.useRealTimers();
    return desk.server.stop();
  });
  /** Saves a file that a command can then name. */
  desk.save = (name, content) => {
    writeFileSync(join(desk.server.dataDir, name), content);
    desk.files.add(name);
    return name;
  };
  desk.shell = async (line) => {
    const [, group, ...words] = line.match(/"[^"]*"|\S+/g).map((word) => word.replaceAll('"', ''));
    const args = words.map((word) => (desk.files.has(word) ? join(desk.server.dataDir, word) : word));
    await (group === 'clinic' ? clinicCommand() : staffKeyCommand()).parseAsync(args, { from: 'user' });
    return printed.mock.lastCall[0];
  };
  desk.run = (line) => desk.shell(`patient-protocol clinic ${line}`);
  desk.staff = (method, path, body) => desk.server.call(method, `/clinic${path}`, body, desk.key);
  let count = 0;
  /** A new patient, whose `run` puts their address after the command's name. */
  desk.patient = async (timezone = 'America/New_York') => {
    const email = `patient${(count += 1)}@example.com`;
    const { id } = (await desk.staff('POST', '/patients', { email, timezone: timezone ?? undefined })).body;
    const run = (line) => desk.run(line.replace(/^\S+/, `$& ${email}`));
    const list = async (collection) => (await desk.staff('GET', `/patients/${id}/${collection}`)).body.items;
    return {
      id,
      email,
      run,
      list,
      load: (csv, options = '') => run(`load-plan ${desk.save('plan.csv', csv)} ${options}`),
    };
  };
  return desk;
};
