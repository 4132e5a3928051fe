import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dateInOrder, provenDateOrder, readDateSpelling, readTable, readTimeSpelling, toCsv } from '.';

const NAMES = { title: ['task', 'title'], dose: [/^dose\b/] };
const read = (text) => [...readTable(text, NAMES).rows()].map((row) => [row.line, row.get('title'), row.get('dose')]);

describe('toCsv', () => {
  test('keeps formulas as text, and numbers as numbers', () => {
    expect(toCsv([['=1+1', '@a\nb', -1, null, 'a,"b"']])).toBe('\uFEFF"\'=1+1","\'@a\nb",-1,,"a,""b"""\r\n');
  });

  test('any text comes back as it went out', () => {
    const text = fc.string({ unit: fc.constantFrom(...'a=\'",;\n+-é ') }).map((typed) => typed.trim());
    fc.assert(
      fc.property(fc.array(text), (doses) => {
        const rows = read(toCsv([['Task', 'Dose'], ...doses.map((dose) => ['Zinc', dose])]));
        expect(rows.map((row) => row[2])).toEqual(doses);
      }),
    );
  });
});

describe('readTable', () => {
  test.each([',', ';', '\t', '|'])('finds the header under title rows, with %j', (separator) => {
    const text = 'My plan, 2027\r\n\r\nDOSE (mg)~ Task\r\n5~"Two\r\nlines"\r\n~\r\n# a remark\r\n6~Zinc';
    expect(read(text.replaceAll('~', separator))).toEqual([
      [4, 'Two\nlines', '5'],
      [8, 'Zinc', '6'],
    ]);
  });

  test('follows a sep= line', () => {
    expect(read('sep=^\nTask^Dose\nZinc^1,5')).toEqual([[3, 'Zinc', '1,5']]);
  });

  test('a stray quote swallows no later row', () => {
    expect(read('Task,Dose\n"Zinc,1\nIron,2\n"Fish oil",3').map((row) => row[2])).toEqual(['1', '2', '3']);
  });

  test('keeps line numbers through a long file', () => {
    const rows = read(`Task,Dose\n${'"a\nb",1\n'.repeat(20_000)}`);
    expect(rows).toEqual(Array.from({ length: 20_000 }, (_, index) => [2 + 2 * index, 'a\nb', '1']));
  });

  test('marks cells beyond the header, and lists unknown headings', () => {
    expect([...readTable('Task,Dose\nZinc,1,5\nIron,2,,', NAMES).rows()].map((row) => row.hasExtraCells)).toEqual([
      true,
      false,
    ]);
    expect(readTable('Title row\nA;B\n1;2', NAMES).headings.map(({ title }) => title)).toEqual(['A', 'B']);
  });
});

describe('dates and times', () => {
  test.each([
    '2026-11-23',
    '2026/11/23',
    '20261123',
    '23.11.2026',
    '23. 11. 2026',
    '11/23/26',
    'Nov 23, 2026',
    '23-Nov-26',
    'Monday, November 23rd, 2026',
    '23 de noviembre de 2026',
  ])('%s', (text) => expect(dateInOrder(readDateSpelling(text), undefined)).toBe('2026-11-23'));

  test.each(['', '31/02/2026', '2026-13-01', '46340', '23/11', '2026-11-23 25:00', 'Foo 3, 2026'])(
    '%j is no date',
    (text) => expect(readDateSpelling(text)).toBeUndefined(),
  );

  test.each([
    ['12:05 AM', { time: '00:05:00' }],
    ['12:05\u202fp.m.', { time: '12:05:00' }],
    ['7pm', { time: '19:00:00' }],
    ['07:05:09.000+0530', { time: '07:05:09', offset: 19_800_000 }],
    ['07:05Z', { time: '07:05:00', offset: 0, isUtc: true }],
    ['7', undefined],
    ['13:00 PM', undefined],
  ])('%s', (text, expected) => expect(readTimeSpelling(text)).toEqual(expected));

  test('the order is proven by the dates or not at all', () => {
    const orderOf = (...texts) => provenDateOrder(texts.map(readDateSpelling));
    expect(orderOf('03/04/2026', '13/04/2026')).toBe('dmy');
    expect(orderOf('03/04/2026', '04/13/2026', 'soon')).toBe('mdy');
    expect(orderOf('03/04/2026', '05/04/2026')).toBeUndefined();
    expect(orderOf('13/04/2026', '04/13/2026')).toBeUndefined();
  });
});
