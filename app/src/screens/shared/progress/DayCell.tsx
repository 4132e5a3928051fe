import type { DayAdherence } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable } from '../../../components';
import { colors, radii } from '../../../constants/theme';
import { formatLongDate } from '../../../locales/format';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { shareInWords } from './tally';

interface DayCellProps {
  day: DayAdherence;
  today: LocalDate;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One of seven in a row. It speaks its figures and opens its day. */
const DayCell = ({ day, today, style, children }: DayCellProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isToCome = day.date > today;
  return (
    <Tappable
      aria-label={`${formatLongDate(day.date)}: ${isToCome ? t('progress.toCome') : shareInWords(t, day)}`}
      disabled={isToCome}
      onPress={() => navigation.push('Day', { date: day.date })}
      style={[styles.cell, style, day.date === today && styles.today]}
    >
      {children}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  today: { borderColor: colors.action },
});

export default DayCell;
