import { expect, test } from 'vitest';
import { fitsGuideline, readingMinutes } from '.';

test.each([
  [1, 1],
  [150, 1],
  [151, 2],
])('%i words take %i min to read', (words, minutes) => {
  expect(readingMinutes({ bodyBlocks: [{ type: 'list', items: Array(words).fill('word') }] })).toBe(minutes);
});

test('the guideline tag counts in any letter case', () => {
  const tags = ['keto-friendly', 'Keto-friendly', 'Keto Friendly', 'not keto-friendly'];
  expect(tags.map((tag) => fitsGuideline({ category: 'recipe', tags: [tag] }))).toEqual([true, true, true, false]);
});
