import { isWithin, weekOf, yearOf } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '../../components';
import { formatMediumDate, formatShortDate } from '../../locales/format';
import type { ShownDay } from './shownDay';
import { styles } from './styles';

const WeekHeading = ({ date, today, onStep }: ShownDay & { onStep: (step: number) => void }): ReactElement => {
  const { t } = useTranslation();
  const week = weekOf(date);
  const formatEnd = yearOf(week.to) === yearOf(today) ? formatShortDate : formatMediumDate;
  return (
    <View style={styles.line}>
      <IconButton icon="chevron-left" label={t('today.previousWeek')} onPress={() => onStep(-1)} />
      <Text variant="strong" centered maxScale={1.5} style={styles.grow}>
        {isWithin(today, week)
          ? t('today.thisWeek')
          : t('today.weekRange', { from: formatShortDate(week.from), to: formatEnd(week.to) })}
      </Text>
      <IconButton icon="chevron-right" label={t('today.nextWeek')} onPress={() => onStep(1)} />
    </View>
  );
};

export default WeekHeading;
