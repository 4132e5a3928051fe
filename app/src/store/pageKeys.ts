export const RECORDS_PREFIX = 'records/';
export const LOCATIONS_PREFIX = 'locations/';

export const PAGE_KEYS = {
  account: 'account',
  syncState: 'sync',
  clock: 'clock',
  signIn: 'sign-in',
  ownEdits: 'own-edits',
  queueEnds: 'queue',
  refusals: 'refusals',
  restoredPlan: 'restored-plan',
  setbacks: 'setbacks',
  queueSegment: (segment: number): string => `queue/${segment}`,
  records: (series: string, period: string): string => `${RECORDS_PREFIX}${series}/${period}`,
  locations: (collection: string, shard: number): string => `${LOCATIONS_PREFIX}${collection}/${shard}`,
  marks: (year: number): string => `marks/${year}`,
  dayCounts: (series: string): string => `day-counts/${series}`,
  local: (name: string): string => `local/${name}`,
} as const;
