import { percentOf, type DayAdherence, type WeekAdherence } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { compareWeeks } from '@protocol/core/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { colors, radii, space } from '../../../constants/theme';
import { formatPercent, formatWeekday } from '../../../locales/format';
import AdherenceCard from './AdherenceCard';
import DayCell from './DayCell';
import { gradeOfShare } from './tally';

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
  const comparison = lastWeek && compareWeeks(week.percent, lastWeek.percent);
  return (
    <AdherenceCard title={title} share={week}>
      <View style={styles.bars}>
        {days.map((day) => {
          const grade = gradeOfShare(day);
          return (
            <DayCell key={day.date} day={day} today={today} style={styles.day}>
              <Text variant="caption" color="secondary" maxScale={1} centered>
                {day.due > 0 ? `${day.done}/${day.due}` : '–'}
              </Text>
              <View style={styles.track}>
                {grade && (
                  <View style={[styles.bar, { height: `${day.percent ?? 0}%`, backgroundColor: colors[grade] }]} />
                )}
              </View>
              <Text variant="captionStrong" color={day.date === today ? 'action' : 'text'} maxScale={1}>
                {formatWeekday(day.date, 'short')}
              </Text>
            </DayCell>
          );
        })}
      </View>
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
  day: { gap: space.xs, paddingVertical: space.xs, borderWidth: 0 },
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
