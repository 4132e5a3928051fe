import { targetRangeIn } from '@protocol/core/readings';
import { DEFAULT_TARGETS, type Targets, type Task, type Unit } from '@protocol/core/records';
import type { Setback } from '@protocol/core/setbacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Text, trySaving } from '../components';
import { space } from '../constants/theme';
import { useQuery } from '../hooks/useRecords';
import { useToday } from '../hooks/useToday';
import { useUser } from '../hooks/useUser';
import { i18n } from '../locales';
import { formatMediumDate, formatTime } from '../locales/format';
import { formatLevelRange } from '../locales/formatReading';
import { describeTiming } from '../plan/wording';
import { queries, replica } from '../store';

const describeTask = (task: Task | null, other: Task | null): string => {
  if (!task) return i18n.t('sync.setback.notInPlan');
  const reminders = task.reminderTimes.map(formatTime).join(', ');
  return [
    other && other.title !== task.title && task.title,
    task.dose,
    i18n.t(`tasks.slots.${task.slot}`),
    describeTiming(task),
    other && other.reminderTimes.join() !== task.reminderTimes.join() && reminders,
    task.instructions,
  ]
    .filter(Boolean)
    .join(', ');
};

const describeTargets = (published: Targets | null, unit: Unit): string => {
  const targets = published ?? DEFAULT_TARGETS;
  return i18n.t(targets.higherRisk ? 'sync.setback.rangesHigherRisk' : 'sync.setback.ranges', {
    ketone: formatLevelRange(targets.ketone, 'mmol/L'),
    glucose: formatLevelRange(targetRangeIn('glucose', targets, unit), unit),
  });
};

const wordsFor = (setback: Setback, today: string, unit: Unit): { name: string; before: string; after: string } => {
  if (setback.type === 'targets') {
    const name = i18n.t('sync.setback.targets');
    return { name, before: describeTargets(setback.before, unit), after: describeTargets(setback.after, unit) };
  }
  const { before, after, from } = setback;
  const title = (before ?? after)?.title ?? '';
  return {
    name: from > today ? i18n.t('sync.setback.from', { title, date: formatMediumDate(from) }) : title,
    before: describeTask(before, after),
    after: describeTask(after, before),
  };
};

/** Sets the plan that the patient had beside the older one that a restore brought back. */
const SetbackNotice = (): ReactElement | null => {
  const { t } = useTranslation();
  const today = useToday();
  const { glucoseUnit } = useUser();
  const setbacks = useQuery(queries.setbacks);
  if (!setbacks?.length) return null;
  return (
    <Notice tone="danger" icon="history" title={t('sync.setback.title')} message={t('sync.setback.message')}>
      {setbacks.map((setback) => {
        const { name, before, after } = wordsFor(setback, today, glucoseUnit);
        return (
          <View key={setback.type === 'task' ? setback.taskId : ''} style={styles.change}>
            <Text variant="strong">{name}</Text>
            <Text>{t('sync.setback.before', { words: before })}</Text>
            <Text>{t('sync.setback.after', { words: after })}</Text>
          </View>
        );
      })}
      <Button
        variant="secondary"
        label={t('sync.setback.dismiss')}
        onPress={() => trySaving(() => replica.dismissSetbacks())}
      />
    </Notice>
  );
};

const styles = StyleSheet.create({ change: { gap: space.xs } });

export default SetbackNotice;
