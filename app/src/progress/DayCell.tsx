import type { LocalDate } from '@protocol/core/calendar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable } from '../components';
import { colors, radii } from '../constants/theme';
import { formatLongDate } from '../locales/format';
import { useAppNavigation } from '../navigation/useAppNavigation';

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  /** How the day went, for a screen reader. */
  spoken: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One of seven in a row. It speaks its figures and opens its day. */
const DayCell = ({ date, today, spoken, style, children }: DayCellProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isToCome = date > today;
  return (
    <Tappable
      aria-label={`${formatLongDate(date)}: ${isToCome ? t('progress.toCome') : spoken}`}
      disabled={isToCome}
      onPress={() => navigation.push('Day', { date })}
      style={[styles.cell, style, date === today && styles.today]}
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
