import { expect, test } from 'vitest';
import { percentOf, verdictOf, withToDo } from '.';

const TODAY = '2027-01-06';
const day = (date, done, due, skipped = 0) => ({ date, done, due, skipped, percent: percentOf(done, due) });
const verdictOfDay = (each) => verdictOf(withToDo(each, [each], TODAY));

test('today is graded only once its open tasks cannot raise the grade', () => {
  const days = [day(TODAY, 0, 7), day(TODAY, 5, 7), day(TODAY, 6, 7), day(TODAY, 5, 7, 2), day(TODAY, 0, 0)];
  expect(days.map(verdictOfDay)).toEqual(['underWay', 'underWay', 'good', 'fair', undefined]);
});

test('a past day is graded as it stands, and a week waits only for today’s tasks', () => {
  const [yesterday, today] = [day('2027-01-05', 0, 9), day(TODAY, 0, 1)];
  expect(verdictOfDay(yesterday)).toBe('low');
  expect(verdictOf(withToDo({ done: 0, due: 10, percent: 0 }, [yesterday, today], TODAY))).toBe('low');
  expect(verdictOf(withToDo({ done: 7, due: 10, percent: 70 }, [today], TODAY))).toBe('underWay');
});
