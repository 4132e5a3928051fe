import { countDayTasks, percentOf } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Pill, Ring, Text, useHasLargeText } from '../../components';
import { GRADES } from '../../constants/grades';
import { colors } from '../../constants/theme';
import { useHasDownloaded } from '../../hooks/useSyncStatus';
import { formatLongDate, formatPercent } from '../../locales/format';
import { useDayTasks } from '../../plan/usePlan';
import LookPill from '../../progress/LookPill';
import { lookOfShare } from '../../progress/tally';
import type { ShownDay } from './shownDay';
import { styles } from './styles';

const DaySummary = ({ date, today }: ShownDay): ReactElement | null => {
  const { t } = useTranslation();
  const counts = countDayTasks(useDayTasks(date) ?? []);
  const hasDownloaded = useHasDownloaded();
  const hasLargeText = useHasLargeText();
  const { due, done, skipped } = counts;

  if (due === 0 || !hasDownloaded) {
    // Any other day is already named by its banner.
    return date === today ? (
      <Text variant="heading" centered>
        {formatLongDate(date)}
      </Text>
    ) : null;
  }
  if (date > today)
    return (
      <Text variant="heading" centered>
        {t('today.planned', counts)}
      </Text>
    );

  const percent = percentOf(done, due);
  const toDo = date === today ? counts.open : 0;
  const look = lookOfShare({ due, done, percent, toDo }) ?? GRADES.underWay;
  // The ring gives way to large text, so that no line wraps as a count changes and moves the rows below.
  return (
    <Card
      tone={toDo > 0 || look === GRADES.low ? undefined : look.tone}
      aria-label={formatLongDate(date)}
      style={styles.summary}
    >
      <View style={styles.summaryWords}>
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
        <View style={styles.wrap}>
          {toDo > 0 ? (
            <Pill icon={GRADES.underWay.icon} label={t('today.toGo', counts)} />
          ) : (
            <LookPill look={done === due ? { ...look, labelKey: 'today.allDone' } : look} />
          )}
          {skipped > 0 && <Pill label={t('today.skippedCount', counts)} />}
        </View>
      </View>
      {!hasLargeText && <Ring size={80} percent={percent} label={formatPercent(percent)} color={colors[look.color]} />}
    </Card>
  );
};

export default DaySummary;
