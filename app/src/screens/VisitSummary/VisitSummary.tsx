import type { ReactElement } from 'react';
import { summaryFile } from '../../hooks/useFileSharing';
import { usePeriod } from '../../hooks/usePeriod';
import { useIsOffline } from '../../hooks/useSyncStatus';
import ShareScreen from '../shared/ShareScreen';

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
