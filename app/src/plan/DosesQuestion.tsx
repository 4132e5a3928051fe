import { compareTasks, mayBeSeveralDoses, standingsOn } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, trySaving } from '../components';
import { useToday } from '../hooks/useToday';
import { formatTime } from '../locales/format';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { replica } from '../store';
import { changeTask } from './editing';
import { usePlan } from './usePlan';

/** Asks, for one of the patient's own tasks at a time, whether reminders hours apart are one dose or several. */
const DosesQuestion = (): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [task] = standingsOn(usePlan(), useToday())
    .filter(({ standing, task: each }) => standing === 'active' && each.source === 'custom' && mayBeSeveralDoses(each))
    .map((entry) => entry.task)
    .sort(compareTasks);
  if (!task) return null;
  const { taskId, title, kind, reminderTimes } = task;
  return (
    <Notice
      tone="fair"
      icon="help-circle-outline"
      title={t(`tasks.question.${kind}.title`, { title })}
      message={t(`tasks.question.${kind}.message`, { times: reminderTimes.map(formatTime).join(', ') })}
    >
      <Button
        variant="secondary"
        label={t(`tasks.question.${kind}.several`)}
        onPress={() => navigation.navigate('TaskEditor', { taskId, split: true })}
      />
      <Button
        variant="secondary"
        label={t(`tasks.question.${kind}.one`)}
        onPress={() => trySaving(() => changeTask(replica, taskId, task, { ...task, isOneDose: true }))}
      />
    </Notice>
  );
};

export default DosesQuestion;
