import { readFileSync } from 'node:fs';
import { shiftDate } from '../core/src/calendar';
import { saving } from '../server/src/records/recordStore';
import { meal, reading } from '../server/test/support/records';
import { button, expectAccessible, field, openTab } from './steps/controls';
import { addGlucose, enterGlucose } from './steps/day';
import { expect, signIn, test } from './support/fixtures';

const NOW = '2027-01-06T07:30:00-05:00';

const start = async (page, server, { readings = [], meals = [], clinic = [] } = {}) => {
  server.setClock(NOW);
  await page.clock.install({ time: new Date(NOW) });
  const patient = await server.signIn();
  await patient.records.write('patient', [
    ...readings.map((fields) => saving('readings', reading(fields))),
    ...meals.map((fields) => saving('meals', meal(fields))),
  ]);
  await patient.records.write('clinic', clinic);
  await signIn(page, server, patient.email);
  return () => patient.records.all('readings');
};

const save = async (page, value, name = 'Blood glucose') => {
  await field(page, name).fill(value);
  await button(page, 'Save').click();
};
const result = (page) => page.getByRole('group', { name: /^Readings? saved$/ });
const another = (page) => button(page, 'Add another').click();
const row = (page, shown) => page.getByRole('button').filter({ has: page.getByText(shown, { exact: true }) });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('the morning’s two numbers are saved together, and give an index', async ({ page, server }) => {
  const stored = await start(page, server, { meals: [{ eatenAt: '2027-01-05T18:10:00-05:00' }] });
  await button(page, 'Glucose').click();
  await expect(field(page, 'Blood glucose')).toBeFocused();
  await page.keyboard.type('90');
  await expect(page.getByText('The same as 5.0 mmol/L')).toBeVisible();
  await button(page, 'Add ketones too').click();
  await field(page, 'Blood ketones').fill('1,5');
  await page.keyboard.press('Enter');
  await expect(result(page)).toContainText(
    /90.*In target.*1\.5.*In target.*Today, 7:3.*Fasting.*13 h 2\d min.*index 3\.3/,
  );
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect.poll(async () => (await stored()).map(({ context }) => context)).toEqual(['fasting', 'fasting']);
  await expectAccessible(page);

  await button(page, 'All readings').click();
  await openTab(page, 'Index');
  await expect(page.getByText('Index 3.3', { exact: true })).toBeVisible();

  await page.reload();
  const onToday = page.getByTestId('screen-Today').getByRole('group', { name: 'Readings' });
  await expect(onToday).toContainText('90 mg/dL');
  await expect(onToday).toContainText('1.5 mmol/L');

  // The form now opens with both. Return goes on to the second, and either may be left empty.
  await button(page, 'Ketone').click();
  await expect(field(page, 'Blood ketones')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Blood glucose')).toBeFocused();
  await save(page, '104');
  await expect.poll(async () => (await stored()).length).toBe(3);
  await another(page);
  await button(page, 'Leave out ketones').click();
  await page.reload();
  await button(page, 'Glucose').click();
  await expect(button(page, 'Add ketones too')).toBeVisible();
});

test('slips are caught: the unit, a number that fits both, a repeat and a future time', async ({ page, server }) => {
  const stored = await start(page, server);
  await enterGlucose(page, '5.5');
  await expect(page.getByText('Value out of range')).toBeVisible();
  await button(page, 'Use 5.5 mmol/L').click();
  await button(page, 'Save').click();
  await expect(row(page, '99 mg/dL')).toBeVisible();
  await button(page, 'Always use mmol/L').click();
  await expect(row(page, '5.5 mmol/L')).toBeVisible();

  await another(page);
  await save(page, '5.5555');
  await expect(page.getByText('Use at most two digits')).toBeVisible();
  await save(page, '5.5');
  await button(page, 'Do not save').click();
  await save(page, '25');
  await expect(page.getByText('Does your meter say mmol/L?')).toBeVisible();
  await button(page, 'Go back and check').click();
  await expect(field(page, 'Blood glucose')).toHaveValue('25');

  await button(page, 'Change time').click();
  await page.getByLabel('Time', { exact: true }).fill('09:00');
  await save(page, '6');
  await expect(page.getByText('This time has not come yet')).toBeVisible();
  await expect.poll(stored).toMatchObject([{ value: 5.5, unit: 'mmol/L' }]);
});

test('advice follows at both levels, offline too', async ({ page, context, server }) => {
  const nurse = saving('care-team', { id: 'nurse', name: 'Sample Nurse', role: 'Nurse', phone: '555-0100' });
  await start(page, server, { clinic: [nurse], readings: [{ value: 95, measuredAt: '2027-01-05T07:00:00-05:00' }] });
  await button(page, 'Glucose').click();
  await expect(row(page, '95 mg/dL')).toBeVisible();
  await context.setOffline(true);
  const advice = page.getByRole('dialog');

  await save(page, '60');
  await expect(advice).toContainText('Test again and contact your care team');
  await expect(advice).toContainText('Treating a low comes before your fast');
  await button(page, 'I understand').click();

  await another(page);
  await button(page, 'Meter shows HI or LO?').click();
  await choose(page, 'HI');
  await button(page, 'Save').click();
  await expect(advice).toContainText('Call emergency services');
  await expect(button(advice, 'Call Sample Nurse')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'I understand').click();

  await another(page);
  await openTab(page, 'Ketone');
  await save(page, '3.0', 'Blood ketones');
  await expect(advice).toContainText('Your ketones are raised while your glucose is high');
  await button(page, 'I understand').click();
  await expect(result(page)).toContainText('Urgent: high');
  await button(page, 'Done').click();
  await expect(row(page, '3.0 mmol/L')).toContainText('Urgent: high');
  await expect(page.getByText('In target')).toBeHidden();
  await row(page, '3.0 mmol/L').click();
  await page.getByRole('button', { name: 'See the advice for these ketones' }).click();
  await expect(advice).toContainText('Get medical help now');
});

test.describe('with an emergency number', () => {
  test.use({ environment: { EMERGENCY_NUMBER: '911' } });

  test('urgent advice can call it after an offline start, and a mistyped value is corrected', async ({
    page,
    context,
    server,
  }) => {
    const fetched = page.waitForResponse('**/config');
    const stored = await start(page, server);
    await (await fetched).finished();
    // Writes are stored in order, so the number is on the device once a later one is.
    await addGlucose(page, '90');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await enterGlucose(page, '45');
    await expect(button(page.getByRole('dialog'), 'Call 911')).toBeVisible();
    await button(page, 'I mistyped').click();
    await expect(field(page, 'Blood glucose')).toBeFocused();
    await save(page, '95');
    await expect(result(page)).toContainText('In target');
    await context.setOffline(false);
    await expect.poll(async () => (await stored()).map(({ value }) => value).sort()).toEqual([90, 95]);
  });
});

test('correcting a fresh imported reading gives advice, and an old low keeps its mark', async ({ page, server }) => {
  const fresh = { value: 145, source: 'import', measuredAt: '2027-01-06T07:00:00-05:00' };
  const old = { value: 40, context: 'random', measuredAt: '2027-01-02T15:00:00-05:00' };
  const stored = await start(page, server, { readings: [fresh, old] });
  await row(page, '145 mg/dL').click();
  await save(page, '45');
  await expect(page.getByRole('dialog')).toContainText('Get medical help now');
  await button(page, 'I mistyped').click();
  await save(page, '145');
  await expect(row(page, '145 mg/dL')).toBeVisible();
  await expect.poll(async () => (await stored()).map(({ value }) => value).sort()).toEqual([145, 40]);

  await button(page, 'Glucose').click();
  await expect(row(page, '40 mg/dL')).toContainText('Urgent: low');
  await row(page, '40 mg/dL').click();
  await page.getByRole('button', { name: /^See the advice/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Advice for an earlier reading');
});

test('Change moves both readings of a sitting, and the next one stays on that day', async ({ page, server }) => {
  const stored = await start(page, server);
  await button(page, 'Glucose').click();
  await button(page, 'Add ketones too').click();
  await field(page, 'Blood ketones').fill('0.45');
  await save(page, '90');
  await expect(result(page)).toContainText(/0\.5mmol\/L\W*In target/);
  await button(page, 'Change').click();
  await choose(page, 'Post-meal');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-05');
  await button(page, 'Save').click();
  await expect(result(page)).toContainText(/Tuesday, January 5.*Post-meal/);

  await another(page);
  await expect(page.getByText('This is for Tuesday, January 5')).toBeInViewport();
  await choose(page, 'Post-meal');
  await save(page, '120');
  const yesterday = { context: 'post-meal', measuredAt: expect.stringMatching(/^2027-01-05T/) };
  await expect.poll(stored).toMatchObject([yesterday, yesterday, yesterday]);
});

test('the history opens on the latest value, draws a year by week, and compares mornings', async ({ page, server }) => {
  const days = Array.from({ length: 200 }, (_, back) => [shiftDate('2027-01-06', -back), back]);
  const readings = days.map(([date, back]) => ({
    type: 'ketone',
    unit: 'mmol/L',
    value: back < 7 ? 1.4 : 0.6,
    measuredAt: `${date}T07:00:00-05:00`,
    context: 'fasting',
  }));
  const meals = days.slice(1, 13).map(([date, back]) => ({ eatenAt: `${date}T${back <= 7 ? 18 : 20}:00:00-05:00` }));
  await start(page, server, { readings, meals });
  await button(page, 'Ketone').click();
  await button(page, 'All readings').click();
  const latest = page.getByRole('group', { name: 'Latest ketones' });
  await expect(latest).toBeInViewport({ ratio: 1 });
  await expect(latest).toContainText(/1\.4.*Going up.*1\.4 over 7 days, and 0\.6/);

  await page.getByRole('button', { name: 'Period and filters' }).click();
  await choose(page, '1 year');
  await button(page, 'Done').click();
  await expect(page.getByRole('img', { name: /by week\. Values: 30,/ }).locator('polygon')).toBeAttached();

  await page.getByRole('button', { name: /^What goes with a reading/ }).click();
  await expect(page.getByRole('group', { name: 'The fast before the reading' })).toContainText(
    /1\.412 h or more7 mornings0\.6Under 12 h5 mornings/,
  );
  await expect(page.getByRole('group', { name: /^Sugar, grains/ })).toContainText('needs 5 mornings of each kind');
  await expectAccessible(page);
});

test('an export is in one unit unless each reading is to keep its own', async ({ page, server }) => {
  await start(page, server, { readings: [{ value: 8.1, unit: 'mmol/L' }] });
  await button(page, 'Glucose').click();
  await button(page, 'All readings').click();
  await button(page, 'Import, share').click();
  await page.getByRole('button', { name: 'Export readings' }).click();
  const exported = async () => {
    const started = page.waitForEvent('download');
    await button(page, 'Share CSV file').click();
    return readFileSync(await (await started).path(), 'utf8');
  };
  expect(await exported()).toContain('glucose,146,mg/dL');
  await choose(page, 'As entered');
  await expect(page.getByText('the file may mix mg/dL and mmol/L')).toBeVisible();
  expect(await exported()).toContain('glucose,8.1,mmol/L');
});

test('a note changes nothing else, a delete can be undone, and the unit switches all figures', async ({
  page,
  server,
}) => {
  const measured = { value: 8.1, unit: 'mmol/L', measuredAt: '2027-01-05T07:00:31+00:00' };
  const stored = await start(page, server, { readings: [measured] });
  await button(page, 'Glucose').click();
  await row(page, '146 mg/dL').click();
  await field(page, 'Note (optional)').fill('After a short night');
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject([{ ...measured, note: 'After a short night' }]);

  await row(page, '146 mg/dL').click();
  await button(page, 'Delete reading').click();
  await expect(row(page, '146 mg/dL')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(row(page, '146 mg/dL')).toContainText('7:00');

  await button(page, 'All readings').click();
  await page.getByRole('button', { name: 'Period and filters' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'mmol/L' }).click();
  await button(page, 'Done').click();
  await expect(row(page, '8.1 mmol/L')).toBeVisible();
  await expect(page.getByRole('main').getByText('mg/dL')).toHaveCount(0);
  await expectAccessible(page);
  await expect.poll(stored).toMatchObject([measured]);
});

test('a save stays confirmed, follows a correction, and Done returns to Today', async ({ page, server }) => {
  await start(page, server);
  await enterGlucose(page, '90');
  await expect(result(page)).toContainText(/90.*In target/);
  await row(page, '90 mg/dL').click();
  await save(page, '109');
  await expect(result(page)).toContainText(/109.*Above target/);
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('a reading added from a past day gets that day’s date', async ({ page, server }) => {
  const stored = await start(page, server);
  await page.getByRole('radio', { name: 'Tuesday, January 5' }).click();
  await enterGlucose(page, '90');
  await expect.poll(stored).toMatchObject([{ measuredAt: expect.stringMatching(/^2027-01-05T/) }]);
});

test('a chart labels days between its ends, and an empty period leads to every reading', async ({ page, server }) => {
  const measured = (_, day) => ({ measuredAt: `2026-10-${10 + day}T07:00:00-04:00` });
  await start(page, server, { readings: Array.from({ length: 21 }, measured) });
  await button(page, 'Glucose').click();
  await button(page, 'All readings').click();
  await button(page, 'Show every reading').click();
  const labels = page.getByRole('img', { name: /^Glucose, mg/ }).locator('text', { hasText: 'Oct' });
  await expect(labels).toContainText(['Oct 10', /Oct [12]\d/, 'Oct 30']);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a reading opens with a decimal comma, and is saved unchanged', async ({ page, server }) => {
    const stored = await start(page, server, { readings: [{ type: 'ketone', value: 1.234, unit: 'mmol/L' }] });
    await button(page, 'Ketone').click();
    await row(page, '1,2 mmol/L').click();
    await expect(field(page, 'Blood ketones')).toHaveValue('1,234');
    await field(page, 'Note (optional)').fill('Second strip');
    await button(page, 'Save').click();
    await expect.poll(stored).toMatchObject([{ value: 1.234, note: 'Second strip' }]);
  });
});
