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

/** The reply of `GET /config`. */
export const clinicConfigSchema = z.object({
  forumUrl: z.string().nullable(),
  wearables: z.array(z.enum(PROVIDERS)),
  emergencyNumber: z.string().optional(),
  sentryDsn: z.string().optional(),
});

/** The reply of `POST /devices/sync`. A `running` sync goes on after the reply; ask again to learn how it ended. */
export const deviceSyncSchema = z.object({
  state: z.enum(['done', 'running', 'throttled']),
  nextSyncAt: livedTimeField.nullable(),
  devices: z.array(
    deviceSchema.extend({
      /** Why the last run failed, when reconnecting would not help. */
      problem: z.enum(['unavailable', 'setup', 'membership']).nullable(),
      /** It was connected after the last run began, so its figures come with the next. */
      isUnread: z.boolean(),
    }),
  ),
});

/** Where the system browser hands a consent back to the phone app. */
export const APP_RETURN_URL = 'patientprotocol://devices';

/** Where a consent window hands it back to the browser build. */
export const CONSENT_CHANNEL = 'device-consent';

export type WearableDay = z.output<typeof wearableDaySchema>;
export type Device = z.output<typeof deviceSchema>;
export type ClinicConfig = z.output<typeof clinicConfigSchema>;
export type DeviceSync = z.output<typeof deviceSyncSchema>;
export type DeviceProblem = NonNullable<DeviceSync['devices'][number]['problem']>;
