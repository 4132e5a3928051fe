import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base } from '@playwright/test';
import { DEFAULT_TARGETS } from '@protocol/core/records';
import { createStaffKey, revokeStaffKey } from '../server/src/clinic/staffKeys';
import { addSampleData, SAMPLE_EMAIL } from '../server/src/sample';
import { startTestServer } from '../server/test/support/testServer';
import { expect, webRoot } from './support/fixtures';

/** The page, opened with a key. A test fails on any script error or breach of the content policy. */
const test = base.extend({
  office: async ({ page }, provide) => {
    const server = await startTestServer({ webRoot });
    const key = await createStaffKey(server.services, 'Front desk');
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (line) => /Content Security|Trusted/i.test(line.text()) && faults.push(line.text()));
    page.on('request', (request) => request.url().includes(key) && faults.push('The key is in an address'));
    const unlock = async (typed = key) => {
      await page.getByLabel('Staff key').fill(typed);
      await page.keyboard.press('Enter');
    };
    const staff = (method, path, body) => server.call(method, `/clinic${path}`, body, key);
    const openPatient = async (email = 'pat@example.com', section = 'plan') => {
      const { id } = (await staff('POST', '/patients', { email, timezone: 'America/New_York' })).body;
      await page.goto(`${server.url}/office/#/patients/${id}/${section}`);
      await expect(page.getByText(email).first()).toBeVisible();
      return `/patients/${id}`;
    };
    await page.goto(`${server.url}/office`);
    await unlock();
    await expect(page.getByRole('heading', { name: 'Patients' })).toBeVisible();
    await provide({ server, key, staff, unlock, openPatient });
    await server.stop();
    expect(faults).toEqual([]);
  },
});
test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

const dialogOf = (page) => page.getByRole('dialog');
const press = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' }).click();
const fill = async (scope, fields) => {
  for (const [label, text] of Object.entries(fields)) await scope.getByLabel(label, { exact: true }).fill(text);
};
const attach = (page, label, name, content) =>
  dialogOf(page)
    .getByLabel(label, { exact: true })
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
const finish = async (page, name) => {
  await press(dialogOf(page), name);
  await expect(dialogOf(page)).toHaveCount(0);
};
const row = (page, text) => page.getByRole('row').filter({ hasText: text });
const PDF = '%PDF-1.4\n%%EOF\n';

test('the key stays in memory, and the page shares no file with the app', async ({ page, office }) => {
  expect(await page.evaluate(() => [localStorage.length, sessionStorage.length, document.cookie])).toEqual([0, 0, '']);
  const policy = (await page.reload()).headers()['content-security-policy'];
  expect(policy).toContain("default-src 'none'; script-src 'self'; style-src 'self';");
  await office.unlock('staff_wrong');
  await expect(page.getByRole('alert')).toHaveText('This staff key is unknown or revoked');
  await office.unlock();
  await expect(page.getByText('There are no patients yet')).toBeVisible();
  await revokeStaffKey(office.server.services, 'Front desk');
  await page.getByRole('link', { name: 'Library' }).click();
  await expect(page.getByLabel('Staff key')).toBeVisible();
  expect(readFileSync(join(webRoot, 'service-worker.js'), 'utf8').split('\n')[0]).not.toContain('office');
});

test('patients are added, invited, found, corrected and removed', async ({ page, office: { server } }) => {
  await press(page, 'Add patient');
  await fill(dialogOf(page), { 'E-mail address': 'pta@example.com', Name: 'Sample Pat', 'Time zone': 'Eastern' });
  await press(dialogOf(page), 'Save');
  await expect(page.getByLabel('Time zone')).toHaveAccessibleDescription(/Use a time zone name/);
  await fill(dialogOf(page), { 'Time zone': '' });
  await finish(page, 'Save');

  await press(page, 'Add from a spreadsheet');
  await attach(page, 'Spreadsheet', 'list.csv', 'Name,Email\nSample Zoë,zoe@example.com\nSample Lee,lee@example.com');
  await page.getByLabel('Mail each new patient').check();
  await press(page, 'Review');
  await finish(page, 'Save 2 changes');
  await expect(page.getByRole('status')).toContainText('Sent 2 invitations');
  expect(server.mails.map(({ to }) => to)).toEqual(['zoe@example.com', 'lee@example.com']);

  await page.getByRole('link', { name: 'Sample Pat' }).click();
  await press(page, 'Correct details');
  await fill(dialogOf(page), { 'E-mail address': 'pat@example.com' });
  await finish(page, 'Save');
  await server.signIn('pat@example.com');
  await page.getByRole('link', { name: 'Patients' }).click();
  await expect(row(page, 'Sample Pat')).toContainText('pat@example.comSigned in');
  await page.getByRole('searchbox').fill('zoe sam');
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.getByRole('link', { name: 'Sample Zoë' }).click();
  await press(page, 'Remove: zoe@example.com');
  await finish(page, 'Remove');
  await expect(page.getByText('2 patients')).toBeVisible();
});

test('a plan change is shown before it is saved, and one made meanwhile is noticed', async ({ page, office }) => {
  const path = await office.openPatient();
  const tasks = async () => (await office.staff('GET', `${path}/tasks`)).body.items;
  await press(page, 'Add task');
  await fill(dialogOf(page), {
    Title: 'Magnesium',
    Amount: '200 mg',
    'Reminder times': '8 am',
    Days: 'every other day',
  });
  await press(page, 'Add another dose in the day');
  await fill(page.getByRole('group', { name: 'Dose 2' }), { Amount: '100 mg' });
  await page.getByRole('button', { name: 'Review' }).dblclick();
  await expect(row(dialogOf(page), '100 mg, evening, every other day')).toBeVisible();
  expect(await tasks()).toEqual([]);
  await finish(page, 'Save 2 changes');
  await expect(row(page, 'Magnesium')).toContainText(/Morning · 200 mg · reminder 08:00\sEvening · 100 mg/);

  await press(page, 'Change: Magnesium');
  await fill(page.getByRole('group', { name: 'Dose 2' }), { Amount: '50 mg' });
  await fill(dialogOf(page), { 'Change from': '2099-02-01' });
  await press(page, 'Review');
  await expect(dialogOf(page).getByRole('cell')).toHaveText([/from 2099-02-01/, /^100 mg/, /^50 mg/]);
  await office.staff('POST', `${path}/plan`, {
    action: 'change',
    title: 'Magnesium',
    fields: { instructions: 'With food' },
  });
  await press(page, 'Save 1 change');
  await expect(page.getByRole('alert')).toContainText('Someone else changed this plan');
  await expect(page.locator('td > small').first()).toHaveText('With food');
  await press(page, 'Review');
  await expect(dialogOf(page).getByRole('cell').last()).toHaveText('50 mg, evening, every other day, "With food"');
  await finish(page, 'Save 1 change');
  await expect(row(page, 'Magnesium')).toContainText('Feb 1, 2099 (evening): 50 mg');

  await press(page, 'Stop: Magnesium');
  await press(page, 'Review');
  await finish(page, /^Save/);
  await expect(page.getByText('Stopped and finished (1)')).toBeVisible();
  expect((await tasks()).filter(({ from }) => from === '2099-02-01')).toEqual([]);
});

test('a change from a later day starts from the step of that day', async ({ page, office }) => {
  const { body } = await office.staff('POST', '/patients', { email: 'pat@example.com', timezone: 'America/New_York' });
  const csv = 'Title,Dose,From\nZinc,30 mg,\nZinc,15 mg,2099-02-01';
  await office.staff('POST', `/patients/${body.id}/plan`, { action: 'load', csv });
  await office.openPatient();
  await press(page, 'Change: Zinc');
  await fill(dialogOf(page), { 'Change from': '2099-03-01' });
  await expect(page.getByLabel('Amount')).toHaveValue('15 mg');
  await fill(dialogOf(page), { Amount: '30 mg' });
  await press(page, 'Review');
  await finish(page, 'Save 1 change');
  await expect(row(page, 'Zinc')).toContainText(/Feb 1, 2099: 15 mg\sMar 1, 2099: 30 mg/);
});

test("a form keeps another desk's change, and refuses to overwrite or undo one", async ({ page, office }) => {
  const path = await office.openPatient('pat@example.com', 'targets');
  const ketone = { min: 0.5, max: 2 };
  await press(page, 'Change targets');
  await office.staff('PUT', `${path}/targets/current`, { ...DEFAULT_TARGETS, ketone, higherRisk: true });
  await fill(page.getByRole('group', { name: 'Fasting glucose' }), { Highest: '95' });
  await finish(page, 'Save');
  expect((await office.staff('GET', `${path}/targets`)).body.items).toMatchObject([
    { ketone, higherRisk: true, fastingGlucose: { min: 70, max: 95 } },
  ]);

  const member = `${path}/care-team/desk`;
  await office.staff('PUT', member, { name: 'Front desk', role: 'Reception' });
  await page.getByRole('link', { name: 'Care team' }).click();
  await press(page, 'Edit: Front desk');
  await office.staff('PUT', member, { name: 'Front desk', role: 'Billing' });
  await fill(dialogOf(page), { Role: 'Scheduling' });
  await press(dialogOf(page), 'Save');
  await expect(dialogOf(page).getByRole('alert')).toContainText('Someone else changed the same field');
  expect((await office.staff('GET', member)).body.role).toBe('Billing');
  await office.staff('DELETE', member);
  await press(dialogOf(page), 'Save');
  await expect(page.getByRole('status')).toContainText('Someone else removed this');
  expect((await office.staff('GET', member)).status).toBe(404);
});

test('a file asks whether a dose moves, and a plan is copied', async ({ page, office }) => {
  const path = await office.openPatient();
  const load = async (csv) => {
    await press(page, 'Load a file');
    await attach(page, 'Spreadsheet', 'plan.csv', csv);
    await press(page, 'Review');
  };
  await load('Title,Dose,Slot\nMagnesium,200 mg,morning');
  await finish(page, 'Save 1 change');
  await expect(row(page, 'Magnesium')).toBeVisible();
  await load('Title,Dose,Slot\nMagnesium,100 mg,evening');
  await page.getByLabel('It is another dose').check();
  await press(page, 'Review');
  await finish(page, 'Save 1 change');
  await expect(row(page, 'Magnesium')).toContainText(/Morning · 200 mg\sEvening · 100 mg/);

  const task = { kind: 'supplement', title: 'Zinc', dose: '5 mg', repeatDays: [1], reminderTimes: ['08:00', '20:00'] };
  await office.staff('PUT', `${path}/tasks/zinc:2099-01-05`, task);
  await office.openPatient('new@example.com');
  await office.openPatient();
  await press(page, 'Answer: Zinc');
  await page.getByLabel('2 doses of 5 mg each: morning and evening').check();
  await press(page, 'Review');
  await finish(page, 'Save 2 changes');

  await office.openPatient('new@example.com');
  await press(page, "Copy another patient's plan");
  await page.getByLabel('pat@example.com').check();
  await press(page, 'Review');
  await finish(page, 'Save 4 changes');
  await expect(row(page, 'Zinc')).toContainText('Evening · 5 mg · reminder 20:00');
});

test('reports, scores, the care team and targets reach the patient', async ({ page, office }) => {
  await office.openPatient('pat@example.com', 'reports');
  for (const fields of [{ Title: 'Newer' }, { Title: 'Older', Date: '2024-05-01' }]) {
    await press(page, 'Publish a report');
    await attach(page, 'PDF', 'report.pdf', PDF);
    await fill(dialogOf(page), fields);
    await finish(page, 'Publish');
  }
  await expect(row(page, 'Older')).toContainText('Past');
  await press(page, 'Remove: Newer');
  await finish(page, 'Remove');
  await expect(row(page, 'Older')).toContainText('Current');

  await page.getByRole('link', { name: 'Scores' }).click();
  await press(page, 'Record a score');
  await fill(dialogOf(page), { Score: '26.5', 'Date taken': '2025-11-03', Subscores: 'Delayed recall: 4' });
  await press(dialogOf(page), 'Save');
  await expect(page.getByLabel('Score', { exact: true })).toHaveAccessibleDescription(/whole number from 0 to 30/);
  await fill(dialogOf(page), { Score: '26' });
  await finish(page, 'Save');

  await page.getByRole('link', { name: 'Care team' }).click();
  await press(page, 'Add a member');
  await fill(dialogOf(page), { Name: 'Front desk', Role: 'Reception', Phone: '202 555 0100 ext. 12' });
  page.once('dialog', (question) => question.dismiss());
  await press(page, 'Cancel');
  await finish(page, 'Save');

  await page.getByRole('link', { name: 'Targets' }).click();
  await press(page, 'Change targets');
  await fill(page.getByRole('group', { name: 'Fasting glucose' }), { Highest: '95' });
  await finish(page, 'Save');

  const { records } = await office.server.signIn('pat@example.com');
  expect(await records.all('assessments')).toMatchObject([{ score: 26, subscores: { 'Delayed recall': 4 } }]);
  expect(await records.all('care-team')).toMatchObject([{ phone: '202 555 0100 ext. 12' }]);
  expect(await records.all('targets')).toMatchObject([{ fastingGlucose: { min: 70, max: 95 } }]);
  await page.getByRole('navigation', { name: 'Office' }).getByRole('link', { name: 'Log' }).click();
  await expect(row(page, 'Targets')).toContainText(
    'Front deskpat@example.comTargets, fasting glucose: 70–99 mg/dL → 70–95 mg/dL',
  );
});

test('a town hall is uploaded with progress, edited and removed', async ({ page, office }) => {
  const stored = async () => (await office.staff('GET', '/content')).body.items;
  await page.getByRole('link', { name: 'Library' }).click();
  await press(page, 'Write an item');
  await page.getByLabel('Kind').selectOption('Town hall');
  await fill(dialogOf(page), { Title: 'Sample <b>talk</b>', Date: '2099-01-01', Text: 'Welcome.' });
  await attach(page, 'Video', 'talk.mp4', readFileSync('server/src/sample/sample-media/sample-town-hall.mp4'));
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/clinic/content/*', (route) => held.then(() => route.continue()));
  await press(page, 'Publish');
  await expect(page.getByText('Uploading talk.mp4: 100 %')).toBeVisible();
  await expect(dialogOf(page).getByText('Working…')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  release();
  await expect(row(page, 'Sample <b>talk</b>')).toContainText('Appears on Jan 1, 2099');

  await press(page, /^Edit/);
  await press(page, 'Add a part');
  const part = page.getByRole('group', { name: 'Part 2' });
  await part.getByLabel('Shown as').selectOption('List');
  await part.getByLabel('Text').fill('Sleep\n\nFood');
  await press(part, 'Move up');
  await finish(page, 'Publish');
  expect(await stored()).toMatchObject([
    { mediaUrl: expect.stringMatching(/\.mp4$/), bodyBlocks: [{ items: ['Sleep', 'Food'] }, { text: 'Welcome.' }] },
  ]);
  await press(page, /^Remove/);
  await finish(page, 'Remove');
  expect(await stored()).toEqual([]);
});

test('the sweep: every view and form is accessible, and fits with large text', async ({ page, office }) => {
  test.setTimeout(300_000);
  const faults = [];
  const inspect = async (name) => {
    await expect(page.getByText('Loading…')).toHaveCount(0);
    if (process.env.SWEEP_PICTURES) await page.screenshot({ path: `${process.env.SWEEP_PICTURES}/office ${name}.png` });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    faults.push(...violations.map(({ id, nodes }) => `${name}: axe's ${id} at ${nodes[0].html}`));
    const isTooWide = await page.evaluate(() => {
      const root = document.documentElement;
      root.style.fontSize = '200%';
      const overflows = [root, ...document.querySelectorAll('dialog')].some((box) => box.scrollWidth > box.clientWidth);
      root.style.fontSize = '';
      return overflows;
    });
    faults.push(...(isTooWide ? [`${name}: too wide at 200 %`] : []));
  };
  const tour = async (name, ...openers) => {
    await inspect(name);
    for (const [index, opener] of openers.entries()) {
      await page.getByRole('button', { name: opener }).first().click();
      await inspect(`${name} form ${index + 1}`);
      await finish(page, 'Cancel');
    }
  };
  page.on('dialog', (question) => question.accept());
  await addSampleData(office.server.services, 'America/New_York');

  await office.openPatient('new@example.com');
  await tour('empty plan', 'Correct details', 'Remove', 'Add task', 'Load a file', 'Copy another');
  await office.openPatient(SAMPLE_EMAIL);
  await page
    .getByRole('button', { name: /^Change:/ })
    .first()
    .waitFor();
  const { body: plan } = await office.staff('GET', `${new URL(page.url()).hash.slice(1)}`);
  const { title } = plan.tasks.findLast(({ active, until, slot }) => active && !until && slot === 'morning');
  await tour('plan', /^Change:/, /^Stop:/);
  await press(page, 'Load a file');
  await attach(
    page,
    'Spreadsheet',
    'plan.csv',
    `Title,Dose,Slot,From\n${title},1 mg,midday,\nSample taper,30 mg,,\nSample taper,15 mg,,2099-01-01`,
  );
  await press(page, 'Review');
  await page.getByRole('radio').first().check();
  await inspect('question');
  await press(page, 'Review');
  await page.getByRole('group', { name: 'Changes' }).waitFor();
  await inspect('review');
  await finish(page, /^Save/);
  await inspect('saved');

  const views = [
    ['Reports', /^Edit/],
    ['Scores', /^Edit/],
    ['Care team', /^Edit/],
    ['Targets', 'Change targets'],
    ['Patients', 'Add from'],
    ['Library', /^Edit/],
    ['Log'],
  ];
  for (const [name, ...openers] of views) {
    await page.getByRole('link', { name }).first().click();
    await page.getByRole('heading', { name, exact: true }).waitFor();
    await tour(name, ...openers);
  }
  await press(page, 'Lock');
  await inspect('locked');
  expect(faults).toEqual([]);
});
