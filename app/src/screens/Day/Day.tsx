import { dayTasksOn, withToDo } from '@protocol/core/adherence';
import { shiftDate } from '@protocol/core/calendar';
import { planChangesIn } from '@protocol/core/progress';
import { LIMITS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loading, Screen, Section } from '../../components';
import Pager from '../../components/Pager';
import { useRecordsBetween } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatFullDate, formatWeekday } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlan } from '../../plan/usePlan';
import AdherenceCard from '../../progress/AdherenceCard';
import PlanChangeRow from '../../progress/PlanChangeRow';
import { useAdherenceIn } from '../../progress/useProgress';
import DayLogs from './DayLogs';
import DayTasks from './DayTasks';

const Day = ({ route }: RouteProps<'Day'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { date } = route.params;
  const range = { from: date, to: date };
  const today = useToday();
  const plan = usePlan();
  const share = useAdherenceIn(range)?.days[0];
  const completions = useRecordsBetween('completions', range);
  const changes = planChangesIn(plan, range);

  // Every tab's stack knows the Today page, so the tab is named too.
  const openOnToday = (): void =>
    navigation.navigate(
      'Tabs',
      {
        screen: 'TodayTab',
        params: { screen: 'Today', params: { date: date === today ? undefined : date }, pop: true },
      },
      { pop: true },
    );

  return (
    <Screen title={formatWeekday(date)}>
      <Pager
        title={formatFullDate(date)}
        labels={[t('history.day.previous'), t('history.day.next')]}
        hasEarlier={date > LIMITS.firstDate}
        hasLater={date < today}
        onStep={(step) => navigation.setParams({ date: shiftDate(date, step) })}
      />
      {share && completions ? (
        <>
          <AdherenceCard prominent title={t('history.day.tasks')} share={withToDo(share, [share], today)}>
            {share.due > 0 && (
              <Button
                variant="secondary"
                label={t(date === today ? 'history.day.openToday' : 'history.day.correct')}
                onPress={openOnToday}
              />
            )}
          </AdherenceCard>
          <DayTasks records={dayTasksOn(plan, completions, date)} isToday={date === today} />
          <DayLogs date={date} />
          {changes.length > 0 && (
            <Section title={t('history.planChanges')}>
              {changes.map((change) => (
                <PlanChangeRow
                  key={change.task.id}
                  change={change}
                  subject={change.task.title}
                  onPress={() => navigation.push('TaskProgress', { taskId: change.task.taskId })}
                />
              ))}
            </Section>
          )}
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
};

export default Day;
