import { countDayTasks, type DayTask } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section, showBanner, Text, trySaving, useHasLargeText, type IconName } from '../../components';
import { useHasDownloaded } from '../../hooks/useSyncStatus';
import { tick } from '../../plan/ticking';
import { replica } from '../../store';
import type { ShownDay } from './shownDay';
import { styles } from './styles';
import TaskRow from './TaskRow';

interface RoutineProps extends ShownDay {
  title: string;
  icon: IconName;
  hint?: string;
  items: DayTask[];
}

const Routine = ({ title, icon, hint, items, date, today }: RoutineProps): ReactElement | null => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const hasDownloaded = useHasDownloaded();
  if (items.length === 0) return null;
  const counts = countDayTasks(items);
  const isCounted = counts.due > 0 && date <= today;

  // A skip was a decision, so it is left as it is.
  const markAll = async (): Promise<void> => {
    const open = items.filter(({ status }) => status === 'open').map(({ task }) => task);
    const undo = await tick(replica, date, open);
    showBanner({
      message: t('today.markedAll', { count: open.length }),
      action: { label: t('common.undo'), onPress: () => trySaving(undo) },
    });
  };

  return (
    <Section
      title={title}
      icon={icon}
      trailing={
        isCounted &&
        hasDownloaded && (
          <Text
            variant="label"
            color={counts.done === counts.due ? 'good' : 'secondary'}
            style={hasLargeText && styles.ownLine}
          >
            {t('today.doneOfDue', counts)}
          </Text>
        )
      }
    >
      {!!hint && (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      )}
      {items.map((item) => (
        <TaskRow key={`${item.task.taskId}:${date}`} {...item} date={date} today={today} />
      ))}
      {/* It stays, dimmed, when nothing is open, so that the rows below do not move. */}
      {isCounted && counts.due > 1 && (
        <Button
          variant="link"
          icon="check-all"
          label={t('today.markAll')}
          spokenLabel={t('today.markAllIn', { routine: title })}
          disabled={counts.open === 0}
          onPress={() => trySaving(markAll)}
        />
      )}
    </Section>
  );
};

export default Routine;
