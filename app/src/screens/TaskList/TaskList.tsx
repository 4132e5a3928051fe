import { compareTasks, standingsOn, type TaskStanding } from '@protocol/core/adherence';
import { SLOTS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartlyDownloaded } from '../../account/Download';
import { Button, EmptyState, MenuRow, Screen, Section, type IconName } from '../../components';
import { SLOT_ICONS, TASK_KIND_ICONS } from '../../constants/symbols';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlan } from '../../plan/usePlan';
import { describeStanding, describeTiming, taskNamer } from '../../plan/wording';

const SET_ASIDE = [
  ['upcoming', 'calendar-arrow-right'],
  ['paused', 'pause-circle-outline'],
  ['stopped', 'stop-circle-outline'],
  ['finished', 'flag-checkered'],
] as const;

const isAsNeeded = ({ task }: TaskStanding): boolean => task.schedule?.type === 'as-needed';

const TaskList = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = standingsOn(usePlan(), useToday()).sort((a, b) => compareTasks(a.task, b.task));
  const nameOf = taskNamer(entries.map(({ task }) => task));
  const withStanding = (wanted: TaskStanding['standing']): TaskStanding[] =>
    entries.filter(({ standing }) => standing === wanted);
  const groups: { title: string; icon: IconName; members: TaskStanding[] }[] = [
    ...SLOTS.map((slot) => ({
      title: t(`tasks.slots.${slot}`),
      icon: SLOT_ICONS[slot],
      members: withStanding('active').filter((entry) => entry.task.slot === slot && !isAsNeeded(entry)),
    })),
    { title: t('tasks.schedules.asNeeded'), icon: 'gesture-tap', members: withStanding('active').filter(isAsNeeded) },
    ...SET_ASIDE.map(([standing, icon]) => ({
      title: t(`tasks.standings.${standing}`),
      icon,
      members: withStanding(standing),
    })),
  ];
  const describe = (entry: TaskStanding): string => {
    const { task, standing } = entry;
    const isOver = standing === 'stopped' || standing === 'finished';
    const facts = [task.dose, !isOver && describeTiming(task), task.source === 'assigned' && t('tasks.assigned')];
    return [facts.filter(Boolean).join(' · '), describeStanding(entry)].filter(Boolean).join('\n');
  };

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
                label={nameOf(entry.task)}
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
