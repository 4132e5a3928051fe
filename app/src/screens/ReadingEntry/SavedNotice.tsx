import { targetClassOf } from '@protocol/core/readings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useAnnouncement } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { formatAsEntered } from '../../locales/formatReading';
import { useTargets } from '../../readings/useReadings';

/** It stays until the next entry, so that nobody has to remember whether they pressed Save. */
const SavedNotice = ({ ids: [first, second] }: { ids: readonly string[] }): ReactElement | null => {
  const { t } = useTranslation();
  const targets = useTargets();
  // Read from the store, since either can be corrected or deleted from the list below.
  const readings = [useRecord('readings', first), useRecord('readings', second)].filter((reading) => !!reading);
  const title = t(readings.length > 1 ? 'readings.savedBoth' : 'readings.saved');
  useAnnouncement(readings.length > 0 ? title : undefined);
  if (readings.length === 0) return null;
  const lines = readings.map((reading) => {
    const found = targets && targetClassOf(reading, targets);
    return [formatAsEntered(reading), found && t(`readings.classes.${found}`)].filter(Boolean).join(' · ');
  });
  return <Notice icon="check-circle-outline" title={title} message={lines.join('\n')} />;
};

export default SavedNotice;
