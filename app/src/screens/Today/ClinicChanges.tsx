import type { LocalDate } from '@protocol/core/calendar';
import { datedId, type Task } from '@protocol/core/records';
import { acknowledgementOf, unreadClinicChanges } from '@protocol/core/today';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text, trySaving } from '../../components';
import { useAllRecords, useRecord } from '../../hooks/useRecords';
import { formatShortDate } from '../../locales/format';
import { usePlan } from '../../plan/usePlan';
import { taskNamer } from '../../plan/wording';
import { replica } from '../../store';
import { describeChange } from './describeChange';
import { styles } from './styles';

const SHOWN_AT_FIRST = 4;

/** The clinic cannot know of a tick that was made offline, so its new dose may start on a day that is already done. */
const TakenToday = ({ task }: { task: Task }): ReactElement | null => {
  const { t } = useTranslation();
  const tick = useRecord('completions', datedId(task.taskId, task.from));
  if (tick?.status !== 'done' || !tick.dose || tick.dose === task.dose) return null;
  return <Text variant="strong">{t('today.changes.takenToday', { dose: tick.dose })}</Text>;
};

/** Stays until it is acknowledged. Only the changes that were on screen count as read. */
const ClinicChanges = ({ today }: { today: LocalDate }): ReactElement | null => {
  const { t } = useTranslation();
  const [plan, read] = [usePlan(), useAllRecords('acknowledgements')];
  const changes = useMemo(() => (read ? unreadClinicChanges(plan, read, today) : []), [plan, read, today]);
  const [showsAll, setShowsAll] = useState(false);
  if (changes.length === 0) return null;
  const shown = showsAll ? changes : changes.slice(0, SHOWN_AT_FIRST);
  const nameOf = taskNamer([...plan.values()].flatMap((versions) => versions.at(-1) ?? []));
  const acknowledge = (): Promise<void> =>
    replica.commit(shown.map((change) => ({ collection: 'acknowledgements', save: acknowledgementOf(change) })));
  return (
    <Card tone="info" aria-label={t('today.changes.title')} style={styles.changes}>
      <Text variant="heading" heading={2}>
        {t('today.changes.title')}
      </Text>
      {shown.map((change) => (
        <View key={change.task.id}>
          <View style={styles.wrap}>
            <Text variant="strong" style={styles.status}>
              {nameOf(change.task)}
            </Text>
            <Text variant="detail" color="secondary">
              {t('today.changes.from', { date: formatShortDate(change.task.from) })}
            </Text>
          </View>
          <Text>{describeChange(change, today).join('\n')}</Text>
          {change.type === 'changed' && change.task.from === today && <TakenToday task={change.task} />}
        </View>
      ))}
      {shown.length < changes.length && (
        <Button
          variant="link"
          label={t('today.changes.showAll', { count: changes.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Button
        variant="secondary"
        label={t('today.changes.acknowledge')}
        style={styles.markAll}
        onPress={() => trySaving(acknowledge)}
      />
    </Card>
  );
};

export default ClinicChanges;
