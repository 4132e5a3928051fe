import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Tappable, Text } from '../../components';
import { colors } from '../../constants/theme';
import type { DayTask } from '../../hooks/useDayTasks';
import { formatLivedTime } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { styles } from './styles';

const TaskRow = ({
  task,
  tick,
  disabled,
  onToggle,
}: DayTask & { disabled: boolean; onToggle: () => void }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCustom = task.source === 'custom';
  const detail = [task.dose, tick && t('today.doneAt', { time: formatLivedTime(tick.completedAt) })]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.row}>
      <View style={[styles.stripe, tick && styles.stripeDone]} />
      <Tappable
        role="checkbox"
        aria-label={task.title}
        aria-checked={!!tick}
        accessibilityHint={detail}
        disabled={disabled}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon name={tick ? 'check-circle' : 'circle-outline'} size={30} color={tick ? colors.good : colors.secondary} />
        <View style={styles.grow}>
          <Text variant="strong">{task.title}</Text>
          <Text variant="detail" color="secondary">
            {detail || t(`tasks.kinds.${task.kind}`)}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon={isCustom ? 'pencil-outline' : 'information-outline'}
        color="secondary"
        label={t(isCustom ? 'today.editTask' : 'today.viewTask', { title: task.title })}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.taskId })}
      />
    </View>
  );
};

export default TaskRow;
