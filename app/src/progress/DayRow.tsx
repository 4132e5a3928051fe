import type { LocalDate } from '@protocol/core/calendar';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShortDate, formatWeekday } from '../locales/format';
import { useAppNavigation } from '../navigation/useAppNavigation';
import ShareRow from './ShareRow';
import { LOG_KINDS, useRatedAdherence, type LogCounts } from './useProgress';

/** Works out its own day, so a list costs only as much as its rows in view. */
const DayRow = ({ date, logs }: { date: LocalDate; logs?: LogCounts }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const day = useRatedAdherence({ from: date, to: date })?.days[0];
  const logged = LOG_KINDS.flatMap((kind) => {
    const count = logs?.[kind].get(date);
    return count ? t(`history.${kind}`, { count }) : [];
  });
  return (
    <ShareRow
      title={`${formatWeekday(date)}, ${formatShortDate(date)}`}
      share={day}
      detail={logged.join(' · ')}
      onPress={() => navigation.push('Day', { date })}
    />
  );
};

export default memo(DayRow);
