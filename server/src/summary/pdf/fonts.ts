import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const pathOf = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

// The build copies the fonts next to the bundle. Run from source, they are the app's own and the packages'.
const IS_BUILT = existsSync(pathOf('fonts/'));
const APP_FONTS = pathOf(IS_BUILT ? 'fonts/' : '../../../../app/assets/fonts/');
const PACKAGES = pathOf(IS_BUILT ? 'fonts/' : '../../../../node_modules/@fontsource/');

export const mainFont = (isBold = false): string => `${APP_FONTS}Inter-${isBold ? 'SemiBold' : 'Regular'}.ttf`;

const fileOf = (family: string, subset: string): string =>
  `${PACKAGES}${family}/files/${family}-${subset}-400-normal.woff`;

/** Each has a font of its name. */
export const SCRIPTS = {
  armenian: /[\u0530-\u058F]/,
  hebrew: /[\u0590-\u05FF\uFB1D-\uFB4F]/,
  arabic: /[\u0600-\u06FF\u0750-\u077F\u0870-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/,
  devanagari: /[\u0900-\u097F\uA8E0-\uA8FF]/,
  bengali: /[\u0980-\u09FF]/,
  gurmukhi: /[\u0A00-\u0A7F]/,
  gujarati: /[\u0A80-\u0AFF]/,
  tamil: /[\u0B80-\u0BFF]/,
  telugu: /[\u0C00-\u0C7F]/,
  thai: /[\u0E00-\u0E7F]/,
  georgian: /[\u10A0-\u10FF\u1C90-\u1CBF]/,
  ethiopic: /[\u1200-\u139F]/,
};

const FIRST_OTHER_SCRIPT = 0x0530;
// Below it are signs that text uses too, such as ™.
const FIRST_EMOJI = 0x2300;
const FIRST_CHINESE = 0x2e80;

const slicesByFamily = new Map<string, Map<number, string>>();

/** A large font comes in numbered slices, so that a name in Chinese loads some 50 kB. Gives each character's file. */
const slicesOf = (family: string): Map<number, string> => {
  const known = slicesByFamily.get(family);
  if (known) return known;
  const listed = JSON.parse(readFileSync(`${PACKAGES}${family}/unicode.json`, 'utf8')) as Record<string, string>;
  const slices = new Map<number, string>();
  for (const [name, ranges] of Object.entries(listed).filter(([key]) => key.startsWith('['))) {
    const file = fileOf(family, name.slice(1, -1));
    for (const range of ranges.split(',')) {
      const [first = 0, last = first] = range.split('-').map((code) => parseInt(code.replace('U+', ''), 16));
      for (let code = first; code <= last; code++) slices.set(code, file);
    }
  }
  slicesByFamily.set(family, slices);
  return slices;
};

/** The file of the font that has this character. Undefined for one that is left to the main font. */
export const scriptFont = (character: string): string | undefined => {
  const code = character.codePointAt(0) ?? 0;
  if (code < FIRST_OTHER_SCRIPT) return undefined;
  const script = Object.entries(SCRIPTS).find(([, pattern]) => pattern.test(character))?.[0];
  if (script) return fileOf(`noto-sans-${script}`, script);
  if (code >= FIRST_EMOJI && /\p{Emoji}/u.test(character)) return slicesOf('noto-emoji').get(code);
  if (/\p{Script=Hangul}/u.test(character)) return slicesOf('noto-sans-kr').get(code);
  return code >= FIRST_CHINESE ? slicesOf('noto-sans-sc').get(code) : undefined;
};
