import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '../server/test/support/testServer';
import { button } from './steps/controls';
import { addTask, task } from './steps/day';
import { expect, signIn, test, VISIBLE_REQUESTS, webRoot } from './support/fixtures';

test('a new release reloads a tab that runs an older build, and leaves its own and the clinic’s alone', async ({
  context,
}) => {
  const root = mkdtempSync(join(tmpdir(), 'patient-protocol-web-'));
  cpSync(webRoot, root, { recursive: true });
  const server = await startTestServer({ webRoot: root });
  const current = await context.newPage();
  await signIn(current, server);
  await current.waitForFunction(() => navigator.serviceWorker.controller);
  const office = await context.newPage();
  const officeReplies = [];
  office.on('response', (reply) => officeReplies.push(reply.fromServiceWorker()));
  await office.goto(`${server.url}/office/`);
  await office.getByLabel('Staff key').fill('half typed');
  expect(new Set(officeReplies)).toEqual(new Set([false]));
  const older = await context.newPage();
  // Like 1.1.0, this tab does not say which build it runs.
  await older.addInitScript(() => (navigator.serviceWorker.addEventListener = () => {}));
  await older.goto(server.url);
  await current.evaluate(() => (window.wasNotReloaded = true));

  const worker = join(root, 'service-worker.js');
  writeFileSync(worker, readFileSync(worker, 'utf8').replace('"version":"', '"version":"next-'));
  await Promise.all([
    older.waitForEvent('load'),
    current.evaluate(async () => void (await (await navigator.serviceWorker.ready).update())),
  ]);
  expect(await current.evaluate(() => window.wasNotReloaded)).toBe(true);
  // Any reload would have been due at the same moment as the older tab's.
  await older.getByRole('heading').first().waitFor();
  await expect(office.getByLabel('Staff key')).toHaveValue('half typed');
  await server.stop();
  rmSync(root, { recursive: true });
});

test.describe(() => {
  test.use(VISIBLE_REQUESTS);

  test('an app that is too old says so, and sends its changes once it is updated', async ({ page, server }) => {
    const email = await signIn(page, server);
    await page.route('**/sync', (route) =>
      route.continue({ postData: { ...route.request().postDataJSON(), protocol: 1 } }),
    );
    await addTask(page, 'Walk');
    await expect(page.getByText('Update the app to sync')).toBeVisible();
    await page.unroute('**/sync');
    await button(page, 'Update now').click();
    await expect(task(page, 'Walk')).toBeVisible();
    server.advanceClock(31_000);
    const { records } = await server.signIn(email);
    await expect.poll(() => records.all('tasks')).toMatchObject([{ title: 'Walk' }]);
  });
});
