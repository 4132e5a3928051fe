import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromChanges, toChanges } from './changes';

const wallClock = fc
  .integer({ min: Date.UTC(2000, 0, 1) / 1000, max: Date.UTC(2100, 11, 31) / 1000 })
  .map((seconds) => new Date(seconds * 1000).toISOString());
const livedTime = fc
  .tuple(wallClock, fc.constantFrom(16, 19, 23), fc.constantFrom('Z', '-05:00', '+05:45', '+14:00'))
  .map(([time, length, offset]) => time.slice(0, length) + offset);
const fields = { completedAt: livedTime, status: fc.constant('skipped'), reason: fc.oneof(livedTime, fc.string()) };
const row = fc.record({
  collection: fc.constant('completions'),
  id: fc.uuid(),
  stamp: fc.integer({ min: 0, max: Date.UTC(2100, 0, 1) }),
  fields: fc.option(fc.record(fields, { requiredKeys: [] })),
});

test('rows arrive exactly as they were', () => {
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      expect(fromChanges(JSON.parse(JSON.stringify(toChanges(rows))))).toEqual(rows);
    }),
  );
});

test('a name stands once, and a lived time is sent as its distance from the stamp', () => {
  const completedAt = '2027-01-06T07:30:00-05:00';
  const stamp = Date.parse(completedAt) + 250;
  const rows = ['a', 'b'].map((id) => ({
    collection: 'completions',
    id,
    stamp,
    fields: { completedAt, status: 'done' },
  }));
  const packed = [-18_000, '-05:00'];
  expect(toChanges(rows)[0].columns).toEqual({ completedAt: [packed, packed], status: ['done', 'done'] });
});
