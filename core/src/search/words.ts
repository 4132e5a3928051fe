/** Without letter case, accents or apostrophes. */
export const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .toLowerCase();

/** Digits stand apart, so that "omega3" and "omega-3" are the same. */
export const wordsOf = (text: string): string[] => folded(text).match(/\p{L}+|\d+/gu) ?? [];
