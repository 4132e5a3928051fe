import { plainName } from '../csv';
import type { ReadingContext, ReadingType, Unit } from '../records';
import type { SkipReason } from './types';

// All that the reader knows of particular meters is in these tables. Words are written as `plainName` gives them.

const GLUCOSE =
  /gl[uy][ck]ose|blood ?sugar|^(sugar|f?bg|bgl)\b|^bg ?value|blutzucker|glycemie|glucosa|glucosio|gl[iu]cemia|glicose|bloedsuiker/;
const KETONE = /(k|c|ch)eton|\bbhb\b/;
const DERIVED = /\bgki\b|glucose ketone|\b(ratio|average|avg|mean|median)\b/;
const NOT_BLOOD = /urin|breath|\bcontrol\b/;
const SENSOR = /\b(egv|cgm|scan|sensor|interstitial|verlauf|storico|escaneada)\b|\bhistori/;

export const COLUMN_NAMES = {
  other: [
    /\b(rate|target|goal|trend|insulin|serial|transmitter|birth)\b/,
    /(glucose|sugar|ketones?) (time|date|notes?)$/,
    /ketones? units?$/,
  ],
  derived: [DERIVED],
  notBlood: [NOT_BLOOD],
  sensor: [new RegExp(`^(?=.*(${SENSOR.source})).*(${GLUCOSE.source})`)],
  kind: [/^((reading|event|record|measurement|test) )?type$/, 'aufzeichnungstyp'],
  sample: [/^(reading )?sample( type)?$/],
  unit: [/^((reading|glucose|bg) )?units?$/, 'einheit'],
  value: [/^((reading )?value|reading|result)( mg dl| mmol l)?$/],
  offset: ['utc offset'],
  date: [
    /^((reading|device|measurement|test) )?(date|timestamp|datetime)\b/,
    /^(datum|fecha|data|measured at)( (und |y )?(uhrzeit|zeit|hora))?$/,
    'geratezeitstempel',
  ],
  time: [
    /^((reading|measurement|test|local) )?time( of day| hh mm( ss)?| 24 ?h)?$/,
    /^(uhrzeit|zeit|heure|hora|ora|tijd)$/,
  ],
  note: [/^(notes?|comments?|remarks?|notiz(en)?|notas?|notitie)$/],
  context: [/^(context|tags?|meal( marker| tag)?|timing)$/],
  glucose: [GLUCOSE],
  ketone: [KETONE],
};

export type Column = keyof typeof COLUMN_NAMES;

const lookUp = <Meaning>(table: readonly (readonly [RegExp, Meaning])[]): ((text: string) => Meaning | undefined) => {
  return (text) => {
    const words = text && plainName(text);
    return words ? table.find(([pattern]) => pattern.test(words))?.[1] : undefined;
  };
};

/** What a row's type, or its sample type, says of it. `none` is a row that holds no reading, such as an alert level. */
export const kindIn = lookUp<ReadingType | SkipReason | 'none'>([
  [/^(alert|insulin|carbs|weight)\b/, 'none'],
  [DERIVED, 'derived'],
  [NOT_BLOOD, 'not-blood'],
  [SENSOR, 'sensor'],
  // LibreView numbers its record types.
  [/^[01]$/, 'sensor'],
  [GLUCOSE, 'glucose'],
  [KETONE, 'ketone'],
]);

export const unitIn = lookUp<Unit | 'unknown'>([
  [/mg ?dl\b/, 'mg/dL'],
  [/mmol|\bmm$/, 'mmol/L'],
  [/\b(m?g|[uμ]mol) ?l\b|\bppm\b/, 'unknown'],
]);

export const contextIn = lookUp<ReadingContext>([
  [/\b(non|not) fast/, 'random'],
  [/fasting|fasted|nuchter|a jeun|ayunas|digiuno|^fbg/, 'fasting'],
  [/(after|post) ?(the )?(meal|breakfast|lunch|dinner|prandial)|nach de[mr] (essen|mahlzeit)/, 'post-meal'],
]);

export const qualifierIn = lookUp<'high' | 'low'>([
  [/^hi(gh)?$/, 'high'],
  [/^low?$/, 'low'],
]);

/** What people and spreadsheets put where there is no value. */
export const NO_VALUE = /^([-–—?]*|#?n\/?a|null|none|nan)$/i;
