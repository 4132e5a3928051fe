import { dateOf, instantOf, type LocalDate } from '@protocol/core/calendar';
import { countSensorValues } from '@protocol/core/sensor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Loading, MenuRow, Section, Text } from '../../components';
import JournalRow from '../../diary/JournalRow';
import LoggedMeal from '../../diary/LoggedMeal';
import { useMealsAround } from '../../diary/useMeals';
import { useRecordsBetween } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import DayReadings from '../../readings/DayReadings';
import WearableTiles from '../../wearables/WearableTiles';

const DayLogs = ({ date }: { date: LocalDate }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const range = { from: date, to: date };
  const meals = useMealsAround(date)?.filter(({ eatenAt }) => dateOf(eatenAt) === date);
  const entries = useRecordsBetween('journal-entries', range);
  const wearables = useRecordsBetween('wearable-days', range);
  const sensorCount = countSensorValues(useRecordsBetween('sensor-days', range) ?? []);
  if (!meals || !entries || !wearables) return <Loading />;
  return (
    <>
      {meals.length > 0 && (
        <Section title={t('history.filters.meals')}>
          {meals.map((meal) => (
            <LoggedMeal key={meal.id} meal={meal} />
          ))}
        </Section>
      )}
      <DayReadings date={date} />
      {entries.length > 0 && (
        <Section title={t('history.filters.journal')}>
          {[...entries]
            .sort((a, b) => instantOf(a.createdAt) - instantOf(b.createdAt))
            .map((entry) => (
              <JournalRow key={entry.id} entry={entry} />
            ))}
        </Section>
      )}
      {(wearables.length > 0 || !!sensorCount) && (
        <Section title={t('history.day.wearables')}>
          {wearables.map((day) => (
            <Card key={day.id}>
              <Text variant="strong">{t(`devices.name.${day.provider}`)}</Text>
              <WearableTiles day={day} />
            </Card>
          ))}
          {!!sensorCount && (
            <MenuRow
              icon="water"
              label={t('history.day.sensorValues', { count: sensorCount })}
              onPress={() => navigation.navigate('Sensor', { date })}
            />
          )}
        </Section>
      )}
    </>
  );
};

export default DayLogs;
