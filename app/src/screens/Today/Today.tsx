import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import { READING_TYPES } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Notice, Screen, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { formatLongDate } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import SyncNotices from '../shared/SyncNotices';
import Routines from './Routines';
import { styles } from './styles';

const Today = ({ route }: RouteProps<'Today'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const show = (day: LocalDate): void => navigation.setParams({ date: day === today ? undefined : day });
  return (
    <Screen title={t('today.title')}>
      <View style={styles.switcher}>
        <IconButton
          filled
          icon="chevron-left"
          label={t('today.previousDay')}
          onPress={() => show(shiftDate(date, -1))}
        />
        <Text variant="strong" centered maxScale={1.5} aria-live="polite" style={styles.grow}>
          {formatLongDate(date)}
        </Text>
        <IconButton filled icon="chevron-right" label={t('today.nextDay')} onPress={() => show(shiftDate(date, 1))} />
      </View>
      {date !== today && (
        <Notice
          message={t(date > today ? 'today.futureDay' : 'today.pastDay', { date: formatLongDate(date) })}
          action={{ label: t('today.backToToday'), onPress: () => show(today) }}
        />
      )}
      <View style={styles.quickAdd}>
        {READING_TYPES.map((type) => (
          <Button
            key={type}
            variant="secondary"
            icon="plus"
            label={t(`readings.types.${type}`)}
            style={styles.quickButton}
            onPress={() => navigation.navigate('ReadingEntry', { type })}
          />
        ))}
      </View>
      <SyncNotices />
      <Routines date={date} isFuture={date > today} />
    </Screen>
  );
};

export default Today;
