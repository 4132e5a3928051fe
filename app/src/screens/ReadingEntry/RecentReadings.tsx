import { decimalsOf, shownUnit, shownValue } from '@protocol/core/readings';
import type { Reading } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, MenuRow, Section, Text } from '../../components';
import { READING_SYMBOLS } from '../../constants/symbols';
import { useLatestReadings } from '../../hooks/useReadings';
import { useUser } from '../../hooks/useUser';
import { formatLivedDateTime, formatNumber } from '../../locales/format';

const LISTED = 30;

const RecentReadings = (): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const readings = useLatestReadings(LISTED);

  const valueOf = (reading: Reading): string => {
    const unit = shownUnit(reading.type, glucoseUnit);
    const value = shownValue(reading, glucoseUnit);
    return value === null
      ? t(`readings.qualifiers.${reading.qualifier ?? 'high'}`)
      : `${formatNumber(value, decimalsOf(unit))} ${unit}`;
  };

  return (
    <Section title={t('readings.recent')}>
      {!readings && <Loading />}
      {readings?.length === 0 && <Text color="secondary">{t('readings.none')}</Text>}
      {readings?.map((reading) => (
        <MenuRow
          key={reading.id}
          icon={READING_SYMBOLS[reading.type].icon}
          iconColor={READING_SYMBOLS[reading.type].color}
          label={valueOf(reading)}
          detail={[
            t(`readings.types.${reading.type}`),
            t(`readings.contexts.${reading.context}`),
            formatLivedDateTime(reading.measuredAt),
            reading.note,
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
    </Section>
  );
};

export default RecentReadings;
