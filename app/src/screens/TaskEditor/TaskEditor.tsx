import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import type { RouteProps } from '../../navigation/types';
import { usePlan } from '../../plan/usePlan';
import AssignedTask from './AssignedTask';
import type { FormValues } from './formValues';
import TaskForm from './TaskForm';

const TaskEditor = ({ route }: RouteProps<'TaskEditor'>): ReactElement => {
  const { t } = useTranslation();
  const plan = usePlan();
  const [saved, setSaved] = useState<FormValues[]>([]);
  const { taskId, date } = route.params ?? {};
  const versions = taskId ? plan.get(taskId) : [];
  if (!versions) {
    return (
      <Screen title={t('tasks.editTitle')}>
        <EmptyState icon="clipboard-remove-outline" message={t('tasks.gone')} />
      </Screen>
    );
  }
  return versions[0]?.source === 'assigned' ? (
    <AssignedTask taskId={versions[0].taskId} date={date} />
  ) : (
    <TaskForm
      key={saved.length}
      {...route.params}
      previous={saved.at(-1)}
      onAddAnother={(values) => setSaved([...saved, values])}
    />
  );
};

export default TaskEditor;
