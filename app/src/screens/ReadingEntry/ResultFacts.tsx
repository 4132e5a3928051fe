import { dateOf, instantOf } from '@protocol/core/calendar';
import { runningFast } from '@protocol/core/meals';
import { glucoseKetoneIndexes } from '@protocol/core/readings';
import type { Reading } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '../../components';
import { CONTEXT_ICONS } from '../../constants/symbols';
import { colors } from '../../constants/theme';
import { useMealsAround } from '../../diary/useMeals';
import { useRecordsBetween } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { formatLivedTime, formatLongDate, formatNumber } from '../../locales/format';
import { daysAround } from '../../readings/recording';
import { styles } from './styles';

const Fact = ({ icon, words }: { icon: IconName; words: string }): ReactElement => (
  <View style={styles.fact}>
    <Icon name={icon} size={22} color={colors.secondary} />
    <Text style={styles.factWords}>{words}</Text>
  </View>
);

/** When and how a reading was taken, and what the app can work out from it. */
const ResultFacts = ({ reading: { id, measuredAt, context, note } }: { reading: Reading }): ReactElement => {
  const { t } = useTranslation();
  const { timezone } = useUser();
  const date = dateOf(measuredAt);
  const day = useToday() === date ? t('readings.result.today') : formatLongDate(date);
  const nearby = useRecordsBetween('readings', daysAround(measuredAt)) ?? [];
  const pair = glucoseKetoneIndexes(nearby).find(({ glucose, ketone }) => glucose.id === id || ketone.id === id);
  const meals = useMealsAround(date);
  const minutes = meals && runningFast(meals, instantOf(measuredAt), timezone)?.minutes;

  return (
    <View style={styles.facts}>
      <Fact
        icon="calendar-clock-outline"
        words={t('readings.result.when', { day, time: formatLivedTime(measuredAt) })}
      />
      <Fact icon={CONTEXT_ICONS[context]} words={t(`readings.contexts.${context}`)} />
      {minutes !== undefined && (
        <Fact
          icon="timer-outline"
          words={t('readings.result.sinceMeal', { hours: Math.floor(minutes / 60), minutes: minutes % 60 })}
        />
      )}
      {meals && minutes === undefined && context === 'fasting' && (
        <Fact icon="timer-outline" words={t('readings.result.unknownFast')} />
      )}
      {pair && <Fact icon="division" words={t('readings.result.index', { index: formatNumber(pair.index, 1) })} />}
      {!!note && <Fact icon="note-text-outline" words={note} />}
    </View>
  );
};

export default ResultFacts;
