import type { DayTask } from '@protocol/core/adherence';
import { livedTimeAt } from '@protocol/core/calendar';
import { minutesSince, timingOf } from '@protocol/core/today';
import { memo, useDeferredValue, useMemo, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';
import { useFromClock } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import type { ShownDay } from './shownDay';
import TaskRow, { type OpenOptions } from './TaskRow';

/** About a screenful. The rows after these are drawn a moment later, so that a long plan answers as fast as a short one. */
const PROMPT_ROWS = 8;
const NO_ROWS: readonly DayTask[] = [];

interface TaskRowsProps extends ShownDay {
  items: readonly DayTask[];
  onOptions: OpenOptions;
  /** Is given the row of `markedId`. */
  markedRef?: Ref<View>;
  markedId?: string;
}

const Rows = ({ items, markedId, markedRef, ...shared }: TaskRowsProps & { isAmongTimed: boolean }): ReactElement => {
  const user = useUser();
  const minute = useFromClock((now) =>
    shared.date === shared.today ? minutesSince(shared.date, livedTimeAt(now, user.timezone)) : -1,
  );
  return (
    <>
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
    </>
  );
};

const LaterRows = memo(Rows);

const TaskRows = ({ items, ...rest }: TaskRowsProps): ReactElement => {
  const user = useUser();
  const isAmongTimed = items.some(({ task }) => timingOf(task, user).time);
  const lagging = useDeferredValue(items, NO_ROWS);
  const later = useMemo(() => lagging.slice(PROMPT_ROWS), [lagging]);
  return (
    <>
      <Rows {...rest} isAmongTimed={isAmongTimed} items={items.slice(0, PROMPT_ROWS)} />
      <LaterRows {...rest} isAmongTimed={isAmongTimed} items={later} />
    </>
  );
};

export default TaskRows;
