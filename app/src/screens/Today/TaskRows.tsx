import type { DayTask } from '@protocol/core/adherence';
import { livedTimeAt } from '@protocol/core/calendar';
import { minutesSince, timingOf } from '@protocol/core/today';
import { memo, useDeferredValue, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useFromClock } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import type { ShownDay } from './shownDay';
import { styles } from './styles';
import TaskRow, { type OpenOptions } from './TaskRow';

/** About a screenful. The blocks after the first are drawn a moment later, so that a long plan answers as fast as a short one. */
const BLOCK_ROWS = 8;
const NEAR_BLOCKS = 2;
const NO_ROWS: readonly DayTask[] = [];

interface TaskRowsProps extends ShownDay {
  items: readonly DayTask[];
  onOptions: OpenOptions;
  /** Is given the row of `markedId`. */
  markedRef?: Ref<View>;
  markedId?: string;
}

type RowsProps = TaskRowsProps & { isAmongTimed: boolean; isFar: boolean };

const Rows = ({ items, markedId, markedRef, isFar, ...shared }: RowsProps): ReactElement => {
  const user = useUser();
  const minute = useFromClock((now) =>
    shared.date === shared.today ? minutesSince(shared.date, livedTimeAt(now, user.timezone)) : -1,
  );
  return (
    <View style={[styles.stack, isFar && styles.farRows]}>
      {items.map((item) => {
        const { time, lateFrom } = timingOf(item.task, user);
        return (
          <TaskRow
            key={item.task.taskId}
            {...item}
            {...shared}
            time={time}
            isLate={item.status === 'open' && minute >= lateFrom}
            ref={item.task.taskId === markedId ? markedRef : undefined}
          />
        );
      })}
    </View>
  );
};

const isSameRow = (a: DayTask, b: DayTask | undefined): boolean =>
  a.task === b?.task && a.status === b.status && a.completion === b.completion && shallow(a.week, b.week);

/** A tick redraws only its own block. */
const Block = memo(
  Rows,
  ({ items: before, ...oldRest }, { items: after, ...rest }) =>
    shallow(oldRest, rest) && before.length === after.length && before.every((row, at) => isSameRow(row, after[at])),
);

const TaskRows = ({ items, ...rest }: TaskRowsProps): ReactElement => {
  const user = useUser();
  const isAmongTimed = items.some(({ task }) => timingOf(task, user).time);
  const lagging = useDeferredValue(items, NO_ROWS);
  const blocks = [items.slice(0, BLOCK_ROWS)];
  for (let at = BLOCK_ROWS; at < lagging.length; at += BLOCK_ROWS) blocks.push(lagging.slice(at, at + BLOCK_ROWS));
  return (
    <>
      {blocks.map((block, index) => (
        <Block key={index} {...rest} isAmongTimed={isAmongTimed} isFar={index >= NEAR_BLOCKS} items={block} />
      ))}
    </>
  );
};

export default TaskRows;
