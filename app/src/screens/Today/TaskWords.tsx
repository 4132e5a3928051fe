import type { DayTask } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, useHasLargeText } from '../../components';
import type { Look } from '../../constants/grades';
import { colors, typeScale, type ColorName } from '../../constants/theme';
import { useTextScale } from '../../device/textSize';
import { styles } from './styles';
import TaskTitle from './TaskTitle';

// The status keeps room for "Done at 12:45 PM" whatever it says, so a tick never moves the rows below.
const STATUS = { width: 136, largeTextLines: 2, maxScale: 2 };

interface TaskWordsProps extends Pick<DayTask, 'task'> {
  look: Look;
  statusLine: string;
  statusColor: ColorName;
  time?: string;
  /** Some row of the routine has a time, so every row leaves room for one. */
  isAmongTimed: boolean;
  notes: readonly string[];
}

/** The inside of a task's checkbox. With large text the mark moves down beside the status, to leave the title room. */
const TaskWords = ({
  task,
  look,
  statusLine,
  statusColor,
  time,
  isAmongTimed,
  notes,
}: TaskWordsProps): ReactElement => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const scale = Math.min(useTextScale(), STATUS.maxScale);

  const mark = <Icon name={look.icon} size={30} color={colors[look.color]} />;
  const when = !!time && (
    <Text variant="captionStrong" color="secondary">
      {time}
    </Text>
  );
  const remarks = notes.map((note) => (
    <Text key={note} variant="detail" color="secondary">
      {note}
    </Text>
  ));
  const assigned = task.source === 'assigned' && (
    <Text variant="caption" color="muted">
      {t('tasks.assigned')}
    </Text>
  );
  const state = (
    <Text
      variant="detail"
      maxScale={STATUS.maxScale}
      color={statusColor}
      style={hasLargeText ? styles.grow : [styles.status, { flexBasis: STATUS.width * scale }]}
    >
      {statusLine}
    </Text>
  );

  if (hasLargeText) {
    return (
      <View style={styles.grow}>
        <View style={styles.besideOptions}>
          {when}
          <TaskTitle task={task} />
          {remarks}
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
      <View style={isAmongTimed ? styles.timeColumn : styles.markColumn}>
        {mark}
        {when}
      </View>
      <View style={styles.grow}>
        <TaskTitle task={task} />
        {remarks}
        <View style={styles.wrap}>
          {state}
          {assigned}
        </View>
      </View>
    </>
  );
};

export default TaskWords;
