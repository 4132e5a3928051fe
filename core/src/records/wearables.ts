import { z } from 'zod';
import { commonFields, dateField, livedTimeField } from './fields';

export const PROVIDERS = ['fitbit', 'oura'] as const;
export type Provider = (typeof PROVIDERS)[number];

const figure = z.int().min(0).nullable().default(null);

/** Its id is `{provider}:{date}`, which keeps one record a day for each provider. */
export const wearableDaySchema = z.object({
  ...commonFields,
  provider: z.enum(PROVIDERS),
  date: dateField,
  externalId: z.string().max(200),
  steps: figure,
  sleepMinutes: figure,
  restingHr: figure,
  readinessScore: figure,
});

/** Its id is the provider. Tokens are never part of a record. */
export const deviceSchema = z.object({
  ...commonFields,
  provider: z.enum(PROVIDERS),
  status: z.enum(['connected', 'expired', 'disconnected']),
  lastSyncAt: livedTimeField.nullable().default(null),
});

export type WearableDay = z.output<typeof wearableDaySchema>;
export type Device = z.output<typeof deviceSchema>;
