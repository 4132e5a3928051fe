import type { ReactElement } from 'react';
import { tasksFile } from '../../hooks/useFileSharing';
import { usePeriod } from '../../hooks/usePeriod';
import { usePlanStart } from '../../hooks/useProgress';
import { useToday } from '../../hooks/useToday';
import ShareScreen from '../shared/ShareScreen';

const ExportTasks = (): ReactElement => {
  const period = usePeriod('quarter', { from: usePlanStart(), to: useToday() });
  return (
    <ShareScreen kind="tasks" period={period} choices={['month', 'quarter', 'all', 'custom']} makeFile={tasksFile} />
  );
};

export default ExportTasks;
