import { clockTimeOf, dateOf, instantOf, livedTimeAt, livedTimeOf, type WallTime } from '@protocol/core/calendar';
import { parseMeterNumber, shownUnit } from '@protocol/core/readings';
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
  stored?: readonly Reading[];
}

/** What the form opens with. */
export interface Opening {
  type: ReadingType;
  /** A time on an earlier day, to add readings to. */
  when?: WallTime | null;
  withOther?: boolean;
  /** The reading to change, or the two of a sitting. Without them the form adds readings. */
  stored?: readonly Reading[];
  /** The patient came from advice to correct the number. */
  isMistyped?: boolean;
}

export const otherType = (type: ReadingType): ReadingType => (type === 'ketone' ? 'glucose' : 'ketone');

/** Every digit, with the phone's decimal mark. */
const asTyped = (value?: number | null): string =>
  String(value ?? '').replace('.', formatNumber(0.5).includes(',') ? ',' : '.');

export const draftOf = ({ type, when = null, withOther = false, stored }: Opening, glucoseUnit: Unit): Draft => {
  const [first, second] = stored ?? [];
  return {
    type: first?.type ?? type,
    value: asTyped(first?.value),
    shows: first?.qualifier ?? 'number',
    withOther: first ? !!second : withOther,
    otherValue: asTyped(second?.value),
    otherShows: second?.qualifier ?? 'number',
    unit: stored?.find((reading) => reading.type === 'glucose')?.unit ?? glucoseUnit,
    context: first?.context ?? null,
    when: first ? { date: dateOf(first.measuredAt), time: clockTimeOf(first.measuredAt) } : when,
    note: first?.note ?? '',
  };
};

const showsOf = (draft: Draft, name: ValueName): MeterShows => (name === 'value' ? draft.shows : draft.otherShows);

export const isBlank = (draft: Draft, name: ValueName): boolean =>
  showsOf(draft, name) === 'number' && draft[name].trim() === '';

/** Of two new values either may be left out, but not both. */
const namesToSave = (draft: Draft, isNew: boolean): ValueName[] => {
  const shown: ValueName[] = draft.withOther ? ['value', 'otherValue'] : ['value'];
  const filled = isNew ? shown.filter((name) => !isBlank(draft, name)) : shown;
  return filled.length > 0 ? filled : ['value'];
};

/** Turns the form into readings, or names each field that is wrong. */
export const resolveDraft = (
  draft: Draft,
  { zone, likelyContext, stored }: DraftSetting,
): ResolverResult<Draft, Reading[]> => {
  const now = clock.now();
  const errors: FieldErrors<Draft> = {};
  const first = stored?.[0];
  const measuredAt = draft.when ? livedTimeOf(draft.when, zone, first?.measuredAt) : livedTimeAt(now, zone);
  if (measuredAt !== first?.measuredAt && instantOf(measuredAt) > now) {
    errors.when = { type: 'future', message: i18n.t('readings.problems.future') };
  }
  const parsedNote = readingSchema.shape.note.safeParse(draft.note);
  if (parsedNote.error) errors.note = { type: 'too-long', message: parsedNote.error.issues[0]?.message };
  const note = parsedNote.data || undefined;
  const context = draft.context ?? likelyContext;

  const readingIn = (name: ValueName): Reading => {
    const [type, own] = name === 'value' ? [draft.type, first] : [otherType(draft.type), stored?.[1]];
    const [unit, shows] = [shownUnit(type, draft.unit), showsOf(draft, name)];
    // An imported value may have more decimals than can be typed.
    const isUntouched = own && own.value !== null && draft[name] === asTyped(own.value);
    const { value, problem } = isUntouched
      ? { value: own.value ?? undefined, problem: undefined }
      : parseMeterNumber(draft[name]);
    if (shows === 'number' && (value === undefined || !isInRange(value, allowedRange(type, unit)))) {
      const cause = problem ?? 'out-of-range';
      errors[name] = { type: cause, message: i18n.t(`readings.problems.${cause}`) };
    }
    return {
      ...(own ?? { id: newId(), source: 'manual', updatedAt: measuredAt }),
      ...(shows === 'number' ? { value: value ?? null, qualifier: undefined } : { value: null, qualifier: shows }),
      type,
      unit,
      // The form shows the first reading's, so the second keeps its own unless they were changed.
      measuredAt: own && measuredAt === first?.measuredAt ? own.measuredAt : measuredAt,
      context: own && context === first?.context ? own.context : context,
      note: own && note === (first?.note || undefined) ? own.note : note,
    };
  };

  const readings = namesToSave(draft, !stored).map(readingIn);
  return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: readings, errors: {} };
};
