import { describe, expect, test } from 'vitest';
import { readMeterFile } from '.';

const read = (text, options = {}, name = '') => readMeterFile([{ name, text }], { timezone: 'UTC', ...options });
const outcome = ({ about, readings, skipped }, field) =>
  about ?? [...readings.map(field), ...skipped.map(({ reason }) => reason)].join(' ');

describe('dates', () => {
  const dates = (cells, options) =>
    outcome(read(`Date,Time,Ketones\n${cells.replace(/ |$/g, ',07:00,1.1\n')}`, options), ({ measuredAt }) =>
      measuredAt.slice(0, 10),
    );
  const MISTYPED = '11/01/2026 11/02/2026 13/03/2026 11/04/2026';

  test.each([
    [MISTYPED, 'dateOrder'],
    ['03/04/2026 04/13/2026 05/04/2026 06/04/2026', 'dateOrder'],
    ['11/02/2026 13/03/2026', 'dateOrder'],
    ['11/11/2026 12/11/2026 13/11/2026', '2026-11-11 2026-11-12 2026-11-13'],
    ['12/31 1/2 1/3', 'year'],
    ['26/11/23 26/11/24 26/12/01', '2026-11-23 2026-11-24 2026-12-01'],
    ['27.01.02 27.01.01 26.12.31 26.12.30', '2026-12-30 2026-12-31 2027-01-01 2027-01-02'],
    ['26/11/23 26/11/24', 'bad-date bad-date'],
    ['23/11/26 24/11/26 25/11/26', '2026-11-23 2026-11-24 2026-11-25'],
    ['15/11/25 15/12/25 15/01/26', '2025-11-15 2025-12-15 2026-01-15'],
  ])('%s gives %s', (cells, expected) => expect(dates(cells)).toBe(expected));

  test('after the answer, only the mistyped date is skipped', () => {
    expect(dates(MISTYPED, { dateOrder: 'mdy' })).toBe('2026-11-01 2026-11-02 2026-11-04 bad-date');
  });

  test('an earlier answer does not overrule thin proof unasked', () => {
    expect(dates('01/02/2026 03/25/2026', { recall: () => ({ dateOrder: 'dmy' }) })).toBe('dateOrder');
  });
});

describe('rows', () => {
  const values = (headings, rows, name) => {
    const lines = rows.map((row, place) => `2026-11-2${place} 07:00,${row}`);
    return outcome(read([`Date,${headings}`, ...lines].join('\n'), {}, name), ({ value }) => value);
  };

  test.each([
    ['Glucose,Ketones', ['5,4'], 'split-decimal split-decimal'],
    ['Glucose,Ketones,Notes', ['92,1,2', '90,0.8,'], '90 0.8 split-decimal split-decimal'],
    ['Ketones,Weight', ['1,2', '0,8'], 'split-decimal split-decimal'],
    ['Glucose,Ketones', ['5.1,0.8', '5,4,'], '5.1 0.8 split-decimal split-decimal'],
    ['Glucose,Ketones', ['5.1,0.8', '5,1'], '5.1 0.8 5 1'],
    ['Glucose,Ketones', ['92,1', '88,2'], '92 1 88 2'],
    ['Glucose,Notes', ['"5,4",2'], '5.4'],
    ['Name,Glucose', ['Sample A,92', 'Sample B,140'], 'several-people several-people'],
    ['Patient ID,Glucose', ['1,', ',92', '2,', ',140'], 'several-people several-people'],
    ['Patient,Glucose', ['Sample A,92', 'sample a,93', ',94'], '92 93 94'],
    ['Meal name,Glucose', ['Eggs,92', 'Soup,93'], '92 93'],
  ])('%s with %j gives %s', (headings, rows, expected) => expect(values(headings, rows)).toBe(expected));

  test("a workbook's whole numbers are whole", () => {
    expect(values('Glucose,Ketones', ['5,4'], 'Sheet1')).toBe('5 4');
  });
});
