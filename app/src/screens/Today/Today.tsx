import { earlierDate, laterDate, mondayOf, shiftDate, type LocalDate } from '@protocol/core/calendar';
import { LIMITS } from '@protocol/core/records';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Screen } from '../../components';
import { useTextScale } from '../../device/textSize';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import MealsCard from '../shared/MealsCard';
import ReconnectBanner from '../shared/ReconnectBanner';
import ReminderNotice from '../shared/ReminderNotice';
import SyncNotices from '../shared/SyncNotices';
import DateSheet from './DateSheet';
import DayPlan from './DayPlan';
import DaySummary from './DaySummary';
import OtherDayBanner from './OtherDayBanner';
import QuickAdd from './QuickAdd';
import Slider from './Slider';
import { styles } from './styles';
import WeekHeading from './WeekHeading';
import WeekRow from './WeekRow';
import ZoneOffer from './ZoneOffer';

// Nothing here reads the ticks, so a tick redraws only its row, its day in the week and the counts.
const Today = ({ route }: RouteProps<'Today'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const asked = route.params?.date;
  const date = asked ?? today;
  const [isJumping, setIsJumping] = useState(false);
  const hasLargeText = useTextScale() > 1.4;
  const allTasks = { label: t('tasks.all'), onPress: (): void => navigation.navigate('TaskList') };

  // Today is held as no date at all, so that it moves on at midnight even when a reminder opened it.
  useEffect(() => {
    if (asked === today) navigation.setParams({ date: undefined });
  }, [asked, today, navigation]);

  const show = (day: LocalDate): void =>
    navigation.setParams({ date: laterDate(LIMITS.firstDate, earlierDate(day, LIMITS.lastDate)) });
  const stepWeek = (step: number): void => show(shiftDate(date, 7 * step));

  return (
    <Screen
      title={t('today.title')}
      actions={
        <>
          {hasLargeText ? (
            <IconButton icon="format-list-checks" {...allTasks} />
          ) : (
            <Button variant="link" {...allTasks} />
          )}
          <IconButton icon="calendar-month-outline" label={t('today.goToDate')} onPress={() => setIsJumping(true)} />
        </>
      }
    >
      <View style={styles.week}>
        <WeekHeading date={date} today={today} onStep={stepWeek} />
        <Slider page={mondayOf(date)} onStep={stepWeek}>
          <WeekRow date={date} today={today} onChoose={show} />
        </Slider>
      </View>
      {date !== today && <OtherDayBanner date={date} today={today} onBack={() => show(today)} />}
      <SyncNotices />
      <ZoneOffer />
      <ReminderNotice />
      <ReconnectBanner />
      <Slider page={date} onStep={(step) => show(shiftDate(date, step))}>
        <View style={styles.day}>
          <DaySummary date={date} today={today} />
          {date <= today && <QuickAdd mealDate={asked} />}
          <DayPlan date={date} today={today} />
        </View>
      </Slider>
      {date <= today && <MealsCard date={date} />}
      {isJumping && <DateSheet date={date} onChoose={show} onClose={() => setIsJumping(false)} />}
    </Screen>
  );
};

export default Today;
