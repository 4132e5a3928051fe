import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countSensorValues, levelsAround, livedTimeOfMoment, packRuns, sensorFigures, typicalDay, unpackRuns } from '.';
import { livedTimeAt } from '../calendar';
import { asRuns } from '../format1';
import { sensorDaySchema } from '../records';

const DATE = '2026-11-02';
const RANGE = { from: DATE, to: DATE };
const LATER = '2027-01-01T00:00:00-05:00';
const dayOf = (values, { date = DATE, origin = 'a', offset = '-05:00' } = {}) => ({
  id: `${origin}:${date}`,
  date,
  updatedAt: LATER,
  runs: packRuns(Object.entries(values).map(([time, value]) => ({ measuredAt: `${date}T${time}:00${offset}`, value }))),
});

test('times and values come back as they were packed, across a clock change', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(200_000), fc.integer({ min: 20, max: 600 }))), (pairs) => {
      const items = pairs.map(([second, value]) => ({
        measuredAt: livedTimeAt(Date.parse('2026-10-31') + second * 1000, 'America/New_York'),
        value,
      }));
      const back = unpackRuns(packRuns(items));
      expect(back.map((moment) => ({ measuredAt: livedTimeOfMoment(moment), value: moment.value }))).toEqual(items);
      expect(asRuns(items)).toEqual(packRuns(items));
    }),
    { seed: 1 },
  );
});

test('a value stands for the time until the next, up to 15 minutes, so a burst of scans skews nothing', () => {
  const day = dayOf({ '05:45': 100, '06:00': 200, '06:01': 200, '06:02': 200, '06:15': 60, '12:00': 140 });
  const figures = sensorFigures([day], RANGE, LATER);
  expect(figures).toMatchObject({ count: 6, mean: 125, nightMean: 100, coverage: 100 / 24 });
  expect(figures.shares).toEqual({ under54: 0, under70: 25, from70To140: 50, from70To180: 50, over180: 25 });
  expect(figures.variation).toBeCloseTo(41.376, 2);
});

test('Low and High count as 40 and 400, and the bands include their ends', () => {
  const day = dayOf({ '07:00': 'low', '08:00': 'high', '09:00': 54, '10:00': 70, '11:00': 180 });
  expect(sensorFigures([day], RANGE, LATER)).toMatchObject({
    mean: 148.8,
    nightMean: null,
    shares: { under54: 20, under70: 40, from70To140: 20, from70To180: 40, over180: 20 },
  });
});

test('coverage leaves out the part of today that is still to come', () => {
  expect(sensorFigures([dayOf({ '00:00': 90, '00:15': 90 })], RANGE, `${DATE}T01:00:00-05:00`).coverage).toBe(50);
  expect(sensorFigures([], RANGE, LATER)).toBeNull();
});

test('what two origins both hold counts once, also if it was placed in two zones', () => {
  const values = { '07:00': 90, '07:05': 95 };
  expect(countSensorValues([dayOf(values), dayOf({ ...values, '07:10': 99 }, { origin: 'b' })])).toBe(3);
  expect(countSensorValues([dayOf(values), dayOf(values, { origin: 'b', offset: '-06:00' })])).toBe(2);
});

test('a typical day has the median and quartiles of each half hour, and keeps its gaps', () => {
  const days = [80, 90, 100, 110, 300].map((level, day) => dayOf({ '07:10': level }, { date: `2026-11-0${day + 2}` }));
  expect(typicalDay(days)).toEqual([{ minute: 420, lower: 90, median: 100, upper: 110 }]);
  expect(typicalDay(days.slice(0, 2))[0].median).toBe(85);
});

test('the peak after a meal looks two hours ahead', () => {
  const days = [dayOf({ '11:55': 90, '13:00': 150, '14:30': 190 })];
  expect(levelsAround(days, Date.parse(`${DATE}T12:00:00-05:00`))).toEqual({ before: 90, peak: 150 });
  expect(levelsAround(days, Date.parse(`${DATE}T12:30:00-05:00`))).toBeNull();
});

test('a day is refused if its values leave it, go backwards or are out of range', () => {
  const withRun = (run) => sensorDaySchema.safeParse({ ...dayOf({}), runs: [{ from: `${DATE}T23:00:00Z`, ...run }] });
  expect(withRun({ gaps: [3599], values: [90, 'low'] }).success).toBe(true);
  for (const gaps of [[3600], [-1], []]) {
    expect(withRun({ gaps, values: [90, 90] }).success).toBe(false);
  }
  expect(withRun({ gaps: [], values: [700] }).success).toBe(false);
});
