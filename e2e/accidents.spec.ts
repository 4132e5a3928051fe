import { saving } from '../server/src/records/recordStore';
import { completion, journalEntry, meal, reading, taskVersion } from '../server/test/support/records';
import { button, field, offlineBadge, openSettings, openTab } from './steps/controls';
import { editTask, skip, task } from './steps/day';
import { expect, signIn, test, VISIBLE_REQUESTS } from './support/fixtures';
import { doubleTap } from './support/hands';

const TODAY = '2027-01-06';
const NOW = `${TODAY}T12:00:00-05:00`;
const TASKS = Array.from({ length: 12 }, (_, index) => taskVersion(`t${index + 10}`, '2027-01-04'));

const start = async (page, server, { writes = [], zone = undefined, deviceTime = NOW } = {}) => {
  server.setClock(NOW);
  await page.clock.install({ time: new Date(deviceTime) });
  const patient = await server.signIn(undefined, zone);
  await patient.records.writeAll('patient', [...TASKS.map((each) => saving('tasks', each)), ...writes]);
  await signIn(page, server, patient.email);
  return patient;
};
const pull = async (page) => {
  await page.context().setOffline(true);
  await offlineBadge(page).waitFor();
  await page.context().setOffline(false);
};
const dialog = (page) => page.getByRole('dialog');
const ticked = (page) => page.getByRole('checkbox', { checked: true });

test.describe('a shaking hand', () => {
  test('keeps urgent advice on the screen, with its button clear of Save', async ({ page, server }) => {
    await start(page, server);
    await doubleTap(button(page, 'Glucose'));
    await field(page, 'Blood glucose').fill('46');
    const save = await button(page, 'Save').boundingBox();
    await doubleTap(button(page, 'Save'), { gap: 350 });
    await expect(dialog(page)).toContainText('Get medical help now');
    const understood = await button(page, 'I understand').boundingBox();
    expect(understood.y + understood.height).toBeLessThanOrEqual(save.y);
  });

  test('ticks a task once, and ticks nothing under a sheet or a form that closes', async ({ page, server }) => {
    await start(page, server);
    await doubleTap(task(page, 'Task t10'), { gap: 120 });
    await button(page, 'Options for Task t11').click();
    await doubleTap(button(page, 'Skip this time'));
    await editTask(page, 'Task t12');
    await doubleTap(button(page, 'Pause task'));
    await editTask(page, 'Task t13');
    await doubleTap(button(page, 'Delete task'));
    await doubleTap(button(dialog(page), 'Delete'));
    await expect(task(page, 'Task t13')).toBeHidden();
    await expect(task(page, 'Task t11')).toContainText('Skipped');
    await expect(ticked(page)).toHaveText([/Task t10/]);
  });

  test('deletes no meal and no account, and an arrow still repeats', async ({ page, server }) => {
    const patient = await start(page, server, {
      writes: [saving('meals', meal({ eatenAt: `${TODAY}T08:00:00-05:00` }))],
    });
    await page.getByRole('button', { name: /Soup/ }).click();
    await doubleTap(button(page, 'Delete meal'), { height: 0.8 });
    await button(dialog(page), 'Cancel').click();
    await button(page, 'Back').click();
    await doubleTap(button(page, 'Previous week'));
    await expect(page.getByText('You are looking at Wednesday, December 23, 2026.')).toBeVisible();
    await openSettings(page);
    await doubleTap(button(page, 'Delete account'), { height: 0.8 });
    await expect(dialog(page)).toContainText('Delete your account for good?');
    expect(await patient.records.all('meals')).toHaveLength(1);
  });

  test('can bring back a skip that it ticked', async ({ page, server }) => {
    await start(page, server);
    await skip(page, 'Task t10', 'Nausea');
    await task(page, 'Task t10').click();
    await button(page, 'Undo').click();
    await expect(task(page, 'Task t10')).toContainText('Skipped: Nausea');
  });
});

test.describe('a change from elsewhere', () => {
  const entry = journalEntry({ createdAt: `${TODAY}T08:00:00-05:00` });
  const openEntry = async (page) => {
    await openTab(page, 'Journal');
    await page.getByRole('button', { name: /A day/ }).click();
  };

  test('is not undone by an open form or by an old draft', async ({ page, server }) => {
    const { records } = await start(page, server, { writes: [saving('journal-entries', entry)] });
    await openEntry(page);
    await page.getByRole('radio', { name: '4 Good' }).click();
    await records.writeAll('patient', [saving('journal-entries', { ...entry, body: 'A new paragraph.' })]);
    page.on('dialog', (leaving) => leaving.accept());
    await page.reload();
    await openEntry(page);
    await expect(page.getByRole('radio', { name: '4 Good' })).toBeChecked();
    await records.writeAll('patient', [saving('journal-entries', { ...entry, body: 'And another.' })]);
    await button(page, 'Save').click();
    await expect.poll(() => records.all('journal-entries')).toMatchObject([{ body: 'And another.', mood: 4 }]);
  });

  test('that deletes an open entry leaves what was typed as a marked copy', async ({ page, server }) => {
    const patient = await start(page, server, { writes: [saving('journal-entries', entry)] });
    await openEntry(page);
    await field(page, 'How was your day?').fill('Typed here');
    await patient.call('DELETE', `/journal-entries/${entry.id}`);
    await pull(page);
    await button(page, 'Save').click();
    await expect(page.getByText(/Kept copy/)).toBeVisible();
    await expect
      .poll(() => patient.records.all('journal-entries'))
      .toMatchObject([{ body: 'Typed here', isCopy: true }]);
  });

  test('that stands in place of one made here is told, with what it is now', async ({ page, server, context }) => {
    const { records } = await start(page, server);
    await task(page, 'Task t10').waitFor();
    await context.setOffline(true);
    await editTask(page, 'Task t10');
    await button(page, 'Add reminder').click();
    await button(page, 'Save').click();
    await records.writeAll('patient', [saving('tasks', taskVersion('t10', '2027-01-05', { active: false }))]);
    await context.setOffline(false);
    await expect(page.getByText('The task is now: Paused')).toBeVisible();
    await button(page, 'Got it').click();
    await expect(page.getByText(/another device/)).toBeHidden();
  });

  test('that deletes the account closes an open question, and says why', async ({ page, server }) => {
    const patient = await start(page, server);
    await editTask(page, 'Task t10');
    await button(page, 'Delete task').click();
    await patient.call('DELETE', '/me');
    await pull(page);
    await expect(page.getByText(/This account was deleted/)).toBeVisible();
    await expect(dialog(page)).toBeHidden();
  });
});

test.describe('clocks and zones', () => {
  test("a device that is a day ahead says so, and files a reading under the server's day", async ({ page, server }) => {
    const { records } = await start(page, server, { deviceTime: '2027-01-07T15:00:00-05:00' });
    await expect(page.getByText(/date or time is wrong/)).toBeVisible();
    await expect(page.getByRole('group', { name: 'Wednesday, January 6' })).toBeVisible();
    await button(page, 'Glucose').click();
    await field(page, 'Blood glucose').fill('90');
    await button(page, 'Save').click();
    await expect
      .poll(() => records.all('readings'))
      .toMatchObject([{ measuredAt: expect.stringMatching(`${TODAY}T12:0`) }]);
  });

  test.describe(() => {
    test.use({ timezoneId: 'America/Los_Angeles' });

    test('after a flight west, the next day still counts and keeps its offset', async ({ page, server }) => {
      const inTokyo = '2027-01-07T01:30:00+09:00';
      const writes = [
        saving('meals', meal({ eatenAt: inTokyo })),
        saving('readings', reading({ measuredAt: inTokyo })),
      ];
      const { records } = await start(page, server, { writes, zone: 'America/Los_Angeles' });
      await expect(page.getByRole('group', { name: 'Fasting window' })).toContainText(/3\d min since/);
      await page.getByRole('radio', { name: /January 7/ }).click();
      await page.getByRole('button', { name: /Soup/ }).click();
      await page.getByLabel('Time', { exact: true }).fill('01:35');
      await button(page, 'Save').click();
      await expect.poll(() => records.all('meals')).toMatchObject([{ eatenAt: '2027-01-07T01:35:00+09:00' }]);
      await openTab(page, 'Progress');
      await button(page, 'All readings').click();
      await openTab(page, 'Glucose');
      await expect(page.getByRole('button', { name: /90 mg\/dL/ }).last()).toBeVisible();
    });

    test('a declined zone is offered again on a later trip, and one chosen in Settings is not questioned', async ({
      page,
      server,
    }) => {
      const patient = await start(page, server);
      const offer = page.getByText('Are you in a new time zone?');
      const moveAccountTo = async (timezone) => {
        await patient.call('PUT', '/me', { timezone });
        await pull(page);
      };
      await expect(page.getByText(/helper’s phone, keep New York time/)).toBeVisible();
      await button(page, 'Keep New York time').click();
      await expect(offer).toBeHidden();
      await openSettings(page);
      await moveAccountTo('America/Los_Angeles');
      await page.getByRole('button', { name: /Los Angeles/ }).waitFor();
      await moveAccountTo('America/Denver');
      await page.getByRole('button', { name: /Denver/ }).waitFor();
      await openTab(page, 'Today');
      await expect(offer).toBeVisible();

      await openTab(page, 'More');
      await page.getByRole('button', { name: /Denver/ }).click();
      await field(page, 'Search').fill('London');
      await page.getByRole('button', { name: /^London Westminster/ }).click();
      await openTab(page, 'Today');
      await expect(task(page, 'Task t10')).toBeVisible();
      await expect(offer).toBeHidden();
    });
  });

  test.describe(() => {
    test.use({ timezoneId: 'Asia/Calcutta' });

    test('another name for the same zone prompts no offer', async ({ page, server }) => {
      await start(page, server, { zone: 'Asia/Kolkata' });
      await expect(task(page, 'Task t10')).toBeVisible();
      await expect(page.getByText('Are you in a new time zone?')).toBeHidden();
    });
  });
});

test.describe('believing too much', () => {
  test.use(VISIBLE_REQUESTS);

  test('a download that was cut shows no figure and makes no file', async ({ page, server }) => {
    await page.route('**/sync', (route) => {
      const request = route.request().postDataJSON();
      return request.cursor ? route.abort() : route.continue({ postData: { ...request, limit: 14 } });
    });
    await start(page, server, { writes: TASKS.map(({ taskId }) => saving('completions', completion(taskId, TODAY))) });
    await expect(page.getByText(/so some may be missing here/)).toBeVisible();
    await expect(page.getByText(/\d of 12/)).toHaveCount(0);
    await openTab(page, 'Progress');
    await expect(page.getByText(/This opens once they have/)).toBeVisible();
    await page.unroute('**/sync');
    await expect(page.getByRole('group', { name: 'Today', exact: true })).toContainText('12 of 12', {
      timeout: 45_000,
    });
  });

  test('a code can be typed after a restart, pasted with its line, and not sent twice in 30 s', async ({
    page,
    server,
  }) => {
    await page.goto('/');
    await field(page, 'E-mail').fill('pat@example.com');
    await button(page, 'Send code').click();
    await button(page, 'Use another address').click();
    await button(page, 'Send code').click();
    await field(page, 'Code').waitFor();
    await page.reload();
    await expect(page.getByRole('button', { name: /^Resend code in/ })).toBeDisabled();
    expect(server.mails).toHaveLength(1);
    await field(page, 'Code').fill(server.mails[0].text.replaceAll('\n', ' '));
    await button(page, 'Sign in').click();
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  });

  test('a date out of bounds is named and not saved, and a bedtime is saved on leaving it', async ({
    page,
    server,
  }) => {
    const { records } = await start(page, server);
    await button(page, 'Add task').click();
    await field(page, 'Title').fill('Swim');
    await page.getByLabel('First day').fill('2027-01-02');
    await expect(page.getByText('Choose Jan 6, 2027 or later')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
    await page.getByLabel('First day').fill('2027-01-09');
    await button(page, 'Save').click();
    await expect(page.getByText(/starts on Saturday, January 9/)).toBeVisible();

    await openSettings(page);
    await page.getByLabel('Bedtime').focus();
    await page.keyboard.type('1045P', { delay: 120 });
    await openTab(page, 'Today');
    await expect.poll(async () => (await records.profile()).bedtime).toBe('22:45');
  });

  test('a bedtime that is typed slowly is kept, though the page is closed with the field in use', async ({
    page,
    server,
  }) => {
    const { records } = await start(page, server);
    await openSettings(page);
    await page.getByLabel('Bedtime').focus();
    await page.keyboard.type('093');
    await expect.poll(async () => (await records.profile()).bedtime).toBe('21:03');
    await page.keyboard.type('5');
    await expect.poll(async () => (await records.profile()).bedtime).toBe('21:35');
    await page.reload();
    await openSettings(page);
    await expect(page.getByLabel('Bedtime')).toHaveValue('21:35');
  });
});
