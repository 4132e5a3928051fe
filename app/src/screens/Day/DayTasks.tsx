import type { AsNeededTask, DayTask } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import type { Task } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Section, Text } from '../../components';
import { OUTCOMES, TAKEN, TO_DO, type Look } from '../../constants/grades';
import { colors } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatLivedTime, formatShortDate } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeWeekCount } from '../../plan/wording';

interface Entry {
  task: Task;
  lines: (string | null | undefined | false)[];
}

interface DayTasksProps {
  date: LocalDate;
  tasks: DayTask[];
  asNeeded: AsNeededTask[];
  nameOf: (task: Task) => string;
}

const DayTasks = ({ date, tasks, asNeeded, nameOf }: DayTasksProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOver = date < useToday();

  const entryOf = ({ task, status, outcome, completion, isEnteredLater, week }: DayTask): Entry => {
    const at = completion?.completedAt;
    const when = at && { date: formatShortDate(at), time: formatLivedTime(at) };
    return {
      task,
      lines: [
        [task.dose, t(`tasks.slots.${task.slot}`)].filter(Boolean).join(' · '),
        outcome === 'skipped' && completion?.reason,
        outcome === 'skipped' && status === 'notScheduled' && t('history.day.notDue'),
        when &&
          (isEnteredLater ? t('history.day.enteredLater', when) : outcome === 'done' && t('today.status.doneAt', when)),
        week && describeWeekCount(week),
      ],
    };
  };
  const entries = (isWanted: (item: DayTask) => boolean): Entry[] => tasks.filter(isWanted).map(entryOf);
  const taken = asNeeded
    .filter(({ takings }) => takings.length > 0)
    .map(({ task, takings }) => ({
      task,
      lines: takings.map(({ takenAt, title, dose }) =>
        [formatLivedTime(takenAt), title ? dose : task.dose].filter(Boolean).join(' · '),
      ),
    }));

  // What was not done comes first, since a full day has thirty that were.
  const groups: [Look, Entry[]][] = [
    [isOver ? OUTCOMES.open : TO_DO, entries(({ status }) => status === 'open')],
    [OUTCOMES.skipped, entries(({ outcome }) => outcome === 'skipped')],
    [TAKEN, taken],
    [OUTCOMES.notScheduled, entries(({ status, outcome }) => status === 'notScheduled' && outcome === 'done')],
    [OUTCOMES.done, entries(({ status }) => status === 'done')],
  ];

  return (
    <>
      {groups
        .filter(([, group]) => group.length > 0)
        .map(([{ icon, color, labelKey }, group]) => (
          <Section key={labelKey} title={t(labelKey)} trailing={<Text color="secondary">{group.length}</Text>}>
            {group.map(({ task, lines }) => (
              <MenuRow
                key={task.taskId}
                icon={icon}
                iconColor={colors[color]}
                label={nameOf(task)}
                detail={lines.filter(Boolean).join('\n')}
                onPress={() => navigation.push('TaskProgress', { taskId: task.taskId, date })}
              />
            ))}
          </Section>
        ))}
    </>
  );
};

export default DayTasks;
