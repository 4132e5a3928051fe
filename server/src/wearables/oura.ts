import { shiftDate, type DateRange } from '@protocol/core/calendar';
import { z } from 'zod';
import { readPages, totalByDay, type CallProvider, type ProviderClient } from './provider';

// Oura matches a range on different times in each collection, so the edges are read with room to spare.
const MARGIN_DAYS = 2;
const REAL_SLEEP = ['long_sleep', 'sleep', 'late_nap'];

const day = z.iso.date();
const figure = z.number().nullish();
const periodSchema = z.object({
  day,
  type: z.string().nullish(),
  total_sleep_duration: figure,
  lowest_heart_rate: figure,
});
const refusalSchema = z.object({ detail: z.string() });

const readCollection = <T>(
  call: CallProvider,
  name: string,
  { from, to }: DateRange,
  item: z.ZodType<T>,
): Promise<T[] | undefined> => {
  const dates = { start_date: shiftDate(from, -MARGIN_DAYS), end_date: shiftDate(to, MARGIN_DAYS) };
  const pageSchema = z.object({ data: z.array(item), next_token: z.string().nullish() });
  return readPages(
    (token) =>
      call(`/v2/usercollection/${name}?${new URLSearchParams({ ...dates, ...(token && { next_token: token }) })}`),
    (body) => {
      const page = pageSchema.parse(body);
      return { items: page.data, next: page.next_token };
    },
  );
};

/** The lowest heart rate of each day's longest night. */
const restingRates = (periods: z.output<typeof periodSchema>[]): Map<string, number> | undefined => {
  const nights = periods
    .filter(({ type }) => type === 'long_sleep')
    .sort((a, b) => (a.total_sleep_duration ?? 0) - (b.total_sleep_duration ?? 0));
  const longest = new Map(nights.map((night) => [night.day, night.lowest_heart_rate]));
  return totalByDay([...longest], (entry) => entry);
};

export const oura: ProviderClient = {
  authorizeQuery: { scope: 'daily' },
  isUsefulScope: (scope) => scope === 'daily' || scope === 'extapi:daily',
  explainRefusal: ({ status, body }) => {
    if (status === 401 && refusalSchema.safeParse(body).data?.detail.startsWith('Token is not authorized access')) {
      return 'not-shared';
    }
    return status === 403 ? 'membership' : undefined;
  },
  read: async (call, range) => {
    const activity = await readCollection(call, 'daily_activity', range, z.object({ day, steps: figure }));
    const readiness = await readCollection(call, 'daily_readiness', range, z.object({ day, score: figure }));
    const periods = await readCollection(call, 'sleep', range, periodSchema);
    const slept = periods?.filter(({ type }) => REAL_SLEEP.includes(type ?? ''));
    return {
      figures: {
        steps: totalByDay(activity, (item) => [item.day, item.steps]),
        readinessScore: totalByDay(readiness, (item) => [item.day, item.score]),
        sleepMinutes: totalByDay(slept, ({ day: date, total_sleep_duration: seconds }) => [
          date,
          seconds && seconds / 60,
        ]),
        restingHr: periods && restingRates(periods),
      },
    };
  },
};
