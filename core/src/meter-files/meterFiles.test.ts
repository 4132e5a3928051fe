import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readingsToCsv, readMeterFile } from '.';
import { readingSchema } from '../records';
import expected from './samples/expected.json';

const sample = (name) => readFileSync(new URL(`samples/${name}`, import.meta.url), 'utf8');
const read = (text, options = {}) => readMeterFile([{ name: '', text }], { timezone: 'America/New_York', ...options });
const reasons = (text, options = {}) => read(text, options).skipped.map(({ line, reason }) => `${line} ${reason}`);
const READABLE = Object.entries(expected).filter(([, { readings }]) => readings);

test.each(READABLE)('%s, with any line end or letter case', (name, { timezone, readings, skipped }) => {
  const result = read(sample(name), { timezone });
  expect(result.readings).toEqual(readings);
  expect(result.skipped).toHaveLength(skipped);
  expect(read(sample(name).replace(/\r?\n/g, '\r'), { timezone })).toEqual(result);
  const shouted = readings.map((reading) => ({ ...reading, note: reading.note?.toUpperCase() }));
  expect(read(sample(name).toUpperCase(), { timezone }).readings).toEqual(shouted);
});

test("LibreView's sensor rows go to the sensor series", () => {
  expect(read(sample('libreview.csv')).sensor).toEqual([
    { type: 'glucose', value: 94, unit: 'mg/dL', measuredAt: '2026-11-18T07:15:00-05:00' },
  ]);
});

test('mySugr', () => {
  const { readings, skipped } = read(sample('mysugr.csv'));
  expect(readings.map(({ type, value, measuredAt, context }) => [type, value, measuredAt, context])).toEqual([
    ['glucose', 88, '2026-08-07T09:42:20-04:00', 'fasting'],
    ['ketone', 1.1, '2026-08-07T09:42:20-04:00', 'fasting'],
    ['glucose', 118, '2026-08-08T13:05:00-04:00', 'post-meal'],
  ]);
  expect(skipped).toEqual([]);
});

test('asks for the date order, and follows the answer', () => {
  const text = sample('ambiguous-dates.csv');
  expect(read(text)).toMatchObject({ status: 'question', about: 'dateOrder', line: 2, text: '03/04/2026 07:00' });
  expect(read(text, { dateOrder: 'dmy' }).readings[0].measuredAt).toBe('2026-04-03T07:00:00-04:00');
});

test('the values settle the unit, or it is asked', () => {
  const withValues = (...values) =>
    read(`Date,Glucose\n${values.map((value) => `2026-01-01 07:00,${value}`).join('\n')}`);
  expect(withValues(25, 90).readings[0].unit).toBe('mg/dL');
  expect(withValues(25, 5.1).readings[0].unit).toBe('mmol/L');
  expect(withValues(25).about).toBe('unit');
  expect(withValues(5.1, 90).about).toBe('unit');
});

test('each skipped value has its line and reason', () => {
  const rows = [
    '2026-01-01,07:00,5,1',
    '2026-01-01,,5',
    'soon,07:00,5',
    '2026-01-01,07:00,1e1',
    '2026-01-01,07:00,0',
    '2030-01-01,07:00,5',
    '2026-01-01,07:00,n/a',
  ];
  expect(reasons(`Date,Time,Glucose mmol/L\n${rows.join('\n')}`, { now: Date.parse('2027-01-01') })).toEqual([
    '2 extra-cells',
    '3 bad-time',
    '4 bad-date',
    '5 not-a-number',
    '6 out-of-range',
    '7 future',
  ]);
});

test('times on the day of a clock change get their own offsets', () => {
  const { readings } = read('Date,Ketones\n2026-03-08 01:00,1\n2026-03-08 07:00,1');
  expect(readings.map(({ measuredAt }) => measuredAt.slice(11))).toEqual(['01:00:00-05:00', '07:00:00-04:00']);
});

test('says what is wrong with a file of another kind', () => {
  expect(read('Name;Weight\nA;1')).toMatchObject({ about: 'columns', columns: [{ name: 'Name' }, { name: 'Weight' }] });
  expect(read('PK\u0003\u0004\0')).toEqual({ status: 'not-text' });
});

test.each(READABLE)('an export of %s reads back unchanged in any zone', (_name, { readings }) => {
  const noted = readings.map((reading) => ({ ...reading, note: '=1+1' }));
  const back = read(readingsToCsv(noted), { timezone: 'Asia/Tokyo' });
  expect([back.readings, back.skipped]).toEqual([noted, []]);
});

test('no text crashes the reader or gives an invalid reading', () => {
  const scrap = fc.oneof(fc.string(), fc.constantFrom(...',;"\n-.:09', 'HI', '1999', '+14:00', ' mmol/L'));
  const edits = fc.array(fc.tuple(fc.nat(800), fc.nat(4), scrap), { maxLength: 6 });
  fc.assert(
    fc.property(fc.constantFrom('', ...READABLE.map(([name]) => sample(name))), edits, (start, changes) => {
      const text = changes.reduce((held, [at, cut, added]) => held.slice(0, at) + added + held.slice(at + cut), start);
      for (const reading of read(text, { dateOrder: 'mdy', unit: 'mg/dL', year: 2026, times: { '': '07:00' } })
        .readings ?? []) {
        expect(readingSchema.safeParse({ ...reading, id: 'a', updatedAt: reading.measuredAt }).error).toBeUndefined();
      }
    }),
    { numRuns: 1000 },
  );
});
