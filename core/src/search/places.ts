import { wordsOf } from './words';

export interface Place {
  /** A city, or the common name of a zone, such as Eastern Time. */
  name: string;
  /** Its state and country, or a zone's largest cities. */
  region: string;
  zone: string;
  /** Other names that find it. */
  aliases: string;
}

const spaced = (text: string): string => ` ${wordsOf(text).join(' ')}`;

/** Whole names come first, then names that begin so, then the rest, each in the order given. */
export const indexPlaces = (places: readonly Place[]): ((query: string) => Place[]) => {
  const entries = places.map((place) => ({
    place,
    name: spaced(place.name),
    text: spaced(`${place.name} ${place.region} ${place.aliases}`),
  }));
  return (query) => {
    const [typed, words] = [spaced(query), wordsOf(query).map((word) => ` ${word}`)];
    const rankOf = (name: string): number => Number(name !== typed) + Number(!name.startsWith(typed));
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .sort((a, b) => rankOf(a.name) - rankOf(b.name))
      .map(({ place }) => place);
  };
};
