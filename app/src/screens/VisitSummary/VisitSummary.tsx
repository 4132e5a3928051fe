import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Text } from '../../components';
import { summaryFile, useFileSharing } from '../../hooks/useFileSharing';
import { usePeriod } from '../../hooks/usePeriod';
import { useIsOffline } from '../../hooks/useSyncStatus';
import PeriodChooser from '../shared/PeriodChooser';

const FAILURES = {
  offline: 'readingFiles.summary.offline',
  server: 'readingFiles.summary.failed',
  device: 'readingFiles.shareFailed',
} as const;

const VisitSummary = (): ReactElement => {
  const { t } = useTranslation();
  const period = usePeriod('quarter');
  const isOffline = useIsOffline();
  const { isBusy, failure, share } = useFileSharing(summaryFile);
  const problem = isOffline ? 'offline' : failure;
  const button = (
    <Button
      label={t(isBusy ? 'readingFiles.summary.making' : 'readingFiles.summary.share')}
      icon="export-variant"
      busy={isBusy}
      disabled={!!period.problem}
      onPress={() => void share(period.range)}
    />
  );
  return (
    <Screen title={t('readingFiles.summary.title')} footer={button}>
      {problem && <Notice tone={failure ? 'danger' : 'fair'} message={t(FAILURES[problem])} />}
      <Text color="secondary">{t('readingFiles.summary.intro')}</Text>
      <PeriodChooser period={period} choices={['month', 'quarter', 'year', 'custom']} />
    </Screen>
  );
};

export default VisitSummary;
