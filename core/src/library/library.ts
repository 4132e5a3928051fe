import { instantOf } from '../calendar';
import { compareText } from '../order';
import { CONTENT_CATEGORIES, type ContentItem } from '../records';

export const bodyTextsOf = ({ bodyBlocks }: ContentItem): string[] =>
  bodyBlocks.flatMap((block) => ('text' in block ? block.text : block.items));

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

/** Slower than the usual 200 or more, since many patients read with care. */
const WORDS_A_MINUTE = 150;

export const readingMinutes = (item: ContentItem): number =>
  Math.ceil(bodyTextsOf(item).join(' ').split(/\s+/).length / WORDS_A_MINUTE);

export const fitsGuideline = ({ category, tags }: ContentItem): boolean =>
  category === 'recipe' && tags.some((tag) => /^keto[ _-]?friendly$/i.test(tag));
