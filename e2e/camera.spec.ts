import { addSampleData, SAMPLE_EMAIL } from '../server/src/sample';
import { button, field, offlineBadge, openTab } from './steps/controls';
import { findChromium } from './support/chromium';
import { expect, signIn, test } from './support/fixtures';

test.use({
  permissions: ['camera', 'microphone'],
  launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
});

test("a meal's photo taken offline is uploaded later, and shown from the server", async ({ page, server, context }) => {
  const { records } = await server.signIn(await signIn(page, server));
  await context.setOffline(true);
  await button(page, 'Meal').click();
  await field(page, 'Description').fill('Salmon');
  await button(page, 'Take a photo').click();
  await expect(button(page, 'Take it now')).toBeInViewport({ ratio: 1 });
  await button(page, 'Take it now').click();
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Salmon.*Photo/ })).toBeVisible();
  await context.setOffline(false);
  await expect(offlineBadge(page)).toHaveCount(0);
  await expect.poll(() => records.all('attachments')).toMatchObject([{ contentType: 'image/jpeg' }]);

  await page.getByRole('button', { name: /Salmon/ }).click();
  await expect(page.locator('img[src*="/media/signed/"]')).toHaveJSProperty('naturalWidth', 1280);
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect.poll(() => records.all('attachments')).toEqual([]);
});

test('a recorded video is uploaded, and writing that was left on purpose does not return', async ({ page, server }) => {
  await signIn(page, server);
  await openTab(page, 'Journal');
  await button(page, 'Write an entry').click();
  await field(page, 'Title').fill('Never mind');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(field(page, 'Title')).toHaveCount(0);

  await button(page, 'Add a video').click();
  await button(page, 'Record a video').click();
  await button(page, 'Start recording').click();
  await expect(page.getByText(/Recording: 0:0[2-9] of 3:00/)).toBeVisible();
  await button(page, 'Stop recording').click();
  await button(page, 'Use a different video').click();
  await button(page, 'Keep it').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();

  await button(page, 'Write an entry').click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a town hall stops when the camera opens for a video', async ({ page, server }) => {
  await addSampleData(server.services, 'America/New_York');
  const { records } = await server.signIn(await signIn(page, server, SAMPLE_EMAIL));
  const { title } = (await records.all('content')).find(({ category }) => category === 'townhall');
  await openTab(page, 'Learn');
  await openTab(page, 'Town Halls');
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('switch', { name: 'Audio only' }).click();
  const playingTitle = () => page.evaluate(() => navigator.mediaSession.metadata?.title);
  await expect.poll(playingTitle).toBe(title);
  await openTab(page, 'Journal');
  await button(page, 'Add a video').click();
  await button(page, 'Record a video').click();
  await expect(button(page, 'Start recording')).toBeVisible();
  expect(await playingTitle()).toBeUndefined();
});
