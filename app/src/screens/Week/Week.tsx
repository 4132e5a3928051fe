import { mondayOf, shiftDate, weekOf } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, Screen, Section } from '../../components';
import Pager from '../../components/Pager';
import { useToday } from '../../hooks/useToday';
import { formatRange } from '../../locales/formatRange';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import DayRow from '../../progress/DayRow';
import { useRatedAdherence, useLogCounts, usePlanStart } from '../../progress/useProgress';
import WeekCard from '../../progress/WeekCard';

const Week = ({ route }: RouteProps<'Week'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { monday } = route.params;
  const today = useToday();
  const start = usePlanStart();
  const logs = useLogCounts();
  const adherence = useRatedAdherence(weekOf(monday));
  const week = adherence?.weeks[0];
  const isOver = monday < mondayOf(today);
  return (
    <Screen title={t('progress.week')}>
      <Pager
        title={formatRange(weekOf(monday))}
        labels={[t('progress.previousWeek'), t('progress.nextWeek')]}
        hasEarlier={monday > start}
        hasLater={isOver}
        onStep={(step) => navigation.setParams({ monday: shiftDate(monday, 7 * step) })}
      />
      {week ? (
        <>
          <WeekCard
            title={t(isOver ? 'progress.wholeWeek' : 'progress.weekSoFar')}
            week={week}
            days={adherence.days}
            today={today}
          />
          <Section title={t('progress.dayByDay')}>
            {adherence.days.map(({ date }) => date <= today && <DayRow key={date} date={date} logs={logs} />)}
          </Section>
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
};

export default Week;
