import { stemmer } from 'stemmer';
import { bodyTextsOf } from '../library';
import type { ContentItem } from '../records';
import { folded, wordsOf } from './words';

/** From this length on, a title forgives one wrong letter. A shorter word would match too many others. */
const LONG_WORD = 7;

/** From this length on, a word is found inside another: "berries" in "blueberries", but not "tea" in "steak". */
const PART_OF_WORD = 5;

// Made once, since a pattern of every script's letters takes longer to compile than a search does.
const RUNS = {
  letters: { atStart: /(?<!\p{L})\p{L}+/uy, anywhere: /\p{L}+/uy },
  digits: { atStart: /(?<!\d)\d+/y, anywhere: /\d+/y },
};

type Finder = (foldedText: string) => boolean;

/** Finds the word as typed so far, or in another of its forms. */
const finderOf = (word: string): Finder => {
  const stem = stemmer(word);
  // What all of its forms begin with: the stem of "berries" is "berri", and that of "making" is "make".
  let root = stem.replace(/(?<=..)[eiy]$/, '');
  while (!word.startsWith(root)) root = root.slice(0, -1);
  const wordAt = RUNS[/\d/.test(word) ? 'digits' : 'letters'][word.length < PART_OF_WORD ? 'atStart' : 'anywhere'];
  return (text) => {
    for (let at = text.indexOf(root); at !== -1; at = text.indexOf(root, at + 1)) {
      wordAt.lastIndex = at;
      const form = wordAt.exec(text)?.[0];
      if (form && (form.startsWith(word) || stemmer(form) === stem)) return true;
    }
    return false;
  };
};

/** Also finds a long word with one letter wrong, missing or extra, or two swapped. */
const forgivingFinderOf = (word: string): Finder => {
  const isIn = finderOf(word);
  if (word.length < LONG_WORD) return isIn;
  const slips = Array.from({ length: word.length + 1 }, (_, at) => {
    const [before, letter, next, rest] = [word.slice(0, at), word.charAt(at), word.charAt(at + 1), word.slice(at + 2)];
    return `${before}(?:(?:.?|.${letter})${next}|${next}${letter})${rest}`;
  });
  const nearly = new RegExp(`^(?:${slips.join('|')})$`);
  // One slip leaves one side of the middle letter whole, which rules out most titles cheaply.
  const halves = [word.slice(0, word.length / 2), word.slice(word.length / 2 + 1)];
  return (text) =>
    isIn(text) ||
    (halves.some((half) => text.includes(half)) &&
      wordsOf(text).some((other) => nearly.test(other) || nearly.test(stemmer(other))));
};

export interface ContentSearch {
  (query: string): ContentItem[];
  /** Prepares this many more pages, which a search would otherwise have to. False once all are ready. */
  readAhead: (count: number) => boolean;
}

/**
 * Finds the items that hold every word: those with all of them in the title first, then in the summary or tags, each
 * in the order given. It scans, since building an index of words keeps the first search waiting far longer.
 */
export const indexContent = (items: readonly ContentItem[]): ContentSearch => {
  const entries = items.map((item) => {
    let body: string | undefined;
    const title = folded(item.title);
    return {
      item,
      title,
      about: `${title}\n${folded([item.summary, ...item.tags].join('\n'))}`,
      // A first letter is mostly found before the body is needed.
      readBody: (): string => (body ??= folded(bodyTextsOf(item).join('\n'))),
    };
  });

  let ready = 0;
  const readAhead = (count: number): boolean => {
    entries.slice(ready, (ready += count)).forEach(({ readBody }) => readBody());
    return ready < entries.length;
  };

  const search = (typed: string): ContentItem[] => {
    // The longest word rules out the most items.
    const words = wordsOf(typed).sort((a, b) => b.length - a.length);
    if (words.length === 0) return [];
    const [finders, titleFinders] = [words.map(finderOf), words.map(forgivingFinderOf)];
    const [inTitle, inAbout, inBody]: [ContentItem[], ContentItem[], ContentItem[]] = [[], [], []];
    for (const { item, title, about, readBody } of entries) {
      if (titleFinders.every((isIn) => isIn(title))) inTitle.push(item);
      else if (finders.every((isIn) => isIn(about))) inAbout.push(item);
      else if (finders.every((isIn) => isIn(about) || isIn(readBody()))) inBody.push(item);
    }
    return [...inTitle, ...inAbout, ...inBody];
  };
  return Object.assign(search, { readAhead });
};
