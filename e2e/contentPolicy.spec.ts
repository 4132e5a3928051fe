import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import { LIBRARY } from '../server/src/records/feeds';
import { RecordStore, saving } from '../server/src/records/recordStore';
import { startStandIns } from '../server/test/support/wearables';
import { button, field, openTab } from './steps/controls';
import { findChromium } from './support/chromium';
import { clinicCommandLine } from './support/commandLine';
import { test as base, expect, signIn, VISIBLE_REQUESTS } from './support/fixtures';

const fileAt = (path) => fileURLToPath(new URL(path, import.meta.url));

const test = base.extend({
  standIns: async ({ browserName: _browserName }, provide) => {
    const standIns = await startStandIns();
    await provide(standIns);
    await standIns.stop();
  },
  environment: ({ standIns }, provide) => provide(standIns.environment),
  /** What the policy blocked in any window or frame. A test that leaves one in the list fails. */
  violations: [
    async ({ context }, provide) => {
      const violations = [];
      await context.exposeFunction('noteViolation', (text) => violations.push(text));
      await context.addInitScript(() =>
        window.addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
          window.noteViolation(`${effectiveDirective} ${blockedURI}`),
        ),
      );
      await provide(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

test.use({
  onDisk: true,
  permissions: ['camera', 'microphone'],
  launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
});

test('the policy stops inline scripts, eval and calls to another origin', async ({ page, standIns, violations }) => {
  const elsewhere = Object.values(standIns.environment).find((value) => value.startsWith('http'));
  await page.goto('/');
  await page.evaluate(async (url) => {
    document.body.append(Object.assign(document.createElement('script'), { text: 'window.hasRun = true' }));
    await fetch(url).catch(() => undefined);
    // eslint-disable-next-line no-implied-eval -- The policy must refuse it.
    window.setTimeout('window.hasRun = true');
  }, elsewhere);
  await expect
    .poll(() => violations)
    .toEqual(['script-src-elem inline', `connect-src ${elsewhere}`, 'script-src eval']);
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
  violations.length = 0;
});

test("a page that has not changed keeps its policy, which a 304's headers would replace", async ({ request }) => {
  const first = (await request.get('/')).headers();
  const again = await request.get('/', { headers: { 'if-none-match': first.etag } });
  expect([again.status(), again.headers()['content-security-policy']]).toEqual([304, first['content-security-policy']]);
});

test('every tab opens, and a report with its own font and picture is drawn after an offline start', async ({
  page,
  context,
  server,
}) => {
  const path = test.info().outputPath('report.pdf');
  const pdf = new PDFDocument().font(fileAt('../app/assets/fonts/Inter-Bold.ttf')).text('Spring');
  pdf.image(fileAt('../app/ios/PatientProtocol/Images.xcassets/AppIcon.appiconset/icon-1024.png'), { width: 80 }).end();
  await writeFile(path, pdf);
  const clinic = await clinicCommandLine(server);
  await clinic('add-patient', 'pat@example.com');
  await clinic('publish-report', 'pat@example.com', path, '--type', 'treatment', '--title', 'Spring report');
  const openReport = async () => {
    for (const tab of ['Progress', 'Journal', 'Learn', 'More']) await openTab(page, tab);
    await button(page, 'Reports').click();
    await page.getByRole('button', { name: /Spring report/ }).click();
    await expect(page.frameLocator('iframe').locator('canvas')).toHaveText('Spring');
  };

  await signIn(page, server, 'pat@example.com');
  await openReport();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  const reloaded = await page.reload();
  expect(reloaded.headers()['content-security-policy']).toContain("default-src 'none'");
  await openReport();
});

test('a photo and a video show before and after their upload', async ({ page, server }) => {
  const { records } = await server.signIn(await signIn(page, server));
  await button(page, 'Meal').click();
  await field(page, 'Description').fill('Salmon');
  await button(page, 'Take a photo').click();
  await button(page, 'Take it now').click();
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 1280);
  await button(page, 'Save').click();
  await expect.poll(() => records.all('attachments')).toHaveLength(1);

  await openTab(page, 'Journal');
  await button(page, 'Add a video').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a video').click();
  await (await chooser).setFiles(fileAt('fixtures/60-seconds.webm'));
  await expect(page.locator('video[src^="blob:"]')).not.toHaveJSProperty('videoWidth', 0);
  await field(page, 'Caption').fill('In the garden');
  await button(page, 'Save').click();
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /In the garden/ }).click();
  await expect(page.locator('video[src*="/media/signed/"]')).not.toHaveJSProperty('videoWidth', 0);
});

test.describe('media on another host', () => {
  test.use(VISIBLE_REQUESTS);

  test("a town hall plays from the clinic's own https address", async ({ page, context, server }) => {
    const mediaUrl = 'https://media.clinic.test/hall.webm';
    // Answered here, so nothing leaves the browser.
    await context.route(mediaUrl, (route) =>
      route.fulfill({ contentType: 'video/webm', body: readFileSync(fileAt('fixtures/60-seconds.webm')) }),
    );
    await new RecordStore(server.services, LIBRARY).writeAll('server', [
      saving('content', {
        id: 'hall',
        category: 'townhall',
        title: 'May hall',
        publishedAt: '2026-05-01T12:00:00Z',
        mediaUrl,
      }),
    ]);
    await signIn(page, server);
    await openTab(page, 'Learn');
    await page.getByRole('tab', { name: 'Town Halls' }).click();
    await page.getByRole('button', { name: 'May hall' }).click();
    await button(page, 'Play video').click();
    await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  });
});

test("a wearable's consent window answers the app and closes itself", async ({ page, context, server }) => {
  await signIn(page, server);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Devices/ }).click();
  await button(page, 'Connect Oura Ring').click();
  await expect(button(page, 'Disconnect Oura Ring')).toBeVisible();
  await expect.poll(() => context.pages()).toHaveLength(1);
});
