import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MenuRow } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import ShareScreen from '../../sharing/ShareScreen';
import { summaryFile } from '../../sharing/useFileSharing';
import { usePeriod } from '../../sharing/usePeriod';
import { connection } from '../../store';

const VisitSummary = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isConnected = useStore(connection, (state) => state.isConnected);
  const expired = useSession().status === 'expired' ? 'expired' : undefined;
  return (
    <ShareScreen
      kind="summary"
      period={usePeriod('quarter')}
      choices={['month', 'quarter', 'year', 'custom']}
      makeFile={summaryFile}
      obstacle={isConnected ? expired : 'offline'}
    >
      <MenuRow
        icon="clipboard-list-outline"
        label={t('currentPlan.alone')}
        detail={t('currentPlan.aloneHint')}
        onPress={() => navigation.navigate('CurrentPlan')}
      />
    </ShareScreen>
  );
};

export default VisitSummary;
