import type { DayTask, DayTaskStatus } from '@protocol/core/adherence';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, showBanner, Tappable, Text, trySaving, type IconName } from '../../components';
import { colors } from '../../constants/theme';
import type { DayChanges } from '../../hooks/useDayTasks';
import { describeStatus } from './describeStatus';
import type { ShownDay } from './shownDay';
import { styles } from './styles';
import TaskOptions from './TaskOptions';

const LOOKS: Record<DayTaskStatus, { icon: IconName; color: string }> = {
  open: { icon: 'circle-outline', color: colors.outline },
  done: { icon: 'check-circle', color: colors.good },
  skipped: { icon: 'minus-circle-outline', color: colors.fair },
  notScheduled: { icon: 'check-circle-outline', color: colors.secondary },
};

const TaskRow = ({ changes, ...row }: DayTask & ShownDay & { changes: DayChanges }): ReactElement => {
  const { t } = useTranslation();
  const [showsOptions, setShowsOptions] = useState(false);
  const { task, status, completion } = row;
  const { icon, color } = LOOKS[status];
  const isTicked = completion?.status === 'done';
  const isFuture = row.date > row.today;
  const assigned = task.source === 'assigned' && t('tasks.assigned');
  const statusLine = describeStatus(row);

  const toggle = async (): Promise<void> => {
    if (!isTicked) {
      await trySaving(() => changes.tick([task]));
    } else if (await trySaving(() => changes.reopen([task]))) {
      showBanner({
        message: t('today.unticked', { title: task.title }),
        action: { label: t('common.undo'), onPress: () => trySaving(() => changes.restore(completion)) },
      });
    }
  };

  return (
    <View style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <Tappable
        role="checkbox"
        aria-label={task.title}
        aria-checked={isTicked}
        accessibilityHint={[task.dose, assigned, statusLine].filter(Boolean).join(', ')}
        disabled={isFuture}
        onPress={toggle}
        style={styles.checkbox}
      >
        <Icon name={icon} size={30} color={color} />
        <View style={styles.grow}>
          <View style={styles.wrap}>
            <Text variant="strong" style={styles.shrink}>
              {task.title}
            </Text>
            {!!task.dose && <Text style={styles.shrink}>{task.dose}</Text>}
            {assigned && (
              <Text variant="caption" color="action">
                {assigned}
              </Text>
            )}
          </View>
          {/* Larger than this, a tick's time would wrap and push the rows below from under the finger. */}
          <Text variant="detail" maxScale={1.2} color={status === 'done' ? 'good' : 'secondary'}>
            {statusLine}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="dots-vertical"
        color="secondary"
        label={t('today.options', { title: task.title })}
        onPress={() => setShowsOptions(true)}
      />
      {showsOptions && <TaskOptions {...row} changes={changes} onClose={() => setShowsOptions(false)} />}
    </View>
  );
};

export default memo(TaskRow);
