import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readMeterFile } from '.';
import { shiftDate } from '../calendar';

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
    ['1/13/2026 1/14/2026 1/15/2026 3/1/2026', '2026-01-13 2026-01-14 2026-01-15 2026-03-01'],
    ['11/11/2026 12/11/2026 13/11/2026', '2026-11-11 2026-11-12 2026-11-13'],
    ['12/31 1/2 1/3', 'year'],
    ['26/11/23 26/11/24 26/12/01', '2026-11-23 2026-11-24 2026-12-01'],
    ['27.01.02 27.01.01 26.12.31 26.12.30', '2026-12-30 2026-12-31 2027-01-01 2027-01-02'],
    ['26/11/23 26/11/24', 'bad-date bad-date'],
    ['23/11/26 24/11/26 25/11/26', '2026-11-23 2026-11-24 2026-11-25'],
    ['15/11/25 15/12/25 15/01/26', '2025-11-15 2025-12-15 2026-01-15'],
    ['23/11/26 24/11/26 26/11/25 27/11/26', '2026-11-23 2026-11-24 2026-11-27 stray-date'],
    ['26/11/22 23/11/2026 24/11/2026', '2026-11-23 2026-11-24 stray-date'],
    ['2026-11-23 26/11/24', '2026-11-23 stray-date'],
    ['11/23/26 11/24/26 26/11/25', '2026-11-23 2026-11-24 stray-date'],
    [
      '21/11/26 22/11/26 23/11/26 26/11/24 26/11/25 27/11/26 28/11/26',
      '2026-11-21 2026-11-22 2026-11-23 2026-11-27 2026-11-28 stray-date stray-date',
    ],
    ['11/01/2026 11/02/2026 13/03/2026 14/03/2026 15/03/2026 11/06/2026', 'dateOrder'],
    ['13/01/2026 20/02/2026 25/03/2026 01/04/2026', '2026-01-13 2026-02-20 2026-03-25 2026-04-01'],
    [
      '28/02/2026 01/03/2026 02/03/2026 03/06/2026 04/06/2026',
      '2026-02-28 2026-03-01 2026-03-02 2026-06-03 2026-06-04',
    ],
  ])('%s gives %s', (cells, expected) => expect(dates(cells)).toBe(expected));

  test('after the answer, only the mistyped date is skipped', () => {
    expect(dates(MISTYPED, { dateOrder: 'mdy' })).toBe('2026-11-01 2026-11-02 2026-11-04 bad-date');
  });

  test('a lone date with its day and month the other way round is skipped', () => {
    expect(dates('11/01/2026 11/02/2026 03/11/2026 11/04/2026', { dateOrder: 'mdy' })).toBe(
      '2026-11-01 2026-11-02 2026-11-04 stray-date',
    );
  });

  test('a diary that is kept at any steady pace, either way up, loses no row', () => {
    const diary = fc.record({
      start: fc.nat(2000),
      step: fc.integer({ min: 1, max: 40 }),
      length: fc.integer({ min: 1, max: 30 }),
    });
    fc.assert(
      fc.property(
        diary,
        fc.constantFrom('dmy', 'mdy'),
        fc.boolean(),
        ({ start, step, length }, dateOrder, isNewestFirst) => {
          const days = Array.from({ length }, (_, place) => shiftDate('2021-01-01', start + step * place));
          const cells = days.map((day) =>
            day.replace(/..(..)-(..)-(..)/, dateOrder === 'dmy' ? '$3/$2/$1' : '$2/$3/$1'),
          );
          expect(dates((isNewestFirst ? cells.reverse() : cells).join(' '), { dateOrder })).toBe(days.join(' '));
        },
      ),
      { numRuns: 500 },
    );
  });

  test('an earlier answer does not overrule thin proof unasked', () => {
    expect(dates('01/02/2026 03/25/2026', { recall: () => ({ dateOrder: 'dmy' }) })).toBe('dateOrder');
  });
});

describe('times with no AM or PM', () => {
  const times = (cells, options, heading = 'Glucose') => {
    const rows = cells.split(' ').map((cell) => (cell.includes('@') ? cell : `23@${cell}`).replace('@', ','));
    const text = [`Date,Time,${heading}`, ...rows.map((row) => `2026-11-${row},92`)].join('\n');
    return outcome(read(text, options), ({ measuredAt }) => measuredAt.slice(11, 16));
  };

  test.each([
    ['9:30', 'halfOfDay'],
    ['10:30 24@11:15', 'halfOfDay'],
    ['07:00 24@9:30', 'halfOfDay'],
    ['07:00 24@10:30', '07:00 10:30'],
    ['9:30 24@18:00', '09:30 18:00'],
    ['07:00 12:30 06:15 09:30 24@07:00', 'halfOfDay'],
    ['18:10 13:00 7:10', '07:10 13:00 18:10'],
    ['10:10 07:10', '07:10 10:10'],
    ['7:00 18:00 9:30 24@7:00', '07:00 18:00 07:00 bad-time'],
    ['24@18:00 24@9:30 23@7:00', '07:00 09:30 18:00'],
    ['24@07:00 24@12:30 24@06:15 23@07:00', 'halfOfDay'],
    ['24@11:00 24@07:00 23@07:00', '07:00 07:00 11:00'],
    ['18:00 09:30', '09:30 18:00'],
  ])('%s gives %s', (cells, expected) => expect(times(cells)).toBe(expected));

  test.each([
    ['am', '12:15 09:30'],
    ['pm', '12:15 21:30'],
    ['both', 'bad-time bad-time'],
  ])('the answer %s gives %s, also when it is recalled', (halfOfDay, expected) => {
    expect(times('12:15 24@9:30', { halfOfDay })).toBe(expected);
    expect(times('12:15 24@9:30', { recall: () => ({ halfOfDay }) })).toBe(expected);
  });

  test('the question shows the different hours, and is asked again once a morning log passes noon', () => {
    const text = 'Date,Time,Glucose\n2026-11-23,7:05,92\n2026-11-24,7:10,93\n2026-11-24,6:15,130';
    expect(read(text, { recall: () => ({ halfOfDay: 'am' }) }).examples).toEqual(['7:05', '6:15']);
    expect(times('07:00 12:30 06:15 24@07:00', { halfOfDay: 'am' })).toBe('07:00 12:30 07:00 bad-time');
  });

  test('a second fasting reading at an earlier hour may be the evening', () => {
    expect(times('7:05 6:00 24@7:05', {}, 'Fasting glucose')).toBe('07:05 07:05 bad-time');
  });

  test('a clock of 24 hours counts for more than a stale tag', () => {
    const text = 'Date,Time,Glucose,Meal\n2026-11-23,22:00,110,Bedtime\n2026-11-24,07:00,92,Bedtime';
    expect(read(text).readings[1].measuredAt).toContain('T07:00');
  });

  test.each(['Fasting glucose', 'Glucose before breakfast', 'Morning glucose'])('"%s" needs no question', (heading) => {
    expect(times('7:00 24@9:30', {}, heading)).toBe('07:00 09:30');
  });

  test('ketones just before the glucose above them are no evening reading', () => {
    const text = 'Date,Time,Glucose,Ketones\n2026-11-23,07:06,92,\n2026-11-23,07:05,,0.8';
    expect(read(text).readings).toHaveLength(2);
  });

  test("a program's timestamp needs none either", () => {
    expect(times('9:42:20 7:03:11')).toBe('07:03 09:42');
    expect(read('Timestamp,Glucose\n2026-11-23 10:30,92').readings).toHaveLength(1);
  });
});

describe('people', () => {
  const ROWS = ['23,Sample A,92', '23,Sample B,140', '24,sample a,93', '25,,94'];
  const values = (heading, rows, options) => {
    const text = [`Date,${heading},Glucose`, ...rows.map((row) => `2026-11-${row.replace(',', ' 07:00,')}`)].join('\n');
    return outcome(read(text, options), ({ value }) => value);
  };

  test.each(['Name', 'Navn', 'Benutzer', 'Имя', '名前', ''])(
    'under "%s", the patient says whose rows count',
    (heading) => {
      expect(values(heading, ROWS)).toBe('person');
      expect(values(heading, ROWS, { person: 'Sample C' })).toBe('person');
      expect(values(heading, ROWS, { person: 'SAMPLE A' })).toBe('92 93 94 other-person');
      expect(values(heading, ROWS, { person: 'all' })).toBe('92 140 93 94');
    },
  );

  test('"all mine" is recalled only where the heading does not say that it holds names', () => {
    const recall = () => ({ person: 'all' });
    expect(['Humør', 'Name'].map((heading) => values(heading, ROWS, { recall }))).toEqual(['92 140 93 94', 'person']);
  });

  test.each([
    ['Patient ID', ['23,1,', '23,,92', '24,2,', '24,,140'], 'person'],
    ['Patient', ['23,Sample A,92', '24,sample a,93', '25,,94'], '92 93 94'],
    ['Meal name', ['23,Eggs,92', '23,Soup,93', '24,Eggs,94'], '92 93 94'],
    ['Mahlzeit', ['23,Breakfast,92', '23,Lunch,93'], '92 93'],
    ['Walked', ['23,Yes,92', '24,No,93', '25,Yes,94'], '92 93 94'],
    ['Navn', ['23,Sample A,92', '24,Sample B,140'], 'person'],
    ['Andet', ['23,træt,92', '24,frisk,93'], '92 93'],
    ['Vejr', ['23,,92', '24,Rain,93', '24,Sun,94'], '92 93 94'],
  ])('%s with %j gives %s', (heading, rows, expected) => expect(values(heading, rows)).toBe(expected));

  test.each([
    [['23,Kopfweh', '24,Sport', '25,Kopfweh'], '92 92 92'],
    [['23,Kopfweh', '23,Sport', '24,'], '92 92 92'],
    [['23,Sample A', '23,Sample B', '24,Sample A'], 'person'],
  ])('after the readings, %j gives %s', (rows, expected) => {
    const lines = rows.map((row) => `2026-11-${row.replace(',', ' 07:00,92,')}`);
    expect(outcome(read(['Date,Glucose,Andet', ...lines].join('\n')), ({ value }) => value)).toBe(expected);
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
    ['Glucose,Ketones', ['5.1', '5.3,0.8', '5,4'], '5.1 5.3 0.8 split-decimal split-decimal'],
    ['Glucose,Ketones', ['5.1,', '5,4'], '5.1 split-decimal split-decimal'],
    ['Ketones,Weight', ['1,2', '0.8,70'], '0.8 split-decimal'],
    ['Ketones,Weight', ['1,2'], 'split-decimal'],
    ['Ketones,Mood', ['1,7', '0.8,6'], '1 0.8'],
    ['Ketones,Hours fasted', ['1,9', '0.8,14'], '1 0.8'],
    ['Ketones,Glucose', ['1,92'], '92 1'],
    ['Glucose (mg/dL),Ketones', ['92,5,', '90,0.8'], '90 0.8 split-decimal split-decimal'],
    ['Glucose (mg/dL),Ketones', ['92,5,'], 'split-decimal split-decimal'],
    ['Glucose (mg/dL),Ketones,Notes', ['92,5,0.8'], 'split-decimal split-decimal'],
    ['Glucose (mg/dL),Ketones', ['92,1,', '90,0.8,'], '92 1 90 0.8'],
    ['Weight,Ketones,Notes', ['70,5,0.8', '70,0.9,'], '0.9 split-decimal'],
    ['Glucose,Ketones,Notes', ['5,1,walk', '5.2,0.8'], '5 1 5.2 0.8'],
    ['Glucose,Ketones,Sleep,Notes', ['92,1,8,walk', '95,0.8,7'], '92 1 95 0.8'],
    ['Glucose,Notes', ['5,4,tired, late'], 'extra-cells'],
    ['Food,Carbs,Glucose,Notes', ['eggs, bacon,40,92,tired', 'eggs, bacon,40,HI,tired'], 'extra-cells extra-cells'],
    ['Food,Carbs,Glucose,Notes', ['eggs, bacon,40,92,', 'soup,30,95,'], '95 extra-cells'],
  ])('%s with %j gives %s', (headings, rows, expected) => expect(values(headings, rows)).toBe(expected));

  test('a last note keeps its own commas', () => {
    const { readings } = read(
      'Date,Glucose,Notes\n2026-11-23 07:00,92,eggs, bacon, 2 coffees\n2026-11-24 07:00,93,eggs, bacon',
    );
    expect(readings.map(({ note }) => note)).toEqual(['eggs, bacon, 2 coffees', 'eggs, bacon']);
  });

  test("a workbook's whole numbers are whole", () => {
    expect(values('Glucose,Ketones', ['5,4'], 'Sheet1')).toBe('5 4');
  });
});
