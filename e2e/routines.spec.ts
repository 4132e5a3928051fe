import { saving } from '../server/src/records/recordStore';
import { completion, meal, taskVersion } from '../server/test/support/records';
import { button, expectAccessible, openTab } from './steps/controls';
import { task, tick } from './steps/day';
import { openToday, setClocks } from './steps/plan';
import { expect, signIn, test } from './support/fixtures';

const [MONDAY, TODAY] = ['2027-01-04', '2027-01-06'];
const at = (time, date = TODAY) => `${date}T${time}:00-05:00`;
const group = (page, name) => page.getByRole('group', { name, exact: true });

const routine = (slot, count, time) =>
  Array.from({ length: count }, (_, index) =>
    taskVersion(`${slot}${index}`, MONDAY, {
      title: `Sample ${slot} ${index + 10}`,
      kind: index % 4 === 3 ? 'routine' : 'supplement',
      dose: index % 4 === 3 ? undefined : '200 mg',
      instructions: index % 3 === 0 ? 'With food' : undefined,
      source: 'assigned',
      slot,
      reminderTimes: [time],
    }),
  );
const [morning, midday, evening] = [
  routine('morning', 16, '08:00'),
  routine('midday', 10, '12:30'),
  routine('evening', 14, '20:00'),
];
const forty = [...morning, ...midday, ...evening];
const ticked = (tasks, time) => tasks.map(({ taskId }) => completion(taskId, TODAY, { completedAt: at(time) }));

const expectAboveTabs = async (page, control) => {
  const floor = (await page.getByRole('tablist').boundingBox()).y;
  await expect(control).toBeInViewport({ ratio: 1 });
  await expect.poll(() => control.boundingBox().then(({ y, height }) => y + height)).toBeLessThanOrEqual(floor);
};

for (const [time, ticks, name, first, lines] of [
  [at('08:10'), ticked(morning.slice(0, 9), '08:02'), 'Morning', 'morning 19', ['Show 9 already recorded']],
  [at('13:10'), ticked(morning, '08:07'), 'Midday', 'midday 10', [/^Morning: 16 of 16, 8:07\sAM$/]],
  [
    at('20:17'),
    ticked([...morning, ...evening.slice(0, 5)], '08:07'),
    'Evening',
    'evening 15',
    ['Midday: 10 still open'],
  ],
  [at('00:40', '2027-01-07'), [], 'Last night', 'evening 10', []],
]) {
  test(`with 40 doses at ${time.slice(11, 16)}, what is due now is in view`, async ({ page, server }) => {
    await openToday(page, server, { time, tasks: forty, ticks });
    await expectAboveTabs(page, task(group(page, name), `Sample ${first}`));
    await expectAboveTabs(page, button(page, `Mark all done: ${name}`));
    for (const line of lines) await expect(button(page, line)).toBeInViewport();
  });
}

test('after midnight, Today still says that the evening’s doses were taken', async ({ page, server }) => {
  await openToday(page, server, { time: at('00:30', '2027-01-07'), tasks: forty, ticks: ticked(evening, '20:05') });
  await expectAboveTabs(page, button(page, /^Last night: 14 of 14, 8:05\sPM$/));
  await expect(group(page, 'Evening')).toContainText('Not yet. These are for Thursday evening.');
});

test('a short day folds nothing, and still opens on the dose to take now', async ({ page, server }) => {
  const [early, late] = [morning.slice(0, 3), evening.slice(0, 3)];
  await openToday(page, server, { time: at('20:17'), tasks: [...early, ...late], ticks: ticked(early, '08:07') });
  await expectAboveTabs(page, task(page, 'Sample evening 10'));
  await expect(page.getByRole('checkbox')).toHaveCount(6);
});

test('a new dose for a day that is already done is not asked for again', async ({ page, server }) => {
  const lithium = (from, dose) =>
    taskVersion('lithium', from, { source: 'assigned', kind: 'supplement', title: 'Lithium', dose });
  await openToday(page, server, {
    time: at('13:00'),
    tasks: [lithium(MONDAY, '10 mg'), lithium(TODAY, '20 mg')],
    ticks: [completion('lithium', TODAY, { completedAt: at('08:00'), title: 'Lithium', dose: '10 mg' })],
  });
  await expect(group(page, 'Your clinic changed your plan')).toContainText(
    'Today’s is already done: 10 mg. The new dose starts tomorrow.',
  );
});

test('a change that is still to come says what to take until then', async ({ page, server }) => {
  const melatonin = (from, dose) =>
    taskVersion('melatonin', from, { source: 'assigned', kind: 'supplement', title: 'Melatonin', dose });
  await openToday(page, server, {
    time: at('13:00'),
    tasks: [melatonin(MONDAY, '2 mg'), melatonin('2027-01-11', '1 mg')],
  });
  await expect(group(page, 'Your clinic changed your plan')).toContainText(
    'MelatoninFrom Jan 11Will be 1 mg. Until then it is 2 mg',
  );
});

test('in a routine of 70, the last dose can be reached and ticked, and no row moves', async ({ page, server }) => {
  await openToday(page, server, { time: at('08:10'), tasks: routine('morning', 70, '08:00') });
  const last = task(page, 'Sample morning 79');
  await tick(page, 'Sample morning 78');
  const place = await last.boundingBox();
  await tick(page, 'Sample morning 79');
  await expect(page.getByText('2 of 70 done')).toBeAttached();
  expect(await last.boundingBox()).toEqual(place);
  await button(page, 'Mark all done: Morning').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(70);
});

test('nothing folds under a finger; the next routine comes up once hands are off', async ({ page, server }) => {
  const early = taskVersion('thyroid', MONDAY, { title: 'Thyroid', reminderTimes: ['06:30'] });
  await openToday(page, server, { time: at('08:10'), tasks: [...forty, early] });
  await expect(page.getByRole('checkbox').first()).toContainText(/6:30\sAM.*Thyroid.*Late, still to do/);
  await expect(task(page, 'Sample morning 10')).toContainText(/With food.*To do/);
  await expect(page.getByRole('checkbox')).toHaveCount(41);
  const place = await task(page, 'Sample midday 10').boundingBox();
  await button(page, 'Mark all done: Morning').click();
  await expect(task(page, 'Sample morning 25')).toBeChecked();
  expect(await task(page, 'Sample midday 10').boundingBox()).toEqual(place);

  await setClocks(page, server, at('11:00'));
  await page.clock.fastForward(60_000);
  await button(page, /^Morning: 17 of 17/).click();
  await expect(task(page, 'Thyroid')).toBeChecked();
  await expectAccessible(page);
});

test('the clinic’s changes stay until read on any one device, and a new score marks More', async ({
  page,
  server,
  browser,
}) => {
  const assigned = (id, from, fields) => taskVersion(id, from, { source: 'assigned', kind: 'supplement', ...fields });
  const tasks = [
    ...forty,
    assigned('d3', MONDAY, { title: 'Vitamin D3', dose: '5000 IU' }),
    assigned('d3', TODAY, { title: 'Vitamin D3', dose: '2000 IU' }),
    assigned('m', MONDAY, { title: 'Melatonin', dose: '3 mg' }),
    assigned('m', TODAY, { title: 'Melatonin', dose: '3 mg', active: false, deleted: true }),
    assigned('zinc', TODAY, { title: 'Zinc', dose: '15 mg' }),
  ];
  const { email, records } = await openToday(page, server, { time: at('13:00'), tasks });
  const card = (on) => group(on, 'Your clinic changed your plan');
  await expect(card(page)).toContainText(
    /Melatonin.*Stopped.*Vitamin D3From Jan 6Was 5000 IU, now 2000 IU.*Zinc.*New: 15 mg/,
  );
  await expectAboveTabs(page, task(page, 'Sample midday 10'));
  await expect(card(page)).toBeInViewport({ ratio: 0.99 });
  await button(page, 'I have read this').click();
  await expect.poll(() => records.all('acknowledgements')).toHaveLength(3);

  await records.writeAll('server', [saving('assessments', { id: 'a', test: 'moca', score: 26, takenAt: TODAY })]);
  server.advanceClock(60_000);
  const other = await browser.newPage();
  await other.clock.install({ time: new Date(at('13:01')) });
  await signIn(other, server, email);
  await expect(task(other, 'Sample midday 10')).toBeVisible();
  await expect(other.getByTestId('news-mark')).toBeVisible();
  await expect(card(other)).toBeHidden();
  await openTab(other, 'More');
  await expect(other.getByText('There is a new score.')).toBeVisible();
  await button(other, 'Assessments').click();
  await expect(other.getByTestId('news-mark')).toBeHidden();
  await other.close();
});

test('yesterday is offered once, its name stays in view, and a tick’s time can be corrected', async ({
  page,
  server,
}) => {
  await openToday(page, server, { time: at('09:00'), tasks: forty });
  await expect(page.getByText('Yesterday: 40 not recorded')).toBeVisible();
  await button(page, 'Fill in').click();
  await tick(page, 'Sample evening 23');
  await expect(page.getByText('You are looking at Tuesday, January 5.')).toBeInViewport();
  await button(page, 'Back to today').click();
  await expect(button(page, 'Fill in')).toBeHidden();
  await expect(task(page, 'Sample morning 10')).toBeInViewport();

  await tick(page, 'Sample morning 10');
  await button(page, 'Options for Sample morning 10').click();
  await page.getByLabel('Time it was done').fill('10:00');
  await button(page, 'Save this time').click();
  await expect(page.getByText('That time has not come yet.')).toBeVisible();
  await page.getByLabel('Time it was done').fill('07:45');
  await button(page, 'Save this time').click();
  await expect(task(page, 'Sample morning 10')).toContainText('Done at 7:45');
});

test('times-a-week and as-needed items are left out of “Mark all done”', async ({ page, server }) => {
  const tasks = [
    taskVersion('swim', MONDAY, { title: 'Swim', schedule: { type: 'weekly', times: 3 } }),
    taskVersion('pain', MONDAY, {
      title: 'Paracetamol',
      kind: 'supplement',
      dose: '500 mg',
      schedule: { type: 'as-needed' },
    }),
    taskVersion('nac', MONDAY, { title: 'NAC', source: 'assigned', reminderTimes: ['08:00', '20:00'] }),
  ];
  const { records } = await openToday(page, server, { time: at('09:00'), tasks, ticks: [completion('swim', MONDAY)] });
  await expect(task(page, 'NAC')).toContainText('Ask your clinic whether this is one dose or two.');
  await button(page, 'Mark all done: Morning').click();
  await expect(task(page, 'NAC')).toBeChecked();
  await expect(task(page, 'Swim')).toContainText('1 of 3 this week');
  await tick(page, 'Swim');
  await expect(task(page, 'Swim')).toContainText('2 of 3 this week');

  await button(page, 'Record Paracetamol').click();
  await expect(group(page, 'Paracetamol')).toContainText('Last taken today at 9:0');
  await expect.poll(() => records.all('takings')).toHaveLength(1);
  await button(page, 'Options for Paracetamol').click();
  await button(page, /^Remove the one at/).click();
  await expect(group(page, 'Paracetamol')).toContainText('Not taken lately');
});

test('Today says when days away silence reminders, and the editor when they are blocked', async ({ page, server }) => {
  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { get: () => 'denied' }));
  const { records } = await openToday(page, server, { time: at('09:00') });
  await button(page, 'Add task').click();
  await button(page, 'Add reminder').click();
  await expect(page.getByTestId('screen-TaskEditor').getByText('Reminders cannot reach you')).toBeVisible();

  const stay = { id: 'stay', reason: 'hospital', from: MONDAY, to: TODAY, silenceReminders: true };
  await records.writeAll('server', [saving('absences', stay)]);
  await page.reload();
  await expect(page.getByText('In hospital. Reminders are silenced.')).toBeVisible();
});

test('a fast that reached 12 h yesterday says so', async ({ page, server }) => {
  const { records } = await openToday(page, server, { time: at('09:00') });
  await records.writeAll('server', [saving('meals', meal({ eatenAt: at('08:00', '2027-01-05') }))]);
  await page.reload();
  await expect(page.getByText(/^Fasting: 25 h \d min, goal reached/)).toBeInViewport();
  await expect(page.getByText(/You reached 12 h yesterday at 8:00\sPM/)).toBeVisible();
});
