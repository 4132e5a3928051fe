import { countDayTasks, percentOf } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Pill, Ring, Text } from '../../components';
import { tones } from '../../constants/theme';
import { useDayTasks } from '../../hooks/useDayTasks';
import { formatLongDate, formatPercent } from '../../locales/format';
import { gradeOfDay, type ShownDay } from './shownDay';
import { styles } from './styles';
import { useIsDownloading } from './useIsDownloading';

const DaySummary = ({ date, today }: ShownDay): ReactElement | null => {
  const { t } = useTranslation();
  const counts = countDayTasks(useDayTasks(date) ?? []);
  const isDownloading = useIsDownloading();
  const { due, done, skipped } = counts;

  if (due === 0 || isDownloading) {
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
  const grade = gradeOfDay({ date, percent, ...counts }, today);
  return (
    <Card tone={grade?.tone} aria-label={formatLongDate(date)} style={styles.summary}>
      <View style={styles.summaryWords}>
        <Text variant="label" color="secondary">
          {formatLongDate(date)}
        </Text>
        <Text variant="heading">{t('today.summary', counts)}</Text>
        <View style={styles.wrap}>
          {grade ? (
            <Pill tone={grade.tone} icon={grade.icon} label={t(done === due ? 'today.allDone' : grade.labelKey)} />
          ) : (
            <Pill icon="progress-clock" label={t('today.toGo', counts)} />
          )}
          {skipped > 0 && <Pill label={t('today.skippedCount', counts)} />}
        </View>
      </View>
      <Ring size={80} percent={percent} label={formatPercent(percent)} color={grade && tones[grade.tone].accent} />
    </Card>
  );
};

export default DaySummary;
