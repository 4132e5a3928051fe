import { saving } from '../server/src/records/recordStore';
import { reading } from '../server/test/support/records';
import { button, expectAccessible, field, openTab } from './steps/controls';
import { enterGlucose } from './steps/day';
import { expect, signIn, test } from './support/fixtures';

const NOW = '2027-01-06T07:30:00-05:00';

const start = async (page, server, { readings = [], clinic = [] } = {}) => {
  server.setClock(NOW);
  await page.clock.install({ time: new Date(NOW) });
  const patient = await server.signIn();
  await patient.records.write(
    'patient',
    readings.map((fields) => saving('readings', reading(fields))),
  );
  await patient.records.write('clinic', clinic);
  await signIn(page, server, patient.email);
  return () => patient.records.all('readings');
};

const save = async (page, value) => {
  await field(page, 'Value').fill(value);
  await button(page, 'Save').click();
};
const row = (page, shown) => page.getByRole('button').filter({ has: page.getByText(shown, { exact: true }) });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('the morning’s two numbers are saved together, and give an index', async ({ page, server }) => {
  const stored = await start(page, server);
  await button(page, 'Glucose').click();
  await expect(field(page, 'Value')).toBeFocused();
  await page.keyboard.type('90');
  await expect(page.getByText('The same as 5.0 mmol/L')).toBeVisible();
  await button(page, 'Add ketones too').click();
  await field(page, 'Ketone value').fill('1,5');
  await page.keyboard.press('Enter');
  await expect(row(page, '1.5 mmol/L')).toContainText('In target');
  await expect.poll(async () => (await stored()).map(({ context }) => context)).toEqual(['fasting', 'fasting']);
  await expectAccessible(page);

  await button(page, 'All readings').click();
  await openTab(page, 'Index');
  await expect(page.getByText('Index 3.3')).toBeVisible();

  await page.reload();
  const onToday = page.getByTestId('screen-Today').getByRole('group', { name: 'Readings' });
  await expect(onToday).toContainText('90 mg/dL');
  await expect(onToday).toContainText('1.5 mmol/L');
});

test('slips are caught: the unit, a number that fits both, a repeat and a future time', async ({ page, server }) => {
  const stored = await start(page, server);
  await enterGlucose(page, '5.5');
  await expect(page.getByText('Value out of range')).toBeVisible();
  await button(page, 'Use 5.5 mmol/L').click();
  await button(page, 'Save').click();
  await expect(row(page, '99 mg/dL')).toBeVisible();

  await save(page, '5.5');
  await button(page, 'Do not save').click();
  await save(page, '25');
  await expect(page.getByText('Does your meter say mmol/L?')).toBeVisible();
  await button(page, 'Go back and check').click();
  await expect(field(page, 'Value')).toHaveValue('25');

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

  await button(page, 'Meter shows HI or LO?').click();
  await choose(page, 'HI');
  await button(page, 'Save').click();
  await expect(advice).toContainText('Call emergency services');
  await expect(button(advice, 'Call Sample Nurse')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'I understand').click();

  await openTab(page, 'Ketone');
  await save(page, '3.2');
  await expect(advice).toContainText('Your ketones are raised while your glucose is high');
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
  await page.getByRole('button', { name: 'Filters and unit' }).click();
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
  await expect(page.getByText('Glucose 90 mg/dL · In target')).toBeInViewport();
  await row(page, '90 mg/dL').click();
  await save(page, '109');
  await expect(page.getByText('Glucose 109 mg/dL · Above target')).toBeVisible();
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
    await expect(field(page, 'Value')).toHaveValue('1,234');
    await field(page, 'Note (optional)').fill('Second strip');
    await button(page, 'Save').click();
    await expect.poll(stored).toMatchObject([{ value: 1.234, note: 'Second strip' }]);
  });
});
