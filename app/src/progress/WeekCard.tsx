import { percentOf, withToDo, type DayAdherence, type WeekAdherence } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { compareWeeks } from '@protocol/core/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components';
import { colors, radii, space } from '../constants/theme';
import { formatNumber, formatPercent, formatWeekday } from '../locales/format';
import AdherenceCard from './AdherenceCard';
import DayCell from './DayCell';
import { lookOfShare, shareInWords } from './tally';

const BAR_HEIGHT = 72;

interface WeekCardProps {
  title: string;
  week: WeekAdherence;
  days: DayAdherence[];
  today: LocalDate;
  lastWeek?: WeekAdherence;
}

const WeekCard = ({ title, week, days, today, lastWeek }: WeekCardProps): ReactElement => {
  const { t } = useTranslation();
  const { done, fullWeekDue } = week;
  const share = withToDo(week, days, today);
  const comparison = lastWeek && compareWeeks(share, lastWeek);

  const renderDay = (day: DayAdherence): ReactElement => {
    const ofDay = withToDo(day, [day], today);
    const look = lookOfShare(ofDay);
    return (
      <DayCell key={day.date} date={day.date} today={today} spoken={shareInWords(t, ofDay)} style={styles.day}>
        {/* Done over due, since "30/30" is wider than a seventh of a small phone. */}
        {look && (
          <View>
            <Text variant="captionStrong" maxScale={1.4} centered>
              {formatNumber(day.done)}
            </Text>
            <View style={styles.over} />
            <Text variant="caption" color="secondary" maxScale={1.4} centered>
              {formatNumber(day.due)}
            </Text>
          </View>
        )}
        <View style={styles.track}>
          {look && (
            <View style={[styles.bar, { height: `${day.percent ?? 0}%`, backgroundColor: colors[look.color] }]} />
          )}
        </View>
        <Text variant="captionStrong" color={day.date === today ? 'action' : 'text'} maxScale={1}>
          {formatWeekday(day.date, 'short')}
        </Text>
      </DayCell>
    );
  };

  return (
    <AdherenceCard title={title} share={share}>
      <View style={styles.bars}>{days.map(renderDay)}</View>
      {comparison && (
        <Text variant="detail">
          {t(`progress.compared.${comparison}`, {
            percent: formatPercent(lastWeek.percent),
            done: lastWeek.done,
            due: lastWeek.due,
          })}
        </Text>
      )}
      {fullWeekDue > week.due && (
        <Text variant="detail" color="secondary">
          {t('progress.fullWeek', { percent: formatPercent(percentOf(done, fullWeekDue)), done, due: fullWeekDue })}
        </Text>
      )}
    </AdherenceCard>
  );
};

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', marginHorizontal: 2 - space.lg },
  day: { justifyContent: 'flex-end', gap: space.xs, paddingVertical: space.xs, borderWidth: 0 },
  over: { minWidth: 16, height: 1, backgroundColor: colors.outline },
  track: {
    width: 16,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radii.small,
    backgroundColor: colors.track,
  },
  bar: { borderRadius: radii.small },
});

export default WeekCard;
