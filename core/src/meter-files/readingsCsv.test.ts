import { expect, test } from 'vitest';
import { isRepeatOf } from '../readings';
import { readingsToCsv } from './readingsCsv';

const measured = { type: 'glucose', measuredAt: '2027-01-06T07:00:00-05:00', context: 'fasting', source: 'manual' };
const valuesOf = (readings, unit) =>
  readingsToCsv(readings, unit)
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(',').slice(4, 6).join(' '));

test('glucose is exported in one unit, or as entered', () => {
  const readings = [
    { ...measured, value: 8.1, unit: 'mmol/L' },
    { ...measured, value: 100, unit: 'mg/dL' },
    { ...measured, value: null, qualifier: 'high', unit: 'mmol/L' },
    { ...measured, type: 'ketone', value: 0.45, unit: 'mmol/L' },
  ];
  expect(valuesOf(readings, 'mg/dL').sort()).toEqual(['0.45 mmol/L', '100 mg/dL', '146 mg/dL', 'HI mg/dL']);
  expect(valuesOf(readings, 'mmol/L').sort()).toEqual(['0.45 mmol/L', '5.6 mmol/L', '8.1 mmol/L', 'HI mmol/L']);
  expect(valuesOf(readings).sort()).toEqual(['0.45 mmol/L', '100 mg/dL', '8.1 mmol/L', 'HI mmol/L']);
});

test.each([
  ['mg/dL', 'mmol/L', Array.from({ length: 581 }, (_, step) => 20 + step)],
  ['mmol/L', 'mg/dL', Array.from({ length: 323 }, (_, step) => (11 + step) / 10)],
])('every %s value exported in %s is still the same reading, so an import adds nothing', (unit, exported, values) => {
  for (const value of values) {
    const reading = { ...measured, value, unit };
    const [shown] = valuesOf([reading], exported);
    expect(isRepeatOf(reading, { ...measured, value: parseFloat(shown), unit: exported }), shown).toBe(true);
  }
});
