import { taskVersion } from '../server/test/support/records';
import { button, field, openTab } from './steps/controls';
import { editTask, goToDate, skip, task, tick } from './steps/day';
import { openToday, setClocks } from './steps/plan';
import { expect, signIn, test } from './support/fixtures';

const group = (page, name) => page.getByRole('group', { name, exact: true });

test('through three weeks of changes, every screen and the server give the same figures', async ({
  page,
  browser,
  server,
}) => {
  test.slow();
  const { email, records } = await openToday(page, server, {
    time: '2027-03-01T21:00:00-05:00',
    tasks: [
      taskVersion('walk', '2027-03-01', { title: 'Walk' }),
      taskVersion('mg', '2027-03-01', { title: 'Magnesium', kind: 'supplement', dose: '200 mg', slot: 'evening' }),
    ],
  });
  const moveTo = async (time, dayName) => {
    await setClocks(page, server, time);
    await page.clock.fastForward(60_000);
    await expect(page.getByRole('radio', { name: dayName })).toBeChecked();
  };
  const expectTicksOnServer = (count) =>
    expect.poll(() => records.all('completions'), { timeout: 45_000 }).toHaveLength(count);

  await tick(page, 'Walk');
  await tick(page, 'Magnesium');

  await moveTo('2027-03-02T21:00:00-05:00', 'Tuesday, March 2');
  await tick(page, 'Walk');
  await skip(page, 'Magnesium', 'Ran out');

  await moveTo('2027-03-08T21:00:00-05:00', 'Monday, March 8');
  await editTask(page, 'Walk');
  await button(page, 'Pause task').click();
  await editTask(page, 'Magnesium');
  await field(page, 'Dose').fill('400 mg');
  await button(page, 'Save').click();
  await tick(page, 'Magnesium');
  await goToDate(page, '2027-03-03');
  await expect(task(page, 'Magnesium')).toContainText('200 mg');
  await tick(page, 'Walk');
  await button(page, 'Back to today').click();

  // The clocks went forward on the 14th.
  await moveTo('2027-03-15T00:30:00-04:00', 'Monday, March 15');
  await tick(group(page, 'Last night'), 'Magnesium');
  await button(page, 'All tasks').click();
  await group(page, 'Paused').getByRole('button', { name: 'Walk' }).click();
  await button(page, 'Resume task').click();
  await expect(group(page, 'Paused')).toBeHidden();
  await button(page, 'Back').click();
  await tick(page, 'Walk');
  await expectTicksOnServer(8);
  await page.close();

  // It is the 16th at home, and already the 17th in London.
  const abroad = await browser.newPage({ timezoneId: 'Europe/London' });
  server.setClock('2027-03-17T01:00:00Z');
  await abroad.clock.install({ time: new Date('2027-03-17T01:00:00Z') });
  await signIn(abroad, server, email);
  await expect(group(abroad, 'Tuesday, March 16')).toBeVisible();
  await button(abroad, 'Use London time').click();
  await expect(group(abroad, 'Wednesday, March 17')).toBeVisible();
  await tick(abroad, 'Walk');
  await expectTicksOnServer(9);

  const lived = [
    { date: '2027-03-15', name: 'Monday, Mar 15', done: 1, due: 2, percent: 50 },
    { date: '2027-03-14', name: 'Sunday, Mar 14', done: 1, due: 1, percent: 100 },
    { date: '2027-03-08', name: 'Monday, Mar 8', done: 1, due: 1, percent: 100 },
    { date: '2027-03-03', name: 'Wednesday, Mar 3', done: 1, due: 2, percent: 50 },
    { date: '2027-03-02', name: 'Tuesday, Mar 2', done: 1, due: 2, percent: 50 },
    { date: '2027-03-01', name: 'Monday, Mar 1', done: 2, due: 2, percent: 100 },
  ];
  server.advanceClock(31_000);
  const { body } = await (await server.signIn(email)).call('GET', '/adherence?from=2027-03-01&to=2027-03-17');
  expect(body.weeks).toMatchObject([
    { done: 4, due: 14 },
    { done: 2, due: 7, percent: 29 },
    { done: 2, due: 6, percent: 33, fullWeekDue: 14 },
  ]);
  expect(body.days.at(-1)).toMatchObject({ done: 1, due: 2 });
  await expect(group(abroad, 'Wednesday, March 17')).toContainText('1 of 2 done');
  for (const { date, name, ...figures } of lived) {
    expect(body.days.find((day) => day.date === date)).toMatchObject(figures);
    await goToDate(abroad, date);
    await expect(group(abroad, name.replace('Mar', 'March'))).toContainText(
      new RegExp(`${figures.done} of ${figures.due} done.*${figures.percent}\\s%`),
    );
  }

  await openTab(abroad, 'Progress');
  await expect(group(abroad, 'Today')).toContainText('1 of 2 done');
  for (const text of ['2 of 6 done', '33 %', 'Ahead of last week.', '(2 of 14)'])
    await expect(group(abroad, 'This week so far')).toContainText(text);
  await abroad.getByRole('button', { name: 'Whole history' }).click();
  await abroad.setViewportSize({ width: 390, height: 2400 });
  await expect(abroad.getByRole('heading', { name: 'History', exact: true })).toBeVisible();
  for (const { name, done, due, percent } of lived) {
    const row = abroad.getByRole('button', { name: new RegExp(`^${name}\\b`) });
    await expect(row).toContainText(`${done} of ${due} done`);
    await expect(row).toContainText(`${percent} %`);
  }
  await abroad.close();
});
