import type { AsNeededTask } from '@protocol/core/adherence';
import { dateOf, daysBetween } from '@protocol/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Section, Text, trySaving, useHasLargeText } from '../../components';
import { newId } from '../../device/ids';
import { i18n } from '../../locales';
import { formatLivedTime, formatShortDate } from '../../locales/format';
import { takeAsNeeded } from '../../plan/ticking';
import { useAsNeeded } from '../../plan/usePlan';
import { replica } from '../../store';
import { offerUndo } from './offerUndo';
import type { ShownDay } from './shownDay';
import { styles } from './styles';
import TakingOptions from './TakingOptions';
import TaskTitle from './TaskTitle';

const describeLast = ({ last, today }: AsNeededTask & ShownDay): string => {
  if (!last) return i18n.t('today.asNeeded.never');
  const key = (['lastToday', 'lastYesterday'] as const)[daysBetween(dateOf(last.takenAt), today)] ?? 'lastOn';
  return i18n.t(`today.asNeeded.${key}`, { date: formatShortDate(last.takenAt), time: formatLivedTime(last.takenAt) });
};

const AsNeededRow = (row: AsNeededTask & ShownDay): ReactElement => {
  const { t } = useTranslation();
  const [showsOptions, setShowsOptions] = useState(false);
  const { task, takings, canBeTaken, date, today } = row;
  const { title } = task;
  const hasLargeText = useHasLargeText();
  const recordNow = async (): Promise<void> =>
    offerUndo(t('today.asNeeded.recorded', { title }), await takeAsNeeded(replica, newId(), task));
  const record = canBeTaken && date <= today && (
    <Button
      variant="secondary"
      label={t('today.asNeeded.record')}
      spokenLabel={t('today.asNeeded.recordOf', { title })}
      style={styles.markAll}
      // An earlier day needs a time.
      onPress={() => (date === today ? trySaving(recordNow) : setShowsOptions(true))}
    />
  );
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={styles.asNeeded}>
        <TaskTitle task={task} />
        <Text variant="detail" color={takings.length > 0 ? 'good' : 'secondary'} aria-live="polite">
          {describeLast(row)}
          {takings.length > 1 && `\n${t('today.asNeeded.timesOnDay', { count: takings.length })}`}
        </Text>
        {hasLargeText && record}
      </View>
      {!hasLargeText && record}
      <IconButton
        icon="dots-vertical"
        color="secondary"
        label={t('today.options', { title })}
        onPress={() => setShowsOptions(true)}
      />
      {showsOptions && <TakingOptions {...row} onClose={() => setShowsOptions(false)} />}
    </View>
  );
};

const AsNeeded = (day: ShownDay): ReactElement | null => {
  const { t } = useTranslation();
  const items = useAsNeeded(day.date);
  if (!items?.length) return null;
  return (
    <Section title={t('today.asNeeded.title')} icon="medical-bag">
      {items.map((item) => (
        <AsNeededRow key={item.task.taskId} {...item} {...day} />
      ))}
    </Section>
  );
};

export default AsNeeded;
