import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { button, expectAccessible, field, openTab } from './steps/controls';
import { expect, signIn, test, VISIBLE_REQUESTS } from './support/fixtures';

test.use(VISIBLE_REQUESTS);

const fixture = (name) => fileURLToPath(new URL(`fixtures/${name}.webm`, import.meta.url));

const chooseVideo = async (page, files) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a video').click();
  await (await chooser).setFiles(files);
};

test('acceptance check 12: a deleted text entry is gone after a restart', async ({ page, server }) => {
  await signIn(page, server);
  await openTab(page, 'Journal');
  await button(page, 'Write an entry').click();
  await field(page, 'Title').fill('A good walk');
  await field(page, 'How was your day?').fill('We went round the lake.');
  await expectAccessible(page);

  // The draft outlives the app.
  await page.reload();
  await openTab(page, 'Journal');
  await button(page, 'Write an entry').click();
  await expect(field(page, 'How was your day?')).toHaveValue('We went round the lake.');
  await button(page, 'Save').click();

  await page.getByRole('button', { name: /A good walk/ }).click();
  await button(page, 'Delete entry').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await page.reload();
  await openTab(page, 'Journal');
  await expect(page.getByText('No entries yet')).toBeVisible();
});

const cutSecondChunk = async (page) => {
  // A 3 MB EBML Void element makes the real video take two chunks.
  const padding = Buffer.concat([Buffer.from([0xec, 0x10, 0x30, 0, 0]), Buffer.alloc(0x300000)]);
  const buffer = Buffer.concat([readFileSync(fixture('60-seconds')), padding]);
  const offsets = [];
  await page.route('**/media/video/*', (route) => {
    const isChunk = route.request().method() === 'PATCH';
    const isCut = isChunk && offsets.push(Number(route.request().headers()['upload-offset'])) === 2;
    return isCut ? route.abort('connectionreset') : route.continue();
  });

  return { buffer, offsets };
};

test('acceptance check 8: a video cut off mid-upload shows failed, and Retry resumes it', async ({ page, server }) => {
  const email = await signIn(page, server);
  const { buffer, offsets } = await cutSecondChunk(page);
  await openTab(page, 'Journal');
  await button(page, 'Add a video').click();
  await chooseVideo(page, fixture('185-seconds'));
  await expect(page.getByText(/longer than 3 minutes/).first()).toBeVisible();
  await chooseVideo(page, { name: 'day.webm', mimeType: 'video/webm', buffer });
  await expect(button(page, 'Use a different video')).toBeVisible();
  await field(page, 'Caption').fill('In the garden');
  await button(page, 'Save').click();

  await expect(page.getByText('Upload failed')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  expect(offsets).toEqual([0, 2 * 1024 * 1024, 2 * 1024 * 1024]);

  const { records, user } = await server.signIn(email);
  const [{ fileId }] = await records.all('attachments');
  expect(readFileSync(join(server.dataDir, 'media', user.id, fileId)).equals(buffer)).toBe(true);
  await page.getByRole('button', { name: /In the garden/ }).click();
  await expect(page.locator('video[src*="/media/signed/"]')).toHaveJSProperty('duration', 60);
});

const halfSendVideo = async (page) => {
  const { buffer, offsets } = await cutSecondChunk(page);
  await openTab(page, 'Journal');
  await button(page, 'Add a video').click();
  await chooseVideo(page, { name: 'day.webm', mimeType: 'video/webm', buffer });
  await expect(button(page, 'Use a different video')).toBeVisible();
  await field(page, 'Caption').fill('Half sent');
  await button(page, 'Save').click();
  await expect(page.getByText('Upload failed')).toBeVisible();
  return offsets;
};

test('a restart resumes a video from where it stopped', async ({ page, server }) => {
  const { records } = await server.signIn(await signIn(page, server));
  const offsets = await halfSendVideo(page);
  await page.reload();
  await expect.poll(() => records.all('attachments')).toHaveLength(1);
  expect(offsets).toEqual([0, 2 * 1024 * 1024, 2 * 1024 * 1024]);
});

test('deleting a half-sent video offline removes its part from the server later', async ({ page, server }) => {
  await signIn(page, server);
  await halfSendVideo(page);
  const storedFiles = () =>
    readdirSync(join(server.dataDir, 'media'), { recursive: true, withFileTypes: true }).filter((entry) =>
      entry.isFile(),
    );
  expect(storedFiles()).not.toEqual([]);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /Half sent/ }).click();
  await button(page, 'Delete entry').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(storedFiles).toEqual([]);
});

const saveVideo = async (page, files) => {
  await chooseVideo(page, files);
  await expect(button(page, 'Use a different video')).toBeVisible();
  await button(page, 'Save').click();
};

test('with storage full no video entry is made, and Save works once there is room', async ({ page, server }) => {
  const { records } = await server.signIn(await signIn(page, server));
  await page.evaluate(() => {
    const { prototype } = FileSystemFileHandle;
    const { createWritable } = prototype;
    prototype.createWritable = async () => {
      prototype.createWritable = createWritable;
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await openTab(page, 'Journal');
  await button(page, 'Add a video').click();
  await saveVideo(page, fixture('60-seconds'));
  await expect(page.getByText(/could not be saved on this device/)).toBeVisible();
  await expect(page.getByText('No entries yet')).toBeAttached();
  expect(await records.all('journal-entries')).toEqual([]);
  await button(page, 'Save').click();
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
});

test('signing out names a video and a draft, and the entry can be given a video again', async ({ page, server }) => {
  const email = await signIn(page, server);
  await page.route('**/media/video', (route) => route.abort());
  await openTab(page, 'Journal');
  await button(page, 'Add a video').click();
  await saveVideo(page, fixture('60-seconds'));
  await button(page, 'Write an entry').click();
  await field(page, 'Title').fill('Half a thought');
  await expectAccessible(page);
  await page.reload();
  await openTab(page, 'More');
  await button(page, /^Settings/).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(/device:\s+• 1 video\s+• 1 unsaved journal entry\s+To keep/);
  await button(page, 'Erase and sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();

  await page.unroute('**/media/video');
  server.advanceClock(60_000);
  await signIn(page, server, email);
  await openTab(page, 'Journal');
  await button(page, /Video has not arrived/).click();
  await saveVideo(page, fixture('60-seconds'));
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
});

test('a video that the server refused is not sent again', async ({ page, server }) => {
  await signIn(page, server);
  // A browser plays a Matroska file, and the server does not take one.
  const webm = readFileSync(fixture('60-seconds'));
  const [head, typeAt] = [webm.subarray(0, 5 + (webm[4] & 0x7f)), webm.indexOf('webm')];
  const buffer = Buffer.concat([
    head.subarray(0, 4),
    Buffer.from([head[4] + 4]),
    head.subarray(5, typeAt - 1),
    Buffer.from('\x88matroska', 'latin1'),
    webm.subarray(typeAt + 4),
  ]);
  await openTab(page, 'Journal');
  await button(page, 'Add a video').click();
  await saveVideo(page, { name: 'day.webm', mimeType: 'video/webm', buffer });
  await expect(page.getByText(/cannot take this type/)).toBeVisible();

  const sent = [];
  page.on('request', (request) => request.url().includes('/media/video') && sent.push(request.method()));
  await page.reload();
  await openTab(page, 'Journal');
  await expect(page.getByText(/cannot take this type/)).toBeVisible();
  await button(page, /^Video entry/).click();
  await expect(button(page, 'Choose a video')).toBeVisible();
  expect(sent).toEqual([]);
  await saveVideo(page, fixture('60-seconds'));
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
});
