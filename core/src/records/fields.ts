import { z } from 'zod';
import { isTimeZone, yearOf } from '../calendar';
import { LIMITS } from './limits';

const YEARS_MESSAGE = 'Use a date from 2000 to 2100';

/** Room for nanoseconds and an offset. */
const LONGEST_TIME = 40;

const isInSupportedYears = (text: string): boolean => {
  const date = text.slice(0, 10);
  return date >= LIMITS.firstDate && date <= LIMITS.lastDate;
};

export const idField = z
  .string()
  .regex(
    /^[A-Za-z0-9][\w.:@+-]{0,159}$/,
    'Use 1 to 160 letters, digits and . _ : @ + -, starting with a letter or digit',
  );

export const taskIdField = z
  .string()
  .regex(/^[A-Za-z0-9][\w.-]{0,99}$/, 'Use 1 to 100 letters, digits and . _ -, starting with a letter or digit');

export const dateField = z.iso
  .date({ error: 'Use a real date written as YYYY-MM-DD', abort: true })
  .refine(isInSupportedYears, YEARS_MESSAGE);

export const livedTimeField = z.iso
  .datetime({ offset: true, error: 'Use a time with its UTC offset, such as 2027-01-06T07:30:00-05:00', abort: true })
  .max(LONGEST_TIME, 'Use fewer digits after the seconds')
  .refine(isInSupportedYears, YEARS_MESSAGE);

export const clockTimeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a 24-hour time written as HH:mm');

export const timeZoneField = z.string().max(64).refine(isTimeZone, 'Use a time zone name such as America/New_York');

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address such as name@example.com'));

export const optionalText = (longest: number): z.ZodString =>
  z.string().trim().max(longest, `Use at most ${longest} characters`);

export const requiredText = (longest: number): z.ZodString => optionalText(longest).min(1, 'This cannot be empty');

export const dateRangeSchema = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, { path: ['from'], error: 'Must not be later than "to"' })
  .refine(({ from, to }) => to <= `${yearOf(from) + LIMITS.rangeYears}${from.slice(4)}`, {
    path: ['to'],
    error: `A range covers at most ${LIMITS.rangeYears} years`,
  });

/** Every record begins with these two. */
export const commonFields = { id: idField, updatedAt: livedTimeField };

/** Names the field of each problem, for a reply or a terminal. */
export const describeIssues = ({ issues }: { issues: readonly z.core.$ZodIssue[] }): string =>
  issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
