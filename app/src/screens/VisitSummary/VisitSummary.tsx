import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/useSyncStatus';
import ShareScreen from '../../sharing/ShareScreen';
import { summaryFile } from '../../sharing/useFileSharing';
import { usePeriod } from '../../sharing/usePeriod';

const VisitSummary = (): ReactElement => (
  <ShareScreen
    kind="summary"
    period={usePeriod('quarter')}
    choices={['month', 'quarter', 'year', 'custom']}
    makeFile={summaryFile}
    obstacle={useIsOffline() ? 'offline' : undefined}
  />
);

export default VisitSummary;
