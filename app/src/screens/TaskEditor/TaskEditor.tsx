import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import type { RouteProps } from '../../navigation/types';
import { usePlan } from '../../plan/usePlan';
import AssignedTask from './AssignedTask';
import TaskForm from './TaskForm';

const TaskEditor = ({ route }: RouteProps<'TaskEditor'>): ReactElement => {
  const { t } = useTranslation();
  const plan = usePlan();
  const taskId = route.params?.taskId;
  const versions = taskId ? plan.get(taskId) : [];
  if (!versions) {
    return (
      <Screen title={t('tasks.editTitle')}>
        <EmptyState icon="clipboard-remove-outline" message={t('tasks.gone')} />
      </Screen>
    );
  }
  return versions[0]?.source === 'assigned' ? (
    <AssignedTask versions={versions} first={versions[0]} />
  ) : (
    <TaskForm taskId={taskId} />
  );
};

export default TaskEditor;
