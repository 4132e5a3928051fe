import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shiftDate } from '../calendar';
import { DEFAULT_TARGETS } from '../records';
import { compareMornings, statisticsOf, trendOf, weeklySpreads } from '.';

const day = (number) => shiftDate('2027-01-04', number);
const at = (number, time) => `${day(number)}T${time}:00-05:00`;
let serial = 0;
const ketone = (number, value, fields = {}) => ({
  id: `r${serial++}`,
  type: 'ketone',
  unit: 'mmol/L',
  value,
  measuredAt: at(number, '07:00'),
  context: 'fasting',
  source: 'manual',
  ...fields,
});
const glucose = (number, value, fields = {}) => ketone(number, value, { type: 'glucose', unit: 'mg/dL', ...fields });
const meal = (number, time, tags = []) => ({ id: `m${serial++}`, eatenAt: at(number, time), bedtime: '22:00', tags });
const days = (from, count) => Array.from({ length: count }, (_, index) => from + index);

describe('what goes with a reading', () => {
  const compare = (habit, records, type = 'ketone') =>
    compareMornings({ readings: [], meals: [], wearableDays: [], ...records }, 'mg/dL').find(
      (found) => found.habit === habit && found.type === type,
    );
  const counts = (habit, records) => [compare(habit, records).kept.mornings, compare(habit, records).other.mornings];
  const readings = [...days(1, 5).map((n) => ketone(n, 1 + n / 10)), ...days(6, 5).map((n) => ketone(n, 0.4))];
  const meals = [...days(0, 5).map((n) => meal(n, '19:00')), ...days(5, 5).map((n) => meal(n, '19:01', ['grains']))];

  test.each(['fast', 'bedtime', 'food'])(
    '%s: exactly 12 h and 3 h pass, and five mornings a side are enough',
    (habit) => {
      expect(compare(habit, { readings, meals })).toMatchObject({
        hasEnough: true,
        kept: { mornings: 5, median: 1.3 },
        other: { mornings: 5, median: 0.4 },
      });
      expect(compare(habit, { readings: readings.slice(1), meals })).toMatchObject({
        hasEnough: false,
        kept: { mornings: 4, median: null },
        other: { mornings: 5, median: null },
      });
    },
  );

  test('a morning counts once, by its first fasting finger-stick', () => {
    const extra = days(1, 5).flatMap((n) => [
      ketone(n, 9, { measuredAt: at(n, '07:30') }),
      ketone(n, 9, { measuredAt: at(n, '06:00'), context: 'random' }),
      ketone(n, 9, { measuredAt: at(n, '02:00') }),
    ]);
    expect(compare('food', { readings: [...extra, ...readings], meals }).kept).toEqual({ mornings: 5, median: 1.3 });
  });

  test('a morning after a day with no meal or no sleep counts nowhere', () => {
    const records = { readings: [ketone(2, 1)], meals: [meal(0, '18:00'), meal(2, '08:00')] };
    for (const habit of ['fast', 'bedtime', 'food', 'sleep']) expect(counts(habit, records)).toEqual([0, 0]);
  });

  test('a midnight snack counts against the morning after it, and that day’s breakfast does not', () => {
    const evening = [meal(0, '18:00'), meal(1, '07:00', ['sugar'])];
    for (const habit of ['fast', 'bedtime', 'food']) {
      expect(counts(habit, { readings: [ketone(1, 1)], meals: evening })).toEqual([1, 0]);
      expect(counts(habit, { readings: [ketone(1, 1)], meals: [...evening, meal(1, '00:30', ['sugar'])] })).toEqual([
        0, 1,
      ]);
    }
  });

  test('sleep is that of the night that ends on the morning, and glucose is converted first', () => {
    const wearableDays = days(1, 10).flatMap((n) => [
      { date: day(n), sleepMinutes: n <= 5 ? 420 : 419 },
      { date: day(n), sleepMinutes: n % 2 ? 60 : null },
    ]);
    const sticks = days(1, 10).map((n) => (n <= 5 ? glucose(n, 5, { unit: 'mmol/L' }) : glucose(n, 101)));
    const { kept, other } = compare('sleep', { readings: sticks, wearableDays }, 'glucose');
    expect([kept.median, other.median]).toEqual([expect.closeTo(90.08), 101]);
  });
});

describe('the trend', () => {
  const trend = (readings) => trendOf(readings.at(-1), readings, 'mg/dL');

  test('compares two weeks’ medians, so one odd reading does not turn it', () => {
    const readings = days(0, 14).map((n) => ketone(n, n === 13 ? 0.2 : n < 7 ? 0.6 : 1.2));
    expect(trend(readings)).toEqual({ basis: 'weeks', direction: 'up', level: 1.2, before: 0.6 });
  });

  test('with few readings it compares the one before, in the same context', () => {
    const afterMeal = glucose(1, 150, { context: 'post-meal' });
    expect(trend([glucose(0, 100), afterMeal, glucose(2, 95)])).toMatchObject({ direction: 'down', before: 100 });
    expect(trend([glucose(0, 99), glucose(2, 95)]).direction).toBe('steady');
    expect(trend([afterMeal, glucose(2, 95)])).toBeNull();
    expect(trend([glucose(0, 100), glucose(14, 95)])).toBeNull();
    expect(trend([glucose(0, 100), glucose(1, null, { qualifier: 'high' })])).toBeNull();
  });
});

describe('weeks on a chart', () => {
  const week = (values, from = 0) => values.map((value, index) => ({ date: day(from + index), value }));

  test('run from Monday, with the median and the middle half', () => {
    expect(weeklySpreads([...week([7], 7), ...week([5, 1, 4, 2, 3], 2)])).toEqual([
      { monday: '2027-01-04', count: 5, median: 3, low: 2, high: 4 },
      { monday: '2027-01-11', count: 1, median: 7, low: 7, high: 7 },
    ]);
  });

  test('are finite and in order, with HI and LO among them too', () => {
    const level = fc.oneof(fc.integer({ min: 20, max: 600 }), fc.constantFrom(Infinity, -Infinity));
    fc.assert(
      fc.property(fc.array(level, { maxLength: 30 }), (values) =>
        weeklySpreads(week(values)).every(
          ({ low, median, high }) => low >= 20 && low <= median && median <= high && high <= 600,
        ),
      ),
      { seed: 1 },
    );
  });
});

test('a reading at an advice level is never counted as in target', () => {
  const ketones = [ketone(0, 3), ketone(1, 3)];
  expect(statisticsOf(ketones, DEFAULT_TARGETS, 'mg/dL', [...ketones, glucose(0, 320)]).inTarget).toBe(1);
  expect(statisticsOf(ketones, { ...DEFAULT_TARGETS, higherRisk: true }, 'mg/dL').inTarget).toBe(0);
});
