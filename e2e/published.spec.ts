import { writeFile } from 'node:fs/promises';
import PDFDocument from 'pdfkit';
import { LIBRARY } from '../server/src/records/feeds';
import { RecordStore, removing, saving } from '../server/src/records/recordStore';
import { addSampleData, SAMPLE_EMAIL } from '../server/src/sample';
import { button, expectAccessible, field, openTab } from './steps/controls';
import { clinicCommandLine } from './support/commandLine';
import { expect, signIn, test } from './support/fixtures';

test.use({ onDisk: true });

const pdfFile = async (text, pages = 1) => {
  const path = test.info().outputPath(`${text}.pdf`);
  const pdf = new PDFDocument().fontSize(60).text(text);
  for (let number = 2; number <= pages; number++) pdf.addPage().text(`Page ${number}`);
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
            .data.filter((value, at, all) => at % 4 === 0 && value < 100 && all[at + 3] > 0).length,
      );
  await current.click();
  await expect(page.getByRole('heading', { name: 'Spring report' })).toBeVisible();
  await expect(page.getByText(/^Current report, \w+ \d+, \d{4}$/)).toBeVisible();
  await expect.poll(darkPixels).toBeGreaterThan(1000);
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await current.click();
  await expect.poll(darkPixels).toBeGreaterThan(1000);
});

test('a report is kept as a file until the clinic removes it', async ({ page, server }) => {
  const { records } = await signInAsSample(page, server);
  const keptFiles = () =>
    page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('reports', { create: true });
      return (await Array.fromAsync(folder.keys())).length;
    });
  const past = (await records.all('reports')).find(({ isCurrent }) => !isCurrent);
  await openFromMore(page, 'Reports');
  await page.getByRole('button', { name: past.title }).click();
  await expect(page.getByText(/^Past report, /)).toBeVisible();
  await expect(button(page, 'Share')).toBeVisible();
  expect(await keptFiles()).toBe(1);
  await records.writeAll('server', [removing('reports', past.id)]);
  await page.reload();
  await expect.poll(keptFiles).toBe(0);
});

test('a report of 80 pages keeps only a few drawn, reaches its last, and can be enlarged', async ({ page, server }) => {
  const clinic = await clinicCommandLine(server);
  await clinic('add-patient', 'pat@example.com');
  await clinic(
    'publish-report',
    'pat@example.com',
    await pdfFile('Long', 80),
    '--type',
    'treatment',
    '--title',
    'Long',
  );
  await signIn(page, server, 'pat@example.com');
  await openFromMore(page, 'Reports');
  await page.getByRole('button', { name: /^Long/ }).click();
  const report = page.frameLocator('iframe');
  await expect(report.locator('section')).toHaveCount(80);
  const last = report.locator('section').last();
  await last.scrollIntoViewIfNeeded();
  await expect(last).toHaveText('Page 80');
  expect(await report.locator('canvas').count()).toBeLessThan(8);

  const { width } = await last.boundingBox();
  await button(report, 'Larger text').click();
  expect((await last.boundingBox()).width).toBeCloseTo(2 * width);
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
  await field(page, 'Search').fill('no such dish');
  await expect(page.getByText('Nothing here matches your search.')).toBeVisible();
  await field(page, 'Search').fill(recipe.title.toUpperCase());
  await button(page, /match(es)? in Recipes/).click();
  await page.getByRole('button', { name: recipe.title }).click();
  await expect(page.getByTestId('screen-Recipe').getByText('Fits the eating guideline')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
});

test('Learn drops what the clinic removed while the app was closed', async ({ page, server }) => {
  await signInAsSample(page, server);
  await openTab(page, 'Learn');
  await expect(page.getByRole('button', { name: 'The overnight fast' })).toBeVisible();
  await page.goto('about:blank');
  await new RecordStore(server.services, LIBRARY).writeAll('server', [removing('content', 'sample-overnight-fast')]);
  await page.goto('/');
  await openTab(page, 'Learn');
  await expect(page.getByRole('button', { name: 'Taking a finger-stick reading' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'The overnight fast' })).toBeHidden();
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

  await button(player, 'Forward 15 seconds').click();
  await expect.poll(seconds).toBe(paused + 15);
  await button(player, 'Stop listening').click();
  await openTab(page, 'Learn');
  await button(page, 'Play video').click();
  await expect
    .poll(() => video.evaluate((element) => element.played.length && element.played.start(0)))
    .toBeGreaterThanOrEqual(paused + 15);
});

const publish = (server, items) =>
  new RecordStore(server.services, LIBRARY).writeAll(
    'server',
    items.map((item) => saving('content', { publishedAt: '2026-01-06T02:00:00Z', ...item })),
  );

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('search stays in reach of a long list, and a resource has its local date and its links', async ({
    page,
    server,
  }) => {
    await publish(server, [
      ...Array.from({ length: 40 }, (_, at) => ({ id: `g${at}`, category: 'guide', title: `Tomato ${at}` })),
      { id: 'later', category: 'resource', title: 'Tomato season', publishedAt: '2099-01-01T12:00:00Z' },
      {
        id: 'r',
        category: 'resource',
        title: 'Tomato helpline',
        summary: 'Call 212-555-0100 or see example.org/help.',
      },
    ]);
    await signIn(page, server);
    await openTab(page, 'Learn');
    await button(page, /^Tomato 0/).hover();
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /^Tomato 0/)).not.toBeInViewport();
    await expect(page.getByRole('tab', { name: 'Recipes' })).toBeInViewport();
    await field(page, 'Search').fill('tomatoes');
    await button(page, '1 match in Resources').click();
    await button(page, /^Tomato helpline/).click();
    await expect(page.getByText('Published January 5, 2026')).toBeVisible();
    await expect(button(page, 'Call 212-555-0100')).toBeVisible();
    await page.evaluate(() => (window.open = (url) => (window.opened = url)));
    await button(page, 'Open example.org/help').click();
    expect(await page.evaluate(() => window.opened)).toBe('https://example.org/help');
  });
});

test('a sound-only town hall plays, keeps its place, and stops once it is removed', async ({ page, server }) => {
  const { records } = await signInAsSample(page, server);
  const sample = (await records.all('content')).find(({ category }) => category === 'townhall');
  await publish(server, [{ id: 'sound', category: 'townhall', title: 'Sound alone', audioUrl: sample.mediaUrl }]);
  const open = async () => {
    await page.reload();
    await openTab(page, 'Learn');
    await page.getByRole('tab', { name: 'Town Halls' }).click();
    await button(page, /^Sound alone/).click();
  };
  const player = page.getByRole('region', { name: 'Audio player' });
  await open();
  await button(page, 'Play audio').click();
  await button(player, 'Pause').click();
  await expect(player.getByText(/^of \d+:\d\d$/)).toBeVisible();
  await button(player, 'Forward 15 seconds').click();
  await openTab(page, 'More');
  await button(player, /^Sound alone/).click();
  await expect(page.getByRole('heading', { name: 'Sound alone' })).toBeVisible();

  await open();
  await expect(page.getByText(/goes on from 0:[12]\d/)).toBeVisible();
  await button(page, 'Play audio').click();
  await button(player, 'Pause').click();
  await expect(player.getByText(/^0:[1-3]\d$/)).toBeVisible();
  await new RecordStore(server.services, LIBRARY).writeAll('server', [removing('content', 'sound')]);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(player).toBeHidden();
});
