import { datesIn } from '@protocol/core/calendar';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { saving } from '../src/records/recordStore';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();

const pdfFor = async ({ token }, query = 'from=2024-01-01&to=2024-01-04') => {
  const response = await fetch(`${server.url}/summary.pdf?${query}`, { headers: { authorization: `Bearer ${token}` } });
  expect(response.headers.get('content-type')).toBe('application/pdf');
  return getDocument({ data: new Uint8Array(await response.arrayBuffer()), verbosity: 0 }).promise;
};

const pagesFor = async (patient, query = undefined) => {
  const pdf = await pdfFor(patient, query);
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
const tick = (date, fields = {}) =>
  saving('completions', { id: `d:${date}`, taskId: 'd', date, completedAt: `${date}T08:00:00-05:00`, ...fields });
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
    ...['2024-01-01', '2024-01-02', '2024-01-04'].map((date) => tick(date)),
    reading('a', 'glucose', 90, '01T07:00'),
    reading('b', 'glucose', 95, '02T07:00'),
    reading('c', 'glucose', 210, '03T07:00'),
    reading('k', 'ketone', 3.2, '03T07:20'),
    reading('later', 'glucose', 40, '05T07:00'),
  ]);
  const text = (await pagesFor(patient)).join(' ');
  expect(text).toContain('75 % (3 of 4)');
  expect(text).toContain('Fasting glucose 95 mg/dL Median of 3 Range 90 to 210 67 % in target');
  expect(text).toContain('Ketones 3.2 mmol/L Urgent: ketones with high glucose');
  expect(text).toContain(`${title}, 2 g (morning) Dose: 1 g → 2 g`);
  expect(text).toContain('fasting target, 70–99');
  expect(text).not.toContain('Glucose 40');
});

test('what is still to do today lowers nothing, and the bars hold only the period', async () => {
  server.setClock('2024-01-10T10:00:00-05:00');
  const patient = await server.signIn();
  await patient.records.writeAll('patient', [
    task('d', '2024-01-01', { title: 'Zinc', slot: 'evening' }),
    ...datesIn({ from: '2024-01-01', to: '2024-01-09' }).map((date) => tick(date)),
  ]);
  const text = (await pagesFor(patient, 'from=2024-01-01&to=2024-01-10')).join(' ');
  expect(text).toContain('100 % (9 of 9) done, 0 skipped, 0 not recorded. 1 still to do today');
  expect(text).not.toContain('of 10');
  expect(text).toContain('100 Jan 9 Jan 10 Each bar is a day. Today is not over');
  expect((await pagesFor(patient, 'from=2024-01-06&to=2024-01-08'))[0]).toContain(
    '100 Jan 6 100 Jan 7 100 Jan 8 Each bar',
  );
});

test('counts each dose as it was taken, and has days away, skips, takings and how each task ended', async () => {
  server.setClock('2024-02-01T10:00:00-05:00');
  const patient = await server.signIn();
  const d3 = { title: 'D3', instructions: 'With food' };
  await patient.records.writeAll('server', [
    task('d', '2024-01-01', { ...d3, dose: '2000 IU' }),
    task('d', '2024-01-14', { ...d3, dose: '4000 IU' }),
    ...datesIn({ from: '2024-01-01', to: '2024-01-23' }).map((date) =>
      tick(date, date === '2024-01-14' && { title: 'D3', dose: '2000 IU' }),
    ),
    saving('absences', { id: 'away', from: '2024-01-25', to: '2024-01-26', reason: 'hospital', note: 'Hip' }),
    task('p', '2024-01-01', { title: 'Iron' }),
    task('p', '2024-01-02', { title: 'Iron', active: false }),
    tick('2024-01-02', { id: 'p:2024-01-02', taskId: 'p', status: 'skipped', reason: 'Nausea' }),
    task('s', '2024-01-01', { title: 'Lithium', source: 'assigned' }),
    task('s', '2024-01-03', { title: 'Lithium', source: 'assigned', active: false }),
    task('f', '2024-01-01', { title: 'Course', until: '2024-01-04' }),
    task('n', '2024-01-01', { title: 'Aspirin', schedule: { type: 'as-needed' } }),
    ...['08', '20'].map((hour) =>
      saving('takings', { id: `n${hour}`, taskId: 'n', takenAt: `2024-01-05T${hour}:00:00-05:00` }),
    ),
  ]);
  const text = (await pagesFor(patient, 'from=2024-01-01&to=2024-01-26')).join(' ');
  for (const words of [
    'D3 With food',
    'Jan 1, 2024 This dose since Jan 14, 2024',
    '2000 IU: 100 % (14 of 14) 4000 IU: 90 % (9 of 10)',
    '70 % (23 of 33) done',
    '2 days away: in hospital Jan 25, 2024 to Jan 26, 2024. Without them: 74 % (23 of 31)',
    'Iron (morning) Nausea 1 Jan 2, 2024',
    'Paused since Jan 2, 2024',
    'Stopped on Jan 3, 2024',
    'Finished on Jan 4, 2024',
    'Aspirin 2 2 Jan 5, 2024',
  ]) {
    expect(text).toContain(words);
  }
});

test('lists every task and flagged reading whole, over 25 years, and says on each page whose it is', async () => {
  const patient = await server.signIn();
  const many = Array.from({ length: 40 }, (_, index) => [
    task(`t${index}`, '2002-01-01', { title: `${'A long name '.repeat(6)}#${index}.` }),
    reading(`r${index}`, 'glucose', 450, `02T07:${10 + index}`, `${'A long\nnote '.repeat(40)}end ${index}.`),
  ]);
  await patient.records.writeAll('patient', many.flat());
  const pages = await pagesFor(patient, 'from=2001-01-01&to=2025-12-31');
  const text = pages.join(' ');
  many.forEach((_, index) => {
    expect(text.split(`name #${index}.`)).toHaveLength(3);
    expect(text).toContain(`${'A long note '.repeat(40)}end ${index}.`);
  });
  pages.forEach((page) => expect(page).toContain(`${patient.email} · Visit summary`));
  expect(pages[0]).toContain('Each bar is');
  expect(pages.at(-1)).toMatch(/^All flagged readings, continued/);
});

test('a morning’s ticks are not drawn as a perfect day', async () => {
  server.setClock('2024-01-02T10:00:00-05:00');
  const patient = await server.signIn();
  await patient.records.writeAll('patient', [
    task('d', '2024-01-01', { title: 'Zinc' }),
    task('e', '2024-01-01', { title: 'Melatonin', slot: 'evening' }),
    tick('2024-01-01'),
    tick('2024-01-02'),
  ]);
  expect((await pagesFor(patient, 'from=2024-01-01&to=2024-01-02'))[0]).toContain('50 Jan 1 Jan 2 Each bar');
});

test('names every date of skips and takings', async () => {
  server.setClock('2024-03-01T10:00:00-05:00');
  const patient = await server.signIn();
  const skipped = ['2023-12-30', ...datesIn({ from: '2024-01-20', to: '2024-02-02' }), '2024-02-09'];
  await patient.records.writeAll('server', [
    task('d', '2023-12-01', { title: 'Iron' }),
    ...skipped.map((date) => tick(date, { status: 'skipped', reason: 'Nausea' })),
    task('n', '2023-12-01', { title: 'Aspirin', schedule: { type: 'as-needed' } }),
    ...['05T08', '05T20', '06T08'].map((time, id) =>
      saving('takings', { id: `n${id}`, taskId: 'n', takenAt: `2024-01-${time}:00:00-05:00` }),
    ),
  ]);
  const text = (await pagesFor(patient, 'from=2023-12-01&to=2024-02-29')).join(' ');
  expect(text).toContain('Nausea 16 2023: Dec 30 2024: Jan 20–31; Feb 1–2, 9');
  expect(text).toContain('Aspirin 3 2 2024: Jan 5 (2×), 6');
});

test('page one holds an urgent note, days away, the charts and the sensor together', async () => {
  server.setClock('2024-03-01T10:00:00-05:00');
  const patient = await server.signIn();
  const note = 'Shaky and sweating after the long walk. Drank juice, rang my daughter, and felt better. '
    .repeat(2)
    .trim();
  const runs = [{ from: '2024-01-02T00:00:00-05:00', gaps: Array(95).fill(900), values: Array(96).fill(100) }];
  await patient.records.writeAll('server', [
    ...['d', 'e', 'f'].map((id) => task(id, '2024-01-01', { title: id, slot: id === 'd' ? 'morning' : 'evening' })),
    ...datesIn({ from: '2024-01-01', to: '2024-02-29' }).map((date) => tick(date)),
    ...['10', '15', '20'].flatMap((day) => [
      saving('absences', { id: day, from: `2024-01-${day}`, to: `2024-01-${day}`, reason: 'hospital' }),
      reading(`g${day}`, 'glucose', 45, `${day}T07:00`, note),
      reading(`k${day}`, 'ketone', 1, `${day}T07:00`),
    ]),
    saving('sensor-days', { id: 'oura:2024-01-02', date: '2024-01-02', runs }),
  ]);
  const [page] = await pagesFor(patient, 'from=2024-01-01&to=2024-02-29');
  for (const words of [note, '3 days away', 'The evening routine', 'Ringed: flagged', 'The sensor covers under'])
    expect(page).toContain(words);
});

test('prints other scripts, Arabic and Hebrew from the right', async () => {
  const patient = await server.signIn();
  const fromTheLeft = [
    '维生素 陳',
    'दवा',
    '🙂',
    '비타민',
    'ยา',
    'দাগ',
    'ਦਵਾ',
    'દવા',
    'பல',
    'పగ',
    'դեղ',
    'წამალი',
    'ዘይት',
  ];
  const titles = [...fromTheLeft, 'زنك', 'שמן דגים 3 בערב'];
  await patient.records.writeAll(
    'patient',
    titles.map((title, index) => task(`t${index}`, '2024-01-01', { title })),
  );
  const pdf = await pdfFor(patient);
  const page = await pdf.getPage(pdf.numPages);
  const drawn = (await page.getOperatorList()).argsArray
    .flat(2)
    .filter((each) => each?.fontChar)
    .map(({ unicode }) => unicode)
    .join('')
    // The dots of an Arabic letter are glyphs that stand for no character.
    .replace(/\p{Control}/gu, '');
  const fromTheRight = (text) => [...text].reverse().join('');
  for (const text of [...fromTheLeft, fromTheRight('زنك'), fromTheRight('שמן דגים 3 בערב')])
    expect(drawn).toContain(text);
});

test('gives a sensor’s figures, and says when they cover too little', async () => {
  const patient = await server.signIn();
  const runs = [{ from: '2024-01-02T00:00:00-05:00', gaps: Array(95).fill(900), values: Array(96).fill(100) }];
  await patient.records.writeAll('server', [
    saving('sensor-days', { id: 'oura:2024-01-02', date: '2024-01-02', runs }),
  ]);
  const [page] = await pagesFor(patient);
  expect(page).toContain('Covered 100 100 0 % 0 % 0 % 100 % 100 % 0 % 25 % The sensor covers under 70 %');
});

test('refuses a bad range and a caller with no token', async () => {
  expect((await (await server.signIn()).call('GET', '/summary.pdf?from=2024-02-01&to=2024-01-01')).status).toBe(400);
  expect((await server.call('GET', '/summary.pdf?from=2024-01-01&to=2024-01-02')).status).toBe(401);
});
