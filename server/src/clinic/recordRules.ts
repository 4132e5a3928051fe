import { dateAt, hasBegunOnEarth, instantOf, type LocalDate } from '@protocol/core/calendar';
import { plainName } from '@protocol/core/csv';
import { TEST_NAMES } from '@protocol/core/office';
import {
  assessmentSchema,
  HIGHEST_SCORES,
  reportSchema,
  type Assessment,
  type ContentItem,
  type Report,
} from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import { HttpError, parseOrRefuse } from '../http/httpError';
import type { Write } from '../records/checkWrite';
import { saving } from '../records/recordStore';
import { recordsIn, type Snapshot } from './published';

// These are not in the records' schemas, since what earlier releases accepted must still be read and stored again.

const MOCA_SCALES: [name: RegExp, highest: number][] = [
  [/^(visuo ?spatial|executive)/, 5],
  [/^naming/, 3],
  [/^attention/, 6],
  [/^language/, 3],
  [/^abstraction/, 2],
  [/^(delayed )?recall/, 5],
  [/^orientation/, 6],
  [/^(memory index|mis\b)/, 15],
];

const checkScore = ({ test, score, subscores }: Assessment): void => {
  const check = (field: string, name: string, value: number, highest: number): void => {
    const isCounted = test !== 'cns_vital_signs';
    if (value < 0 || value > highest || (isCounted && !Number.isInteger(value))) {
      throw new HttpError(400, `${field}: ${name} is a ${isCounted ? 'whole ' : ''}number from 0 to ${highest}`);
    }
  };
  check('score', `A ${TEST_NAMES[test]} score`, score, HIGHEST_SCORES[test]);
  for (const [name, value] of Object.entries(subscores ?? {})) {
    const scale = test === 'moca' ? MOCA_SCALES.find(([words]) => words.test(plainName(name)))?.[1] : undefined;
    check('subscores', `${name} in ${TEST_NAMES[test]}`, value, scale ?? HIGHEST_SCORES[test]);
  }
};

const newestFirst = (reports: readonly Report[]): Report[] =>
  [...reports].sort((a, b) => instantOf(b.publishedAt) - instantOf(a.publishedAt));

/** The writes as they are to be stored, with any that must follow. Throws a refusal. `zone` is null if not known. */
export const underClinicRules = (
  writes: readonly Write[],
  stored: Snapshot,
  zone: string | null,
  now: number,
): Write[] => {
  const refuseFuture = (field: string, date: LocalDate): void => {
    if (zone ? date > dateAt(now, zone) : !hasBegunOnEarth(date, now)) {
      throw new HttpError(400, `${field}: ${date} is in the future`);
    }
  };
  const whole = ({ id, record }: Write): object => ({ ...record, id, updatedAt: new Date(now).toISOString() });

  const reportWrites = (write: Write, earlier?: Report): Write[] => {
    const [newest] = newestFirst(recordsIn(stored, 'reports').filter(({ id }) => id !== write.id));
    if (!write.record) {
      return earlier?.isCurrent && newest ? [write, saving('reports', { ...newest, isCurrent: true })] : [write];
    }
    const report = parseOrRefuse(reportSchema.partial({ isCurrent: true }), whole(write));
    const published = instantOf(report.publishedAt);
    refuseFuture('publishedAt', dateAt(published, zone ?? 'UTC'));
    const dayOf = (instant: number): LocalDate => dateAt(instant, zone ?? 'UTC');
    const isNewest = !newest || dayOf(published) >= dayOf(instantOf(newest.publishedAt));
    return [{ ...write, record: { ...report, isCurrent: report.isCurrent ?? earlier?.isCurrent ?? isNewest } }];
  };

  return writes.flatMap((write) => {
    const earlier = stored.get(keyOfRow(write))?.record;
    if (write.collection === 'reports') {
      return reportWrites(write, earlier as Report | undefined);
    }
    if (write.collection === 'assessments' && write.record) {
      const result = parseOrRefuse(assessmentSchema, whole(write));
      refuseFuture('takenAt', result.takenAt);
      checkScore(result);
    }
    if (write.collection === 'content' && write.record && earlier) {
      const [was, is] = [earlier as ContentItem, write.record as Partial<ContentItem>];
      // The sound of the old video goes with it. "Audio only" then plays that of the new one.
      if (was.mediaUrl && is.mediaUrl && is.mediaUrl !== was.mediaUrl && is.audioUrl === was.audioUrl) {
        return [{ ...write, record: { ...is, audioUrl: null } }];
      }
    }
    return [write];
  });
};
