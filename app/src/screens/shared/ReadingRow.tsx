import { dateOf, yearOf } from '@protocol/core/calendar';
import { targetClassOf } from '@protocol/core/readings';
import type { Reading } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Pill } from '../../components';
import { READING_SYMBOLS } from '../../constants/symbols';
import { useTargets } from '../../hooks/useTargets';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { formatLivedTime, formatMediumDate, formatShortDate } from '../../locales/format';
import { formatReading } from '../../locales/formatReading';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const TARGET_LOOKS = {
  below: { tone: 'fair', icon: 'arrow-down' },
  in: { tone: 'good', icon: 'check' },
  above: { tone: 'fair', icon: 'arrow-up' },
} as const;

interface ReadingRowProps {
  reading: Reading;
  /** For a list that already names the day. */
  timeOnly?: boolean;
}

/** One reading, which opens when pressed. */
const ReadingRow = ({ reading, timeOnly }: ReadingRowProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { glucoseUnit } = useUser();
  const targets = useTargets();
  const { id, type, context, measuredAt, note } = reading;
  const formatDate = yearOf(useToday()) === yearOf(dateOf(measuredAt)) ? formatShortDate : formatMediumDate;
  const when = [!timeOnly && formatDate(measuredAt), formatLivedTime(measuredAt)].filter(Boolean).join(', ');
  const kind = `${t(`readings.types.${type}`)} · ${t(`readings.contexts.${context}`)}`;
  const targetClass = targets && targetClassOf(reading, targets);

  return (
    <MenuRow
      icon={READING_SYMBOLS[type].icon}
      iconColor={READING_SYMBOLS[type].color}
      label={formatReading(reading, glucoseUnit)}
      detail={[kind, when, note].filter(Boolean).join('\n')}
      trailing={targetClass && <Pill label={t(`readings.classes.${targetClass}`)} {...TARGET_LOOKS[targetClass]} />}
      onPress={() => navigation.navigate('ReadingEditor', { id })}
    />
  );
};

export default ReadingRow;
