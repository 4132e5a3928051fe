import { saving } from '../../server/src/records/recordStore';
import { signIn } from '../support/fixtures';

export const setClocks = async (page, server, time) => {
  server.setClock(time);
  await page.clock.setSystemTime(new Date(time));
};

/** Opens Today at `time`, for a patient who already has these tasks and ticks. */
export const openToday = async (page, server, { time, tasks = [], ticks = [], zone }) => {
  server.setClock(Date.parse(time) - 60_000);
  const patient = await server.signIn(undefined, zone);
  await patient.records.writeAll('server', [
    ...tasks.map((each) => saving('tasks', each)),
    ...ticks.map((each) => saving('completions', each)),
  ]);
  server.setClock(time);
  await page.clock.install({ time: new Date(time) });
  await signIn(page, server, patient.email);
  return patient;
};
