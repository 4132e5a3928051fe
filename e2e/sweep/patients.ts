import { saving } from '../../server/src/records/recordStore';
import { addSampleData, SAMPLE_EMAIL } from '../../server/src/sample';
import { journalEntry, meal, taskVersion } from '../../server/test/support/records';
import { attachAuthenticator } from '../steps/passkeys';
import { signIn } from '../support/fixtures';

const NOW = '2027-03-18T13:20:00-04:00';
const LONG_TITLE = 'Phosphatidylcholine with a large glass of water, well before the evening meal';

const setClocks = async ({ page, server, now = NOW }) => {
  server.setClock(now);
  await page.clock.setSystemTime(new Date(now));
};

export const signedOut = async (world) => {
  await setClocks(world);
  await world.page.goto('/');
};

export const newPatient = async (world) => {
  await setClocks(world);
  await signIn(world.page, world.server);
};

// A browser makes passkeys for a name, never for a numeric address.
export const patientWhoCanUsePasskeys = async ({ page, server }) => {
  await attachAuthenticator(page);
  await newPatient({ page, server: { ...server, url: server.url.replace('127.0.0.1', 'localhost') } });
};

/** The sample patient's six months, with any further records. */
export const samplePatient = async (world, writes = []) => {
  const { page, server } = world;
  await setClocks(world);
  await addSampleData(server.services, 'America/New_York');
  const { records } = await server.signIn(SAMPLE_EMAIL);
  await records.writeAll('server', writes);
  server.advanceClock(31_000);
  await signIn(page, server, SAMPLE_EMAIL);
  await page.getByRole('checkbox').first().waitFor();
};

const longTask = { title: LONG_TITLE, kind: 'supplement', dose: '2 capsules of 420 mg', slot: 'evening' };

/** Adds records as long as real ones get. */
export const fullPatient = (world) =>
  samplePatient(world, [
    saving('tasks', taskVersion('long', '2027-03-15', { ...longTask, reminderTimes: ['17:00', '21:30'] })),
    saving('tasks', taskVersion('new', '2027-03-18', { ...longTask, title: 'Sample addition', source: 'assigned' })),
    saving(
      'meals',
      meal({
        eatenAt: '2027-03-18T05:10:00-04:00',
        type: 'snack',
        description: 'Two slices of toast with marmalade, a bowl of cornflakes and a large cappuccino with sugar',
        tags: ['sugar', 'grains', 'processed'],
      }),
    ),
    saving('journal-entries', journalEntry({ title: LONG_TITLE, mood: 5, createdAt: '2027-03-18T09:00:00-04:00' })),
    saving('care-team', {
      id: 'long',
      name: 'Sample Dietitian With-A-Double-Barrelled-Name',
      role: 'Registered dietitian and diabetes educator',
      email: 'nutrition.and.dietetics.department@example.com',
    }),
    saving('devices', { id: 'oura', provider: 'oura', status: 'expired', lastSyncAt: '2027-03-17T21:00:00-04:00' }),
  ]);
