import { isWithin } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loading, Notice, Screen, Text } from '../../components';
import { readingsFile, useFileSharing } from '../../hooks/useFileSharing';
import { usePeriod } from '../../hooks/usePeriod';
import { useDayCounts } from '../../hooks/useRecords';
import { formatNumber } from '../../locales/format';
import PeriodChooser from '../shared/PeriodChooser';

const ExportReadings = (): ReactElement => {
  const { t } = useTranslation();
  const counts = useDayCounts('readings');
  const days = [...(counts ?? [])];
  const [first, last] = [days[0], days.at(-1)];
  const period = usePeriod('all', first && last && { from: first[0], to: last[0] });
  const count = days.reduce((sum, [date, onDay]) => sum + (isWithin(date, period.range) ? onDay : 0), 0);
  const { isBusy, failure, share } = useFileSharing(readingsFile);
  const button = (
    <Button
      label={t('readingFiles.export.share')}
      icon="export-variant"
      busy={isBusy}
      disabled={count === 0 || !!period.problem}
      onPress={() => void share(period.range)}
    />
  );
  return (
    <Screen title={t('readingFiles.export.title')} footer={button}>
      {failure && <Notice tone="danger" message={t('readingFiles.shareFailed')} />}
      <Text color="secondary">{t('readingFiles.export.intro')}</Text>
      <PeriodChooser period={period} choices={['all', 'quarter', 'year', 'custom']} />
      {counts ? (
        <Notice
          tone="neutral"
          icon="file-delimited-outline"
          message={
            count > 0
              ? t('readingFiles.export.count', { count, total: formatNumber(count) })
              : t('readingFiles.export.none')
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
};

export default ExportReadings;
