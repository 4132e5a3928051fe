import { writeFile } from 'node:fs/promises';
import PDFDocument from 'pdfkit';
import { addSampleData, SAMPLE_EMAIL } from '../server/src/sample';
import { button, expectAccessible, field, openTab } from './steps/controls';
import { clinicCommandLine } from './support/commandLine';
import { expect, signIn, test } from './support/fixtures';

test.use({ onDisk: true });

const pdfFile = async (text) => {
  const path = test.info().outputPath(`${text}.pdf`);
  const pdf = new PDFDocument().fontSize(60).text(text);
  pdf.end();
  await writeFile(path, pdf);
  return path;
};

const openFromMore = async (page, name) => {
  await openTab(page, 'More');
  await button(page, name).click();
};

const signInAsSample = async (page, server) => {
  await addSampleData(server.services, 'America/New_York');
  await signIn(page, server, SAMPLE_EMAIL);
  return server.signIn(SAMPLE_EMAIL);
};

test('a new patient is told that there is no report and no forum', async ({ page, server }) => {
  await signIn(page, server);
  await openFromMore(page, 'Reports');
  await expect(page.getByText('Your practitioner has not published a report yet.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Forums').click();
  await expect(page.getByText('Your clinic has not set up a forum.')).toBeVisible();
});

test('acceptance check 9: the current report is on top, and its page is drawn, offline too', async ({
  page,
  server,
}) => {
  const clinic = await clinicCommandLine(server);
  const email = 'pat@example.com';
  await clinic('add-patient', email);
  await clinic('publish-report', email, await pdfFile('Now'), '--type', 'treatment', '--title', 'Spring report');
  await clinic(
    'publish-report',
    email,
    await pdfFile('Then'),
    '--type',
    'prevention',
    '--title',
    'Old report',
    '--past',
  );
  await signIn(page, server, email);
  await openFromMore(page, 'Reports');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Current report', 'Past reports']);
  await expect(page.getByRole('group', { name: 'Past reports' }).getByRole('button')).toContainText('Old report');
  const current = page.getByRole('group', { name: 'Current report' }).getByRole('button');
  await expect(current).toContainText('Spring report');

  const darkPixels = () =>
    page
      .frameLocator('iframe')
      .locator('canvas')
      .first()
      .evaluate(
        (canvas) =>
          canvas
            .getContext('2d')
            .getImageData(0, 0, canvas.width, canvas.height)
            .data.filter((value) => value < 100).length,
      );
  await current.click();
  expect(await darkPixels()).toBeGreaterThan(1000);
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await current.click();
  expect(await darkPixels()).toBeGreaterThan(1000);
});

test('scores, the care team and recipes show what the clinic published', async ({ page, server }) => {
  const { records } = await signInAsSample(page, server);
  await openFromMore(page, 'Assessments');
  await expect(page.getByText(/^Latest score/)).toHaveCount(3);
  await button(page, 'Back').click();
  await button(page, 'Care Team').click();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Sample Practitioner');
  await expectAccessible(page);

  const recipe = (await records.all('content')).find(
    ({ category, tags }) => category === 'recipe' && tags.includes('keto-friendly'),
  );
  await openTab(page, 'Learn');
  await page.getByRole('tab', { name: 'Recipes' }).click();
  await field(page, 'Search').fill('no such dish');
  await expect(page.getByText('Nothing here matches your search.')).toBeVisible();
  await field(page, 'Search').fill(recipe.title.toUpperCase());
  await page.getByRole('button', { name: recipe.title }).click();
  await expect(page.getByText('Fits the eating guideline', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
});

test('acceptance check 10: audio takes over from the video, seeks, and obeys the media session', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    window.mediaActions = {};
    const setHandler = navigator.mediaSession.setActionHandler.bind(navigator.mediaSession);
    navigator.mediaSession.setActionHandler = (action, handler) =>
      setHandler(action, (window.mediaActions[action] = handler));
  });
  const { records } = await signInAsSample(page, server);
  const { title } = (await records.all('content')).find(({ category }) => category === 'townhall');
  await openTab(page, 'Learn');
  await page.getByRole('tab', { name: 'Town Halls' }).click();
  await page.getByRole('button', { name: title }).click();
  await button(page, 'Play video').click();
  const video = page.locator('video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
  await video.evaluate((element) => (element.currentTime = 20));
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(20.5);

  await page.getByRole('switch', { name: 'Audio only' }).click();
  await expect(video).toHaveCount(0);
  await openTab(page, 'More');
  const player = page.getByRole('region', { name: 'Audio player' });
  const seconds = async () =>
    (await player.getByText(/^\d+:\d\d$/).innerText()).split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  const start = await seconds();
  expect(start).toBeGreaterThanOrEqual(20);
  await expect.poll(seconds).toBeGreaterThan(start);
  await page.evaluate(() => window.mediaActions.pause());
  await expect(button(player, 'Play')).toBeVisible();
  const paused = await seconds();
  await page.evaluate(() => window.mediaActions.seekforward());
  await expect.poll(seconds).toBe(paused + 15);
  await button(player, 'Back 15 seconds').click();
  await expect.poll(seconds).toBe(paused);
});
