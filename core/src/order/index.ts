/** By code unit, so the same on every engine and in every language. For ids, dates and times. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

// Hermes makes a new collator for each `localeCompare`.
const collator = new Intl.Collator();

/** As the reader's language sorts them. For titles and names. */
export const compareWords = (a: string, b: string): number => collator.compare(a, b);
