import type { AsNeededTask } from '@protocol/core/adherence';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Sheet, Text } from '../../components';
import { newId } from '../../device/ids';
import { formatLivedTime, formatLongDate } from '../../locales/format';
import { removeTaking, takeAsNeeded } from '../../plan/ticking';
import { replica, type Undo } from '../../store';
import { offerUndo } from './offerUndo';
import type { ShownDay } from './shownDay';
import { styles } from './styles';
import TaskLinks from './TaskLinks';
import TimeForm from './TimeForm';

type TakingOptionsProps = AsNeededTask & ShownDay & { onClose: () => void };

const TakingOptions = ({ task, takings, canBeTaken, date, today, onClose }: TakingOptionsProps): ReactElement => {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  // One id for the sheet, so that a second press records nothing more.
  const [id] = useState(newId);
  // A sheet covers the banner, so a failed write is told here.
  const apply = (change: Promise<Undo>, message: string): Promise<void> =>
    change.then(
      (undo) => {
        onClose();
        offerUndo(message, undo);
      },
      () => setHasFailed(true),
    );
  const close = async (): Promise<boolean> => {
    onClose();
    return true;
  };
  return (
    <Sheet visible title={task.title} onClose={onClose}>
      <Text color="secondary">{[task.dose, task.instructions, formatLongDate(date)].filter(Boolean).join('\n')}</Text>
      {hasFailed && <Notice tone="danger" message={t('common.saveFailed')} />}
      {takings.map((taking) => {
        const time = formatLivedTime(taking.takenAt);
        return (
          <View key={taking.id} style={styles.wrap}>
            <Text style={styles.status}>{t('today.asNeeded.takenAt', { time })}</Text>
            <Button
              variant="dangerLink"
              label={t('today.asNeeded.remove')}
              spokenLabel={t('today.asNeeded.removeAt', { time })}
              onPress={() => apply(removeTaking(replica, taking), t('today.asNeeded.removed', { time }))}
            />
          </View>
        );
      })}
      {canBeTaken && date <= today && (
        <TimeForm
          task={task}
          date={date}
          action={t('today.asNeeded.recordAt')}
          onSave={(at) =>
            apply(takeAsNeeded(replica, id, task, at), t('today.asNeeded.recorded', { title: task.title }))
          }
        />
      )}
      <TaskLinks task={task} date={date} close={close} />
    </Sheet>
  );
};

export default TakingOptions;
