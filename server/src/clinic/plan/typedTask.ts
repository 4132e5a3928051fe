import { hasFarApartReminders, mayBeSeveralDoses, splitReminders } from '@protocol/core/adherence';
import { NIGHT_ENDS, shiftDate, type LocalDate } from '@protocol/core/calendar';
import type { DateOrder } from '@protocol/core/csv';
import { counted, type TypedTask } from '@protocol/core/office';
import { EVERY_DAY, MOST_DOSES, taskDetailsFields, type Slot, type TaskDetails } from '@protocol/core/records';
import { z } from 'zod';
import { parseOrRefuse } from '../../http/httpError';
import { refusal } from '../staffFile';
import { parseDays, parseSlots, parseTimes, parseUntil, type TypedDays } from './spellings';

/** What staff said about one dose. Undefined is "not said". */
export interface Named {
  title?: string;
  kind?: string;
  instructions?: string;
  days?: TypedDays;
  until?: LocalDate | number | null;
  slot?: Slot;
  dose?: string;
  reminderTimes?: string[];
  isOneDose?: true;
}

const ifSaid = <T>(typed: string | undefined, parse: (text: string) => T): T | undefined =>
  typed === undefined ? undefined : parse(typed);

const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const titleKey = (title = ''): string => oneLine(title).toLowerCase();

/** One for each slot. */
export const readTypedTask = (typed: TypedTask, dateOrder?: DateOrder): Named[] => {
  const slots: (Slot | undefined)[] = ifSaid(typed.slot, parseSlots) ?? [undefined];
  const times = ifSaid(typed.reminders, parseTimes);
  const count = typed.doses?.trim();
  if (slots.length > MOST_DOSES) {
    throw refusal(`slot: A task has at most ${MOST_DOSES} doses a day`);
  }
  if (count && Number(count) !== slots.length) {
    throw refusal(
      `doses: "${count}" does not match ${counted(slots.length, 'slot')}. Name a slot for each dose, such as "Morning, Evening"`,
    );
  }
  if (slots.length > 1 && times?.length && times.length !== slots.length) {
    throw refusal(`reminders: ${slots.length} doses take one reminder each, or none, not ${times.length} in all`);
  }
  const shared: Named = {
    title: ifSaid(typed.title, oneLine),
    kind: typed.kind?.trim().toLowerCase() || undefined,
    instructions: typed.instructions?.trim(),
    days: ifSaid(typed.days, parseDays),
    until: ifSaid(typed.until, (text) => parseUntil(text, dateOrder)),
    dose: typed.dose?.trim(),
  };
  if (slots.length === 1) {
    return [{ ...shared, slot: slots[0], reminderTimes: times, isOneDose: count ? true : undefined }];
  }
  // The small hours come after the evening.
  const inOrder = times && [...times].sort((a, b) => Number(a < NIGHT_ENDS) - Number(b < NIGHT_ENDS));
  return slots.map((slot, index) => ({ ...shared, slot, reminderTimes: inOrder?.slice(index, index + 1) }));
};

const severalDosesAdvice = ({ title, reminderTimes }: TaskDetails): string => {
  const slots = splitReminders(reminderTimes).map(({ slot }) => slot);
  return `${title} has reminders at ${reminderTimes.join(' and ')}, which could be one dose or several. For several, name a slot for each: "${slots.join(', ')}". For one, set Doses to 1`;
};

interface Dates {
  /** The first day of this step. */
  from: LocalDate;
  /** The day from which "10 days" counts. */
  countFrom: LocalDate;
  /** Whether the task runs already, so that its cycle keeps its place. */
  isUnderWay: boolean;
}

const detailsSchema = z.object(taskDetailsFields);

/** Staff know the stored `schedule` as Days. */
const checked = (details: object): z.output<typeof detailsSchema> => {
  try {
    return parseOrRefuse(detailsSchema, details);
  } catch (error) {
    throw refusal((error as Error).message.replace(/schedule\.\w+:/g, 'days:'));
  }
};

/** What was not said is taken from `base`, or else is the default: daily, in the morning, with no reminder. */
export const detailsOf = (named: Named, base: TaskDetails | undefined, dates: Dates): TaskDetails => {
  const { repeatDays, schedule } = named.days ?? base ?? { repeatDays: [...EVERY_DAY] };
  const anchor = dates.isUnderWay && base?.schedule?.type === 'cycle' ? base.schedule.anchor : dates.from;
  const dose = (named.dose ?? base?.dose) || undefined;
  const until = named.until === undefined ? base?.until : named.until;
  const reminderTimes = named.reminderTimes ?? base?.reminderTimes ?? [];
  const wasAnswered = base?.isOneDose && base.reminderTimes.join() === reminderTimes.join();
  const details = checked({
    title: named.title ?? base?.title ?? '',
    kind: named.kind ?? (dose ? 'supplement' : (base?.kind ?? 'routine')),
    slot: named.slot ?? base?.slot,
    instructions: (named.instructions ?? base?.instructions) || undefined,
    until: typeof until === 'number' ? shiftDate(dates.countFrom, until - 1) : (until ?? undefined),
    schedule: schedule?.type === 'cycle' ? { ...schedule, anchor } : (schedule ?? undefined),
    isOneDose: ((named.isOneDose ?? wasAnswered) && hasFarApartReminders(reminderTimes)) || undefined,
    ...{ dose, repeatDays, reminderTimes },
  });
  if (details.dose && details.kind !== 'supplement') {
    throw refusal('dose: Only a supplement has a dose');
  }
  if (details.until && details.until < dates.from) {
    throw refusal(`until: The last day, ${details.until}, is before the first, ${dates.from}`);
  }
  if (named.reminderTimes && mayBeSeveralDoses(details)) {
    throw refusal(`reminders: ${severalDosesAdvice(details)}`);
  }
  return details;
};
