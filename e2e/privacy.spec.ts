import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { saving } from '../server/src/records/recordStore';
import { button, expectAccessible, field, openSettings, openTab } from './steps/controls';
import { addTask, listedReading, skip } from './steps/day';
import { test as base, expect, signIn, VISIBLE_REQUESTS } from './support/fixtures';

const MARK = 'zqmark';

const test = base.extend({
  hasDsn: [true, { option: true }],
  /** A stand-in for Sentry that keeps each request whole. */
  sentry: async ({ hasDsn }, provide) => {
    const received = [];
    const standIn = createServer(async (request, reply) => {
      received.push({ url: request.url, headers: request.headers, body: await text(request) });
      reply.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    }).listen(0, '127.0.0.1');
    await once(standIn, 'listening');
    await provide({ received, dsn: hasDsn ? `http://key@127.0.0.1:${standIn.address().port}/7` : '' });
    standIn.close().closeAllConnections();
  },
  environment: ({ sentry }, provide) => provide({ SENTRY_DSN: sentry.dsn }),
});

const signInMarked = async (page, server) => {
  const email = `${MARK}@example.com`;
  await page.goto(server.url);
  await page.getByRole('textbox', { name: /e-mail/i }).fill(email);
  await page.keyboard.press('Enter');
  const code = page.getByRole('textbox', { name: /code/i });
  await code.fill(MARK);
  await page.keyboard.press('Enter');
  await code.fill(server.codeFor(email));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  return server.signIn(email);
};

const markEveryField = async (page) => {
  const save = () => button(page, 'Save').click();
  await button(page, 'Add task').click();
  await field(page, 'Title').fill(`${MARK} oil`);
  await page.getByRole('radio', { name: 'Supplement' }).click();
  await field(page, 'Dose').fill(MARK);
  await save();
  await skip(page, `${MARK} oil`, MARK);

  await button(page, 'Meal').click();
  await field(page, 'Description').fill(MARK);
  await save();
  await button(page, 'Glucose').click();
  await field(page, 'Blood glucose').fill(MARK);
  await field(page, 'Note (optional)').fill(MARK);
  await button(page, 'Add ketones too').click();
  await field(page, 'Blood ketones').fill(MARK);
  await save();
  await button(page, 'Leave out ketones').click();
  await field(page, 'Blood glucose').fill('93');
  await save();
  await expect(listedReading(page, '93 mg/dL')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Journal');
  await button(page, 'Write an entry').click();
  await field(page, 'Title').fill(MARK);
  await field(page, 'How was your day?').fill(MARK);
  await save();
  await button(page, 'Add a video').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a video').click();
  await (await chooser).setFiles(fileURLToPath(new URL('fixtures/60-seconds.webm', import.meta.url)));
  await expect(button(page, 'Use a different video')).toBeVisible();
  await field(page, 'Caption').fill(MARK);
  await save();
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();

  await openTab(page, 'Learn');
  await page.getByLabel('Search', { exact: true }).fill(MARK);
  await openSettings(page);
  await page.getByRole('button', { name: /Time zone/ }).click();
  await page.getByLabel('Search', { exact: true }).last().fill(MARK);
  await page.reload();
};

/** Care Team sorts its members by name, so it crashes once the page's own string comparison throws. */
const crashCareTeam = async (page, { records }) => {
  const member = (id) => saving('care-team', { id, name: `${MARK} ${id}`, role: 'Sample' });
  await records.writeAll('clinic', [member('a'), member('b')]);
  await page.reload();
  await page.evaluate((mark) => {
    const { get } = Object.getOwnPropertyDescriptor(Intl.Collator.prototype, 'compare');
    Object.defineProperty(Intl.Collator.prototype, 'compare', {
      get() {
        return (a, b) => {
          if (a.startsWith(mark)) throw new RangeError(`Cannot sort ${a}\n    at ${mark} (${mark}.js:1:1)`);
          return get.call(this)(a, b);
        };
      },
    });
  }, MARK);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /Care team/i }).click();
  await expect(page.getByText('This could not be opened')).toBeVisible();
};

test('marked text reaches no crash report, console line or server log', async ({ page, server, sentry }) => {
  test.slow();
  const printed = [];
  page.on('console', (message) => printed.push(message.text())).on('pageerror', (error) => printed.push(error.stack));
  const patient = await signInMarked(page, server);
  await markEveryField(page);
  await crashCareTeam(page, patient);
  await expectAccessible(page);
  await page.evaluate((mark) => {
    history.replaceState(null, '', `?${mark}`);
    setTimeout(() => {
      throw new TypeError(mark);
    });
    void Promise.reject({ [mark]: mark });
  }, MARK);

  await expect.poll(() => sentry.received.length).toBeGreaterThanOrEqual(3);
  const events = sentry.received.map(({ body }) => JSON.parse(body.split('\n').at(-1)));
  const crash = events.find(({ tags }) => tags.screen === 'CareTeam');
  expect(Object.keys(crash).sort().join(' ')).toBe('event_id exception level platform release sdk tags timestamp');
  expect(crash.exception.values[0].type).toBe('RangeError');
  expect(crash.exception.values[0].stacktrace.frames.at(-1).filename).toMatch(/^app:\/\/\/assets\//);
  expect(printed.join()).toContain('RangeError');
  expect(server.logLines.join()).toContain('/media/video');
  expect(await patient.records.all('meals')).toMatchObject([{ description: MARK }]);
  const secrets = new RegExp(`${MARK}|${patient.user.id}`, 'i');
  expect(
    [...sentry.received.map((each) => JSON.stringify(each)), ...printed, ...server.logLines].filter((line) =>
      secrets.test(line),
    ),
  ).toEqual([]);
});

test.describe('without a DSN', () => {
  test.use({ hasDsn: false, ...VISIBLE_REQUESTS });

  test('a crashed screen has a way back and keeps the queue, and Sentry is never loaded', async ({ page, server }) => {
    const requested = [];
    page.on('request', (request) => requested.push(request.url()));
    const patient = await server.signIn(await signIn(page, server));
    await page.route('**/sync', (route) =>
      route.request().postData().includes('Walk') ? route.abort() : route.continue(),
    );
    await crashCareTeam(page, patient);
    await openTab(page, 'Today');
    await addTask(page, 'Walk');
    await openTab(page, 'More');
    await button(page, 'Try again').click();
    await button(page, 'Back').click();
    await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
    expect(await patient.records.all('tasks')).toEqual([]);

    await page.unroute('**/sync');
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect.poll(() => patient.records.all('tasks'), { timeout: 40_000 }).toMatchObject([{ title: 'Walk' }]);
    expect(requested.filter((url) => url.includes('crashSender'))).toEqual([]);
  });
});
