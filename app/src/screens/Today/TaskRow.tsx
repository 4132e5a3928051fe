import type { DayTask } from '@protocol/core/adherence';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, showBanner, Tappable, trySaving, useHasLargeText } from '../../components';
import { OUTCOMES } from '../../constants/grades';
import { colors } from '../../constants/theme';
import { reopen, restore, tick } from '../../plan/ticking';
import { replica, type Undo } from '../../store';
import { describeStatus } from './describeStatus';
import type { ShownDay } from './shownDay';
import { styles } from './styles';
import TaskOptions from './TaskOptions';
import TaskWords from './TaskWords';

const TaskRow = (row: DayTask & ShownDay): ReactElement => {
  const { t } = useTranslation();
  const [showsOptions, setShowsOptions] = useState(false);
  const { task, status, completion, date } = row;
  const hasLargeText = useHasLargeText();
  const isTicked = completion?.status === 'done';
  const assigned = task.source === 'assigned' && t('tasks.assigned');
  const statusLine = describeStatus(row);

  const offerUndo = (message: string, undo: Undo): void =>
    showBanner({ message, action: { label: t('common.undo'), onPress: () => trySaving(undo) } });
  const toggle = async (): Promise<void> => {
    if (isTicked) {
      await reopen(replica, date, [task]);
      offerUndo(t('today.unticked', { title: task.title }), () => restore(replica, completion));
    } else {
      const undo = await tick(replica, date, [task]);
      if (completion) offerUndo(t('today.noLongerSkipped', { title: task.title }), undo);
    }
  };

  const checkbox = {
    role: 'checkbox',
    'aria-label': task.title,
    'aria-checked': isTicked,
    accessibilityHint: [task.dose, assigned, statusLine].filter(Boolean).join(', '),
    style: styles.checkbox,
    children: <TaskWords task={task} status={status} statusLine={statusLine} />,
  } as const;

  return (
    <View style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: colors[OUTCOMES[status].color] }]} />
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
          onPress={() => setShowsOptions(true)}
        />
      </View>
      {showsOptions && <TaskOptions {...row} onClose={() => setShowsOptions(false)} />}
    </View>
  );
};

export default memo(TaskRow);
