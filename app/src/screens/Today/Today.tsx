import { mondayOf, shiftDate } from '@protocol/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SyncNotices from '../../account/SyncNotices';
import { DateSheet, HeaderLink, IconButton, Screen } from '../../components';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import DayReadings from '../../readings/DayReadings';
import ReminderNotice from '../../reminders/ReminderNotice';
import ReconnectBanner from '../../wearables/ReconnectBanner';
import DayPlan from './DayPlan';
import DaySummary from './DaySummary';
import MealsCard from './MealsCard';
import OtherDayBanner from './OtherDayBanner';
import QuickAdd from './QuickAdd';
import Slider from './Slider';
import { styles } from './styles';
import { useShownDate } from './useShownDate';
import WeekHeading from './WeekHeading';
import WeekRow from './WeekRow';
import ZoneOffer from './ZoneOffer';

// Nothing here reads the ticks, so a tick redraws only its row, its day in the week and the counts.
const Today = ({ route }: RouteProps<'Today'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [date, show] = useShownDate(route.params, today);
  const [isJumping, setIsJumping] = useState(false);
  const stepWeek = (step: number): void => show(shiftDate(date, 7 * step));

  return (
    <Screen
      // The title stays in view when the banner has scrolled away, so it names another day too.
      title={date === today ? t('today.title') : formatShortDate(date)}
      actions={
        <>
          <HeaderLink
            icon="format-list-checks"
            label={t('tasks.all')}
            onPress={() => navigation.navigate('TaskList')}
          />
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
      <ReconnectBanner />
      <Slider page={date} onStep={(step) => show(shiftDate(date, step))}>
        <View style={styles.day}>
          <DaySummary date={date} today={today} />
          {date <= today && <QuickAdd pastDay={date < today ? date : undefined} />}
          <DayPlan date={date} today={today} />
        </View>
      </Slider>
      <ReminderNotice />
      <DayReadings date={date} icon="water" />
      <MealsCard date={date} />
      {isJumping && (
        <DateSheet
          title={t('today.goToDate')}
          confirmLabel={t('today.showDay')}
          date={date}
          onChoose={show}
          onClose={() => setIsJumping(false)}
        />
      )}
    </Screen>
  );
};

export default Today;
