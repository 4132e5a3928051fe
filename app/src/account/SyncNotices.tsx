import { keyOfRow } from '@protocol/core/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components';
import { reloadApp } from '../device/appUpdate';
import { useQuery } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';
import { useHasStorageProblem, useNeedsUpdate, useRefusals } from '../hooks/useSyncStatus';
import { useFromClock } from '../hooks/useToday';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { clock, queries, syncLoop } from '../store';
import OverruledNotice from './OverruledNotice';
import SetbackNotice from './SetbackNotice';

/** Whatever stops a sync and needs the patient. Usually nothing. */
const SyncNotices = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isExpired = useSession().status === 'expired';
  const hasStorageProblem = useHasStorageProblem();
  const needsUpdate = useNeedsUpdate();
  const overruled = useQuery(queries.overruled);
  const isClockWrong = useFromClock(() => clock.shift() !== 0);
  const count = useRefusals().length;
  return (
    <>
      <SetbackNotice />
      {isExpired && (
        <Notice
          tone="fair"
          message={t('sync.expired')}
          action={{ label: t('sync.signInAgain'), onPress: () => navigation.navigate('SignInAgain') }}
        />
      )}
      {needsUpdate && (
        <Notice
          tone="fair"
          icon="update"
          message={t(reloadApp ? 'sync.update.inBrowser' : 'sync.update.onPhone')}
          action={reloadApp && { label: t('sync.update.reload'), onPress: reloadApp }}
        />
      )}
      {hasStorageProblem && (
        <Notice
          tone="fair"
          message={t('sync.storageProblem')}
          action={{ label: t('common.tryAgain'), onPress: () => void syncLoop.syncNow() }}
        />
      )}
      {isClockWrong && <Notice tone="fair" icon="clock-alert-outline" message={t('sync.wrongClock')} />}
      {overruled?.map((edit) => (
        <OverruledNotice key={keyOfRow(edit)} edit={edit} />
      ))}
      {count > 0 && (
        <Notice
          tone="fair"
          message={t('sync.refused.notice', { count })}
          action={{ label: t('sync.refused.review'), onPress: () => navigation.navigate('RefusedChanges') }}
        />
      )}
    </>
  );
};

export default SyncNotices;
