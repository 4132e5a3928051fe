import { fitsOtherUnit, isRepeatOf } from '@protocol/core/readings';
import type { Reading } from '@protocol/core/records';
import { confirm } from '../../components';
import { i18n } from '../../locales';
import { formatLivedTime, formatNumber } from '../../locales/format';
import { formatReading } from '../../locales/formatReading';

const confirmUnit = async ({ type, value, unit }: Reading): Promise<boolean> => {
  if (value === null || !fitsOtherUnit(type, value, unit)) return true;
  const words = { value: formatNumber(value), unit };
  return confirm({
    title: i18n.t('readings.confirmUnit.title', words),
    message: i18n.t('readings.confirmUnit.message', words),
    confirmLabel: i18n.t('readings.confirmUnit.confirm', words),
    cancelLabel: i18n.t('readings.confirmUnit.cancel'),
  });
};

const confirmRepeat = async (reading: Reading, nearby: readonly Reading[]): Promise<boolean> => {
  const earlier = nearby.find((other) => isRepeatOf(other, reading));
  if (!earlier) return true;
  return confirm({
    title: i18n.t('readings.repeat.title'),
    message: i18n.t('readings.repeat.message', {
      value: formatReading(earlier, reading.unit),
      time: formatLivedTime(earlier.measuredAt),
    }),
    confirmLabel: i18n.t('readings.repeat.confirm'),
    cancelLabel: i18n.t('readings.repeat.cancel'),
  });
};

/** Resolves to whether the patient stands by every reading that could be a slip. */
export const askBeforeSaving = async (readings: readonly Reading[], nearby: readonly Reading[]): Promise<boolean> => {
  for (const reading of readings) {
    if (!(await confirmUnit(reading)) || !(await confirmRepeat(reading, nearby))) return false;
  }
  return true;
};
