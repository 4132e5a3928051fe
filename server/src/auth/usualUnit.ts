import type { Unit } from '@protocol/core/records';
import { getCountryForTimezone } from 'countries-and-timezones';

// Where home meters show mmol/L. A country that uses both, such as Germany, is left at mg/dL.
const MMOL_COUNTRIES = new Set(
  [
    'GB IE IM JE GG GI MT NL CH LI DK FO GL FI AX IS NO SE',
    'EE LV LT CZ SK HU SI HR BA RS ME MK BG BY UA MD RU KZ UZ KG AM',
    'CA JM AU NZ FJ CN HK MO MY SG BN VN',
    'ZA NA BW ZW ZM MW TZ KE UG GH',
  ].flatMap((codes) => codes.split(' ')),
);

/** The unit that a meter bought in this zone's country most likely shows. */
export const usualGlucoseUnit = (zone: string): Unit =>
  MMOL_COUNTRIES.has(getCountryForTimezone(zone)?.id ?? '') ? 'mmol/L' : 'mg/dL';
