import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromColumns, toColumns } from './columns';

const wallClock = fc
  .integer({ min: Date.UTC(2000, 0, 1) / 1000, max: Date.UTC(2100, 11, 31) / 1000 })
  .map((seconds) => new Date(seconds * 1000).toISOString());
const livedTime = fc
  .tuple(wallClock, fc.constantFrom(16, 19, 23), fc.constantFrom('Z', '-05:00', '+05:45', '+14:00'))
  .map(([time, length, offset]) => time.slice(0, length) + offset);
const row = fc.record({
  collection: fc.constant('completions'),
  id: fc.uuid(),
  stamp: fc.integer({ min: 0, max: Date.UTC(2100, 0, 1) }),
  values: fc.option(fc.tuple(livedTime, fc.constant('skipped'), fc.oneof(livedTime, fc.string()))),
});

test('rows arrive exactly as they were, with their times packed or not', () => {
  fc.assert(
    fc.property(fc.array(row), fc.boolean(), (rows, packTimes) => {
      const text = JSON.stringify(toColumns(structuredClone(rows), packTimes));
      expect(fromColumns(JSON.parse(text))).toEqual(rows);
    }),
  );
});

test('a time is packed only when that is asked for', () => {
  const time = '2027-01-06T07:30:00-05:00';
  const tick = () => [{ collection: 'completions', id: 'a', stamp: Date.parse(time) + 250, values: [time, 'done'] }];
  expect(toColumns(tick())[0].values).toEqual([[time, 'done']]);
  expect(toColumns(tick(), true)[0].values).toEqual([[[-18_000, '-05:00'], 'done']]);
});
