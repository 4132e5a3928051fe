import type { FileReading, SkippedEntry } from '@protocol/core/meter-files';
import { decimalsOf } from '@protocol/core/readings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components';
import { READING_SYMBOLS } from '../../constants/symbols';
import { formatLivedTime, formatMediumDate, formatNumber } from '../../locales/format';

/** A reading keeps the file's unit here, so that it can be checked against the meter. */
const PreviewRow = ({ item }: { item: FileReading | SkippedEntry }): ReactElement => {
  const { t } = useTranslation();
  if ('reason' in item) {
    const { line, text, reason } = item;
    const label = t(text ? 'readingFiles.import.lineWithText' : 'readingFiles.import.line', { line, text });
    return <MenuRow label={label} detail={t(`readingFiles.import.reasons.${reason}`)} />;
  }
  const { type, value, unit, qualifier, measuredAt } = item;
  const shown =
    value === null
      ? t(`readings.qualifiers.${qualifier ?? 'high'}`)
      : `${formatNumber(value, decimalsOf(unit))} ${unit}`;
  return (
    <MenuRow
      icon={READING_SYMBOLS[type].icon}
      iconColor={READING_SYMBOLS[type].color}
      label={`${t(`readings.types.${type}`)} ${shown}`}
      detail={`${formatMediumDate(measuredAt)}, ${formatLivedTime(measuredAt)}`}
    />
  );
};

export default PreviewRow;
