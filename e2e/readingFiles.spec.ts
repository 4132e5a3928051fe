import { readFileSync } from 'node:fs';
import { button, expectAccessible, openTab } from './steps/controls';
import { expect, signIn, test } from './support/fixtures';

const SHEET = `Date;Time;Glucose;Notes
03/04/2024;07:00;25;=1+1
05/04/2024;07:00;26;
05/04/2024;07:00;26;
06/04/2024;07:00;700 mg/dL;`;

const open = async (page, name) => {
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
};

const openFromMenu = async (page, name) => {
  await button(page, 'Import, share').click();
  await open(page, name);
};

const choose = async (page, name, content) => {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose (a|another) file/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
};

const download = async (page, name) => {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await started).path());
};

test('a file is asked about, previewed, added, exported, found to be held, and undone', async ({ page, server }) => {
  const { records } = await server.signIn(await signIn(page, server));
  const stored = async () => (await records.all('readings')).map(({ measuredAt }) => measuredAt.slice(0, 10)).sort();
  await openTab(page, 'Progress');
  await button(page, 'All readings').click();
  await openFromMenu(page, 'Import readings');
  await choose(page, 'sheet.csv', SHEET);
  await page.getByRole('button', { name: 'April 3, 2024 (day first)' }).click();
  await page.getByRole('button', { name: '25 mg/dL' }).click();
  await expect(page.getByRole('radio', { name: 'Duplicates (1)' })).toBeVisible();
  await page.getByRole('radio', { name: 'Skipped (1)' }).click();
  await expect(page.getByText('Line 5: 700 mg/dL')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add 2 readings').click();
  await expect.poll(stored).toEqual(['2024-04-03', '2024-04-05']);
  await button(page, 'Done').click();

  await openFromMenu(page, 'Export readings');
  const csv = await download(page, 'Share CSV file');
  expect(csv.toString()).toContain(`glucose,25,mg/dL,random,"'=1+1",import`);
  await button(page, 'Back').click();

  await openFromMenu(page, 'Import readings');
  await choose(page, 'export.csv', csv);
  await expect(page.getByText('You already have the readings in this file.')).toBeVisible();
  await button(page, 'Back').click();

  await openFromMenu(page, 'Import readings');
  await button(page, 'Undo this import').click();
  await button(page, 'Remove readings').click();
  await expect.poll(stored).toEqual([]);
});

test('the visit summary is a PDF, and says offline that it needs a connection', async ({ page, server, context }) => {
  await signIn(page, server);
  await openTab(page, 'Progress');
  await open(page, 'Visit summary');
  await expectAccessible(page);
  expect((await download(page, 'Share PDF')).toString('latin1', 0, 5)).toBe('%PDF-');

  await context.setOffline(true);
  await button(page, 'Share PDF').click();
  await expect(page.getByRole('alert').getByText('The summary needs a connection')).toBeVisible();
});
