import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { saving } from '../src/records/recordStore';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();

const pagesFor = async ({ token }, query = 'from=2024-01-01&to=2024-01-04') => {
  const response = await fetch(`${server.url}/summary.pdf?${query}`, { headers: { authorization: `Bearer ${token}` } });
  expect(response.headers.get('content-type')).toBe('application/pdf');
  const pdf = await getDocument({ data: new Uint8Array(await response.arrayBuffer()), verbosity: 0 }).promise;
  const textOf = async (_, index) =>
    (await (await pdf.getPage(index + 1)).getTextContent()).items
      .map(({ str }) => str)
      .join(' ')
      .replace(/\s+/g, ' ');
  return Promise.all(Array.from({ length: pdf.numPages }, textOf));
};

const task = (taskId, from, fields) =>
  saving('tasks', {
    id: `${taskId}:${from}`,
    taskId,
    from,
    source: 'custom',
    kind: 'supplement',
    slot: 'morning',
    active: true,
    repeatDays: [0, 1, 2, 3, 4, 5, 6],
    reminderTimes: [],
    ...fields,
  });
const tick = (date) =>
  saving('completions', { id: `d:${date}`, taskId: 'd', date, completedAt: `${date}T08:00:00-05:00` });
const reading = (id, type, value, time, note = undefined) =>
  saving('readings', {
    id,
    type,
    value,
    note,
    unit: type === 'ketone' ? 'mmol/L' : 'mg/dL',
    context: 'fasting',
    measuredAt: `2024-01-${time}:00-05:00`,
  });

test('an empty account gets one page that says so', async () => {
  const pages = await pagesFor(await server.signIn());
  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('No tasks were due');
});

test('gives adherence, medians, flags and plan changes, in Greek and Cyrillic too', async () => {
  const patient = await server.signIn();
  const title = 'Βιταμίνη Д Łł';
  await patient.records.writeAll('patient', [
    task('d', '2024-01-01', { title, dose: '1 g' }),
    task('d', '2024-01-03', { title, dose: '2 g' }),
    ...['2024-01-01', '2024-01-02', '2024-01-04'].map(tick),
    reading('a', 'glucose', 90, '01T07:00'),
    reading('b', 'glucose', 95, '02T07:00'),
    reading('c', 'glucose', 210, '03T07:00'),
    reading('k', 'ketone', 3.2, '03T07:20'),
    reading('later', 'glucose', 40, '05T07:00'),
  ]);
  const text = (await pagesFor(patient)).join(' ');
  expect(text).toContain('75 % (3 of 4)');
  expect(text).toContain('Fasting 3 95 90 210 67 % (2 of 3)');
  expect(text).toContain('Ketones 3.2 mmol/L Urgent: ketones with high glucose');
  expect(text).toContain(`${title} 1 g → 2 g`);
  expect(text).not.toContain('Glucose 40');
});

test('25 years with long lists still fit two pages', async () => {
  const patient = await server.signIn();
  const many = Array.from({ length: 40 }, (_, index) => [
    task(`t${index}`, '2002-01-01', { title: 'A long name '.repeat(6) }),
    reading(`r${index}`, 'glucose', 450, `02T07:${10 + index}`, 'A long\nnote '.repeat(40)),
  ]);
  await patient.records.writeAll('patient', many.flat());
  const pages = await pagesFor(patient, 'from=2001-01-01&to=2025-12-31');
  expect(pages).toHaveLength(2);
  expect(pages[1]).toContain('14 of 40 shown');
});

test('refuses a bad range and a caller with no token', async () => {
  expect((await (await server.signIn()).call('GET', '/summary.pdf?from=2024-02-01&to=2024-01-01')).status).toBe(400);
  expect((await server.call('GET', '/summary.pdf?from=2024-01-01&to=2024-01-02')).status).toBe(401);
});
