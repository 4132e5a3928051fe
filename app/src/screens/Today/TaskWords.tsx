import type { DayTask } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, useHasLargeText } from '../../components';
import { OUTCOMES } from '../../constants/grades';
import { colors, typeScale } from '../../constants/theme';
import { useTextScale } from '../../device/textSize';
import { styles } from './styles';

// The status keeps room for "Done at 12:45 PM" whatever it says, so a tick never moves the rows below.
const STATUS = { width: 140, largeTextLines: 2, maxScale: 2 };

/** The inside of a task's checkbox. With large text the mark moves down beside the status, to leave the title room. */
const TaskWords = ({
  task,
  status,
  statusLine,
}: Pick<DayTask, 'task' | 'status'> & { statusLine: string }): ReactElement => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const scale = Math.min(useTextScale(), STATUS.maxScale);
  const { icon, color } = OUTCOMES[status];

  const mark = <Icon name={icon} size={30} color={colors[color]} />;
  const title = (
    <View style={styles.wrap}>
      <Text variant="strong" style={styles.shrink}>
        {task.title}
      </Text>
      {!!task.dose && <Text style={styles.shrink}>{task.dose}</Text>}
    </View>
  );
  const assigned = task.source === 'assigned' && (
    <Text variant="caption" color="muted">
      {t('tasks.assigned')}
    </Text>
  );
  const state = (
    <Text
      variant="detail"
      maxScale={STATUS.maxScale}
      color={status === 'done' ? 'good' : 'secondary'}
      style={hasLargeText ? styles.grow : [styles.status, { flexBasis: STATUS.width * scale }]}
    >
      {statusLine}
    </Text>
  );

  if (hasLargeText) {
    return (
      <View style={styles.grow}>
        <View style={styles.besideOptions}>
          {title}
          {assigned}
        </View>
        <View style={[styles.largeStatus, { minHeight: STATUS.largeTextLines * typeScale.detail.lineHeight * scale }]}>
          {mark}
          {state}
        </View>
      </View>
    );
  }
  return (
    <>
      {mark}
      <View style={styles.grow}>
        {title}
        <View style={styles.wrap}>
          {state}
          {assigned}
        </View>
      </View>
    </>
  );
};

export default TaskWords;
