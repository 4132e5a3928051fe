import { shiftDate } from '@protocol/core/calendar';
import type { Provider, WearableDay } from '@protocol/core/records';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { useRecordsBetween } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatLongDate } from '../../locales/format';
import WearableTiles from '../../wearables/WearableTiles';

const RECENT_DAYS = 30;

const FIELDS = ['steps', 'sleepMinutes', 'restingHr', 'readinessScore'] as const;

/** Each figure only on the latest day that has it, newest day first: by morning, today often has steps alone. */
const latestOfEach = (days: WearableDay[]): WearableDay[] => {
  const newest = [...days].sort((a, b) => b.date.localeCompare(a.date));
  const sources = FIELDS.map((field) => newest.find((day) => day[field] !== null));
  return newest
    .filter((day) => sources.includes(day))
    .map((day) => ({
      ...day,
      ...Object.fromEntries(FIELDS.map((field, at) => [field, sources[at] === day ? day[field] : null])),
    }));
};

const LatestFigures = ({ provider }: { provider: Provider }): ReactElement | null => {
  const { t } = useTranslation();
  const today = useToday();
  const days = useRecordsBetween('wearable-days', { from: shiftDate(today, -RECENT_DAYS), to: today });
  if (!days) return null;
  const latest = latestOfEach(days.filter((day) => day.provider === provider));
  if (latest.length === 0)
    return <Text color="secondary">{t('devices.noFigures', { name: t(`devices.name.${provider}`) })}</Text>;
  return (
    <>
      {latest.map((day) => (
        <Fragment key={day.date}>
          <Text variant="strong">{formatLongDate(day.date)}</Text>
          <WearableTiles day={day} />
        </Fragment>
      ))}
    </>
  );
};

export default LatestFigures;
