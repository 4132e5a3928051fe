export type NumberProblem = 'empty' | 'not-a-number' | 'maybe-thousands';

export type TypedNumber = { value: number; problem?: undefined } | { value?: undefined; problem: NumberProblem };

/** Takes a decimal comma or point in every locale, and guesses nothing from anything else. */
export const parseTypedNumber = (typed: string): TypedNumber => {
  const text = typed.trim().replace(',', '.');
  if (text === '') {
    return { problem: 'empty' };
  }
  if (!/^-?(\d+(\.\d*)?|\.\d+)$/.test(text)) {
    return { problem: 'not-a-number' };
  }
  return /\.\d{3}$/.test(text) ? { problem: 'maybe-thousands' } : { value: Number(text) + 0 };
};

/** No meter shows more than two decimals, so more are a slip of the finger. A file's converted values may have them. */
export const parseMeterNumber = (typed: string): TypedNumber => {
  const parsed = parseTypedNumber(typed);
  return !parsed.problem && /[.,]\d{3}/.test(typed) ? { problem: 'maybe-thousands' } : parsed;
};
