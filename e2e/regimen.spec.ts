import { completion, taskVersion } from '../server/test/support/records';
import { button, expectAccessible, field, openTab } from './steps/controls';
import { goToDate, task } from './steps/day';
import { openToday } from './steps/plan';
import { expect, test } from './support/fixtures';

const time = '2027-01-06T09:00:00-05:00';
const MONDAY = '2027-01-04';
const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const group = (page, name) => page.getByRole('group', { name, exact: true });

const REGIMEN = [
  ...['Vitamin D3', 'Vitamin K2', 'B12', 'Folate', 'CoQ10'].map((title) => ({ title })),
  ...['Omega-3', 'Citicoline', 'Curcumin', 'Bacopa'].map((title) => ({ title, doses: 2 })),
  ...['MCT oil', 'Berberine'].map((title) => ({ title, doses: 3, instructions: 'With food' })),
  { title: 'Rhodiola', repeat: 'Days on and off' },
  { title: 'Probiotic', days: '10' },
  { title: 'Acetaminophen', repeat: 'As needed' },
  { title: 'Iron', slot: 'Midday', repeat: 'Every few days' },
  { title: 'Zinc' },
  { title: 'Magnesium', slot: 'Evening' },
  { title: 'Melatonin' },
  { title: 'Glycine' },
  { title: 'Floss', kind: 'Routine' },
  { title: 'Slow breathing' },
  { title: 'Walk', slot: 'Morning' },
  { title: 'Brain training', slot: 'Midday' },
  { title: 'Swim', repeat: 'Times a week' },
  { title: 'Strength', repeat: 'Chosen days' },
];

test('a regimen of 25 items and 33 doses takes 25 forms and under 140 taps', async ({ page, server }) => {
  test.slow();
  const { records } = await openToday(page, server, { time });
  let taps = 0;
  const tap = async (target) => {
    taps++;
    await target.click();
  };
  const type = async (name, text) => {
    await tap(field(page, name));
    await field(page, name).fill(text);
  };
  await tap(button(page, 'Add task'));
  await tap(radio(page, 'Supplement'));
  await tap(button(page, 'Add reminder'));
  await tap(field(page, 'Title'));
  let hasDose = true;
  for (const item of REGIMEN) {
    await expect(field(page, 'Title')).toBeFocused();
    await field(page, 'Title').fill(item.title);
    hasDose &&= !item.kind;
    if (item.kind) await tap(radio(page, item.kind));
    if (hasDose) await type('Dose', '1 capsule');
    if (item.slot) await tap(radio(page, item.slot));
    for (let dose = 1; dose < (item.doses ?? 1); dose++) await tap(button(page, 'Add another dose'));
    if (item.repeat) await tap(radio(page, item.repeat));
    for (const name of item.repeat === 'Chosen days' ? ['Monday', 'Wednesday', 'Friday'] : []) {
      await tap(page.getByRole('checkbox', { name }));
    }
    if (item.days) {
      await tap(button(page, 'Add a last day'));
      await type('Number of days', item.days);
      await expect(page.getByText('Daily until Jan 15, 2027')).toBeVisible();
    }
    if (item.instructions) {
      await tap(button(page, 'Add instructions'));
      await type('Instructions', item.instructions);
    }
    const isLast = item === REGIMEN.at(-1);
    await tap(button(page, isLast ? 'Save' : 'Save and add another'));
    if (!isLast) await expect(page.getByText(`Saved “${item.title}”.`)).toBeVisible();
  }
  expect(taps).toBeLessThan(140);

  await expect.poll(async () => (await records.all('tasks')).length).toBe(33);
  const stored = await records.all('tasks');
  const named = (title) => stored.filter((each) => each.title === title);
  expect(
    named('Omega-3')
      .map(({ slot, reminderTimes, dose }) => `${slot} ${reminderTimes} ${dose}`)
      .sort(),
  ).toEqual(['evening 19:00 1 capsule', 'morning 08:00 1 capsule']);
  expect(['Iron', 'Rhodiola', 'Probiotic', 'Acetaminophen', 'Swim'].flatMap(named)).toMatchObject([
    { reminderTimes: ['12:30'], schedule: { type: 'cycle', onDays: 1, offDays: 1, anchor: '2027-01-06' } },
    { schedule: { onDays: 5, offDays: 2 } },
    { until: '2027-01-15' },
    { schedule: { type: 'as-needed' }, reminderTimes: [] },
    { schedule: { type: 'weekly', times: 3 } },
  ]);
});

test('reminders hours apart become doses, which are then paused together', async ({ page, server }) => {
  const both = { kind: 'supplement', dose: '1 capsule', reminderTimes: ['08:00', '20:00'] };
  await openToday(page, server, {
    time,
    tasks: [
      taskVersion('c', MONDAY, { ...both, title: 'Curcumin' }),
      taskVersion('z', MONDAY, { ...both, title: 'Zinc' }),
    ],
    ticks: [completion('c', '2027-01-06', { completedAt: '2027-01-06T08:05:00-05:00' })],
  });
  await expect(page.getByText('Is “Curcumin” one dose a day, or several?')).toBeVisible();
  await button(page, 'Several doses a day').click();
  await field(group(page, 'Dose 2'), 'Dose').fill('2 capsules');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'One dose a day').click();
  await expect(page.getByText('one dose a day, or several?')).toBeHidden();
  await expect(page.getByRole('checkbox', { name: /^Curcumin/ })).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: /^Curcumin/ }).last()).not.toBeChecked();

  await button(page, 'All tasks').click();
  await page
    .getByTestId('screen-TaskList')
    .getByRole('button', { name: /Curcumin \(evening\)/ })
    .click();
  await button(page, 'Pause task').click();
  await expect(group(page, 'Paused').getByText(/Paused since Jan 6, 2027/)).toHaveCount(2);
});

test('the form checks only what is in view, and says what another day means', async ({ page, server }) => {
  const { records } = await openToday(page, server, { time, tasks: [taskVersion('walk', MONDAY, { title: 'Walk' })] });
  await goToDate(page, '2027-01-05');
  await button(page, 'Add task').click();
  await expect(page.getByText('so it will not be on Tuesday, January 5')).toBeVisible();
  await field(page, 'Title').fill('Stretch');
  await radio(page, 'Supplement').click();
  await field(page, 'Dose').fill('x'.repeat(81));
  await radio(page, 'Routine').click();
  await button(page, 'Add reminder').click();
  await button(page, 'Add reminder').click();
  await page.getByLabel('Reminder 2', { exact: true }).fill('18:00');
  await radio(page, 'Every few days').click();
  await field(page, 'Every how many days?').fill('1.5');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose one of these')).toBeInViewport();
  await expect(page.getByText('Use a whole number from 2 to 366')).toBeVisible();
  await radio(page, 'Once a day').click();
  await field(page, 'Every how many days?').fill('3');
  await expect(page.getByText(/^Next: Wed\sJan\s6, Sat\sJan\s9, Tue\sJan\s12/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('“Stretch” starts today.')).toBeVisible();
  await expect
    .poll(() => records.all('tasks'))
    .toContainEqual(expect.objectContaining({ title: 'Stretch', isOneDose: true }));
});

test('an assigned task shows the dose of the day in view, its coming steps, and a stop', async ({ page, server }) => {
  const lithium = { title: 'Lithium', kind: 'supplement', source: 'assigned', instructions: 'With food' };
  await openToday(page, server, {
    time,
    tasks: [
      ...[
        [MONDAY, '20 mg'],
        ['2027-01-08', '10 mg'],
        ['2027-01-15', '5 mg'],
      ].map(([from, dose]) => taskVersion('li', from, { ...lithium, dose })),
      ...[
        [MONDAY, true],
        ['2027-01-05', false],
      ].map(([from, active]) => taskVersion('zn', from, { title: 'Zinc', source: 'assigned', active })),
    ],
  });
  const about = page.getByTestId('screen-TaskEditor');
  await goToDate(page, '2027-01-09');
  await expect(task(page, 'Lithium')).toContainText('10 mg');
  await button(page, 'Options for Lithium').click();
  await button(page, 'About this task').click();
  await expect(about.getByText('10 mg', { exact: true })).toBeVisible();
  await expect(group(about, 'Coming changes')).toContainText('From Jan 15, 2027Dose: 5 mg');
  await button(about, 'Back').click();
  await button(page, 'All tasks').click();
  await group(page, 'Stopped').getByRole('button', { name: 'Zinc' }).click();
  await expect(about.getByText('Stopped on Jan 5, 2027')).toBeVisible();
});

test('five days in hospital are one entry', async ({ page, server }) => {
  const { records } = await openToday(page, server, { time });
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Days away/ }).click();
  await button(page, 'Add days away').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose a reason')).toBeVisible();
  await radio(page, 'Hospital').click();
  await page.getByLabel('First day', { exact: true }).fill('2027-01-02');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /^In hospital Jan 2, 2027 to Jan 6, 2027/ }).click();
  await page.getByRole('switch', { name: 'Silence reminders' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => records.all('absences'))
    .toMatchObject([{ reason: 'hospital', from: '2027-01-02', to: '2027-01-06', silenceReminders: true }]);
});
