import type { DoseNotice } from './notifications.types';

interface Review {
  /** Ids. */
  withdrawn: string[];
  reworded: DoseNotice[];
}

/** What must change for those on show to be at most one of each standing reminder, in its present words. */
export const reviewShown = (shown: readonly DoseNotice[], standing: readonly DoseNotice[]): Review => {
  const review: Review = { withdrawn: [], reworded: [] };
  const unmatched = new Map(standing.map((each) => [each.key, each]));
  for (const old of [...shown].sort((a, b) => b.instant - a.instant)) {
    const wanted = unmatched.get(old.key);
    unmatched.delete(old.key);
    if (!wanted) review.withdrawn.push(old.id);
    else if (wanted.body !== old.body) review.reworded.push({ ...old, body: wanted.body, doses: wanted.doses });
  }
  return review;
};
