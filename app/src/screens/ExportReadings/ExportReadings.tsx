import { isWithin, type DateRange } from '@protocol/core/calendar';
import { CSV_MIME_TYPE } from '@protocol/core/csv';
import { readingsToCsv } from '@protocol/core/meter-files';
import { UNITS, type Unit } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, SingleChoice, Text } from '../../components';
import type { SharedFile } from '../../device/share.types';
import { useDayCounts } from '../../hooks/useRecords';
import { useUser } from '../../hooks/useUser';
import { formatNumber } from '../../locales/format';
import ShareScreen from '../../sharing/ShareScreen';
import { usePeriod } from '../../sharing/usePeriod';
import { replica } from '../../store';

type UnitChoice = Unit | 'own';

const readingsFile = async (range: DateRange, unit: UnitChoice): Promise<SharedFile> => ({
  name: `readings-${range.from}-to-${range.to}.csv`,
  mimeType: CSV_MIME_TYPE,
  data: readingsToCsv(await replica.range('readings', range), unit === 'own' ? undefined : unit),
});

const ExportReadings = (): ReactElement => {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<UnitChoice>(useUser().glucoseUnit);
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
      makeFile={(range) => readingsFile(range, unit)}
      obstacle={counts && count === 0 && !period.problem ? 'empty' : undefined}
    >
      <SingleChoice<UnitChoice>
        label={t('readings.export.unit')}
        hint={unit === 'own' ? t('readings.export.mixed') : t('readings.export.oneUnit', { unit })}
        options={[
          ...UNITS.map((value) => ({ value, label: value })),
          { value: 'own', label: t('readings.export.own') },
        ]}
        value={unit}
        onChange={setUnit}
      />
      {!counts && <Loading />}
      {count > 0 && (
        <Text color="secondary">{t('readingFiles.export.count', { count, total: formatNumber(count) })}</Text>
      )}
    </ShareScreen>
  );
};

export default ExportReadings;
