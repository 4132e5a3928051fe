import { readFileSync } from 'node:fs';
import { saving } from '../server/src/records/recordStore';
import { button, expectAccessible, field, openTab } from './steps/controls';
import { expect, signIn, test } from './support/fixtures';

const openImport = async (page) => {
  await button(page, 'Import, share').click();
  await page.getByRole('button', { name: 'Import readings' }).click();
};

const begin = async (page, server) => {
  const patient = await server.signIn(await signIn(page, server));
  await openTab(page, 'Progress');
  await button(page, 'All readings').click();
  await openImport(page);
  return patient;
};

const choose = async (page, name, content) => {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose (a|another) file/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
};

const setRole = async (page, column, role) => {
  await page.getByRole('button', { name: new RegExp(`^${column}`) }).click();
  await page.getByRole('radio', { name: role }).click();
};

test('unknown headings are asked about, can be changed, and are remembered', async ({ page, server }) => {
  const { records } = await begin(page, server);
  await choose(page, 'dagbog.csv', 'Dato;Morgen;Aften;Skridt\n23.11.2024;4,9;6,1;4200');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert').getByText('which column holds glucose or ketones')).toBeVisible();
  await setRole(page, 'Morgen', 'Blood glucose');
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await button(page, 'Continue').click();
  await expect(page.getByText('Not used: Aften, Skridt')).toBeVisible();

  await button(page, 'Change columns').click();
  await setRole(page, 'Aften', 'Blood glucose');
  await button(page, 'Continue').click();
  await field(page, 'Time for Aften').fill('20:30');
  await button(page, 'Continue').click();
  await button(page, 'Add 2 readings').click();
  await button(page, 'Done').click();

  await openImport(page);
  await choose(page, 'dagbog-2.csv', 'Dato;Morgen;Aften;Skridt\n24.11.2024;;5,8;3900');
  await button(page, 'Add 1 reading').click();
  await expect
    .poll(async () =>
      (await records.all('readings')).map(({ measuredAt, value }) => `${measuredAt.slice(8, 16)} ${value}`).sort(),
    )
    .toEqual(['23T07:00 4.9', '23T20:30 6.1', '24T20:30 5.8']);

  await button(page, 'Undo this import').last().click();
  await button(page, 'Remove readings').click();
  await expect.poll(async () => (await records.all('readings')).map(({ value }) => value)).toEqual([5.8]);
});

test('a shared sheet asks whose rows count, and whether 9:30 is the evening', async ({ page, server }) => {
  const { records } = await begin(page, server);
  await choose(page, 'ours.csv', 'Navn,Date,Time,Glucose\nSample A,2024-11-23,9:15,92\nSample B,2024-11-23,9:30,140');
  await expect(page.getByText('Are all these readings yours?')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /marked “Sample B”/ }).click();
  await expect(page.getByText('no AM or PM, such as 9:30.')).toBeVisible();
  await page.getByRole('button', { name: /afternoon or evening/ }).click();
  await expect(page.getByText('Only the rows marked “Sample B”')).toBeVisible();
  await button(page, 'Add 1 reading').click();
  await expect
    .poll(() => records.all('readings'))
    .toMatchObject([{ value: 140, measuredAt: expect.stringContaining('23T21:30') }]);
  expect(JSON.stringify(await records.all('imports'))).not.toContain('Sample');
});

test('a file with nothing usable says why at the top', async ({ page, server }) => {
  await begin(page, server);
  await choose(page, 'old.csv', 'Date,Glucose\n1961-04-12 07:00,95');
  await expect(page.getByText(/line 2 says “1961-04-12 07:00”\. The date is/)).toBeInViewport();
});

test('a file that is held already still owns up to what was skipped', async ({ page, server }) => {
  await begin(page, server);
  await choose(page, 'log.csv', 'Date,Glucose\n2024-11-23 07:00,95');
  await button(page, 'Add 1 reading').click();
  await button(page, 'Done').click();
  await openImport(page);
  await choose(page, 'log.csv', 'Date,Glucose\n2024-11-23 07:00,95\n2024-11-24 07:00,950');
  await expect(page.getByText(/You already have .* 1 value could not be used/)).toBeVisible();
});

test('a workbook is read offline', async ({ page, server, context }) => {
  await begin(page, server);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await choose(page, 'mine.xlsx', readFileSync('core/src/meter-files/samples/harder/workbook.xlsx'));
  await expect(button(page, 'Add 4 readings')).toBeVisible();
});

test("a sensor's file gives the period's figures, and a day's curve with its meals", async ({ page, server }) => {
  const { records } = await begin(page, server);
  const meal = { id: 'm', type: 'lunch', description: 'Soup', bedtime: '22:00', eatenAt: '2024-06-14T12:00:00-04:00' };
  await records.writeAll('patient', [saving('meals', meal)]);
  const rows = Array.from({ length: 14 * 288 }, (_, place) => {
    const time = new Date(Date.UTC(2024, 5, 1, 0, place * 5)).toISOString().slice(0, 19);
    // 160 for the two hours from 12:30, and otherwise 100.
    return `${time},EGV,${place % 288 >= 150 && place % 288 < 174 ? 160 : 100}`;
  });
  await choose(page, 'clarity.csv', ['Timestamp,Event Type,Glucose Value (mg/dL)', ...rows].join('\n'));
  await button(page, 'Add 4,032 sensor values').click();
  await button(page, 'See the sensor’s figures').click();
  await expect(page.getByText('105', { exact: true })).toBeVisible();
  await expect(page.getByText('92 %')).toBeVisible();
  await expect(page.getByText('The sensor covered 100 % of this time.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'One day' }).click();
  await expect(page.getByText('100 mg/dL at the meal, and at most 160 mg/dL in the next 2 hours')).toBeVisible();
});
