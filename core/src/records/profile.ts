import { z } from 'zod';
import { clockTimeField, commonFields, optionalText, timeZoneField } from './fields';
import { UNITS } from './readings';

export const PROFILE_ID = 'me';
export const DEFAULT_BEDTIME = '22:00';

export const profileFields = {
  displayName: optionalText(80),
  glucoseUnit: z.enum(UNITS),
  timezone: timeZoneField,
  bedtime: clockTimeField,
  /** A routine's time reminds of its open tasks that have no reminder of their own. */
  morningReminder: clockTimeField.nullish(),
  middayReminder: clockTimeField.nullish(),
  eveningReminder: clockTimeField.nullish(),
  /** Turns off the second reminder, which sounds if a dose is still open after 30 minutes. */
  remindOnce: z.boolean().nullish(),
};

/** The part of the user that the patient edits, and that syncs like any record. */
export const profileSchema = z.object({ ...commonFields, id: z.literal(PROFILE_ID), ...profileFields });

export const userSchema = z.object({ ...commonFields, email: z.string(), createdAt: z.string(), ...profileFields });

/** What signing in gives. */
export const grantSchema = z.object({ token: z.string(), refreshToken: z.string(), user: userSchema });

export type Profile = z.output<typeof profileSchema>;
export type User = z.output<typeof userSchema>;
export type Grant = z.output<typeof grantSchema>;
