import type { WallTime } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DateField, Text, TimeField } from '../../components';
import { styles } from './styles';

interface WhenFieldProps {
  value: WallTime | null;
  now: WallTime;
  error?: string;
  onChange: (when: WallTime) => void;
}

const WhenField = ({ value, now, error, onChange }: WhenFieldProps): ReactElement => {
  const { t } = useTranslation();
  if (!value) {
    return (
      <View style={styles.line}>
        <Text color="secondary">{t('readings.measuredNow')}</Text>
        <Button variant="link" label={t('readings.changeTime')} onPress={() => onChange(now)} />
      </View>
    );
  }
  return (
    <>
      <DateField label={t('readings.date')} value={value.date} onChange={(date) => onChange({ ...value, date })} />
      <TimeField
        label={t('readings.time')}
        value={value.time}
        error={error}
        onChange={(time) => onChange({ ...value, time })}
      />
    </>
  );
};

export default WhenField;
