import { isTimeZone } from '@protocol/core/calendar';
import { expect, test } from 'vitest';
import { searchPlaces } from './zoneSearch';

test.each([
  ['Boston', 'America/New_York'],
  ['houston', 'America/Chicago'],
  ['Seattle', 'America/Los_Angeles'],
  ['Delhi', 'Asia/Kolkata'],
  ['Beijing', 'Asia/Shanghai'],
  ['Eastern', 'America/New_York'],
  ['Pacific time', 'America/Los_Angeles'],
  ['são paulo', 'America/Sao_Paulo'],
  ['London', 'Europe/London'],
  ['Portland, Maine', 'America/New_York'],
  ['portland or', 'America/Los_Angeles'],
  ['Phoenix', 'America/Phoenix'],
])('"%s" finds %s first', (query, zone) => {
  expect(searchPlaces(query)[0].zone).toBe(zone);
});

test('every zone on offer can be saved', () => {
  const zones = new Set(searchPlaces('').map(({ zone }) => zone));
  expect([...zones].filter((zone) => !isTimeZone(zone))).toEqual([]);
});
