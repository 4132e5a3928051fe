import type { ClockTime } from '../calendar';
import { plainName } from '../csv';
import type { ReadingContext, ReadingType, Unit } from '../records';
import type { ColumnRole, SkipReason } from './types';

// All that the reader knows of particular meters is here. Words are written as `plainName` gives them.
// A heading counts only if every word of it is known: "Ketone salts" and "Glucose target" are not readings.

const anyOf = (words: string): RegExp => new RegExp(`\\b(${words})\\b`, 'g');

const GLUCOSE = anyOf(
  'gl[uy][ck]ose|blood ?(?:sugar|glucose)s?|sugars?(?= mg| mmol)|f?bg|fbs|bgl|bgvalue|blutzucker|glycemie|glucosa|glucosio|gl[iu]cemia|glicose|bloedsuiker',
);
const KETONE = anyOf('(?:k|c|ch)eton(?:e|es|s|as|i|en)?|bhb');
const SENSOR = anyOf('egv|cgms?|scan|sensor|interstitial|historic(?:al)?');
const UNIT = anyOf('mg ?dl|mmol ?l?|mm$');
const FILLER = anyOf(
  'blood|readings?|values?|levels?|measurements?|results?|strip|meter|test|finger ?(?:stick|prick)|in|my|of|udt',
);
const OCCASION = anyOf(
  '[ap] ?m|morning|midday|noon|afternoon|evening|night|bed ?time|bed|waking|non|fasting|fasted|random|before|after|pre|post|(?:post)?prandial|meals?|breakfast|lunch|dinner|supper|\\d+ ?(?:h|hrs?|hours?|min)?',
);
const DATE = anyOf('date|timestamp|datetime|datum|fecha|data|measured at|geratezeitstempel');
const TIME = anyOf('time(?: of day)?|uhrzeit|zeit|heure|hora|ora|tijd');
const TIME_FILLER = anyOf('device|local|and|und|y|utc|gmt|[ymd]{1,4}|ddthh|hh|ss|(?:12|24) ?h|&');
const DERIVED = /\b(ratio|index|average|avg|mean|median)\b/;
// "Fasting time" is as likely the length of the fast, and "Dinner time" is when the meal was.
const FAST_OR_MEAL = /fast|meal|lunch|dinner|supper/;
const NOT_BLOOD = /urin|breath|\bcontrol\b/;

const has = (words: string, pattern: RegExp): boolean => words.search(pattern) >= 0;

const without = (words: string, ...patterns: RegExp[]): string =>
  patterns
    .reduce((left, pattern) => left.replace(pattern, ''), words)
    .replace(/ +/g, ' ')
    .trim();

const measureIn = (words: string): ReadingType | 'sensor' | 'derived' | 'notBlood' | undefined => {
  const [isGlucose, isKetone] = [has(words, GLUCOSE), has(words, KETONE)];
  if (/\bgki\b/.test(words) || ((isGlucose || isKetone) && DERIVED.test(words))) {
    return 'derived';
  }
  if ((isGlucose || isKetone) && NOT_BLOOD.test(words)) {
    return 'notBlood';
  }
  if (without(words, GLUCOSE, KETONE, SENSOR, UNIT, FILLER, OCCASION) !== '') {
    return undefined;
  }
  if (has(words, SENSOR)) {
    return !isKetone && (isGlucose || /egv|cgm/.test(words)) ? 'sensor' : undefined;
  }
  return isGlucose === isKetone ? undefined : isGlucose ? 'glucose' : 'ketone';
};

const PLAIN_HEADINGS: [RegExp, ColumnRole][] = [
  [/^((reading|event|record|measurement|test|item) )?type$/, 'kind'],
  [/^(reading )?sample( type)?$/, 'sample'],
  [/^((reading|glucose|bg) )?units?$/, 'unit'],
  [/^((reading )?value|reading|result)( mg dl| mmol l)?$/, 'value'],
  [/^utc offset$/, 'offset'],
  [/^a ?m (or )?p ?m$/, 'dayPart'],
  [/^day$/, 'date'],
  [/^(notes?|comments?|remarks?|notiz(en)?|notas?|notitie)$/, 'note'],
  [/^(context|tags?|meal( marker| tag)?|timing|additional value)$/, 'context'],
  [/^fasting$/, 'fastingMark'],
  [/^after meal$/, 'afterMealMark'],
  [/^control( test| solution)?$/, 'controlMark'],
];

/** Undefined unless the heading is certain. */
export const roleOfHeading = (words: string): ColumnRole | undefined => {
  const known = PLAIN_HEADINGS.find(([pattern]) => pattern.test(words))?.[1] ?? measureIn(words);
  if (known || without(words, DATE, TIME, TIME_FILLER, GLUCOSE, KETONE, FILLER, OCCASION) !== '') {
    return known;
  }
  const isOfFastOrMeal = FAST_OR_MEAL.test(words) && ![GLUCOSE, KETONE, FILLER].some((each) => has(words, each));
  return has(words, DATE) ? 'date' : has(words, TIME) && !isOfFastOrMeal ? 'time' : undefined;
};

/** What sets a column apart from others of its kind: `evening` for "Evening glucose (mg/dL)". */
export const occasionIn = (words: string): string => without(words, GLUCOSE, KETONE, SENSOR, UNIT, FILLER);

/** Whose time a date or time column gives: `ketone` for "Ketone time", and nothing for "Time 2". */
export const ownerWordsIn = (words: string): string[] =>
  without(words, DATE, TIME, TIME_FILLER, FILLER, /\b\d+\b/g)
    .replace(GLUCOSE, 'glucose')
    .replace(KETONE, 'ketone')
    .split(' ')
    .filter(Boolean);

export const saysUtc = (words: string): boolean => /\b(utc|gmt)$/.test(words);

/** Accu-Chek's "Result" is glucose, LibreView numbers its types, and SiDiary's values are in mg/dL. */
export const isAccuChek = (headings: readonly string[]): boolean => headings.includes('temperature warning');
export const isLibreView = (headings: readonly string[]): boolean => headings.includes('record type');
export const isSiDiary = (headings: readonly string[]): boolean => headings.includes('udt cgms');

const MOST_REMEMBERED = 5000;

/** A file says the same few things on every row. */
export const remembering = <Result>(read: (text: string) => Result): ((text: string) => Result) => {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) {
      if (results.size === MOST_REMEMBERED) {
        results.clear();
      }
      results.set(text, read(text));
    }
    return results.get(text) as Result;
  };
};

const lookUp =
  <Meaning>(table: readonly (readonly [RegExp, Meaning])[]) =>
  (text: string): Meaning | undefined => {
    const words = text && plainName(text);
    return words ? table.find(([pattern]) => pattern.test(words))?.[1] : undefined;
  };

export type Measure = ReadingType | 'sensor';

const otherKindIn = lookUp<Measure | SkipReason | 'none'>([
  [/^(alert|insulin|carbs|weight|activity|exercise)\b/, 'none'],
  [NOT_BLOOD, 'not-blood'],
  [/^([01]|scan|sensor|interstitial( fluid)?)$/, 'sensor'],
]);

/** What a row's type, or its sample type, says of it. `none` is a row that holds no reading, such as an alert level. */
export const kindIn = (text: string): Measure | SkipReason | 'none' | undefined => {
  const measure = measureIn(plainName(text));
  return measure === 'notBlood' ? 'not-blood' : (measure ?? otherKindIn(text));
};

export const unitIn = lookUp<Unit | 'unknown'>([
  [/mg ?dl\b/, 'mg/dL'],
  [/mmol|\bmm$/, 'mmol/L'],
  [/\b(m?g|[uμ]mol) ?l\b|\bppm\b/, 'unknown'],
]);

export const contextIn = lookUp<ReadingContext>([
  [/\b(non|not) fast/, 'random'],
  [/fasting|fasted|nuchter|a jeun|ayunas|digiuno|^fb[gs]/, 'fasting'],
  [/(after|post) ?(the )?(meal|breakfast|lunch|dinner|supper|prandial)|nach de[mr] (essen|mahlzeit)/, 'post-meal'],
]);

export const qualifierIn = lookUp<'high' | 'low'>([
  [/^hi(gh)?$/, 'high'],
  [/^low?$/, 'low'],
]);

/** What a urine strip shows. A blood meter spells its own extremes HI and LO. */
export const STRIP_SHADE = /^(neg(ative)?|trace|small|low|moderate|medium|large|high|\++)$/i;

/** The hours in which an occasion falls. Those past midnight count on from 24. */
export const hoursOfOccasion = lookUp<{ from: number; to: number } | undefined>([
  [/\bfast(ing|ed)\b/, undefined],
  [/\bbed(time)?\b/, { from: 19, to: 26 }],
  [/\bnight\b/, { from: 19, to: 30 }],
  [/\b(dinner|supper)\b/, { from: 16, to: 23 }],
  [/\b(lunch|midday|noon)\b/, { from: 10, to: 17 }],
  [/\b(afternoon|evening)\b/, { from: 12, to: 23 }],
]);

export const halfOfDayIn = lookUp<'am' | 'pm'>([
  [/\b(a ?m|morning)\b/, 'am'],
  [/\b(p ?m|afternoon|evening)\b/, 'pm'],
]);

export const saysMorning = (text: string): boolean =>
  contextIn(text) === 'fasting' || halfOfDayIn(text) === 'am' || /breakfast|waking/i.test(text);

const usualTimeIn = lookUp<ClockTime>([
  [/bed|night/, '22:00'],
  [/afternoon/, '15:00'],
  [/noon|midday|lunch/, '13:00'],
  [/\bp ?m\b|evening|dinner|supper/, '19:00'],
]);

/** Only to offer, in the question about the time of day. */
export const likelyTimeOf = (slot: string): ClockTime => usualTimeIn(slot) ?? '07:00';

export const PERSON_HEADING =
  /^(((first|last|full|given|family) ?|sur|vor|nach)?name|(patient|person|client|user|member|resident)( s)? ?(name|id)?|who|nom|nombre|nome|naam)$/;

/** Headings over a few recurring words that are nobody's name. One that is missing here costs a question. */
export const THING_HEADING =
  /\b(notes?|comments?|when|period|ate|meds|felt|meals?|foods?|breakfast|lunch|dinner|diet|drinks?|mood|weather|stress|workout|carbs|insulin|pressure|flags?|direction|feel(ings?)?|energy|sleep|symptoms?|activity|exercise|medications?|supplements?|(week)?day|month|hand|finger|site|location|device|meter|serial|source|manual|status|range|zone|level|trend|(sub)?type|units?|id)\b/;

/** Recurring values that are nobody's name. */
export const THING_VALUE =
  /^(y|n|yes|no|true|false|x|ok|good|bad|high|low|normal|left|right|before|after|pre|post|random|breakfast|lunch|dinner|supper|bed(time)?)\b/i;

export const DAY_PART = /^([ap]\.? ?m\.?|morning|midday|noon|afternoon|evening|night|bedtime)$/i;

/** What people and spreadsheets put where there is no value. */
export const NO_VALUE = /^([-–—?]*|#?n\/?a|null|none|nan)$/i;

/** Anything else in a flag's column, such as a count of hours, is no mark. */
export const MARK = /^(x|y|yes|true|1|✓|✔)$/i;
export const NO_MARK = /^(n|no|false|0|-)?$/i;
