import { expect, test } from 'vitest';
import { readingMinutes, searchContent } from '.';

const items = [
  { title: 'Sautéed greens', summary: '', tags: [], bodyBlocks: [{ type: 'ingredients', items: ['Olive oil'] }] },
  { title: 'Sleep', summary: 'Rest well', tags: ['evening'], bodyBlocks: [] },
];

test.each([
  ['', ['Sautéed greens', 'Sleep']],
  [' OIL  sauteed', ['Sautéed greens']],
  ['evening', ['Sleep']],
  ['sleep oil', []],
  ['.*', []],
])('"%s" finds %j', (query, titles) => {
  expect(searchContent(items, query).map(({ title }) => title)).toEqual(titles);
});

test.each([
  [1, 1],
  [150, 1],
  [151, 2],
])('%i words take %i min to read', (words, minutes) => {
  expect(readingMinutes({ bodyBlocks: [{ type: 'list', items: Array(words).fill('word') }] })).toBe(minutes);
});
