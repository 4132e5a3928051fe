import { readFileSync } from 'node:fs';
import { testDevice } from '../../../integration/support/testDevice';
import { addSampleData, SAMPLE_EMAIL } from '../../../server/src/sample';
import { startTestServer } from '../../../server/test/support/testServer';
import type { Reply, Scene } from './scene';

export const ZONE = 'America/New_York';

// Before the morning's reminder, whatever the real hour.
const NOW = Date.parse('2027-01-06T07:00:00-05:00');
const WORKBOOK = new URL('../../../core/src/meter-files/samples/harder/workbook.xlsx', import.meta.url);

export type SamplePhone = Pick<Scene, 'now' | 'kept' | 'replies' | 'workbook'>;

/** Signs the sample patient in on the real server with the real store, and gives what that leaves on a phone. */
export async function prepareSamplePhone(): Promise<SamplePhone> {
  const server = await startTestServer();
  const device = testDevice({ serverUrl: server.url, clock: server.services.now });
  try {
    server.setClock(NOW);
    await addSampleData(server.services, ZONE);
    const { grant } = await server.signIn(SAMPLE_EMAIL, ZONE);
    await device.session.signIn(grant);
    if (!(await device.syncLoop.syncNow())) {
      throw new Error('The sample patient did not sync');
    }

    const replies: Record<string, Reply> = {};
    const record = async (path: string): Promise<Buffer> => {
      const response = await fetch(server.url + path, { headers: { authorization: `Bearer ${grant.token}` } });
      const body = Buffer.from(await response.arrayBuffer());
      replies[path] = { status: response.status, headers: [...response.headers], body: [...body] };
      return body;
    };
    await record('/config');
    await record('/me/passkeys');
    for (const { filePath } of await device.replica.range('reports')) {
      await record(JSON.parse(String(await record(`/media/files/${filePath}/url`))).url);
    }

    const storage = Object.fromEntries(device.storage.values);
    const kept = { storage, secret: await device.secureStore.readSecret(), files: {}, alarms: {} };
    return { now: server.services.now(), kept, replies, workbook: [...readFileSync(WORKBOOK)] };
  } finally {
    await device.syncLoop.stop();
    await server.stop();
  }
}
