import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('a phone in %s shifts no date or lived time', async (zone) => {
  vi.stubEnv('TZ', zone);
  vi.resetModules();
  const { formatFullDate, formatLivedTime, formatWeekdayNumber } = await import('./format');
  const wednesdayAtSeven = new Date(2027, 0, 6, 7);

  expect(formatFullDate('2027-01-06')).toBe(wednesdayAtSeven.toLocaleDateString(undefined, { dateStyle: 'long' }));
  expect(formatWeekdayNumber(3)).toBe(wednesdayAtSeven.toLocaleDateString(undefined, { weekday: 'long' }));
  expect(formatLivedTime('2027-01-06T07:00:00-05:00')).toBe(
    new Intl.DateTimeFormat(undefined, { timeStyle: 'short' }).format(wednesdayAtSeven),
  );
});
