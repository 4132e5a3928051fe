import type { Task } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, useHasLargeText } from '../../components';
import { TASK_KIND_ICONS } from '../../constants/symbols';
import { colors } from '../../constants/theme';
import { styles } from './styles';

const KIND_COLORS: Record<Task['kind'], string> = { supplement: colors.cyan, routine: colors.magenta };

/** What to take or do, and how. */
const TaskTitle = ({ task: { kind, title, dose, instructions } }: { task: Task }): ReactElement => (
  <View style={styles.wrap}>
    <View style={styles.titleLine}>
      {!useHasLargeText() && (
        <View style={styles.kind}>
          <Icon name={TASK_KIND_ICONS[kind]} size={20} color={KIND_COLORS[kind]} />
        </View>
      )}
      <Text variant="strong" style={styles.shrink}>
        {title}
      </Text>
    </View>
    {!!dose && <Text style={styles.shrink}>{dose}</Text>}
    {!!instructions && (
      <Text variant="detail" color="secondary" style={styles.shrink}>
        {instructions}
      </Text>
    )}
  </View>
);

export default TaskTitle;
