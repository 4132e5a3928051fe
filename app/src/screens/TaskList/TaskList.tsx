import { compareTasks, standingsOn, type TaskStanding } from '@protocol/core/adherence';
import { SLOTS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartlyDownloaded } from '../../account/Download';
import { Button, EmptyState, MenuRow, Screen, Section, type IconName } from '../../components';
import { SLOT_ICONS, TASK_KIND_ICONS } from '../../constants/symbols';
import { useToday } from '../../hooks/useToday';
import { formatMediumDate } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeRepeat } from '../../plan/describeRepeat';
import { usePlan } from '../../plan/usePlan';

const TaskList = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = standingsOn(usePlan(), useToday()).sort((a, b) => compareTasks(a.task, b.task));
  const withStanding = (wanted: TaskStanding['standing']): TaskStanding[] =>
    entries.filter(({ standing }) => standing === wanted);
  const groups: { title: string; icon: IconName; members: TaskStanding[] }[] = [
    ...SLOTS.map((slot) => ({
      title: t(`tasks.slots.${slot}`),
      icon: SLOT_ICONS[slot],
      members: withStanding('active').filter(({ task }) => task.slot === slot),
    })),
    { title: t('tasks.standings.upcoming'), icon: 'calendar-arrow-right', members: withStanding('upcoming') },
    { title: t('tasks.standings.paused'), icon: 'pause-circle-outline', members: withStanding('paused') },
  ];
  const describe = ({ task, standing }: TaskStanding): string =>
    [
      task.dose,
      describeRepeat(task.repeatDays),
      task.source === 'assigned' && t('tasks.assigned'),
      standing === 'upcoming' && t('tasks.startsOn', { date: formatMediumDate(task.from) }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen
      title={t('tasks.all')}
      footer={<Button icon="plus" label={t('tasks.add')} onPress={() => navigation.navigate('TaskEditor')} />}
    >
      <PartlyDownloaded />
      {entries.length === 0 && <EmptyState icon="clipboard-check-outline" message={t('today.empty')} />}
      {groups
        .filter(({ members }) => members.length > 0)
        .map(({ members, ...heading }) => (
          <Section key={heading.title} {...heading}>
            {members.map((entry) => (
              <MenuRow
                key={entry.task.taskId}
                icon={TASK_KIND_ICONS[entry.task.kind]}
                label={entry.task.title}
                detail={describe(entry)}
                onPress={() => navigation.navigate('TaskEditor', { taskId: entry.task.taskId })}
              />
            ))}
          </Section>
        ))}
    </Screen>
  );
};

export default TaskList;
