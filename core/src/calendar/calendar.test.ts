import { expect, test } from 'vitest';
import { dateAt, datesIn, instantAt, livedTimeAt, monthsIn, rangeOfMonth, weekOf } from '.';

const NEW_YORK = 'America/New_York';

test('a week runs Monday to Sunday and has 7 dates across a clock change', () => {
  expect(weekOf('2027-01-10')).toEqual({ from: '2027-01-04', to: '2027-01-10' });
  expect(datesIn(weekOf('2027-03-14'))).toHaveLength(7);
});

test('months know their lengths and cross years', () => {
  expect(rangeOfMonth('2028-02').to).toBe('2028-02-29');
  expect(monthsIn({ from: '2026-12-31', to: '2027-01-01' })).toEqual(['2026-12', '2027-01']);
});

test('the date and lived time follow the zone', () => {
  const instant = Date.parse('2027-01-11T05:00:00Z');
  expect(dateAt(instant, 'America/Los_Angeles')).toBe('2027-01-10');
  expect(livedTimeAt(instant, 'America/St_Johns')).toBe('2027-01-11T01:30:00-03:30');
  expect(livedTimeAt(instant, 'Asia/Kathmandu')).toBe('2027-01-11T10:45:00+05:45');
});

test.each([
  ['2027-03-14', '08:00', '2027-03-14T08:00:00-04:00'],
  ['2027-03-14', '02:30', '2027-03-14T03:30:00-04:00'],
  ['2027-11-07', '01:30', '2027-11-07T01:30:00-04:00'],
  ['2027-11-07', '02:00', '2027-11-07T02:00:00-05:00'],
])('%s %s in New York is %s', (date, time, lived) => {
  expect(livedTimeAt(instantAt(date, time, NEW_YORK), NEW_YORK)).toBe(lived);
});
