import { expect, test } from 'vitest';
import { searchContent } from '.';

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
