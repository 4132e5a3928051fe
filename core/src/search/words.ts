/** Without letter case, accents or apostrophes. Digits stand apart, so that "omega3" and "omega-3" are the same. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .toLowerCase()
    .match(/\p{L}+|\d+/gu) ?? [];
