import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { LIMITS } from '@protocol/core/records';
import { saving } from '../server/src/records/recordStore';
import { button, field, openTab } from './steps/controls';
import { expect, signIn, test } from './support/fixtures';

const choose = async (page, name, path) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(path);
};

test('a patient whose storage is full is told so, and the video waits until there is room', async ({
  page,
  server,
}) => {
  const { records } = await server.signIn(await signIn(page, server));
  const old = { id: 'journal-entries:old', fileId: 'video-old', contentType: 'video/mp4' };
  const fillWith = (bytes) => records.writeAll('server', [saving('attachments', { ...old, bytes })]);
  await fillWith(LIMITS.mediaBytesPerPatient);
  await openTab(page, 'Journal');
  await button(page, 'Add a video').click();
  await choose(page, 'Choose a video', fileURLToPath(new URL('fixtures/60-seconds.webm', import.meta.url)));
  await expect(button(page, 'Use a different video')).toBeVisible();
  await field(page, 'Caption').fill('In the garden');
  await button(page, 'Save').click();
  await expect(page.getByText(/Your storage at the clinic is full/).first()).toBeVisible();

  await fillWith(1);
  await button(page, 'Retry').click();
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
});

test('a meter file over 50 MB is refused', async ({ page, server }) => {
  const path = join(server.dataDir, 'meter.csv');
  writeFileSync(path, 'Date,Glucose\n');
  truncateSync(path, LIMITS.meterFileBytes + 1);
  await signIn(page, server);
  await openTab(page, 'Progress');
  await button(page, 'All readings').click();
  await page.getByRole('button', { name: /^Import/ }).click();
  await page.getByRole('button', { name: 'Import readings' }).click();
  await choose(page, 'Choose a file', path);
  await expect(page.getByText(/larger than 50 MB/).first()).toBeVisible();
});
