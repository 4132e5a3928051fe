import { MOST_REMINDERS, type Slot } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, TimeField } from '../../components';
import { styles } from './styles';

const USUAL_TIMES: Record<Slot, string> = { morning: '08:00', midday: '12:30', evening: '19:00' };

interface ReminderTimesProps {
  times: string[];
  slot: Slot;
  onChange: (times: string[]) => void;
}

const ReminderTimes = ({ times, slot, onChange }: ReminderTimesProps): ReactElement => {
  const { t } = useTranslation();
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
          onPress={() => onChange([...times, USUAL_TIMES[slot]])}
        />
      )}
    </>
  );
};

export default ReminderTimes;
