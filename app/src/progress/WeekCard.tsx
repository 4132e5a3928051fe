import { percentOf } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../components';
import { colors, radii, space } from '../constants/theme';
import { formatPercent, formatWeekday } from '../locales/format';
import AdherenceCard from './AdherenceCard';
import DayCell from './DayCell';
import { daysAwayInWords, lookOfShare, shareInWords } from './tally';
import type { RatedDay, RatedWeek } from './useProgress';

const BAR_HEIGHT = 48;
const SIGN_SIZE = 16;

interface WeekCardProps {
  title: string;
  week: RatedWeek;
  days: RatedDay[];
  today: LocalDate;
  /** With the week before, in words. */
  comparison?: string;
}

const WeekCard = ({ title, week, days, today, comparison }: WeekCardProps): ReactElement => {
  const { t } = useTranslation();
  const { done, fullWeekDue } = week;

  const renderDay = (day: RatedDay): ReactElement => {
    const look = lookOfShare(day);
    return (
      <DayCell key={day.date} date={day.date} today={today} spoken={shareInWords(t, day)} style={styles.day}>
        <View style={styles.track}>
          {look && (
            <View style={[styles.bar, { height: `${day.percent ?? 0}%`, backgroundColor: colors[look.color] }]} />
          )}
        </View>
        <View style={styles.sign}>{look && <Icon name={look.icon} size={SIGN_SIZE} color={colors[look.color]} />}</View>
        <Text variant="captionStrong" color={day.date === today ? 'action' : 'text'} maxScale={1}>
          {formatWeekday(day.date, 'short')}
        </Text>
      </DayCell>
    );
  };

  return (
    <AdherenceCard title={title} share={week} detail={daysAwayInWords(t, week)}>
      <View style={styles.bars}>{days.map(renderDay)}</View>
      {!!comparison && <Text variant="detail">{comparison}</Text>}
      {fullWeekDue > week.due && (
        <Text variant="caption" color="muted">
          {t('progress.fullWeek', { percent: formatPercent(percentOf(done, fullWeekDue)), done, due: fullWeekDue })}
        </Text>
      )}
    </AdherenceCard>
  );
};

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', marginHorizontal: 2 - space.lg },
  day: { justifyContent: 'flex-end', gap: space.xs, paddingVertical: space.xs, borderWidth: 0 },
  sign: { minHeight: SIGN_SIZE },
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
