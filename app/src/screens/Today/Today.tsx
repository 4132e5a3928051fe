import { mondayOf, shiftDate } from '@protocol/core/calendar';
import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SyncNotices from '../../account/SyncNotices';
import { DateSheet, HeaderLink, IconButton, Screen } from '../../components';
import { useHasDownloaded } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../locales/format';
import { openToday } from '../../navigation/openToday';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import DosesQuestion from '../../plan/DosesQuestion';
import DayReadings from '../../readings/DayReadings';
import ReconnectBanner from '../../wearables/ReconnectBanner';
import ClinicChanges from './ClinicChanges';
import { AwayPrompt, MarkAwayButton } from './DayAway';
import DayPlan from './DayPlan';
import DaySummary from './DaySummary';
import FastingLine from './FastingLine';
import MealsCard from './MealsCard';
import OtherDayBanner from './OtherDayBanner';
import QuickAdd from './QuickAdd';
import ReminderPrompt from './ReminderPrompt';
import Slider from './Slider';
import { styles } from './styles';
import { useOpeningScroll } from './useOpeningScroll';
import { useShownDate } from './useShownDate';
import { useVisit } from './useVisit';
import WeekHeading from './WeekHeading';
import WeekRow from './WeekRow';
import YesterdayOffer from './YesterdayOffer';
import ZoneOffer from './ZoneOffer';

// Nothing here reads the ticks, so a tick redraws only its row, its day in the week and the counts.
const Today = ({ route }: RouteProps<'Today'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [date, show] = useShownDate(route.params, today);
  const [isJumping, setIsJumping] = useState(false);
  const visit = useVisit(today);
  const { scrollRef, overviewRef, noticesRef, firstOpenRef, reveal } = useOpeningScroll(`${date} ${visit.id}`);
  const isToday = date === today;
  const mayAsk = useHasDownloaded() && isToday;
  // "Correct this day" opens this screen on top of the day that it corrects.
  const isOnTop = useNavigationState(({ routes }) => routes[0]?.key !== route.key);
  const stepWeek = (step: number): void => show(shiftDate(date, 7 * step));
  const backToToday = (): void => {
    if (!isOnTop) return show(today);
    navigation.goBack();
    return openToday();
  };

  return (
    <Screen
      title={isToday ? t('today.title') : formatShortDate(date)}
      scrollRef={scrollRef}
      // At the foot, so that the arrows and the days do not move under the finger that turned to another day.
      footer={!isToday && <OtherDayBanner date={date} today={today} onBack={backToToday} />}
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
      <View style={styles.stack} onLayout={reveal}>
        <View ref={overviewRef} collapsable={false} style={styles.week}>
          <WeekHeading date={date} today={today} onStep={stepWeek} />
          <Slider page={mondayOf(date)} onStep={stepWeek}>
            <WeekRow date={date} today={today} onChoose={show} />
          </Slider>
        </View>
        <Slider page={date} onStep={(step) => show(shiftDate(date, step))}>
          <View style={styles.stack}>
            <DaySummary date={date} today={today} />
            {isToday && <FastingLine today={today} />}
            {date <= today && <QuickAdd pastDay={isToday ? undefined : date} />}
            <View ref={noticesRef} collapsable={false} style={styles.stack}>
              <SyncNotices />
              <ZoneOffer />
              {mayAsk && <ClinicChanges today={today} />}
              {mayAsk && <DosesQuestion />}
              <AwayPrompt date={date} />
              {isToday && <ReminderPrompt />}
              {mayAsk && visit.period !== 'night' && <YesterdayOffer today={today} onShow={show} />}
              <DayPlan date={date} today={today} visit={visit} firstOpenRef={firstOpenRef} />
            </View>
          </View>
        </Slider>
        <MarkAwayButton date={date} />
      </View>
      <ReconnectBanner />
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
