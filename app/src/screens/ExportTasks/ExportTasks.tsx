import type { ReactElement } from 'react';
import { useLatestDay, useToday } from '../../hooks/useToday';
import { usePlanStart } from '../../progress/useProgress';
import ShareScreen from '../../sharing/ShareScreen';
import { tasksFile } from '../../sharing/useFileSharing';
import { usePeriod } from '../../sharing/usePeriod';

const ExportTasks = (): ReactElement => {
  const today = useToday();
  const period = usePeriod('quarter', { from: usePlanStart(), to: useLatestDay() });
  return (
    <ShareScreen
      kind="tasks"
      period={period}
      choices={['month', 'quarter', 'all', 'custom']}
      makeFile={(range) => tasksFile(range, today)}
    />
  );
};

export default ExportTasks;
