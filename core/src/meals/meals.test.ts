import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, livedTimeAt, MINUTE_MS } from '../calendar';
import { checkMeals, overnightFastMinutes, runningFast, stopEatingTime, usualMealType } from '.';
import { livedTimeOf } from '../calendar';

const ZONE = 'America/New_York';

const meal = (when, fields = {}) => ({
  id: when,
  updatedAt: '2027-01-01T00:00:00Z',
  eatenAt: livedTimeOf({ date: `2027-${when.slice(0, 5)}`, time: when.slice(6) }, ZONE),
  type: 'snack' as const,
  description: 'Eggs',
  bedtime: '22:00',
  tags: [],
  ...fields,
});
const warningsOf = (meals) => checkMeals(meals).map(({ warnings }) => warnings.join(' '));

describe('the guideline', () => {
  it.each([
    ['a late dinner and a short fast', ['01-05 21:00', '01-06 07:00'], ['bedtime', 'fast']],
    ['exactly 3 h and exactly 12 h', ['01-05 19:00', '01-06 07:00'], ['', '']],
    ['a minute short of each', ['01-05 19:01', '01-06 07:00'], ['bedtime', 'fast']],
    ['a midnight snack', ['01-05 18:30', '01-06 00:30', '01-06 08:00'], ['', 'fast bedtime', 'fast']],
    ['the night that loses an hour', ['03-13 19:00', '03-14 07:30'], ['', 'fast']],
    ['the night that gains an hour', ['11-06 19:00', '11-07 06:00'], ['', '']],
    ['later meals of the day', ['01-05 19:00', '01-06 06:00', '01-06 06:30'], ['', 'fast', '']],
    ['no meal the day before', ['01-04 18:00', '01-06 05:00'], ['', '']],
    ['3 h after bedtime', ['01-06 00:59', '01-08 01:00'], ['bedtime', '']],
  ])('grades %s', (_name, times, expected) => {
    expect(warningsOf(times.map((time) => meal(time)))).toEqual(expected);
  });

  it('warns of each tag but keto-friendly', () => {
    const tags = ['processed', 'keto-friendly', 'grains', 'sugar'];
    expect(warningsOf([meal('01-06 12:00', { tags })])).toEqual(['sugar grains processed']);
  });

  it('grades each meal by the bedtime that it was logged with', () => {
    const meals = [meal('01-05 21:00', { bedtime: '00:30' }), meal('01-06 22:00', { bedtime: '00:30' })];
    expect(warningsOf([...meals, meal('01-07 21:00')])).toEqual(['', 'bedtime', 'bedtime']);
  });

  it('regrades a neighbour when a meal is added, moved or deleted', () => {
    const [dinner, breakfast] = [meal('01-05 18:00'), meal('01-06 06:30')];
    expect(warningsOf([dinner, meal('01-05 18:45'), breakfast]).at(-1)).toBe('fast');
    expect(warningsOf([dinner, meal('01-05 18:30'), breakfast]).at(-1)).toBe('');
    expect(warningsOf([dinner, breakfast]).at(-1)).toBe('');
  });

  const anyMeals = fc.uniqueArray(fc.nat(4 * 24 * 60), { maxLength: 14 }).map((minutes) =>
    minutes.map((minute) =>
      meal('03-12 00:00', {
        id: `m${minute}`,
        eatenAt: livedTimeAt(Date.parse('2027-03-12T05:00Z') + minute * MINUTE_MS, ZONE),
      }),
    ),
  );

  it('needs only the day before, in any order', () => {
    fc.assert(
      fc.property(anyMeals, (meals) => {
        const onDay = (some) => checkMeals(some).filter(({ eatenAt }) => eatenAt.startsWith('2027-03-14'));
        const twoDays = meals.filter(({ eatenAt }) => /^2027-03-1[34]/.test(eatenAt));
        expect(onDay(twoDays.reverse())).toEqual(onDay(meals));
      }),
    );
  });

  it('has a warning on every day whose fast the card shows as short', () => {
    fc.assert(
      fc.property(anyMeals, (meals) => {
        const checked = checkMeals(meals);
        const isShort = (overnightFastMinutes(checked, '2027-03-14') ?? Infinity) < 720;
        const isWarned = checked.some((one) => one.eatenAt.startsWith('2027-03-14') && one.warnings.includes('fast'));
        expect(!isShort || isWarned).toBe(true);
      }),
    );
  });
});

describe('the fasting window', () => {
  it('counts elapsed time from the last meal, across a clock change', () => {
    const meals = [meal('03-13 12:00'), meal('03-13 19:00')];
    const complete = Date.parse('2027-03-14T08:00:00-04:00');
    const completeAt = '2027-03-14T08:00:00-04:00';
    expect(runningFast(meals, complete - HOUR_MS, ZONE)).toEqual({ minutes: 660, completeAt, isComplete: false });
    expect(runningFast(meals, complete, ZONE)).toEqual({ minutes: 720, completeAt, isComplete: true });
  });

  it('is unknown without a meal to count from', () => {
    expect(runningFast([], 0, ZONE)).toBeUndefined();
    expect(overnightFastMinutes([meal('01-06 08:00'), meal('01-06 12:00')], '2027-01-06')).toBeUndefined();
  });

  it('measures the night from a midnight snack', () => {
    const meals = ['01-05 18:30', '01-06 00:30', '01-06 08:00', '01-06 12:00'].map((time) => meal(time));
    expect(overnightFastMinutes(meals, '2027-01-06')).toBe(450);
  });

  it('names a time to stop eating that passes the check, for any bedtime', () => {
    expect(['22:00', '00:30'].map(stopEatingTime)).toEqual(['19:00', '21:30']);
    fc.assert(
      fc.property(fc.nat(1439), (minute) => {
        const bedtime = new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
        expect(warningsOf([meal(`01-06 ${stopEatingTime(bedtime)}`, { bedtime })])).toEqual(['']);
      }),
    );
  });
});

it('keeps the offset of a meal that was eaten in another zone', () => {
  const inTokyo = '2027-01-06T07:00:00+09:00';
  const at = (time) => livedTimeOf({ date: '2027-01-06', time }, 'America/Los_Angeles', inTokyo);
  expect([at('07:00'), at('07:05')]).toEqual([inTokyo, '2027-01-06T07:05:00+09:00']);
});

it('guesses the meal type from the time', () => {
  expect(['00:30', '07:00', '12:30', '18:00'].map(usualMealType)).toEqual(['snack', 'breakfast', 'lunch', 'dinner']);
});
