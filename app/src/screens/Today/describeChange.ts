import type { LocalDate } from '@protocol/core/calendar';
import type { ClinicChange, SeenTask, TaskAspect } from '@protocol/core/today';
import { i18n } from '../../locales';
import { formatTime } from '../../locales/format';
import { describeTiming } from '../../plan/wording';

const WORDS: Record<TaskAspect, (task: SeenTask) => string | null | undefined> = {
  title: ({ title }) => `“${title}”`,
  dose: ({ dose }) => dose,
  slot: ({ slot }) => i18n.t(`tasks.slots.${slot}`),
  timing: describeTiming,
  reminderTimes: ({ reminderTimes }) => reminderTimes.map(formatTime).join(', '),
  instructions: ({ instructions }) => instructions && `“${instructions}”`,
};

/** A line for each thing that differs, with the old beside the new. A change to come never reads as made. */
export const describeChange = (change: ClinicChange, today: LocalDate): string[] => {
  const { task } = change;
  const tense = task.from > today ? 'coming' : 'begun';
  if (change.type === 'added') {
    const details = [WORDS.dose, WORDS.slot, WORDS.timing, WORDS.instructions].map((words) => words(task));
    return [i18n.t(`today.changes.${tense}.added`, { details: details.filter(Boolean).join(', ') })];
  }
  const { before } = change;
  if (change.type === 'stopped') {
    const { dose } = before;
    return [dose ? i18n.t(`today.changes.${tense}.stoppedDose`, { dose }) : i18n.t(`today.changes.${tense}.stopped`)];
  }
  return change.aspects.map((aspect) => {
    const wordsOf = (each: SeenTask): string => WORDS[aspect](each) || i18n.t('today.changes.none');
    const key = aspect === 'instructions' || aspect === 'reminderTimes' ? aspect : 'changed';
    return i18n.t(`today.changes.${tense}.${key}`, { before: wordsOf(before), after: wordsOf(task) });
  });
};
