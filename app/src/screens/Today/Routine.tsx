import { countDayTasks, type DayTask } from '@protocol/core/adherence';
import { openingOf, type RoutinePlace } from '@protocol/core/today';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text, trySaving, type IconName } from '../../components';
import { useHasDay } from '../../hooks/useSyncStatus';
import { tick } from '../../plan/ticking';
import { replica } from '../../store';
import FoldLine from './FoldLine';
import { offerUndo } from './offerUndo';
import RoutineHeading from './RoutineHeading';
import type { ShownDay } from './shownDay';
import { styles } from './styles';
import type { OpenOptions } from './TaskRow';
import TaskRows from './TaskRows';

interface RoutineProps extends ShownDay {
  title: string;
  icon: IconName;
  hint?: string;
  items: readonly DayTask[];
  /** Only on today. */
  place?: RoutinePlace;
  mayFold?: boolean;
  hasCurrentDoses?: boolean;
  onOptions: OpenOptions;
  /** Is given the current routine's first open row. */
  firstOpenRef?: Ref<View>;
}

/** What folds is decided once, when it first shows, so that nothing folds under a finger. */
const Routine = (props: RoutineProps): ReactElement => {
  const { title, icon, hint, items, place, mayFold, hasCurrentDoses = true, firstOpenRef, ...shared } = props;
  const { t } = useTranslation();
  const { date, today } = shared;
  const hasDay = useHasDay(props.date);
  const [opening] = useState(() => place && openingOf(items, place, hasCurrentDoses));
  const [folding] = useState(mayFold ? opening : undefined);
  const [firstCount] = useState(items.length);
  const [chosen, setChosen] = useState<boolean>();
  // A task that has just been added is never out of sight.
  const isUnfolded = chosen ?? (!folding?.isFolded || items.length > firstCount);
  const tuckedIds = chosen ? undefined : folding?.tuckedIds;
  // Another device has unticked one of them.
  if (items.some(({ task, outcome }) => outcome === 'open' && tuckedIds?.has(task.taskId))) setChosen(true);
  const shown = useMemo(() => items.filter(({ task }) => !tuckedIds?.has(task.taskId)), [items, tuckedIds]);
  const counts = countDayTasks(items);
  const isCounted = counts.due > 0 && date <= today;

  // A skip was a decision, so it is left as it is.
  const markAll = async (): Promise<void> => {
    const open = items.filter(({ status }) => status === 'open').map(({ task }) => task);
    offerUndo(t('today.markedAll', { count: open.length }), await tick(replica, date, open));
  };
  // It stays, dimmed, when nothing is open, so that the rows below do not move.
  const markAllButton = date <= today && items.length > 1 && (counts.due > 0 || items.some(({ week }) => week)) && (
    <Button
      variant={place === 'current' ? 'primary' : 'secondary'}
      label={t('today.markAll')}
      spokenLabel={t('today.markAllIn', { routine: title })}
      disabled={counts.open === 0}
      style={styles.markAll}
      onPress={() => trySaving(markAll)}
    />
  );

  return (
    <View role="group" aria-label={title} style={styles.stack}>
      {folding?.canFold ? (
        <>
          <FoldLine title={title} items={items} isUnfolded={isUnfolded} onPress={() => setChosen(!isUnfolded)} />
          {isUnfolded && markAllButton}
        </>
      ) : (
        <RoutineHeading
          title={title}
          icon={icon}
          isCurrent={place === 'current'}
          counts={isCounted && hasDay ? counts : undefined}
        >
          {markAllButton}
        </RoutineHeading>
      )}
      {!!hint && isUnfolded && (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      )}
      {shown.length < items.length && (
        <Button
          variant="link"
          icon="chevron-down"
          label={t('today.showRecorded', { count: items.length - shown.length })}
          onPress={() => setChosen(true)}
        />
      )}
      {isUnfolded && <TaskRows {...shared} items={shown} markedId={opening?.firstOpenId} markedRef={firstOpenRef} />}
    </View>
  );
};

export default Routine;
