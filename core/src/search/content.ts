import MiniSearch, { type Query } from 'minisearch';
import { stemmer } from 'stemmer';
import { bodyTextsOf } from '../library';
import type { ContentItem } from '../records';
import { wordsOf } from './words';

/** From this length on, one wrong letter is forgiven. A shorter word would match too many others. */
const LONG_WORD = 7;

/** Each word must be there: as typed so far, or in another of its forms. */
const queryOf = (words: string[]): Query => ({
  combineWith: 'AND',
  queries: words.map((word) => ({
    combineWith: 'OR',
    queries: [{ queries: [word], prefix: true, fuzzy: word.length >= LONG_WORD && 1 }, stemmer(word)],
  })),
});

export type ContentSearch = (query: string) => ContentItem[];

/** Matches in the title come first. The index is built a few items at a time, so that typing goes on meanwhile. */
export const indexContent = async (items: readonly ContentItem[]): Promise<ContentSearch> => {
  // The same few thousand words recur throughout a library.
  const stems = new Map<string, string>();
  const stemOf = (word: string): string => stems.get(word) ?? (stems.set(word, stemmer(word)).get(word) as string);
  const index = new MiniSearch({
    fields: ['title', 'about', 'body'],
    tokenize: (text) => {
      const words = [...new Set(wordsOf(text))];
      return [...new Set([...words, ...words.map(stemOf)])];
    },
    searchOptions: { tokenize: (word) => [word], boost: { title: 5, about: 2 } },
  });
  await index.addAllAsync(
    items.map((item, id) => ({
      id,
      title: item.title,
      about: [item.summary, ...item.tags].join(' '),
      body: bodyTextsOf(item).join(' '),
    })),
  );
  return (text) => {
    const query = queryOf(wordsOf(text));
    const found = [...index.search(query, { fields: ['title'] }), ...index.search(query)];
    return [...new Set(found.map(({ id }) => items[id as number] as ContentItem))];
  };
};
