import MiniSearch, { type Query } from 'minisearch';
import { stemmer } from 'stemmer';
import { bodyTextsOf } from '../library';
import type { ContentItem } from '../records';
import { folded, wordsOf } from './words';

/** From this length on, a title forgives one wrong letter. A shorter word would match too many others. */
const LONG_WORD = 7;

/** From this length on, a word is found inside another: "berries" in "blueberries", but not "tea" in "steak". */
const PART_OF_WORD = 5;

/** The word as typed so far, or in another of its forms. */
const queryOf = (word: string): Query => ({
  combineWith: 'OR',
  queries: [{ queries: [word], prefix: word.length > 1, fuzzy: word.length >= LONG_WORD && 1 }, stemmer(word)],
});

/** The same for a folded text that has no index. */
const finderOf = (word: string): ((text: string) => boolean) => {
  const stem = stemmer(word);
  // What all of its forms begin with: the stem of "berries" is "berri", and that of "making" is "make".
  let root = stem.replace(/(?<=..)[eiy]$/, '');
  while (!word.startsWith(root)) root = root.slice(0, -1);
  const letter = /\d/.test(word) ? '\\d' : '\\p{L}';
  const wordAt = new RegExp(`${word.length < PART_OF_WORD ? `(?<!${letter})` : ''}${letter}+`, 'uy');
  return (text) => {
    for (let at = text.indexOf(root); at !== -1; at = text.indexOf(root, at + 1)) {
      wordAt.lastIndex = at;
      const form = wordAt.exec(text)?.[0];
      if (form && (form.startsWith(word) || stemmer(form) === stem)) return true;
    }
    return false;
  };
};

export type ContentSearch = (query: string) => ContentItem[];

/**
 * Finds the items that hold every word: those with all of them in the title first, then in the summary or tags.
 * Only titles are indexed. Indexing the rest would keep the first search of a large library waiting for seconds.
 */
export const indexContent = (items: readonly ContentItem[]): ContentSearch => {
  const titles = new MiniSearch({
    fields: ['title'],
    tokenize: (text) => [...new Set(wordsOf(text).flatMap((word) => [word, stemmer(word)]))],
    searchOptions: { tokenize: (word) => [word] },
  });
  const entries = items.map((item, id) => ({
    id,
    title: item.title,
    about: folded([item.title, item.summary, ...item.tags].join('\n')),
    body: folded(bodyTextsOf(item).join('\n')),
  }));
  titles.addAll(entries);

  return (typed) => {
    const words = wordsOf(typed);
    if (words.length === 0) return [];
    // The longest word rules out the most items.
    const finders = [...words].sort((a, b) => b.length - a.length).map(finderOf);
    const found = entries.filter(({ about, body }) => finders.every((isIn) => isIn(about) || isIn(body)));
    const ranked = [
      ...titles.search({ combineWith: 'AND', queries: words.map(queryOf) }),
      ...found.filter(({ about }) => finders.every((isIn) => isIn(about))),
      ...found,
    ];
    return [...new Set(ranked.map(({ id }) => items[id as number] as ContentItem))];
  };
};
