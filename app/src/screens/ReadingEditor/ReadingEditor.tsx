import { isFromWearable } from '@protocol/core/readings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, MenuRow, Notice, Screen, showBanner, trySaving } from '../../components';
import { addReadings, deleteReading } from '../../readings/recording';
import { useRecord } from '../../hooks/useRecords';
import { useUser } from '../../hooks/useUser';
import { formatMeasuredAt, formatReading } from '../../locales/formatReading';
import type { RouteProps } from '../../navigation/types';
import ReadingForm from '../ReadingEntry/ReadingForm';

const ReadingEditor = ({ route }: RouteProps<'ReadingEditor'>): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const stored = useRecord('readings', route.params.id);
  // The form keeps the reading as it was opened, while a save moves it between months or a delete removes it.
  const [reading, setReading] = useState(stored);
  if (stored && !reading) setReading(stored);

  if (!reading) {
    return (
      <Screen title={t('readings.editor.title')}>
        {stored === null ? <EmptyState icon="water-off" message={t('readings.editor.gone')} /> : <Loading />}
      </Screen>
    );
  }

  if (isFromWearable(reading)) {
    return (
      <Screen title={t('readings.editor.readOnlyTitle')}>
        <MenuRow icon="watch" label={formatReading(reading, glucoseUnit)} detail={formatMeasuredAt(reading)} />
        <Notice message={t('readings.editor.readOnly')} />
      </Screen>
    );
  }

  const remove = (): Promise<boolean> =>
    trySaving(async () => {
      await deleteReading(reading);
      const undo = (): unknown => trySaving(() => addReadings([stored ?? reading]));
      showBanner({ message: t('readings.editor.deleted'), action: { label: t('common.undo'), onPress: undo } });
    });

  return <ReadingForm initialType={reading.type} stored={reading} onDelete={remove} />;
};

export default ReadingEditor;
