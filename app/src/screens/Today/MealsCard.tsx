import { dateOf, type LocalDate } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, SwipeRow } from '../../components';
import { confirmMealDeletion } from '../../diary/confirmMealDeletion';
import LoggedMeal from '../../diary/LoggedMeal';
import { useMealsAround } from '../../diary/useMeals';
import { useHasDay } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import FastingCard from './FastingCard';

/** A day's fasting window and meals. A day that is still to come has neither. */
const MealsCard = ({ date }: { date: LocalDate }): ReactElement | null => {
  const { t } = useTranslation();
  const today = useToday();
  const meals = useMealsAround(date);
  const hasDay = useHasDay(date);
  const ofDay = meals?.filter(({ eatenAt }) => dateOf(eatenAt) === date) ?? [];
  if (!meals || ((date > today || !hasDay) && ofDay.length === 0)) return null;
  return (
    <Section title={t('meals.title')} icon="silverware-fork-knife">
      {hasDay && <FastingCard date={date} meals={meals} />}
      {ofDay.map((meal) => (
        <SwipeRow key={meal.id} onDelete={() => confirmMealDeletion(meal)}>
          <LoggedMeal meal={meal} />
        </SwipeRow>
      ))}
    </Section>
  );
};

export default MealsCard;
