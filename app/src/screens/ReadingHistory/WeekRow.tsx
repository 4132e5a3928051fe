import { weekOf, type LocalDate } from '@protocol/core/calendar';
import { isFastingGlucose, isKetone, statisticsOf } from '@protocol/core/readings';
import type { Reading, Unit } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, StatTile, Text, TileRow } from '../../components';
import { useRecordsBetween } from '../../hooks/useRecords';
import { useUser } from '../../hooks/useUser';
import { formatMediumDate, formatPercent } from '../../locales/format';
import { formatLevel } from '../../locales/formatReading';
import { useAdherenceIn } from '../../progress/useProgress';
import { useTargets } from '../../readings/useReadings';

/** Always the whole week, even where the chosen period cuts it. */
const WeekRow = ({ monday }: { monday: LocalDate }): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const targets = useTargets();
  const week = useAdherenceIn(weekOf(monday))?.weeks[0];
  const readings = useRecordsBetween('readings', weekOf(monday));
  const medianOf = (isWanted: (reading: Reading) => boolean, unit: Unit): string =>
    formatLevel(targets && readings && statisticsOf(readings.filter(isWanted), targets, unit)?.median, unit);

  return (
    <Card>
      <Text variant="strong">{t('readings.weeks.of', { date: formatMediumDate(monday) })}</Text>
      <TileRow>
        <StatTile
          label={t('readings.weeks.adherence')}
          value={formatPercent(week?.percent ?? null)}
          detail={week?.due ? t('readings.weeks.tasks', { done: week.done, due: week.due }) : undefined}
        />
        <StatTile label={t('readings.weeks.ketones')} value={medianOf(isKetone, 'mmol/L')} detail="mmol/L" />
        <StatTile
          label={t('readings.weeks.glucose')}
          value={medianOf(isFastingGlucose, glucoseUnit)}
          detail={glucoseUnit}
        />
      </TileRow>
    </Card>
  );
};

export default WeekRow;
