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

/** A line for each thing that differs, with the old beside the new. */
export const describeChange = (change: ClinicChange): string[] => {
  const { task } = change;
  if (change.type === 'added') {
    const details = [WORDS.dose, WORDS.slot, WORDS.timing, WORDS.instructions].map((words) => words(task));
    return [i18n.t('today.changes.added', { details: details.filter(Boolean).join(', ') })];
  }
  const { before } = change;
  if (change.type === 'stopped') {
    return [before.dose ? i18n.t('today.changes.stoppedDose', { dose: before.dose }) : i18n.t('today.changes.stopped')];
  }
  return change.aspects.map((aspect) => {
    const wordsOf = (each: SeenTask): string => WORDS[aspect](each) || i18n.t('today.changes.none');
    const key = aspect === 'instructions' || aspect === 'reminderTimes' ? aspect : 'changed';
    return i18n.t(`today.changes.${key}`, { before: wordsOf(before), after: wordsOf(task) });
  });
};
