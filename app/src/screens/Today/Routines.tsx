import type { LocalDate } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loading, Section, Text, trySaving } from '../../components';
import { SLOT_ICONS } from '../../constants/symbols';
import { useDayTasks } from '../../hooks/useDayTasks';
import { usePlan } from '../../hooks/usePlan';
import { useHasDownloaded, useIsOffline } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import TaskRow from './TaskRow';

const Routines = ({ date, isFuture }: { date: LocalDate; isFuture: boolean }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { routines, toggle } = useDayTasks(date);
  const hasTasks = [...usePlan().values()].some((versions) => !versions.at(-1)?.deleted);
  const hasDownloaded = useHasDownloaded();
  const isOffline = useIsOffline();
  const addTask = { label: t('tasks.add'), onPress: (): void => navigation.navigate('TaskEditor') };

  if (!routines) return <Loading />;
  if (routines.length === 0) {
    if (!hasDownloaded && !isOffline) return <Loading message={t('sync.downloading')} />;
    return (
      <EmptyState
        icon="clipboard-check-outline"
        message={t(hasTasks ? 'today.nothingDue' : 'today.empty')}
        action={addTask}
      />
    );
  }
  return (
    <>
      {routines.map(({ slot, items }) => (
        <Section
          key={slot}
          title={t(`tasks.slots.${slot}`)}
          icon={SLOT_ICONS[slot]}
          trailing={
            <Text variant="label" color="secondary">
              {t('today.doneOfDue', { done: items.filter(({ tick }) => tick).length, due: items.length })}
            </Text>
          }
        >
          {items.map((item) => (
            <TaskRow
              key={item.task.taskId}
              {...item}
              disabled={isFuture}
              onToggle={() => trySaving(() => toggle(item))}
            />
          ))}
        </Section>
      ))}
      <Button variant="secondary" icon="plus" {...addTask} />
    </>
  );
};

export default Routines;
