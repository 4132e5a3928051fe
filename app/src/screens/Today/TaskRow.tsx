import { mayBeSeveralDoses, type DayTask } from '@protocol/core/adherence';
import type { ClockTime, LocalDate } from '@protocol/core/calendar';
import { memo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Tappable, trySaving, useHasLargeText } from '../../components';
import { OUTCOMES } from '../../constants/grades';
import { colors } from '../../constants/theme';
import { formatTime } from '../../locales/format';
import { reopen, restore, tick } from '../../plan/ticking';
import { describeWeekCount } from '../../plan/wording';
import { replica } from '../../store';
import { describeStatus } from './describeStatus';
import { offerUndo } from './offerUndo';
import type { ShownDay } from './shownDay';
import { styles } from './styles';
import TaskWords from './TaskWords';

export type OpenOptions = (date: LocalDate, taskId: string) => void;

interface TaskRowProps extends DayTask, ShownDay {
  time?: ClockTime;
  isLate: boolean;
  isAmongTimed: boolean;
  onOptions: OpenOptions;
  ref?: Ref<View>;
}

const TaskRow = ({ ref, onOptions, isAmongTimed, ...row }: TaskRowProps): ReactElement => {
  const { t } = useTranslation();
  const { task, status, outcome, completion, week, date, isLate } = row;
  const hasLargeText = useHasLargeText();
  const isTicked = outcome === 'done';
  const look = OUTCOMES[isTicked && !week ? status : outcome];
  const time = row.time && formatTime(row.time);
  const statusLine = describeStatus(row);
  const notes = [
    week && describeWeekCount(week),
    task.source === 'assigned' && date >= row.today && mayBeSeveralDoses(task) && t('today.askClinic'),
  ].filter((note) => typeof note === 'string');

  const toggle = async (): Promise<void> => {
    if (completion && isTicked) {
      await reopen(replica, date, [task]);
      offerUndo(t('today.unticked', { title: task.title }), () => restore(replica, completion));
    } else {
      const undo = await tick(replica, date, [task]);
      if (completion) offerUndo(t('today.noLongerSkipped', { title: task.title }), undo);
    }
  };

  const assigned = task.source === 'assigned' && t('tasks.assigned');
  const statusColor = isLate ? 'fair' : look.color === 'good' ? 'good' : 'secondary';
  const checkbox = {
    role: 'checkbox',
    'aria-label': task.title,
    'aria-checked': isTicked,
    accessibilityHint: [task.dose, time, task.instructions, ...notes, assigned, statusLine].filter(Boolean).join(', '),
    style: styles.checkbox,
    children: <TaskWords {...{ task, look, statusLine, statusColor, time, isAmongTimed, notes }} />,
  } as const;

  return (
    <View ref={ref} style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: colors[isLate ? 'fair' : look.color] }]} />
      {/* A day to come is there to be read, so its rows are not dimmed. */}
      {date > row.today ? (
        <View accessible aria-disabled {...checkbox} />
      ) : (
        <Tappable onPress={() => trySaving(toggle)} {...checkbox} />
      )}
      <View style={hasLargeText && styles.largeOptions}>
        <IconButton
          icon="dots-vertical"
          color="secondary"
          label={t('today.options', { title: task.title })}
          onPress={() => onOptions(date, task.taskId)}
        />
      </View>
    </View>
  );
};

export default memo(TaskRow);
