import { afterEach, expect, test, vi } from 'vitest';
import { i18n } from '.';
import { formatDuration } from './format';

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('a phone in %s shifts no date or lived time', async (zone) => {
  vi.stubEnv('TZ', zone);
  vi.resetModules();
  const { formatFullDate, formatLivedTime, formatWeekdayNumber } = await import('./format');
  const wednesdayAtSeven = new Date(2027, 0, 6, 7);

  expect(formatFullDate('2027-01-06')).toBe(wednesdayAtSeven.toLocaleDateString(undefined, { dateStyle: 'long' }));
  expect(formatWeekdayNumber(3)).toBe(wednesdayAtSeven.toLocaleDateString(undefined, { weekday: 'long' }));
  expect(formatLivedTime('2027-01-06T07:00:00-05:00')).toBe(
    new Intl.DateTimeFormat(undefined, { timeStyle: 'short' }).format(wednesdayAtSeven).replaceAll(' ', '\u00a0'),
  );
});

test.each([
  [0, '0:00'],
  [42.9, '0:42'],
  [725, '12:05'],
  [3750, '1:02:30'],
])('%f seconds are %s', (seconds, shown) => {
  expect(formatDuration(seconds)).toBe(shown);
});

test('a number in a sentence is written as the locale writes it', () => {
  expect(i18n.t('learn.minutes', { count: 12_345 })).toBe(`${(12_345).toLocaleString()} minutes`);
});
