import { shiftDate } from '@protocol/core/calendar';
import { fastingNightsIn } from '@protocol/core/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components';
import { colors } from '../../constants/theme';
import { useRecordsBetween } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

const NIGHTS = 7;

/** The protocol's own habit, over the last seven nights. */
const FastingCard = (): ReactElement | null => {
  const { t } = useTranslation();
  const today = useToday();
  const meals = useRecordsBetween('meals', { from: shiftDate(today, -NIGHTS), to: today });
  if (!meals) return null;
  const { kept, known } = fastingNightsIn(meals, { from: shiftDate(today, 1 - NIGHTS), to: today });
  const counted =
    known === 0 ? t('progress.fasting.howToBegin') : t('progress.fasting.counted', { count: NIGHTS - known });
  return (
    <MenuRow
      icon="weather-night"
      iconColor={colors.mint}
      label={known === 0 ? t('progress.fasting.title') : t('progress.fasting.kept', { kept, count: known })}
      detail={`${t('progress.fasting.rule')} ${counted}`}
    />
  );
};

export default FastingCard;
