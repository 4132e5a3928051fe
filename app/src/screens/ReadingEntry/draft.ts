import { clockTimeOf, dateOf, instantOf, livedTimeAt, livedTimeOf, type WallTime } from '@protocol/core/calendar';
import { parseTypedNumber, shownUnit } from '@protocol/core/readings';
import {
  allowedRange,
  isInRange,
  readingSchema,
  type Reading,
  type ReadingContext,
  type ReadingType,
  type Unit,
} from '@protocol/core/records';
import type { FieldErrors, ResolverResult } from 'react-hook-form';
import { newId } from '../../device/ids';
import { i18n } from '../../locales';
import { formatNumber } from '../../locales/format';
import { clock } from '../../store';

export type ValueName = 'value' | 'otherValue';
export type MeterShows = 'number' | 'high' | 'low';

/** The form as typed. The `other` fields hold the second measurement of the same sitting. */
export interface Draft {
  type: ReadingType;
  value: string;
  shows: MeterShows;
  withOther: boolean;
  otherValue: string;
  otherShows: MeterShows;
  unit: Unit;
  /** Null until the patient chooses, while the likely one stands. */
  context: ReadingContext | null;
  /** Null means the moment of saving. */
  when: WallTime | null;
  note: string;
}

export interface DraftSetting {
  zone: string;
  likelyContext: ReadingContext;
  stored?: Reading;
}

export const otherType = (type: ReadingType): ReadingType => (type === 'ketone' ? 'glucose' : 'ketone');

/** Every digit, with the phone's decimal mark. */
const asTyped = (value?: number | null): string =>
  String(value ?? '').replace('.', formatNumber(0.5).includes(',') ? ',' : '.');

export const draftOf = (type: ReadingType, glucoseUnit: Unit, stored?: Reading): Draft => ({
  type,
  value: asTyped(stored?.value),
  shows: stored?.qualifier ?? 'number',
  withOther: false,
  otherValue: '',
  otherShows: 'number',
  unit: stored?.type === 'glucose' ? stored.unit : glucoseUnit,
  context: stored?.context ?? null,
  when: stored ? { date: dateOf(stored.measuredAt), time: clockTimeOf(stored.measuredAt) } : null,
  note: stored?.note ?? '',
});

/** Turns the form into readings, or names each field that is wrong. */
export const resolveDraft = (
  draft: Draft,
  { zone, likelyContext, stored }: DraftSetting,
): ResolverResult<Draft, Reading[]> => {
  const now = clock.now();
  const errors: FieldErrors<Draft> = {};
  const measuredAt = draft.when ? livedTimeOf(draft.when, zone, stored?.measuredAt) : livedTimeAt(now, zone);
  if (measuredAt !== stored?.measuredAt && instantOf(measuredAt) > now) {
    errors.when = { type: 'future', message: i18n.t('readings.problems.future') };
  }
  const note = readingSchema.shape.note.safeParse(draft.note);
  if (note.error) errors.note = { type: 'too-long', message: note.error.issues[0]?.message };

  const readingIn = (name: ValueName, type: ReadingType, shows: MeterShows): Reading => {
    const unit = shownUnit(type, draft.unit);
    // An imported value may have more decimals than can be typed.
    const isUntouched = stored && stored.value !== null && draft[name] === asTyped(stored.value);
    const { value, problem } = isUntouched
      ? { value: stored.value ?? undefined, problem: undefined }
      : parseTypedNumber(draft[name]);
    if (shows === 'number' && (value === undefined || !isInRange(value, allowedRange(type, unit)))) {
      const cause = problem ?? 'out-of-range';
      errors[name] = { type: cause, message: i18n.t(`readings.problems.${cause}`) };
    }
    return {
      ...(stored ?? { id: newId(), source: 'manual', updatedAt: measuredAt }),
      ...(shows === 'number' ? { value: value ?? null, qualifier: undefined } : { value: null, qualifier: shows }),
      type,
      unit,
      measuredAt,
      context: draft.context ?? likelyContext,
      note: note.data || undefined,
    };
  };

  const readings = [readingIn('value', draft.type, draft.shows)];
  if (draft.withOther && (draft.otherValue.trim() || draft.otherShows !== 'number')) {
    readings.push(readingIn('otherValue', otherType(draft.type), draft.otherShows));
  }
  return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: readings, errors: {} };
};
