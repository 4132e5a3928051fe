import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { openMeterFile, readMeterFile } from '.';

const ZONE = { timezone: 'America/New_York' };
const read = (text, options = {}) => readMeterFile([{ name: '', text }], { ...ZONE, ...options });
const brief = ({ type, value, qualifier, measuredAt }) =>
  `${type[0]} ${value ?? qualifier} ${measuredAt.slice(5, 16).replace('T', ' ')}`;
const found = (text, options) => {
  const result = read(text, options);
  return result.readings?.map(brief) ?? result.about;
};

describe('headings', () => {
  test.each([
    'Sugar',
    'Sugar (g)',
    'Glucose (g)',
    'Glucose tablets',
    'Glucose target',
    'Glucose change',
    'Added sugars',
    'Ketone salts (scoops)',
    'Exogenous ketones',
    'BHB (g)',
    'Ketones (ppm)',
    'Value',
  ])('"%s" is never read unasked', (heading) => {
    expect(found(`Date,Ketones,${heading}\n2026-11-23 07:00,0.8,5`)).toEqual(['k 0.8 11-23 07:00']);
    expect(found(`Date,${heading}\n2026-11-23 07:00,5`)).toBe('columns');
  });

  test.each(['Blood Sugar', 'Sugar (mg/dL)', 'FBG', 'BG before breakfast', 'glucose_level', 'Blutzucker'])(
    '"%s" is glucose',
    (heading) => expect(found(`Date,${heading}\n2026-11-23 07:00,95`)).toEqual(['g 95 11-23 07:00']),
  );

  test('a date of birth, a weekday and a bedtime are not when a reading was taken', () => {
    const text = 'Date of birth,Day,Date,Time,Bed time,Glucose\n2001-02-03,Mon,2026-11-23,07:00,22:30,95';
    expect(found(text)).toEqual(['g 95 11-23 07:00']);
    const ignored = read(text).columns.filter(({ role }) => role === 'ignored');
    expect(ignored.map(({ name }) => name)).toEqual(['Date of birth', 'Day', 'Bed time']);
  });

  test('unknown headings under a title are asked about, with samples and what they look like', () => {
    expect(read('Glucose\n\nDato;Tid;Tal\n23.11.2026;07:15;4,9\n24.11.2026;07:15;5,10')).toMatchObject({
      about: 'columns',
      columns: [
        { name: 'Dato', role: 'ignored', looksLike: 'date' },
        { name: 'Tid', looksLike: 'time' },
        { name: 'Tal', samples: ['4,9', '5,10'], looksLike: undefined },
      ],
    });
  });

  test("samples come from readings, and not from a sensor's alert levels", () => {
    const { columns } = read('Timestamp,Event Type,Glucose\n,Alert,250\n2026-11-23 07:00,EGV,95');
    expect(columns.map(({ samples }) => samples)).toEqual([['2026-11-23 07:00'], ['EGV'], ['95']]);
  });

  test('a sheet with no headings keeps its first row', () => {
    const columns = { 'Column 1': 'date', 'Column 2': 'glucose' };
    expect(found('2026-11-23 07:00,95\n2026-11-24 07:00,96', { columns })).toHaveLength(2);
  });

  test("a chosen column still yields to the row's own type", () => {
    const text = 'Date,Type,Tal\n2026-11-23 07:00,Ketone,1.4\n2026-11-23 07:01,Glucose,5.1';
    expect(found(text, { columns: { Tal: 'glucose' } })).toEqual(['k 1.4 11-23 07:00', 'g 5.1 11-23 07:01']);
  });

  test('one glucose in two units counts once, and the second column fills a hole in the first', () => {
    const rows = '2026-11-23 07:00,100,5.6\n2026-11-24 07:00,,5.1';
    for (const headings of ['Glucose mg/dL,Glucose mmol/L', 'Fasting glucose,Glucose (mmol/L)', 'Glucose,Glucose']) {
      expect(found(`Date,${headings}\n${rows}`)).toEqual(['g 100 11-23 07:00', 'g 5.1 11-24 07:00']);
    }
  });
});

describe('values that are possible, yet wrong', () => {
  const column = (heading, cells) =>
    [`Date;${heading}`, ...cells.map((cell, place) => `2026-11-2${place} 07:00;${cell}`)].join('\n');
  const reasons = (text) => read(text).skipped.map(({ reason }) => reason);

  test("a urine strip's shades are not a meter's HI and LO", () => {
    const text = column('Ketones', ['trace', 'low', 'High', '0.8', 'HI']);
    expect(found(text)).toEqual(['k 0.8 11-23 07:00', 'k high 11-24 07:00']);
    expect(reasons(text)).toEqual(Array(3).fill('not-blood'));
  });

  test('ketones on another scale are all left out, but one slip spoils nothing', () => {
    expect(reasons(column('Ketones', [5, 15, 40, 5]))).toEqual(Array(4).fill('other-scale'));
    expect(found(column('Ketones', [0.5, 15]))).toEqual(['k 0.5 11-20 07:00']);
  });

  test('glucose in g/L is not read as severe lows', () => {
    expect(reasons(column('Glycémie', ['1,12', '0,95', '1,25']))).toEqual(Array(3).fill('unknown-unit'));
    expect(found(column('Glucose', [5.1, 2.2, 4.9]))).toHaveLength(3);
    expect(found(column('Glucose (mmol/L)', [2.2]))).toHaveLength(1);
  });

  test('units in a row under the headings count', () => {
    const text = 'Date,Glucose,Ketones\n,mmol/L,mg/dL\n2026-11-23 07:00,25,5.2';
    expect(read(text)).toMatchObject({ readings: [{ unit: 'mmol/L' }], skipped: [{ reason: 'unknown-unit' }] });
  });

  test("a second table is not read under the first one's headings", () => {
    const tables = ['Date,Glucose,Ketones', 'Date,Ketones,Glucose', 'Date,Glucose,Ketones', 'DATE,glucose,Sleep'];
    const text = tables.map((headings, place) => `${headings}\n2026-11-2${place} 07:00,5.2,1.4`).join('\n\n');
    expect(read(text).readings.map(({ measuredAt, type }) => measuredAt.slice(8, 10) + type[0])).toEqual([
      '20g',
      '20k',
      '22g',
      '22k',
      '23g',
    ]);
    expect(reasons(text)).toEqual(Array(3).fill('other-headings'));
  });

  test("a diary's own Type column neither hides a glucose nor makes it a sensor's", () => {
    expect(found('Date,Type,Glucose\n2026-11-23 07:00,1,92\n2026-11-23 10:00,Exercise,121')).toHaveLength(2);
  });
});

describe('times', () => {
  test.each([
    ['Time,Glucose,Meal', '6:15,104,After dinner', '18:15'],
    ['Time,Glucose,Meal', '1:30,104,After lunch', '13:30'],
    ['Time,Glucose,Meal', '06:15,104,After dinner', '18:15'],
    ['Time,Glucose,Meal', '09:30:00,104,Bedtime', '21:30'],
    ['Time,Glucose,Meal', '09:30:12,104,Bedtime', '09:30'],
    ['Time,Glucose,Meal', '09:45,104,Before lunch', '09:45'],
    ['Time,Glucose,Timing', '8:30,104,Evening', '20:30'],
    ['Time,Glucose,Fasting', '7:05,104,yes', '07:05'],
    ['PM time,PM glucose', '09:30:00,104', '21:30'],
    ['Time,Bedtime glucose', '10:00,104', '22:00'],
    ['Time,Night glucose', '3:00,104', '03:00'],
    ['Time,Fasting time,Fasting glucose', '7:00,14:30,104', '07:00'],
  ])('%s with %s is at %s', (headings, row, time) => {
    expect(found(`Date,${headings}\n2026-11-23,${row}`)).toEqual([`g 104 11-23 ${time}`]);
  });

  test.each([
    ['Dinner time,Glucose 2h after dinner', '18:30,122'],
    ['Time,Morning glucose,Bedtime ketones', '07:00,92,1.2'],
  ])('under %s, the time is asked for', (headings, row) => {
    expect(found(`Date,${headings}\n2026-11-23,${row}`)).toBe('times');
  });

  test.each([
    [
      ['7:00', '12:30', '6:15', '9:30'],
      ['07:00', '12:30'],
    ],
    [
      ['7:00 AM', '9:30', '6:15 PM'],
      ['07:00', '18:15'],
    ],
    [
      ['19:00', '6:15'],
      ['06:15', '19:00'],
    ],
  ])('of %j, only %j are clear', (times, clear) => {
    const text = ['Date,Time,Ketones', ...times.map((time) => `2026-11-23,${time},1`)].join('\n');
    expect(found(text, { halfOfDay: 'am' })).toEqual(clear.map((time) => `k 1 11-23 ${time}`));
    expect(read(text, { halfOfDay: 'am' }).skipped).toHaveLength(times.length - clear.length);
  });

  test.each([
    ['Date,Glucose,Time,Ketones,Time', '95,7:00,1.2,20:30'],
    ['Date,Glucose time,Ketone time,Glucose,Ketones', '7:00,20:30,95,1.2'],
    ['Date,Time,AM/PM,Glucose,Time,AM/PM,Ketones', '7:00,AM,95,8:30,p.m.,1.2'],
    ['Date,Time,,Glucose,Time,,Ketones', '7:00,AM,95,8:30,PM,1.2'],
    ['Date,Time,AM glucose,Time,PM ketones', '7:00,95,8:30,1.2'],
    ['Date,Time,Glucose,Date,Time,Ketones', '7:00 AM,95,2026-11-23,8:30 PM,1.2'],
  ])('%s', (headings, row) => {
    expect(found(`${headings}\n2026-11-23,${row}`)).toEqual(['g 95 11-23 07:00', 'k 1.2 11-23 20:30']);
  });

  test('two time columns side by side are asked about', () => {
    expect(found('Date,Time,Time,Glucose\n2026-11-23,7:00,8:30,95')).toBe('columns');
  });

  test('AM and PM columns are asked about one by one, and one time does not serve both', () => {
    const text = 'Date,Glucose AM,Ketones AM,Glucose PM\n2026-11-23,88,0.8,104';
    expect(read(text).slots).toEqual([
      { name: 'am', columns: ['Glucose AM', 'Ketones AM'] },
      { name: 'pm', columns: ['Glucose PM'] },
    ]);
    expect(found(text, { times: { '': '07:00' } })).toBe('times');
    expect(found(text, { times: { AM: '07:00', 'Glucose PM': '19:30' } })).toEqual([
      'g 88 11-23 07:00',
      'k 0.8 11-23 07:00',
      'g 104 11-23 19:30',
    ]);
  });

  test.each(['Evening glucose', 'Glucose after dinner'])('"%s" does not take the morning\'s time', (heading) => {
    const text = `Date,Time,Fasting glucose,${heading}\n2026-11-23,7:00,88,104`;
    expect(found(text, { times: { '': '20:00' } })).toEqual(['g 88 11-23 07:00', 'g 104 11-23 20:00']);
  });

  test('rows marked only morning and evening are asked about too', () => {
    const text = 'Date,Time,Glucose\n2026-11-23,Morning,88\n,Evening,104';
    expect(found(text, { times: { morning: '07:00', evening: '19:00' } })).toEqual([
      'g 88 11-23 07:00',
      'g 104 11-23 19:00',
    ]);
  });

  test("a spreadsheet's midnight after every date is no time", () => {
    expect(found('Date,Glucose\n2026-11-23 00:00:00,88')).toBe('times');
  });

  test('UTC in the heading moves a time into the zone, and a stated offset is kept', () => {
    expect(found('Timestamp (UTC),Ketones\n2026-12-21 01:30,1.4')).toEqual(['k 1.4 12-20 20:30']);
    expect(found('Timestamp,Ketones\n2026-12-21T01:30+00:00,1.4')).toEqual(['k 1.4 12-21 01:30']);
    expect(read('Date,Ketones\n2026-11-01T06:30Z,1').readings[0].measuredAt).toBe('2026-11-01T01:30:00-05:00');
  });

  test('dates with no year run on through New Year, in either direction', () => {
    const dates = (rows, year) =>
      read(`Date,Time,Ketones\n${rows.map((date) => `${date},07:00,1`).join('\n')}`, { year }).readings.map(
        ({ measuredAt }) => measuredAt.slice(0, 10),
      );
    expect(dates(['Jan 2', 'Dec 31', 'Dec 30'], 2026)).toEqual(['2025-12-30', '2025-12-31', '2026-01-02']);
    expect(dates(['30.12.', '1.1.', '31.12.', '2.1.'], 2025)).toEqual([
      '2025-12-30',
      '2025-12-31',
      '2026-01-01',
      '2026-01-02',
    ]);
    expect(dates(['1/15', '1/16', '9/20'], 2025)).toEqual(['2025-01-15', '2025-01-16', '2025-09-20']);
    expect(dates(['2/28', '2/29'], 2025)).toEqual(['2025-02-28']);
  });

  test('dates from before 2000 are skipped without a question', () => {
    expect(read('Date,Glucose\n12-04-1961 22:30,98').skipped).toEqual([
      { line: 2, reason: 'bad-date', text: '12-04-1961 22:30' },
    ]);
  });
});

test('what a file proves comes before what was answered for an earlier one', () => {
  const recall = () => ({ dateOrder: 'dmy', unit: 'mmol/L' });
  expect(read('Date,Glucose\n03/04/2026 07:00,25', { recall }).readings).toMatchObject([
    { unit: 'mmol/L', measuredAt: '2026-04-03T07:00:00-04:00' },
  ]);
  expect(read('Date,Glucose\n03/04/2026 07:00,25\n03/14/2026 07:00,90', { recall }).readings[0]).toMatchObject({
    unit: 'mg/dL',
    measuredAt: '2026-03-04T07:00:00-05:00',
  });
});

test('a time that was given for the morning is not recalled for an evening column', () => {
  const recall = () => ({ times: { '': '07:00' } });
  expect(found('Date,Ketones,Evening glucose\n2026-11-23,,104', { recall })).toBe('times');
});

describe('workbooks', () => {
  const sample = unzipSync(readFileSync(new URL('samples/harder/workbook.xlsx', import.meta.url)));
  const cell = (value, address) => `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const rowOf = ([a, b], place) => `<row r="${place + 1}">${cell(a, `A${place + 1}`)}${cell(b, `B${place + 1}`)}</row>`;
  const withSheet = (rows) => {
    const body = rows.map(rowOf).join('');
    const sheet = strToU8(`<worksheet><sheetData>${body}</sheetData></worksheet>`);
    const isSheet = (name) => name.startsWith('xl/worksheets/sheet');
    return zipSync(
      Object.fromEntries(Object.entries(sample).map(([name, part]) => [name, isSheet(name) ? sheet : part])),
    );
  };

  test('a long one is read with no worker, which Hermes lacks', async () => {
    const rows = Array.from({ length: 9000 }, (_, hour) => [new Date(Date.UTC(2024, 0, 2, hour)).toISOString(), 90]);
    const started = vi.fn();
    process.on('worker', started);
    const [sheet] = await openMeterFile(withSheet([['Date', 'Glucose'], ...rows]));
    process.off('worker', started);
    expect(readMeterFile([sheet], ZONE).readings).toHaveLength(9000);
    expect(started).not.toHaveBeenCalled();
  });

  test('one that is damaged, or unpacks to more than the limit, is refused', async () => {
    expect(await openMeterFile(withSheet([['Date', 'Glucose']]).slice(0, 200))).toEqual({ status: 'bad-workbook' });
    expect(await openMeterFile(zipSync({ 'a.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 }))).toEqual({
      status: 'too-large',
    });
  }, 60_000);

  test('the sheet with readings is used, and several are asked about', () => {
    const sheetOf = (name, heading) => ({ name, text: `Date,${heading}\n2026-11-23 07:00,1.5` });
    const sheets = [sheetOf('Food', 'Eggs'), sheetOf('2026', 'Ketones'), sheetOf('2027', 'Ketones')];
    expect(readMeterFile(sheets.slice(0, 2), ZONE).readings).toHaveLength(1);
    expect(readMeterFile(sheets, ZONE)).toMatchObject({ about: 'sheet', sheets: ['2026', '2027'] });
    expect(readMeterFile(sheets, { ...ZONE, sheet: '2027' }).readings).toHaveLength(1);
  });
});
