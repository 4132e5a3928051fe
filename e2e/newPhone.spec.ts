import { datesIn } from '@protocol/core/calendar';
import { saving } from '../server/src/records/recordStore';
import { completion, taskVersion } from '../server/test/support/records';
import { openTab } from './steps/controls';
import { goToDate, task, tick } from './steps/day';
import { expect, signIn, test, VISIBLE_REQUESTS } from './support/fixtures';

const NOW = '2027-01-06T09:00:00-05:00';

test.use(VISIBLE_REQUESTS);

test('Today works after the first reply, and older days wait for the history', async ({ page, server }) => {
  server.setClock(NOW);
  await page.clock.install({ time: new Date(NOW) });
  const { email, records } = await server.signIn();
  await records.writeAll('patient', [
    saving('tasks', taskVersion('old', '2022-01-01')),
    ...datesIn({ from: '2022-01-01', to: '2027-01-06' }).map((date) => saving('completions', completion('old', date))),
    saving('tasks', taskVersion('new', '2027-01-06')),
  ]);
  await page.route('**/sync', (route) => (route.request().postDataJSON().cursor ? route.abort() : route.continue()));
  await signIn(page, server, email);
  await expect(page.getByText('1 of 2 done')).toBeVisible();
  await expect(task(page, 'Task old')).toBeChecked();
  await tick(page, 'Task new');
  await goToDate(page, '2026-06-01');
  await expect(page.getByText(/so some may be missing here/)).toBeVisible();
  await expect(page.getByText('0 of 1 done')).toBeHidden();
  await openTab(page, 'Progress');
  await expect(page.getByText(/This opens once they have/)).toBeVisible();

  await page.unroute('**/sync');
  await expect(page.getByRole('group', { name: 'Today', exact: true })).toContainText('2 of 2', { timeout: 45_000 });
  await expect.poll(() => records.get('completions', 'new:2027-01-06')).toBeDefined();
});
