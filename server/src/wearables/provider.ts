import type { DateRange, LivedTime, LocalDate } from '@protocol/core/calendar';
import type { DeviceProblem, ReadingContext, WearableDay } from '@protocol/core/records';

export type Figure = keyof Pick<WearableDay, 'steps' | 'sleepMinutes' | 'restingHr' | 'readinessScore'>;

export interface GlucoseSample {
  externalId: string;
  measuredAt: LivedTime;
  mgPerDl: number;
  context: ReadingContext;
}

/** What a provider holds for some days. A kind of data that the patient did not share is undefined. */
export interface Harvest {
  figures: Partial<Record<Figure, Map<LocalDate, number>>>;
  glucose?: GlucoseSample[];
}

export interface ProviderReply {
  status: number;
  body: unknown;
}

/** Calls the provider's API as the patient; with a body it is a POST. Undefined if this data was not shared. */
export type CallProvider = (path: string, body?: object) => Promise<unknown>;

/** What differs between providers. */
export interface ProviderClient {
  authorizeQuery: Record<string, string>;
  /** Whether one of a token's scopes lets us read anything. */
  isUsefulScope: (scope: string) => boolean;
  /** What a reply that is not a success means. Undefined leaves it to the status. */
  explainRefusal: (reply: ProviderReply) => 'not-shared' | DeviceProblem | undefined;
  /** A call that only an account with data to offer can make. */
  accountPath?: string;
  read: (call: CallProvider, range: DateRange) => Promise<Harvest>;
}

/** Holds nothing that the provider sent, so it is safe to log. */
export class ProviderFailure extends Error {
  constructor(
    readonly kind: DeviceProblem | 'expired',
    readonly status = 0,
    readonly retryAfterMs = 0,
  ) {
    super(`The provider's call failed: ${kind}, status ${status}`);
  }
}

const MOST_PAGES = 500;

/** Follows page tokens to the end; an empty page can still have one. Undefined if the data was not shared. */
export const readPages = async <T>(
  fetchPage: (token: string | undefined) => Promise<unknown>,
  parse: (body: unknown) => { items: T[]; next?: string | null },
): Promise<T[] | undefined> => {
  const pages: T[][] = [];
  let token: string | undefined;
  while (pages.length < MOST_PAGES) {
    const body = await fetchPage(token);
    if (body === undefined) {
      return undefined;
    }
    const { items, next } = parse(body);
    pages.push(items);
    if (!next) {
      return pages.flat();
    }
    token = next;
  }
  throw new ProviderFailure('unavailable');
};

/** Adds up each day's values. A day with only missing values is left out. */
export const totalByDay = <T>(
  items: T[] | undefined,
  entryOf: (item: T) => [LocalDate, number | null | undefined],
): Map<LocalDate, number> | undefined =>
  items?.map(entryOf).reduce((totals, [date, value]) => {
    return typeof value === 'number' ? totals.set(date, (totals.get(date) ?? 0) + value) : totals;
  }, new Map<LocalDate, number>());
