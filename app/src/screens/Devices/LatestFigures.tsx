import { shiftDate } from '@protocol/core/calendar';
import type { Provider } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { useRecordsBetween } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatLongDate } from '../../locales/format';
import WearableTiles from '../../wearables/WearableTiles';

const RECENT_DAYS = 30;

const LatestFigures = ({ provider }: { provider: Provider }): ReactElement | null => {
  const { t } = useTranslation();
  const today = useToday();
  const days = useRecordsBetween('wearable-days', { from: shiftDate(today, -RECENT_DAYS), to: today });
  if (!days) return null;
  const [latest] = days.filter((day) => day.provider === provider).sort((a, b) => b.date.localeCompare(a.date));
  if (!latest) return <Text color="secondary">{t('devices.noFigures', { name: t(`devices.name.${provider}`) })}</Text>;
  return (
    <>
      <Text variant="strong">{formatLongDate(latest.date)}</Text>
      <WearableTiles day={latest} />
    </>
  );
};

export default LatestFigures;
