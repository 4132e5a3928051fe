import { useAllRecords } from '../hooks/useRecords';
import { useHasDownloaded } from '../hooks/useSyncStatus';
import { replica } from '../store';

export type NewsKind = 'reports' | 'assessments';

/** For each kind with something that the patient has not seen, the `updatedAt` of the newest. */
export const useClinicNews = (): Partial<Record<NewsKind, string>> => {
  const published = { reports: useAllRecords('reports'), assessments: useAllRecords('assessments') };
  const seen = useAllRecords('acknowledgements');
  if (!useHasDownloaded() || !seen) return {};
  const newsOf = (kind: NewsKind): string | undefined => {
    const through = seen.find(({ id }) => id === kind)?.through ?? '';
    const stamps = (published[kind] ?? []).map(({ updatedAt }) => updatedAt);
    return stamps
      .filter((stamp) => stamp > through)
      .sort()
      .at(-1);
  };
  return { reports: newsOf('reports'), assessments: newsOf('assessments') };
};

export const noteNewsSeen = (kind: NewsKind, through: string): Promise<void> =>
  replica.save('acknowledgements', { id: kind, through });
