import { instantOf } from '../calendar';
import type { ContentItem } from '../records';

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

// An item's text is folded once, not on every keystroke.
const searchTexts = new WeakMap<ContentItem, string>();

const searchTextOf = (item: ContentItem): string => {
  let text = searchTexts.get(item);
  if (text === undefined) {
    const body = item.bodyBlocks.flatMap((block) => ('text' in block ? block.text : block.items));
    text = folded([item.title, item.summary, ...item.tags, ...body].join('\n'));
    searchTexts.set(item, text);
  }
  return text;
};

export const newestFirst = (items: readonly ContentItem[]): ContentItem[] =>
  items
    .map((item) => ({ item, published: instantOf(item.publishedAt) }))
    .sort((a, b) => b.published - a.published || (a.item.title < b.item.title ? -1 : 1))
    .map(({ item }) => item);

/** The items that hold every word of the query, whatever its letter case and accents. */
export const searchContent = (items: readonly ContentItem[], query: string): ContentItem[] => {
  const words = folded(query).split(/\s+/).filter(Boolean);
  return items.filter((item) => words.every((word) => searchTextOf(item).includes(word)));
};

export const fitsGuideline = ({ category, tags }: ContentItem): boolean =>
  category === 'recipe' && tags.includes('keto-friendly');
