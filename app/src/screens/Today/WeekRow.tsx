import { absenceOn, withToDo, type DayAdherence } from '@protocol/core/adherence';
import { datesIn, dayOfMonth, weekOf, type LocalDate } from '@protocol/core/calendar';
import type { Absence } from '@protocol/core/records';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '../../components';
import { colors } from '../../constants/theme';
import { useHasDay } from '../../hooks/useSyncStatus';
import { formatLongDate, formatNumber, formatWeekday } from '../../locales/format';
import { useAbsences } from '../../plan/usePlan';
import { lookOfShare } from '../../progress/tally';
import { useAdherenceIn } from '../../progress/useProgress';
import type { ShownDay } from './shownDay';
import { styles } from './styles';

type Choose = (date: LocalDate) => void;
type DayCellProps = ShownDay &
  Partial<DayAdherence> & { away?: Absence['reason']; isChosen: boolean; onChoose: Choose };

const DayCell = ({ today, away, isChosen, onChoose, ...day }: DayCellProps): ReactElement => {
  const { t } = useTranslation();
  const { date, due, done = 0, skipped = 0, percent = null } = day;
  const counts = { date, due: due ?? 0, done, skipped, percent, away };
  const look = lookOfShare(withToDo(counts, [counts], today));
  const hasFigures = due !== undefined && date <= today;
  const spoken = [
    formatLongDate(date),
    hasFigures && (due ? t('today.summary', { done, due }) : t('today.blankDay')),
    look && t(look.labelKey),
  ];
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onChoose(date)}
      style={[styles.dayCell, isChosen && styles.chosenDay]}
    >
      <Text variant="caption" color={date === today ? 'action' : 'secondary'} maxScale={1.1}>
        {formatWeekday(date, 'short')}
      </Text>
      <Text variant="strong" color={date === today ? 'action' : 'text'} maxScale={1.4}>
        {formatNumber(dayOfMonth(date))}
      </Text>
      <View style={styles.dayMark}>
        {(hasFigures || away) && <Icon name={look?.icon ?? 'minus'} size={18} color={colors[look?.color ?? 'muted']} />}
      </View>
    </Tappable>
  );
};

const MemoDayCell = memo(DayCell);

const WeekRow = ({ date, today, onChoose }: ShownDay & { onChoose: Choose }): ReactElement => {
  const { t } = useTranslation();
  const week = weekOf(date);
  const days = useAdherenceIn(week)?.days;
  const hasDay = useHasDay(date);
  const absences = useAbsences() ?? [];
  return (
    <View role="radiogroup" aria-label={t('today.week')} style={styles.line}>
      {datesIn(week).map((day, index) => (
        <MemoDayCell
          key={day}
          {...(hasDay && days?.[index])}
          date={day}
          today={today}
          away={absenceOn(absences, day)?.reason}
          isChosen={day === date}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
};

export default WeekRow;
