import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import { isInRoutine } from '@protocol/core/today';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { PartlyDownloaded } from '../../account/Download';
import { useIsDownloading } from '../../account/useIsDownloading';
import { Button, EmptyState, Loading } from '../../components';
import { useHasDay } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDayTasks, usePlan } from '../../plan/usePlan';
import AsNeeded from './AsNeeded';
import Routines from './Routines';
import type { ShownDay } from './shownDay';
import TaskOptions from './TaskOptions';
import type { Visit } from './useVisit';

interface Chosen {
  date: LocalDate;
  taskId: string;
}

/** Apart from the row, so that what is typed in it outlasts a routine that folds. */
const OptionsOf = ({ taskId, ...rest }: Chosen & ShownDay & { onClose: () => void }): ReactElement | null => {
  const item = useDayTasks(rest.date)?.find(({ task }) => task.taskId === taskId);
  return item ? <TaskOptions {...item} {...rest} /> : null;
};

const DayPlan = ({
  visit,
  firstOpenRef,
  ...day
}: ShownDay & { visit: Visit; firstOpenRef: Ref<View> }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useDayTasks(day.date);
  const hasTasks = [...usePlan().values()].some((versions) => !versions.at(-1)?.deleted);
  const hasDay = useHasDay(day.date);
  const isDownloading = useIsDownloading();
  const [chosen, setChosen] = useState<Chosen>();
  const onOptions = useCallback((date: LocalDate, taskId: string) => setChosen({ date, taskId }), []);
  const addTask = { label: t('tasks.add'), onPress: (): void => navigation.navigate('TaskEditor', { date: day.date }) };

  if (isDownloading && !hasDay) return <Loading message={t('sync.downloading')} />;
  if (!items) return <Loading />;
  const isEmpty = hasDay && !items.some(isInRoutine);
  const isToday = day.date === day.today;
  return (
    <>
      {!hasDay && <PartlyDownloaded />}
      <Routines
        key={`${day.date} ${visit.id} ${hasDay}`}
        {...day}
        {...{ items, onOptions, firstOpenRef }}
        lastNight={isToday && visit.period === 'night' ? shiftDate(day.today, -1) : undefined}
        current={visit.period === 'night' ? undefined : visit.period}
      />
      {isEmpty && (
        <EmptyState
          icon="clipboard-check-outline"
          message={t(hasTasks ? 'today.nothingDue' : 'today.empty')}
          action={addTask}
        />
      )}
      <AsNeeded {...day} />
      {!isEmpty && <Button variant="secondary" icon="plus" {...addTask} />}
      {chosen && <OptionsOf {...chosen} today={day.today} onClose={() => setChosen(undefined)} />}
    </>
  );
};

export default DayPlan;
