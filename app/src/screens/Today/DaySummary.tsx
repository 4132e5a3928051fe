import { absenceOn, countDayTasks, percentOf } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Ring, Text, useHasLargeText } from '../../components';
import { GRADES } from '../../constants/grades';
import { colors } from '../../constants/theme';
import { useHasDay } from '../../hooks/useSyncStatus';
import { formatLongDate, formatPercent } from '../../locales/format';
import { useAbsences, useDayTasks } from '../../plan/usePlan';
import { lookOfShare } from '../../progress/tally';
import { useAdherenceIn } from '../../progress/useProgress';
import type { ShownDay } from './shownDay';
import { styles } from './styles';

const Planned = ({ date }: Pick<ShownDay, 'date'>): ReactElement | null => {
  const { t } = useTranslation();
  const counts = countDayTasks(useDayTasks(date) ?? []);
  if (counts.due === 0) return null;
  return (
    <View>
      <Text variant="heading" centered>
        {t('today.planned', counts)}
      </Text>
      <Text variant="detail" color="secondary" centered>
        {t('today.futureDay')}
      </Text>
    </View>
  );
};

const DaySummary = ({ date, today }: ShownDay): ReactElement | null => {
  const { t } = useTranslation();
  const { due = 0, done = 0, skipped = 0 } = useAdherenceIn({ from: date, to: date })?.days[0] ?? {};
  const away = absenceOn(useAbsences() ?? [], date)?.reason;
  const hasDay = useHasDay(date);
  const hasLargeText = useHasLargeText();
  const counts = { due, done, skipped, open: due - done - skipped };

  if (date > today) return <Planned date={date} />;
  if (due === 0 || !hasDay) {
    // Any other day is already named by its banner.
    return date === today ? (
      <Text variant="heading" centered>
        {formatLongDate(date)}
      </Text>
    ) : null;
  }

  const percent = percentOf(done, due);
  const toDo = date === today ? counts.open : 0;
  const share = { due, done, percent, toDo, away };
  const look = lookOfShare(share) ?? GRADES.underWay;
  const verdict = toDo > 0 ? t('today.toGo', counts) : t(done === due && !away ? 'today.allDone' : look.labelKey);
  // The ring gives way to large text, so that no line wraps as a count changes and moves the rows below.
  return (
    <Card
      tone={toDo > 0 || look === GRADES.low ? undefined : look.tone}
      aria-label={formatLongDate(date)}
      style={styles.summary}
    >
      <View style={styles.grow}>
        <Text variant="label" color="secondary">
          {formatLongDate(date)}
        </Text>
        <Text variant="heading" maxScale={1.7}>
          {t('today.summary', counts)}
        </Text>
        {hasLargeText && (
          <Text variant="heading" color={look.color}>
            {formatPercent(percent)}
          </Text>
        )}
        <Text variant="label" color={toDo > 0 ? 'cyan' : look.color}>
          {skipped > 0 ? `${verdict} · ${t('today.skippedCount', counts)}` : verdict}
        </Text>
      </View>
      {!hasLargeText && <Ring size={72} percent={percent} label={formatPercent(percent)} color={colors[look.color]} />}
    </Card>
  );
};

export default DaySummary;
