import { buildPlan, type Marks, type Plan, type YearMarks } from '@protocol/core/adherence';
import { mondayOf, yearOf, yearsIn, type DateRange, type LocalDate } from '@protocol/core/calendar';
import type { Collection, RecordOf } from '@protocol/core/records';
import type { Setback } from '@protocol/core/setbacks';
import { dayCountsIn, type CountedSeries, type DayCounts } from './digests';
import { firstPageOf, pageFromIndex } from './locations';
import type { OwnEdit } from './ownEdits';
import type { Page } from './pageFiles';
import { PAGE_KEYS } from './pageKeys';
import { recordInPage, recordsInPages } from './pageRecords';
import { queueLength } from './queue';
import type { Refusal } from './refusals';
import { isDated, pagesOfRange, pagesOfSeries, type DatedSeries, type RecordIn, type UndatedSeries } from './series';
import type { SyncState } from './syncState';
import { cellValue } from './transaction';

/** A question to the store, for `replica.read`, `replica.subscribe` and `useQuery`. Only the store looks inside. */
export interface Query<T> {
  /** Two queries of one name are the same query. */
  name: string;
  /** It may name more once the first ones are open. */
  pagesOf: (open: (key: string) => Page | undefined) => readonly string[];
  answer: (pages: Page[]) => T;
  /** Read a page at a time, so that a tick does not wait behind all of them. */
  isLarge?: boolean;
}

const over = <T>(name: string, listKeys: () => string[], answer: (pages: Page[]) => T): Query<T> => {
  let keys: string[] | undefined;
  return { name, pagesOf: () => (keys ??= listKeys()), answer };
};

const overOne = <T>(name: string, key: string, answer: (page: Page) => T): Query<T> =>
  over(
    name,
    () => [key],
    ([page]) => answer(page as Page),
  );

/** Null if there is no such record. */
const find = <C extends Collection>(collection: C, id: string): Query<RecordOf<C> | null> => {
  const { page: first, isIndex } = firstPageOf({ collection, id });
  return {
    name: `find ${collection} ${id}`,
    pagesOf: (open) => {
      const index = isIndex ? open(first) : undefined;
      const indexed = index && pageFromIndex({ collection, id }, index);
      return indexed ? [first, indexed] : [first];
    },
    answer: (pages) => {
      const page = pages[Number(isIndex)];
      return page ? recordInPage(collection, page, id) : null;
    },
  };
};

export type RangeOf = [series: UndatedSeries] | [series: DatedSeries, dates: DateRange];

/** The records of these days, or all of a series that has no days. In no set order. */
const range = <Asked extends RangeOf>(...[series, dates]: Asked): Query<RecordIn<Asked[0]>[]> => ({
  ...over(
    `range ${series} ${dates?.from} ${dates?.to}`,
    () => (isDated(series) ? pagesOfRange(series, dates as DateRange) : pagesOfSeries(series)),
    (pages) => recordsInPages<Asked[0]>(series, pages, dates),
  ),
  isLarge: series === 'content',
});

/** Which days have records and how many, over all time, without reading any record. */
const counts = (series: CountedSeries): Query<DayCounts> =>
  overOne(`counts ${series}`, PAGE_KEYS.dayCounts(series), dayCountsIn);

/** What was done and skipped in the years that the dates touch. */
const marks = (dates: DateRange): Query<Marks> =>
  over(
    `marks ${yearOf(dates.from)} ${yearOf(dates.to)}`,
    () => yearsIn(dates).map(PAGE_KEYS.marks),
    (pages) => new Map(pages.map((page, index) => [yearOf(dates.from) + index, page as Page<YearMarks>])),
  );

const plans = new WeakMap<Page, Plan>();

/** Every version of every task. All readers share one plan until a task changes. */
const plan: Query<Plan> = overOne('plan', pagesOfSeries('tasks')[0] as string, (page) => {
  plans.set(page, plans.get(page) ?? buildPlan(recordsInPages('tasks', [page])));
  return plans.get(page) as Plan;
});

/** A value kept with `replica.setLocal`, or null. */
const local = <V>(name: string): Query<V | null> =>
  overOne(`local ${name}`, PAGE_KEYS.local(name), (page) => cellValue<V>(page) ?? null);

const queued = overOne('queued', PAGE_KEYS.queueEnds, (page) => queueLength(cellValue(page)));

const refusals = overOne('refusals', PAGE_KEYS.refusals, (page) => [...page.values()] as Refusal[]);

/** False until the first download is whole. Until then an empty list may only mean "not here yet". */
const hasDownloaded = overOne(
  'hasDownloaded',
  PAGE_KEYS.syncState,
  (page) => cellValue<SyncState>(page)?.hasDownloaded ?? false,
);

/** Whether the plan has arrived, with the ticks, meals and readings of the date's week and the day before it. */
const hasDay = (date: LocalDate): Query<boolean> =>
  overOne(`hasDay ${date}`, PAGE_KEYS.syncState, (page) => {
    const state = cellValue<SyncState>(page);
    return Boolean(state?.hasDownloaded || (state?.completeFrom && state.completeFrom < mondayOf(date)));
  });

/** This device's edits whose place another device's change has taken. */
const overruled = overOne('overruled', PAGE_KEYS.ownEdits, (page) =>
  ([...page.values()] as OwnEdit[]).filter((edit) => edit.overruled),
);

/** What a restore took back in time, until the patient has read it. Whatever is due again comes first. */
const setbacks = overOne('setbacks', PAGE_KEYS.setbacks, (page) =>
  ([...page.values()] as Setback[]).sort((a, b) => Number(!a.after) - Number(!b.after)),
);

/** When a sign-in code was last sent to each address, the latest last. It is kept while nobody is signed in. */
const codesSent = overOne('codesSent', PAGE_KEYS.signIn, (page) => [...page] as [email: string, at: number][]);

export const queries = {
  find,
  range,
  counts,
  marks,
  plan,
  local,
  queued,
  refusals,
  overruled,
  setbacks,
  hasDownloaded,
  hasDay,
  codesSent,
};
