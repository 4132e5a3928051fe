import { absenceOn } from '@protocol/core/adherence';
import { shiftDate } from '@protocol/core/calendar';
import { planChangesIn } from '@protocol/core/progress';
import { LIMITS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loading, Screen, Section } from '../../components';
import Pager from '../../components/Pager';
import { useToday } from '../../hooks/useToday';
import { formatFullDate, formatWeekday } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAsNeeded, useDayTasks, usePlan } from '../../plan/usePlan';
import { taskNamer } from '../../plan/wording';
import AdherenceCard from '../../progress/AdherenceCard';
import PlanChangeRow from '../../progress/PlanChangeRow';
import { useRatedAdherence } from '../../progress/useProgress';
import DayLogs from './DayLogs';
import DayTasks from './DayTasks';

const Day = ({ route }: RouteProps<'Day'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { date } = route.params;
  const range = { from: date, to: date };
  const today = useToday();
  const adherence = useRatedAdherence(range);
  const tasks = useDayTasks(date);
  const asNeeded = useAsNeeded(date);
  const changes = planChangesIn(usePlan(), range);

  const renderDay = (): ReactElement => {
    const share = adherence?.days[0];
    if (!share || !tasks || !asNeeded) return <Loading />;
    const absence = absenceOn(adherence.absences, date);
    const nameOf = taskNamer([...changes, ...tasks, ...asNeeded].map(({ task }) => task));
    return (
      <>
        <AdherenceCard prominent title={t('history.day.tasks')} share={share} detail={absence?.note ?? undefined}>
          <Button
            variant="secondary"
            label={t(date === today ? 'history.day.openToday' : 'history.day.correct')}
            onPress={() => navigation.push('Today', { date })}
          />
          <Button
            variant="link"
            label={t(absence ? 'history.day.changeAway' : 'history.day.markAway')}
            onPress={() => navigation.navigate('DaysAwayEditor', absence ? { id: absence.id } : { date })}
          />
        </AdherenceCard>
        <DayTasks date={date} tasks={tasks} asNeeded={asNeeded} nameOf={nameOf} />
        <DayLogs date={date} />
        {changes.length > 0 && (
          <Section title={t('history.planChanges')}>
            {changes.map((change) => (
              <PlanChangeRow
                key={change.task.id + change.type}
                change={change}
                subject={nameOf(change.task)}
                onPress={() => navigation.push('TaskProgress', { taskId: change.task.taskId, date })}
              />
            ))}
          </Section>
        )}
      </>
    );
  };

  return (
    <Screen title={formatWeekday(date)}>
      <Pager
        title={formatFullDate(date)}
        labels={[t('history.day.previous'), t('history.day.next')]}
        hasEarlier={date > LIMITS.firstDate}
        hasLater={date < today}
        onStep={(step) => navigation.setParams({ date: shiftDate(date, step) })}
      />
      {renderDay()}
    </Screen>
  );
};

export default Day;
