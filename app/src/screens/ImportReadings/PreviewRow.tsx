import type { FileReading, SkippedEntry } from '@protocol/core/meter-files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components';
import { READING_SYMBOLS } from '../../constants/symbols';
import { formatAsEntered, formatMeasuredAt } from '../../locales/formatReading';

/** A reading keeps the file's unit here, so that it can be checked against the meter. */
const PreviewRow = ({ item }: { item: FileReading | SkippedEntry }): ReactElement => {
  const { t } = useTranslation();
  if ('reason' in item) {
    const { line, text, reason } = item;
    const label = t(text ? 'importing.lineWithText' : 'importing.line', { line, text });
    return <MenuRow label={label} detail={t(`importing.reasons.${reason}`)} />;
  }
  const { icon, color } = READING_SYMBOLS[item.type];
  return <MenuRow icon={icon} iconColor={color} label={formatAsEntered(item)} detail={formatMeasuredAt(item)} />;
};

export default PreviewRow;
