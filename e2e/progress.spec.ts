import { readFileSync } from 'node:fs';
import { datesIn } from '@protocol/core/calendar';
import { saving } from '../server/src/records/recordStore';
import { addSampleData, SAMPLE_EMAIL } from '../server/src/sample';
import { button, expectAccessible, openTab } from './steps/controls';
import { task, tick } from './steps/day';
import { expect, signIn, test, VISIBLE_REQUESTS } from './support/fixtures';

const ZONE = 'America/New_York';
const NOW = '2027-01-13T12:00:00-05:00';

test.use({ timezoneId: ZONE, locale: 'en-US' });
test.beforeEach(async ({ page, server }) => {
  server.setClock(NOW);
  await page.clock.install({ time: new Date(NOW) });
});

const group = (page, name) => page.getByRole('group', { name, exact: true });
const row = (scope, name) => scope.getByRole('button', { name });

const version = (taskId, title, from, fields = {}) =>
  saving('tasks', {
    id: `${taskId}:${from}`,
    taskId,
    title,
    from,
    source: 'assigned',
    kind: 'routine',
    repeatDays: [0, 1, 2, 3, 4, 5, 6],
    ...fields,
  });
const done = (taskId, date, fields = {}) =>
  saving('completions', { id: `${taskId}:${date}`, taskId, date, completedAt: `${date}T08:00:00-05:00`, ...fields });

const openProgressWith = async (page, server, writes) => {
  const { email, records } = await server.signIn();
  await records.writeAll('server', writes);
  server.advanceClock(60_000);
  await signIn(page, server, email);
  await openTab(page, 'Progress');
};

// Both tasks are done 4–10 Jan. Then the walk is ticked late, skipped, and still open today.
const tenDays = [
  version('walk', 'Walk', '2027-01-04'),
  version('d3', 'Vitamin D3', '2027-01-04', { kind: 'supplement', dose: '1000 IU' }),
  version('d3', 'Vitamin D3', '2027-01-12', { kind: 'supplement', dose: '2000 IU' }),
  ...datesIn({ from: '2027-01-04', to: '2027-01-13' }).map((date) => done('d3', date)),
  ...datesIn({ from: '2027-01-04', to: '2027-01-10' }).map((date) => done('walk', date)),
  done('walk', '2027-01-11', { completedAt: '2027-01-12T09:00:00-05:00' }),
  done('walk', '2027-01-12', { status: 'skipped', reason: 'Icy path' }),
];

test('Progress gives the week, streaks, the chart and what slips, offline too', async ({ page, server, context }) => {
  await openProgressWith(page, server, tenDays);
  await expect(group(page, 'Today')).toContainText('50 %');
  await context.setOffline(true);
  await expect(group(page, 'This week so far')).toContainText('4 of 6 done');
  await expect(group(page, 'This week so far')).toContainText('Last week was higher.');
  await expect(group(page, 'This week so far')).toContainText('29 % of the full week (4 of 14)');
  await expect(group(page, 'Streaks')).toContainText(/0 daysCurrent streak.*8 daysBest streak/);

  const bars = page.getByTestId('weeks-chart').locator('rect[rx="4"]');
  await expect(bars).toHaveCount(2);
  await page.getByTestId('weeks-chart').evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
  // The chart takes presses on a layer above its bars.
  await bars.first().click({ force: true });
  await expect(group(page, 'The whole week')).toContainText('14 of 14 done');
  await button(page, 'Back').click();
  await button(page, 'Show as a list').click();
  await expect(row(page, /^Week of Dec 28/)).toContainText('Nothing due');
  await expectAccessible(page);

  await row(page, /^What slips/).click();
  await expect(group(page, 'By task, lowest first').getByRole('button')).toContainText([
    /Walk89 %8 of 9 done/,
    /Vitamin D3100 %/,
  ]);
  await row(page, /^Walk/).click();
  await expect(page.getByText('Today is still to do').locator('..')).toContainText(/89 %8 of 9 done/);
  await button(page, 'Back').click();
  await row(page, /^Vitamin D3/).click();
  await expect(group(page, 'Plan changes')).toContainText('Dose: from 1000 IU to 2000 IU');
  await expectAccessible(page);
});

test('a day shows what happened then, and is corrected on Today', async ({ page, server }) => {
  await openProgressWith(page, server, tenDays);
  await row(group(page, 'Calendar'), /^Monday, January 11/).click();
  await expect(group(page, 'Done')).toContainText('1000 IU');
  await expect(group(page, 'Done')).toContainText('Entered later, on Jan 12');
  await button(page, 'Next day').click();
  await expect(group(page, 'Skipped')).toContainText('Icy path');
  await button(page, 'Correct this day').click();
  await expect(task(page, 'Vitamin D3')).toBeChecked();
  await tick(page, 'Walk');
  await button(page, 'Back').click();
  await expect(group(page, 'Tasks')).toContainText('2 of 2 done');
  await button(page, 'Back').click();
  await expect(group(page, 'Streaks')).toContainText('9 daysCurrent streak');
});

test('the task history is exported offline, and a backwards range is refused', async ({ page, server, context }) => {
  await openProgressWith(page, server, tenDays);
  await expect(group(page, 'Today')).toContainText('50 %');
  await context.setOffline(true);
  await button(page, 'Whole history').click();
  await button(page, 'Export').click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByLabel('From', { exact: true }).fill('2027-01-12');
  await page.getByLabel('To', { exact: true }).fill('2027-01-11');
  await expect(page.getByText('Choose a day on or before')).toBeVisible();
  await page.getByLabel('To', { exact: true }).fill('2027-01-12');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share CSV file').click()]);
  expect(
    readFileSync(await download.path(), 'utf8')
      .trim()
      .split('\r\n')
      .slice(1),
  ).toEqual([
    '2027-01-12,Vitamin D3,2000 IU,supplement,morning,done,2027-01-12T08:00:00-05:00,no,,',
    '2027-01-12,Walk,,routine,morning,skipped,2027-01-12T08:00:00-05:00,no,Icy path,',
  ]);
});

test('History jumps ten years back with few rows mounted, and filters', async ({ page, server }) => {
  await openProgressWith(page, server, [version('walk', 'Walk', '2017-01-01'), done('walk', '2017-03-01')]);
  await expect(group(page, 'Today')).toContainText('0 of 1');
  await button(page, 'Whole history').click();
  await button(page, 'Jump to a date').click();
  await page.getByLabel('Date', { exact: true }).fill('2017-03-02');
  await button(page, 'Go to this date').click();
  await expect(page.getByRole('heading', { name: 'February 2017' })).toBeVisible();
  await expect(row(page, /^Wednesday, Mar 1/)).toContainText('100 %');
  await button(page, 'Back to today').click();
  await expect(row(page, /^Wednesday, Jan 13/)).toBeVisible();
  expect(await page.getByTestId('history-day').count()).toBeLessThan(40);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(page.getByTestId('history-day')).toHaveText([/March 2017Wednesday, Mar 1/]);
  await expectAccessible(page);
});

test("a day of the sample patient's shows every kind of record", async ({ page, server }) => {
  await addSampleData(server.services, ZONE);
  await signIn(page, server, SAMPLE_EMAIL);
  await openTab(page, 'Progress');
  await button(page, 'Whole history').click();
  await page.getByRole('tablist', { name: 'Show' }).getByRole('tab', { name: 'Journal' }).click();
  await row(page, /3 meals · 2 readings · 1 journal entry/)
    .first()
    .click();
  for (const name of ['Done', 'Meals', 'Readings', 'Journal', 'Wearables'])
    await expect(group(page, name)).toBeVisible();
  await expectAccessible(page);
});

test('an unfinished today is in progress on every screen, and a tick reaches them', async ({ page, server }) => {
  await openProgressWith(page, server, [version('walk', 'Walk', '2027-01-13')]);
  await expect(group(page, 'Today')).toContainText(/0 of 1 done.*In progress/);
  await expect(group(page, 'This week so far')).toContainText('In progress');
  await expect(row(group(page, 'Calendar'), /^Wednesday, January 13: .*In progress$/)).toBeVisible();
  await expect(group(page, 'Latest days')).toContainText('In progress');
  await row(page, /^What slips/).click();
  await expect(page.getByText('Nothing to count yet')).toBeVisible();
  await button(page, 'Back').click();
  await row(group(page, 'Latest days'), /^Wednesday/).click();
  await row(group(page, 'To do'), /^Walk/).click();
  await expect(button(page, 'Wednesday, January 13: To do')).toBeVisible();

  await openTab(page, 'Today');
  await tick(page, 'Walk');
  await openTab(page, 'Progress');
  await expect(button(page, 'Wednesday, January 13: Done')).toBeVisible();
  await button(page, 'Back').click();
  await expect(group(page, 'Tasks')).toContainText(/1 of 1 done.*Good/);
});

test('History keeps few rows mounted behind another screen, and its place', async ({ page, server }) => {
  await openProgressWith(page, server, [version('walk', 'Walk', '2026-06-01')]);
  await button(page, 'History').click();
  const earlier = row(page, /^Monday, Jan 4/);
  await earlier.scrollIntoViewIfNeeded();
  await earlier.click();
  await button(page, 'Next day').click();
  await button(page, 'Back').click();
  await openTab(page, 'Today');
  await tick(page, 'Walk');
  await button(page, 'Glucose').click();
  await button(page, 'Add ketones too').click();
  expect(await page.getByTestId('history-day').count()).toBeLessThan(60);
  await button(page, 'Back').click();
  await openTab(page, 'Progress');
  await expect(earlier).toBeInViewport();
});

test('days away carry their reason, and leave streaks and What slips alone', async ({ page, server }) => {
  await openProgressWith(page, server, [
    version('walk', 'Walk', '2027-01-04'),
    ...datesIn({ from: '2027-01-04', to: '2027-01-10' }).map((date) => done('walk', date)),
    done('walk', '2027-01-13'),
    saving('absences', { id: 'hip', from: '2027-01-11', to: '2027-01-12', reason: 'hospital', note: 'Hip' }),
  ]);
  await expect(group(page, 'This week so far')).toContainText(/1 of 3 done.*In hospital2 days away.*About the same/);
  await expect(group(page, 'Streaks')).toContainText('8 daysCurrent streak');
  await row(page, /^What slips/).click();
  await expect(group(page, 'What stands out')).toContainText('Nothing slipped8 of 8 done');
  await row(page, /^Walk/).click();
  await expect(page.getByText('2 days away are not counted.').locator('..')).toContainText(/100 %8 of 8 done/);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'See every month').click();
  await expect(group(page, 'January 2027')).toContainText(/8 of 10 done, Good\s2 days away/);
  await row(group(page, 'January 2027'), 'Monday, January 11: 0 %, 0 of 1 done, In hospital').click();
  await expect(group(page, 'Tasks')).toContainText(/In hospitalHip/);
});

test('the latest ketones show behind weeks of glucose readings', async ({ page, server }) => {
  const reading = (date, type, value, unit) =>
    saving('readings', {
      id: `${type}-${date}`,
      type,
      value,
      unit,
      context: 'fasting',
      measuredAt: `${date}T07:00:00-05:00`,
    });
  await openProgressWith(page, server, [
    reading('2026-12-01', 'ketone', 1.4, 'mmol/L'),
    ...datesIn({ from: '2026-12-02', to: '2027-01-13' }).map((date) => reading(date, 'glucose', 90, 'mg/dL')),
  ]);
  await expect(page.getByText('1.4 mmol/L')).toBeVisible();
  await expect(page.getByText('Dec 1, 2026')).toBeVisible();
});

test('a stopped task is listed apart, and its calendar opens on its last month', async ({ page, server }) => {
  await openProgressWith(page, server, [
    version('iron', 'Iron', '2026-12-20'),
    version('iron', 'Iron', '2026-12-23', { active: false }),
    done('iron', '2026-12-23', { status: 'skipped', reason: 'Nausea', completedAt: '2026-12-25T09:00:00-05:00' }),
    done('iron', '2026-12-24'),
  ]);
  await row(page, /^What slips/).click();
  await row(group(page, 'Paused, stopped or finished'), /^Iron.*Stopped on Dec 23, 2026/).click();
  await expect(button(page, 'Thursday, December 24: Done, not scheduled')).toBeVisible();
  await button(page, 'Wednesday, December 23: Skipped').click();
  await expect(group(page, 'Skipped')).toContainText(/Nausea\s+It was not due that day\s+Entered later, on Dec 25/);
});

test('the current plan is shown and shared offline, with text kept as text', async ({ page, server, context }) => {
  const zinc = { kind: 'supplement', dose: '15 mg', instructions: '<b>With food</b>' };
  await openProgressWith(page, server, [version('zinc', 'Zinc', '2027-01-04', zinc)]);
  await expect(group(page, 'Today')).toContainText('0 of 1');
  await context.setOffline(true);
  await row(page, /^Current plan/).click();
  await expect(group(page, 'Morning')).toContainText('Zinc15 mg<b>With food</b>Daily');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share the plan').click()]);
  const shared = await context.newPage();
  await shared.setContent(readFileSync(await download.path(), 'utf8'));
  await expect(shared.getByRole('row').last()).toContainText('Zinc<b>With food</b>15 mg');
});

test.describe(() => {
  test.use(VISIBLE_REQUESTS);
  test('a summary that fails names its cause, for as long as that holds', async ({ page, server, context }) => {
    await openProgressWith(page, server, tenDays);
    await row(page, /^Visit summary/).click();
    await context.setOffline(true);
    await button(page, 'Share PDF').click();
    await expect(page.getByRole('alert').getByText('needs a connection')).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByText('needs a connection')).toHaveCount(0);

    const fault = { status: 500, headers: { 'Patient-Protocol': '1' }, json: { code: 'server-fault', message: '' } };
    await context.route('**/sync', (route) => route.fulfill(fault));
    await button(page, 'Share PDF').click();
    await expect(page.getByText('The server had a problem')).toBeVisible();
    await context.unrouteAll();

    await server.services.db.deleteFrom('sessions').execute();
    await button(page, 'Share PDF').click();
    await expect(page.getByText('Sign in again, then make the summary')).toBeVisible();
    await expect(button(page, 'Sign in again')).toBeVisible();
  });
});
