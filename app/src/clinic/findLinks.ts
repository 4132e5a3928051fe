import { find } from 'linkifyjs';

export interface FoundLink {
  kind: 'web' | 'mail' | 'phone';
  /** As the clinic wrote it, but a long web address ends after its site. */
  text: string;
  target: string;
}

// Digits alone could be a dose, a date or a range, so a number needs a country code, or the groups of a phone number.
const PHONE =
  /(?<![\w/.-])(?:\+\d{1,3}(?:[ .-]?\(?\d{1,5}\)?){2,5}|(?:1[ .-])?(?:\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]\d{4}|0\d{1,4}[ -]\d{3,4}[ -]?\d{3,4})(?:,? ?(?:ext\.?|x) ?\d{1,6})?(?![\w/])/g;

const FEWEST_DIGITS = 8;

// Many words are domain endings, so "Drink water.It helps" would lead to a stranger's site.
const RUN_ON_SENTENCE = /^(?![Ww]ww\.)[^/]*\.(?!(?:Com|Org|Net|Gov|Edu)$)[A-Z][a-z]+$/;

const LONGEST_SHOWN = 32;

const shortened = (address: string): string => {
  const bare = address.replace(/^https?:\/\//i, '');
  return bare.length > LONGEST_SHOWN ? bare.replace(/[/?#].+/, '/…') : bare;
};

/** The web and e-mail addresses and the phone numbers in a text, each once. */
export const findLinks = (text: string): FoundLink[] => {
  const addresses = find(text, { defaultProtocol: 'https' }).flatMap(({ type, value, href }): FoundLink[] => {
    if (type === 'email') return [{ kind: 'mail', text: value, target: value }];
    const isSite = /^https?:/i.test(href) && !RUN_ON_SENTENCE.test(value);
    return isSite ? [{ kind: 'web', text: shortened(value), target: href }] : [];
  });
  const phones = (text.match(PHONE) ?? [])
    .filter((number) => number.replace(/\D/g, '').length >= FEWEST_DIGITS)
    .map((number): FoundLink => ({ kind: 'phone', text: number, target: number }));
  return [...new Map([...addresses, ...phones].map((link) => [link.target, link])).values()];
};
