import { clockTimeOf, instantOf, MINUTE_MS, minutesOfDay, shiftDate, type LocalDate } from '@protocol/core/calendar';
import type { Meal } from '@protocol/core/records';
import { levelsAround, LONGEST_HOLD_MS, minuteOfDay, sensorLevelOf, sensorValues } from '@protocol/core/sensor';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, MenuRow, Section, Text } from '../../components';
import Pager from '../../components/Pager';
import { MEAL_ICONS } from '../../constants/symbols';
import { colors } from '../../constants/theme';
import { useRecordsBetween } from '../../hooks/useRecords';
import { formatFullDate, formatLivedTime } from '../../locales/format';
import DayChart from './DayChart';
import Figures from './Figures';
import { useSensorUnit } from './useSensorUnit';

// A sensor that reports every 15 minutes is often a minute late, which is no gap.
const LONGEST_STEP_MINUTES = LONGEST_HOLD_MS / MINUTE_MS + 2;

interface DayViewProps {
  date: LocalDate;
  /** Those with values, oldest first. */
  dates: readonly LocalDate[];
  onChange: (date: LocalDate | undefined) => void;
}

const DayView = ({ date, dates, onChange }: DayViewProps): ReactElement => {
  const { t } = useTranslation();
  const { formatWithUnit } = useSensorUnit();
  const range = { from: date, to: date };
  // The hours after a late meal run into the next day.
  const twoDays = useRecordsBetween('sensor-days', { from: date, to: shiftDate(date, 1) });
  const days = useMemo(() => twoDays?.filter((day) => day.date === date), [twoDays, date]);
  const meals = [...(useRecordsBetween('meals', range) ?? [])].sort(
    (a, b) => instantOf(a.eatenAt) - instantOf(b.eatenAt),
  );
  const [earlier, later] = [dates.filter((other) => other < date).at(-1), dates.find((other) => other > date)];
  const points = [...sensorValues(days ?? [])].map((value) => ({
    minute: minuteOfDay(value),
    level: sensorLevelOf(value),
  }));

  const describe = ({ description, eatenAt }: Meal): string => {
    const around = levelsAround(twoDays ?? [], instantOf(eatenAt));
    const rise =
      around && t('sensor.afterMeal', { before: formatWithUnit(around.before), peak: formatWithUnit(around.peak) });
    return [description, rise].filter(Boolean).join('\n');
  };

  return (
    <>
      <Pager
        title={formatFullDate(date)}
        labels={[t('sensor.earlierDay'), t('sensor.laterDay')]}
        hasEarlier={Boolean(earlier)}
        hasLater={Boolean(later)}
        onStep={(step) => onChange(step < 0 ? earlier : later)}
      />
      {!days && <Loading />}
      {days?.length === 0 && (
        <EmptyState icon="chart-bell-curve" message={t('sensor.emptyDay')} hint={t('sensor.emptyHint')} />
      )}
      {!!days?.length && (
        <Figures days={days} range={range}>
          <DayChart
            title={t('sensor.curve')}
            hint={t('sensor.curveHint')}
            points={points}
            longestStep={LONGEST_STEP_MINUTES}
            marks={meals.map(({ eatenAt }) => minutesOfDay(clockTimeOf(eatenAt)))}
          />
          <Section title={t('sensor.meals')}>
            {meals.length === 0 && <Text color="secondary">{t('sensor.noMeals')}</Text>}
            {meals.map((meal, place) => (
              <MenuRow
                key={meal.id}
                icon={MEAL_ICONS[meal.type]}
                iconColor={colors.fair}
                label={t('sensor.meal', {
                  number: place + 1,
                  type: t(`meals.types.${meal.type}`),
                  time: formatLivedTime(meal.eatenAt),
                })}
                detail={describe(meal)}
              />
            ))}
          </Section>
        </Figures>
      )}
    </>
  );
};

export default DayView;
