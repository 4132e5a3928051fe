import { instantOf } from '../calendar';
import { compareText } from '../order';
import { CONTENT_CATEGORIES, type ContentItem } from '../records';

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const bodyTextsOf = ({ bodyBlocks }: ContentItem): string[] =>
  bodyBlocks.flatMap((block) => ('text' in block ? block.text : block.items));

// An item's text is folded once, not on every keystroke.
const searchTexts = new WeakMap<ContentItem, string>();

const searchTextOf = (item: ContentItem): string => {
  let text = searchTexts.get(item);
  if (text === undefined) {
    text = folded([item.title, item.summary, ...item.tags, ...bodyTextsOf(item)].join('\n'));
    searchTexts.set(item, text);
  }
  return text;
};

export const newestFirst = (items: readonly ContentItem[]): ContentItem[] =>
  items
    .map((item) => ({ item, published: instantOf(item.publishedAt) }))
    .sort(
      (a, b) =>
        b.published - a.published || compareText(a.item.title, b.item.title) || compareText(a.item.id, b.item.id),
    )
    .map(({ item }) => item);

/** The first `count` of each category, from items that are already newest first. */
export const newestOfEach = (items: readonly ContentItem[], count: number): ContentItem[] =>
  CONTENT_CATEGORIES.flatMap((category) => items.filter((item) => item.category === category).slice(0, count));

/** The items that hold every word of the query, whatever its letter case and accents. */
export const searchContent = (items: readonly ContentItem[], query: string): ContentItem[] => {
  const words = folded(query).split(/\s+/).filter(Boolean);
  return items.filter((item) => words.every((word) => searchTextOf(item).includes(word)));
};

/** Slower than the usual 200 or more, since many patients read with care. */
const WORDS_A_MINUTE = 150;

export const readingMinutes = (item: ContentItem): number =>
  Math.ceil(bodyTextsOf(item).join(' ').split(/\s+/).length / WORDS_A_MINUTE);

export const fitsGuideline = ({ category, tags }: ContentItem): boolean =>
  category === 'recipe' && tags.includes('keto-friendly');
