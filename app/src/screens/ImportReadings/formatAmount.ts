import { i18n } from '../../locales';
import { formatNumber } from '../../locales/format';

export interface Amount {
  readingCount: number;
  sensorCount: number;
}

/** "3 readings", "2,016 sensor values", or both. */
export const formatAmount = ({ readingCount, sensorCount }: Amount): string => {
  const readings = i18n.t('importing.readings', { count: readingCount, total: formatNumber(readingCount) });
  const sensorValues = i18n.t('importing.sensorValues', { count: sensorCount, total: formatNumber(sensorCount) });
  if (sensorCount === 0) return readings;
  return readingCount === 0 ? sensorValues : i18n.t('importing.both', { readings, sensorValues });
};
