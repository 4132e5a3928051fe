// `npm run test:faults`. It ends with an error at the first saved change that is lost or doubled.
import { startFaultRun } from './faultRun';
import { faultsFor } from './faults';

for (const database of ['SQLite', 'PostgreSQL']) {
  const onPostgres = database === 'PostgreSQL';
  const began = Date.now();
  const run = await startFaultRun({ onPostgres, patients: 4, times: { kills: 100, restarts: 10 } });
  try {
    console.log(database);
    for (const [name, fault] of Object.entries(faultsFor(onPostgres))) {
      const { proof, records } = await run.survive(fault);
      console.log(`  ${name}: ${proof}. All ${records} records are on the server and on every phone`);
    }
    console.log(
      `  ${run.counts.saved} changes saved, none lost or doubled, in ${Math.round((Date.now() - began) / 1000)} s`,
    );
  } finally {
    await run.stop();
  }
}
