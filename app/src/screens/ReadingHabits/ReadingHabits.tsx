import { shiftDate } from '@protocol/core/calendar';
import { compareMornings, HABITS } from '@protocol/core/readings';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, Notice, Screen, Text } from '../../components';
import { useRecordsBetween } from '../../hooks/useRecords';
import { useLatestDay } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import HabitCard from './HabitCard';

const DAYS = 365;

const ReadingHabits = (): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const to = useLatestDay();
  const from = shiftDate(to, 1 - DAYS);
  const readings = useRecordsBetween('readings', { from, to });
  const meals = useRecordsBetween('meals', { from: shiftDate(from, -1), to });
  const wearableDays = useRecordsBetween('wearable-days', { from, to });
  const cards = useMemo(() => {
    if (!readings || !meals || !wearableDays) return undefined;
    const all = compareMornings({ readings, meals, wearableDays }, glucoseUnit);
    return HABITS.map((habit) => ({ habit, comparisons: all.filter((found) => found.habit === habit) }))
      .map((card) => ({ ...card, isReady: card.comparisons.some(({ hasEnough }) => hasEnough) }))
      .sort((a, b) => Number(b.isReady) - Number(a.isReady));
  }, [readings, meals, wearableDays, glucoseUnit]);

  return (
    <Screen title={t('readings.habits.title')}>
      <Text color="secondary">{t('readings.habits.intro')}</Text>
      {cards ? cards.map((card) => <HabitCard key={card.habit} {...card} />) : <Loading />}
      <Notice message={t('readings.habits.caution')} />
    </Screen>
  );
};

export default ReadingHabits;
