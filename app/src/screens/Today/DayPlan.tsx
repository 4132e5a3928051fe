import { lastNightAt, leftFromEvening } from '@protocol/core/adherence';
import { livedTimeAt } from '@protocol/core/calendar';
import { SLOTS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartlyDownloaded } from '../../account/Download';
import { useIsDownloading } from '../../account/useIsDownloading';
import { Button, EmptyState, Loading } from '../../components';
import { SLOT_ICONS } from '../../constants/symbols';
import { useHasDownloaded } from '../../hooks/useSyncStatus';
import { useFromClock } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { formatLongDate } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDayTasks, usePlan } from '../../plan/usePlan';
import Routine from './Routine';
import type { ShownDay } from './shownDay';

const LastNight = (day: ShownDay): ReactElement => {
  const { t } = useTranslation();
  const items = leftFromEvening(useDayTasks(day.date) ?? []);
  const hint = t('today.lastNightHint', { date: formatLongDate(day.date) });
  return <Routine {...day} title={t('today.lastNight')} icon="sleep" hint={hint} items={items} />;
};

const DayPlan = (day: ShownDay): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timezone } = useUser();
  const items = useDayTasks(day.date);
  const hasTasks = [...usePlan().values()].some((versions) => !versions.at(-1)?.deleted);
  const hasDownloaded = useHasDownloaded();
  const isDownloading = useIsDownloading();
  const lastNight = useFromClock((now) => lastNightAt(livedTimeAt(now, timezone)) ?? false);
  const addTask = { label: t('tasks.add'), onPress: (): void => navigation.navigate('TaskEditor') };

  if (isDownloading) return <Loading message={t('sync.downloading')} />;
  if (!items) return <Loading />;
  const due = items.filter(({ status }) => status !== 'notScheduled');
  return (
    <>
      <PartlyDownloaded />
      {lastNight && day.date === day.today && <LastNight date={lastNight} today={day.today} />}
      {SLOTS.map((slot) => (
        <Routine
          key={slot}
          {...day}
          title={t(`tasks.slots.${slot}`)}
          icon={SLOT_ICONS[slot]}
          items={due.filter(({ task }) => task.slot === slot)}
        />
      ))}
      {due.length === 0 && hasDownloaded && (
        <EmptyState
          icon="clipboard-check-outline"
          message={t(hasTasks ? 'today.nothingDue' : 'today.empty')}
          action={addTask}
        />
      )}
      <Routine
        {...day}
        title={t('today.notScheduled')}
        icon="calendar-blank-outline"
        items={items.filter(({ status }) => status === 'notScheduled')}
      />
      {(due.length > 0 || !hasDownloaded) && <Button variant="secondary" icon="plus" {...addTask} />}
    </>
  );
};

export default DayPlan;
