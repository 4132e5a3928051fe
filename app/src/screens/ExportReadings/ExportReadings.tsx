import { isWithin } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, Text } from '../../components';
import { useDayCounts } from '../../hooks/useRecords';
import { formatNumber } from '../../locales/format';
import ShareScreen from '../../sharing/ShareScreen';
import { readingsFile } from '../../sharing/useFileSharing';
import { usePeriod } from '../../sharing/usePeriod';

const ExportReadings = (): ReactElement => {
  const { t } = useTranslation();
  const counts = useDayCounts('readings');
  const days = [...(counts ?? [])];
  const [first, last] = [days[0], days.at(-1)];
  const period = usePeriod('all', first && last && { from: first[0], to: last[0] });
  const count = days.reduce((sum, [date, onDay]) => sum + (isWithin(date, period.range) ? onDay : 0), 0);
  return (
    <ShareScreen
      kind="export"
      period={period}
      choices={['quarter', 'year', 'all', 'custom']}
      makeFile={readingsFile}
      obstacle={counts && count === 0 && !period.problem ? 'empty' : undefined}
    >
      {!counts && <Loading />}
      {count > 0 && (
        <Text color="secondary">{t('readingFiles.export.count', { count, total: formatNumber(count) })}</Text>
      )}
    </ShareScreen>
  );
};

export default ExportReadings;
