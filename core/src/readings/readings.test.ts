import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { clockTimeOf, HOUR_MS, instantOf, MINUTE_MS } from '../calendar';
import { livedTimeOf } from '../calendar';
import { DEFAULT_TARGETS, OUT_OF_RANGE, readingSchema } from '../records';
import {
  adviceAfterSaving,
  adviceFor,
  fitsOtherUnit,
  glucoseKetoneIndexes,
  isRepeatOf,
  likelyContext,
  parseMeterNumber,
  parseTypedNumber,
  roundIn,
  shownLevel as shownValue,
  statisticsOf,
  targetClassOf,
  thinPoints,
} from '.';

const SEVEN = Date.parse('2027-01-06T12:00:00Z');
let serial = 0;
const make = (type, level, unit, minute, fields = {}) => ({
  id: `r${serial++}`,
  updatedAt: '2027-01-06T12:00:00Z',
  type,
  unit,
  value: typeof level === 'number' ? level : null,
  qualifier: { HI: 'high', LO: 'low' }[level],
  measuredAt: new Date(SEVEN + minute * MINUTE_MS).toISOString(),
  context: 'fasting',
  source: 'manual',
  ...fields,
});
const mg = (level, minute = 0, fields = {}) => make('glucose', level, 'mg/dL', minute, fields);
const mmol = (level, minute = 0) => make('glucose', level, 'mmol/L', minute);
const ketone = (level, minute = 0) => make('ketone', level, 'mmol/L', minute);

describe('units and limits', () => {
  test('the worked examples convert as stated, and ketones never do', () => {
    expect([90, 100, 109, 145].map((value) => shownValue(mg(value), 'mmol/L'))).toEqual([5, 5.6, 6.1, 8]);
    expect([8.1, 9.2].map((value) => shownValue(mmol(value), 'mg/dL'))).toEqual([146, 166]);
    expect(shownValue(ketone(1.5), 'mg/dL')).toBe(1.5);
  });

  test('every whole mg/dL and every tenth of mmol/L matches the formula worked in integers', () => {
    const halfUp = (top, bottom) => Number((2n * BigInt(top) + BigInt(bottom)) / (2n * BigInt(bottom)));
    for (let value = 20; value <= 600; value++) {
      expect(shownValue(mg(value), 'mmol/L')).toBe(halfUp(value * 10_000, 18_016) / 10);
    }
    for (let tenths = 11; tenths <= 333; tenths++) {
      expect(shownValue(mmol(tenths / 10), 'mg/dL')).toBe(halfUp(tenths * 18_016, 10_000));
      expect(shownValue(mmol(tenths / 10), 'mmol/L')).toBe(tenths / 10);
    }
  });

  test('the ends of each range are accepted, and what lies past them is not', () => {
    for (const reading of [mg(20), mg(600), mmol(1.1), mmol(33.3), ketone(0), ketone(10)]) {
      expect(readingSchema.safeParse(reading).success).toBe(true);
    }
    for (const reading of [mg(19), mg(601), mg(700), mg(5.5), mmol(1), mmol(33.4), ketone(10.1), ketone(-0.1)]) {
      expect(readingSchema.safeParse(reading).error.issues[0].message).toBe(OUT_OF_RANGE);
    }
  });

  test('a comma or a point works, and malformed text is refused with its cause', () => {
    expect(['0,8', '0.8', '.8', ' 0.8 '].map((text) => parseTypedNumber(text).value)).toEqual([0.8, 0.8, 0.8, 0.8]);
    expect(['', '1.2.3', '1e1', '5abc', '1,500'].map((text) => parseTypedNumber(text).problem)).toEqual([
      'empty',
      'not-a-number',
      'not-a-number',
      'not-a-number',
      'maybe-thousands',
    ]);
  });

  test('a typed value has at most two decimals', () => {
    expect(['0.45', '1.2345', '1,500'].map((text) => parseMeterNumber(text).value)).toEqual([
      0.45,
      undefined,
      undefined,
    ]);
  });

  test('ketones are classed as they are shown', () => {
    const seen = (reading) => [shownValue(reading, 'mg/dL'), targetClassOf(reading, DEFAULT_TARGETS)];
    expect([ketone(0.45), ketone(3.04)].map(seen)).toEqual([
      [0.5, 'in'],
      [3, 'in'],
    ]);
    expect(adviceFor(ketone(5.96), [], DEFAULT_TARGETS).level).toBe('urgent');
  });

  test('exact halves round up, in every median and index of two meter values', () => {
    for (let a = 1; a <= 20; a++) {
      for (let b = 11; b <= 100; b++) {
        const { median } = statisticsOf([ketone(a / 10), ketone(b / 10)], DEFAULT_TARGETS, 'mmol/L');
        expect(roundIn(median, 'mmol/L')).toBe(Math.ceil((a + b) / 2) / 10);
        const [{ index }] = glucoseKetoneIndexes([mmol(b / 10), ketone(a / 10)]);
        expect(index).toBe(Math.floor((20 * b + a) / (2 * a)) / 10);
      }
    }
  });

  test('a number that fits the other glucose unit is noticed', () => {
    expect([5.5, 20, 33.3, 34, 700].map((value) => fitsOtherUnit('glucose', value, 'mg/dL'))).toEqual([
      true,
      true,
      true,
      false,
      false,
    ]);
    expect(fitsOtherUnit('ketone', 90, 'mmol/L')).toBe(false);
  });
});

describe('entry', () => {
  test('a repeat is the same value within two minutes, in either unit', () => {
    expect([mg(90, 2), mmol(5, -1), mg(90, 2.1), mg(91)].map((other) => isRepeatOf(mg(90), other))).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  test('mixed units agree at the coarser one, and the wall clock counts as well as the instant', () => {
    expect([99, 100, 101, 102].map((value) => isRepeatOf(mmol(5.6), mg(value, 1 / 3)))).toEqual([
      false,
      true,
      true,
      false,
    ]);
    expect(isRepeatOf(mg(100), mg(101))).toBe(false);
    const at = (measuredAt) => mg(100, 0, { measuredAt });
    const newYork = at('2027-01-06T07:00:00-05:00');
    expect(isRepeatOf(newYork, at('2027-01-06T07:01:00-06:00'))).toBe(true);
    expect(isRepeatOf(newYork, at('2027-01-06T08:00:00-05:00'))).toBe(false);
  });

  test('the context follows the last meal and the hour', () => {
    expect(likelyContext('07:00', Infinity)).toBe('fasting');
    expect(likelyContext('09:00', HOUR_MS)).toBe('post-meal');
    expect(likelyContext('15:00', Infinity)).toBe('random');
  });

  test('a reading measured in London keeps its time and offset in New York', () => {
    const london = '2027-01-06T07:00:31+00:00';
    const at = (time) => livedTimeOf({ date: '2027-01-06', time }, 'America/New_York', london);
    expect([clockTimeOf(london), at('07:00'), at('07:10')]).toEqual(['07:00', london, '2027-01-06T07:10:00+00:00']);
  });

  test('a target includes its ends, after rounding to whole mg/dL', () => {
    const targets = { ...DEFAULT_TARGETS, fastingGlucose: { min: 70, max: 90 } };
    const readings = [mmol(5), mg(91), mg(69), mg('HI'), ketone(3), mg(140, 0, { context: 'post-meal' })];
    expect(readings.map((reading) => targetClassOf(reading, targets))).toEqual([
      'in',
      'above',
      'below',
      'above',
      'in',
      null,
    ]);
  });
});

describe('advice', () => {
  const levelOf = (reading, others = [], higherRisk = false) => adviceFor(reading, others, { higherRisk })?.level;

  test.each([
    ['urgent', [mg(53), mg(400), mg('LO'), mg('HI'), ketone(6), ketone('HI')]],
    ['retest', [mg(54), mg(69), mg(250), mg(399), ketone(4.1), ketone(5.9)]],
    [undefined, [mg(70), mg(249), mmol(3.9), ketone(4), ketone('LO')]],
  ])('alone, these are %s', (level, readings) => {
    expect(readings.map((reading) => levelOf(reading))).toEqual(readings.map(() => level));
  });

  test('high glucose within two hours, or a higher risk, lowers the ketone steps', () => {
    expect(
      [mg(85), mmol(11.1), mg(199), mg('HI', 120), mg(300, 121)].map((other) => levelOf(ketone(3.2), [other])),
    ).toEqual([undefined, 'urgent', undefined, 'urgent', undefined]);
    expect([1.5, 1.6, 3].map((value) => levelOf(ketone(value), [], true))).toEqual([undefined, 'retest', 'urgent']);
  });

  test('saving either reading checks both', () => {
    const [glucose, ketones] = [mg(320), ketone(3.5, 20)];
    expect([levelOf(glucose, [ketones]), levelOf(ketones, [glucose])]).toEqual(['urgent', 'urgent']);
  });

  test('only what the patient entered in the last two hours is advised on', () => {
    const count = (reading) => adviceAfterSaving([reading], [], DEFAULT_TARGETS, SEVEN).length;
    expect([mg(40, -120), mg(40, -121)].map(count)).toEqual([1, 0]);
    expect(count(mg(45, 0, { source: 'import' })), 'an imported reading that the patient corrects').toBe(1);
  });

  test('a low is still named beside more urgent ketones', () => {
    const advice = adviceAfterSaving([mg(60), ketone(6.5)], [], DEFAULT_TARGETS, SEVEN);
    expect(advice.map(({ cause }) => cause)).toEqual(['high-ketones', 'low-glucose']);
  });
});

describe('the index', () => {
  const indexes = (...readings) => glucoseKetoneIndexes(readings).map(({ index }) => index);

  test('needs two finger-stick numbers within 15 minutes, and takes the nearest', () => {
    expect(indexes(mg(90), ketone(1.5, 5))).toEqual([3.3]);
    expect(indexes(mg(180), mg(90, 9), ketone(1.5, 10))).toEqual([3.3]);
    expect(indexes(mg(90), ketone(1.5, 16))).toEqual([]);
    expect(indexes(mg(90), ketone(0))).toEqual([]);
    expect(indexes(mg('HI'), ketone(1))).toEqual([]);
  });

  test('uses each reading once, leaves no possible pair, and ignores the order', () => {
    const sitting = fc.array(fc.tuple(fc.boolean(), fc.nat(120)), { maxLength: 30 });
    const areNear = (a, b) => Math.abs(instantOf(a.measuredAt) - instantOf(b.measuredAt)) <= 15 * MINUTE_MS;
    fc.assert(
      fc.property(sitting, (made) => {
        const readings = made.map(([isGlucose, minute]) => (isGlucose ? mg(90, minute) : ketone(1, minute)));
        const pairs = glucoseKetoneIndexes(readings);
        const used = new Set(pairs.flatMap((pair) => [pair.glucose, pair.ketone]));
        const left = readings.filter((reading) => !used.has(reading));
        expect(used.size).toBe(pairs.length * 2);
        expect(pairs.every((pair) => areNear(pair.glucose, pair.ketone))).toBe(true);
        expect(left.some((a) => left.some((b) => a.type !== b.type && areNear(a, b)))).toBe(false);
        expect(glucoseKetoneIndexes([...readings].reverse())).toEqual(pairs);
      }),
    );
  });
});

describe('statistics and thinning', () => {
  test('HI and LO are the extremes and out of target, and units are converted first', () => {
    const figures = statisticsOf([mg('LO'), mg(80), mmol(5), mg('HI')], DEFAULT_TARGETS, 'mg/dL');
    expect(figures).toMatchObject({ count: 4, lowest: -Infinity, highest: Infinity, percentInTarget: 50 });
    expect(figures.median).toBeCloseTo(85.04);
    expect(statisticsOf([mg('LO'), mg('HI')], DEFAULT_TARGETS, 'mg/dL').median).toBeNull();
    expect(statisticsOf([], DEFAULT_TARGETS, 'mg/dL')).toBeNull();
  });

  test('the median splits the values in half, and no unit changes the share in target', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 20, max: 600 }), { minLength: 1 }), (values) => {
        const readings = values.map((value) => mg(value));
        const { median, lowest, highest, inTarget } = statisticsOf(readings, DEFAULT_TARGETS, 'mg/dL');
        expect([lowest, highest]).toEqual([Math.min(...values), Math.max(...values)]);
        expect(values.filter((value) => value < median).length).toBeLessThanOrEqual(values.length / 2);
        expect(values.filter((value) => value > median).length).toBeLessThanOrEqual(values.length / 2);
        expect(statisticsOf(readings, DEFAULT_TARGETS, 'mmol/L').inTarget).toBe(inTarget);
      }),
    );
  });

  test('thinning keeps the ends, the extremes and the order, within its limit', () => {
    const series = fc.array(fc.record({ time: fc.nat(1000), value: fc.integer() }), { minLength: 1, size: 'medium' });
    const outline = (points) => {
      const values = points.map(({ value }) => value);
      return [points[0], points[points.length - 1], Math.min(...values), Math.max(...values)];
    };
    fc.assert(
      fc.property(series, fc.integer({ min: 4, max: 30 }), (points, limit) => {
        const thinned = thinPoints(
          points.sort((a, b) => a.time - b.time),
          limit,
        );
        expect(thinned.length).toBeLessThanOrEqual(limit);
        expect(outline(thinned)).toEqual(outline(points));
        expect(thinned).toEqual(points.filter((point) => thinned.includes(point)));
      }),
    );
  });
});
