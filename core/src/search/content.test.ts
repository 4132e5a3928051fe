import { expect, test } from 'vitest';
import { indexContent } from '.';

const item = (title, summary = '', items = [], tags = []) => ({
  title,
  summary,
  tags,
  bodyBlocks: [{ type: 'list', items }],
});

const search = indexContent([
  item('Sautéed greens', 'Helps sleep, sleep and more sleep', ['Olive oil', '1 tomato', 'Steak', 'Making stock']),
  item('Sleep through the whole of a long night', 'Rest well', ['No blueberries late', 'An event'], ['evening']),
  item("Understanding Alzheimer's", 'Omega-3 and B12', ['Berries']),
]);

test.each([
  [' OIL  sauteed', ['Sautéed']],
  ['evening', ['Sleep']],
  ['eveni', ['Sleep']],
  ['sleep', ['Sleep', 'Sautéed']],
  ['rest oil', []],
  ['.*', []],
  ['tomatoes', ['Sautéed']],
  ['berry', ['Sleep', 'Understanding']],
  ['tea', []],
  ['make', ['Sautéed']],
  ['greens tomato', ['Sautéed']],
  ['2', []],
  ['alzhiners', []],
  ['slep', []],
  ...[
    'Alzheimer’s',
    'alzheimers',
    'alzheimer',
    'alzhimers',
    'alzheiners',
    'alzheimmers',
    'lzheimers',
    'alzhiemers',
    'alzehimers',
    'understandign',
    'omega3',
    'omega 3',
    'b-12',
  ].map((query) => [query, ['Understanding']]),
])('"%s" finds %j', (query, firstWords) => {
  expect(search(query).map(({ title }) => title.split(' ')[0])).toEqual(firstWords);
});

test('reading ahead takes each page once, in steps, and changes no result', () => {
  const pages = ['Oil', 'Salt', 'Oil and salt'].map((text, index) => item(`Page ${index}`, '', [text]));
  const ahead = indexContent(pages);
  expect([ahead.readAhead(2), ahead('salt'), ahead.readAhead(2)]).toEqual([true, pages.slice(1), false]);
  expect(ahead('oil')).toEqual([pages[0], pages[2]]);
});
