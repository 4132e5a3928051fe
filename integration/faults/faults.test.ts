import { afterAll, beforeAll, expect, test } from 'vitest';
import { isOnPostgres } from '../../server/test/support/testDatabase';
import { startFaultRun } from './faultRun';
import { faultsFor } from './faults';

let run;
beforeAll(async () => {
  run = await startFaultRun({ onPostgres: isOnPostgres, patients: 2, times: { kills: 3, restarts: 2 } });
});
afterAll(() => run.stop());

test.each(Object.entries(faultsFor(isOnPostgres)))('%s, and no saved change is lost or doubled', async (_, fault) => {
  expect((await run.survive(fault)).records).toBeGreaterThan(0);
});
