import { expect, test } from 'vitest';
import { COLLECTIONS } from '../records';
import { fieldsOf } from './rows';

test('a row has no empty field, and nothing that its id and stamp say', () => {
  const tick = { id: 'a:2027-01-06', updatedAt: 'now', taskId: 'a', date: '2027-01-06', status: 'done', reason: null };
  expect(fieldsOf('completions', tick)).toEqual({ status: 'done' });
});

// An empty field is not stored, so it would read back as the default.
test('no field that can be empty has another default', () => {
  const misread = Object.values(COLLECTIONS)
    .flatMap(({ schema }) => Object.entries(schema.shape))
    .filter(([, field]) => field.safeParse(null).success && (field.safeParse(undefined).data ?? null) !== null);
  expect(misread).toEqual([]);
});
