import type { LocalDate } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOG_KINDS, type LogCounts } from '../../../hooks/useLogCounts';
import { useShownAdherence } from '../../../hooks/useProgress';
import { formatShortDate, formatWeekday } from '../../../locales/format';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import ShareRow from './ShareRow';

/** Works out its own day, so a list costs only as much as its rows in view. */
const DayRow = ({ date, logs }: { date: LocalDate; logs?: LogCounts }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const logged = LOG_KINDS.flatMap((kind) => {
    const count = logs?.[kind].get(date);
    return count ? t(`history.${kind}`, { count }) : [];
  });
  return (
    <ShareRow
      title={`${formatWeekday(date)}, ${formatShortDate(date)}`}
      share={useShownAdherence({ from: date, to: date })?.days[0]}
      detail={logged.join(' · ')}
      onPress={() => navigation.push('Day', { date })}
    />
  );
};

export default DayRow;
