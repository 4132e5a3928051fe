import { parseTypedNumber, shownUnit } from '@protocol/core/readings';
import { allowedRange, isInRange, READING_CONTEXTS, readingSchema } from '@protocol/core/records';
import { z } from 'zod';
import { i18n } from '../../locales';

const { type, unit, note } = readingSchema.shape;

/** Turns what was typed into a measurement, or says what is wrong with the value. */
export const readingForm = z
  .object({ type, unit, note, context: z.enum(READING_CONTEXTS), value: z.string() })
  .transform((typed, check) => {
    const measuredIn = shownUnit(typed.type, typed.unit);
    const { value, problem } = parseTypedNumber(typed.value);
    if (value !== undefined && isInRange(value, allowedRange(typed.type, measuredIn))) {
      return { ...typed, value, unit: measuredIn, note: typed.note || undefined };
    }
    check.addIssue({
      code: 'custom',
      path: ['value'],
      message: i18n.t(`readings.problems.${problem ?? 'out-of-range'}`),
    });
    return z.NEVER;
  });
