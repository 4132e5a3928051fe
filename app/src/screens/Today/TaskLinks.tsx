import type { LocalDate } from '@protocol/core/calendar';
import type { Task } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlan } from '../../plan/usePlan';

interface TaskLinksProps {
  task: Task;
  date: LocalDate;
  /** Closes the sheet that they stand in, unless the patient wants to stay. */
  close: () => Promise<boolean>;
}

const TaskLinks = ({ task: { taskId, source }, date, close }: TaskLinksProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDeleted = usePlan().get(taskId)?.at(-1)?.deleted;
  const params = { taskId, date };
  const open = async (screen: 'TaskEditor' | 'TaskProgress'): Promise<void> => {
    if (await close()) navigation.navigate(screen, params);
  };
  return (
    <>
      {!isDeleted && (
        <Button
          variant="secondary"
          label={t(source === 'custom' ? 'tasks.editTitle' : 'today.about')}
          onPress={() => open('TaskEditor')}
        />
      )}
      <Button
        variant="link"
        icon="calendar-check"
        label={t('today.taskCalendar')}
        onPress={() => open('TaskProgress')}
      />
    </>
  );
};

export default TaskLinks;
