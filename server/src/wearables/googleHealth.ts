import { dateOf, livedTimeWithOffset, shiftDate, type DateRange, type LocalDate } from '@protocol/core/calendar';
import type { ReadingContext } from '@protocol/core/records';
import { z } from 'zod';
import { hashToken } from '../secret';
import { readPages, totalByDay, type CallProvider, type GlucoseSample, type ProviderClient } from './provider';

// Fitbit's data comes from the Google Health API v4, which sends integers as text and leaves out zeros.

const SCOPES = ['activity_and_fitness', 'sleep', 'health_metrics_and_measurements'].map(
  (name) => `https://www.googleapis.com/auth/googlehealth.${name}.readonly`,
);
// Without this, other apps' data would be stored as Fitbit's.
const SOURCES = 'users/me/dataSourceFamilies/google-sources';
const CONTEXTS: Record<string, ReadingContext> = { FASTING: 'fasting', AFTER_MEAL: 'post-meal' };

const integer = z.coerce.number();
const instant = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));
const offset = z
  .string()
  .default('0s')
  .transform((seconds) => parseFloat(seconds) * 1000);
const civilDate = z
  .object({ year: z.int(), month: z.int(), day: z.int() })
  .transform(({ year, month, day }) => new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10));

const stepsSchema = z.object({
  civilStartTime: z.object({ date: civilDate }),
  steps: z.object({ countSum: integer.default(0) }).optional(),
});
const sleepSchema = z.object({
  sleep: z.object({
    interval: z.object({ endTime: instant, endUtcOffset: offset }),
    summary: z.object({ minutesAsleep: integer.optional() }).optional(),
  }),
});
const heartSchema = z.object({
  dailyRestingHeartRate: z.object({ date: civilDate, beatsPerMinute: integer.optional() }),
});
const glucoseSchema = z.object({
  dataPointName: z.string().optional(),
  bloodGlucose: z.object({
    bloodGlucoseMilligramsPerDeciliter: z.number().default(0),
    sampleTime: z.object({ physicalTime: instant, utcOffset: offset }),
    measurementTiming: z.string().default(''),
  }),
});
const refusalSchema = z.object({ error: z.object({ details: z.array(z.object({ reason: z.string().optional() })) }) });

const pointsPath = (type: string): string => `/v4/users/me/dataTypes/${type}/dataPoints`;

const civilTime = (date: LocalDate): object => {
  const [year, month, day] = date.split('-').map(Number);
  return { date: { year, month, day } };
};

const readSteps = (call: CallProvider, range: DateRange): Promise<z.output<typeof stepsSchema>[] | undefined> =>
  readPages(
    (pageToken) =>
      call(`${pointsPath('steps')}:dailyRollUp`, {
        range: { start: civilTime(range.from), end: civilTime(shiftDate(range.to, 1)) },
        windowSizeDays: 1,
        dataSourceFamily: SOURCES,
        pageToken,
      }),
    (body) => {
      const page = z
        .object({ rollupDataPoints: z.array(stepsSchema).default([]), nextPageToken: z.string().optional() })
        .parse(body);
      return { items: page.rollupDataPoints, next: page.nextPageToken };
    },
  );

const readPoints = <T>(
  call: CallProvider,
  type: string,
  [field, from, before]: [field: string, from: string, before: string],
  point: z.ZodType<T>,
): Promise<T[] | undefined> => {
  const query = { filter: `${field} >= "${from}" AND ${field} < "${before}"`, dataSourceFamily: SOURCES };
  const pageSchema = z.object({ dataPoints: z.array(point).default([]), nextPageToken: z.string().optional() });
  return readPages(
    (token) =>
      call(`${pointsPath(type)}:reconcile?${new URLSearchParams({ ...query, ...(token && { pageToken: token }) })}`),
    (body) => {
      const page = pageSchema.parse(body);
      return { items: page.dataPoints, next: page.nextPageToken };
    },
  );
};

const sampleOf = ({ dataPointName, bloodGlucose }: z.output<typeof glucoseSchema>): GlucoseSample => {
  const { physicalTime, utcOffset } = bloodGlucose.sampleTime;
  const id = dataPointName?.split('/').at(-1) || String(physicalTime);
  return {
    externalId: /^[\w.-]{1,100}$/.test(id) ? id : hashToken(id),
    measuredAt: livedTimeWithOffset(physicalTime, utcOffset),
    mgPerDl: bloodGlucose.bloodGlucoseMilligramsPerDeciliter,
    context: CONTEXTS[bloodGlucose.measurementTiming] ?? 'random',
  };
};

export const googleHealth: ProviderClient = {
  authorizeQuery: { scope: SCOPES.join(' '), access_type: 'offline', prompt: 'consent' },
  isUsefulScope: (scope) => SCOPES.includes(scope),
  // Consent succeeds even for a Google account that has no Health profile.
  accountPath: '/v4/users/me/identity',
  explainRefusal: ({ status, body }) => {
    const reasons = refusalSchema.safeParse(body).data?.error.details.map(({ reason }) => reason) ?? [];
    if (reasons.includes('ACCOUNT_NOT_LINKED')) {
      return 'membership';
    }
    if (reasons.includes('MISSING_OAUTH_SCOPE') || reasons.includes('RESOURCE_PERMISSION_DENIED')) {
      return 'not-shared';
    }
    return status === 403 ? 'setup' : undefined;
  },
  read: async (call, range) => {
    const days = [range.from, shiftDate(range.to, 1)] as const;
    // Glucose is filtered in UTC, so a day on each side covers every zone.
    const instants = [`${shiftDate(range.from, -1)}T00:00:00Z`, `${shiftDate(range.to, 2)}T00:00:00Z`] as const;
    const steps = await readSteps(call, range);
    const sleeps = await readPoints(call, 'sleep', ['sleep.interval.civil_end_time', ...days], sleepSchema);
    const rates = await readPoints(
      call,
      'daily-resting-heart-rate',
      ['daily_resting_heart_rate.date', ...days],
      heartSchema,
    );
    const glucose = await readPoints(
      call,
      'blood-glucose',
      ['blood_glucose.sample_time.physical_time', ...instants],
      glucoseSchema,
    );
    return {
      figures: {
        steps: totalByDay(steps, (point) => [point.civilStartTime.date, point.steps?.countSum]),
        sleepMinutes: totalByDay(sleeps, ({ sleep: { interval, summary } }) => [
          dateOf(livedTimeWithOffset(interval.endTime, interval.endUtcOffset)),
          summary?.minutesAsleep,
        ]),
        // A rate is never added up: if a day has two, the last stands.
        restingHr:
          rates &&
          totalByDay(
            [...new Map(rates.map(({ dailyRestingHeartRate: rate }) => [rate.date, rate.beatsPerMinute]))],
            (entry) => entry,
          ),
      },
      glucose: glucose?.map(sampleOf),
    };
  },
};
