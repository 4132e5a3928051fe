import { MOST_REMINDERS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, TimeField } from '../../components';
import { styles } from './styles';

const anHourAfter = (time: string): string =>
  `${String((Number(time.slice(0, 2)) + 1) % 24).padStart(2, '0')}${time.slice(2)}`;

interface ReminderTimesProps {
  times: string[];
  /** What a first reminder starts as. */
  usualTime: string;
  onChange: (times: string[]) => void;
}

const ReminderTimes = ({ times, usualTime, onChange }: ReminderTimesProps): ReactElement => {
  const { t } = useTranslation();
  const last = times.at(-1);
  return (
    <>
      {times.map((time, index) => (
        <View key={index} style={styles.reminder}>
          <View style={styles.grow}>
            <TimeField
              label={t('tasks.reminder', { number: index + 1 })}
              value={time}
              onChange={(picked) => onChange(times.map((held, at) => (at === index ? picked : held)))}
            />
          </View>
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('tasks.removeReminder', { number: index + 1 })}
              onPress={() => onChange(times.filter((_held, at) => at !== index))}
            />
          </View>
        </View>
      ))}
      {times.length < MOST_REMINDERS && (
        <Button
          variant="secondary"
          icon="bell-plus-outline"
          label={t('tasks.addReminder')}
          onPress={() => onChange([...times, last ? anHourAfter(last) : usualTime])}
        />
      )}
    </>
  );
};

export default ReminderTimes;
