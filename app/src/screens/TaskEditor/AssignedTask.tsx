import { versionOn } from '@protocol/core/adherence';
import type { Task } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, Screen, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { formatTime } from '../../locales/format';
import { describeRepeat } from '../../plan/describeRepeat';

const AssignedTask = ({ versions, first }: { versions: readonly Task[]; first: Task }): ReactElement => {
  const { t } = useTranslation();
  const { title, dose, slot, repeatDays, reminderTimes } = versionOn(versions, useToday()) ?? first;
  const facts = [
    [t('tasks.dose'), dose],
    [t('tasks.slot'), t(`tasks.slots.${slot}`)],
    [t('tasks.repeat'), describeRepeat(repeatDays)],
    [t('tasks.reminders'), reminderTimes.map(formatTime).join(', ')],
  ].filter(([, value]) => value);
  return (
    <Screen title={t('tasks.assignedTitle')}>
      <Card>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {facts.map(([name, value]) => (
          <View key={name} accessible>
            <Text variant="label" color="secondary">
              {name}
            </Text>
            <Text>{value}</Text>
          </View>
        ))}
      </Card>
      <Notice message={t('tasks.assignedNotice')} />
    </Screen>
  );
};

export default AssignedTask;
