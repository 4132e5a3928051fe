import type { LocalDate } from '@protocol/core/calendar';
import { newestFirst } from '@protocol/core/readings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, type IconName } from '../components';
import { useRecordsBetween } from '../hooks/useRecords';
import ReadingRow from './ReadingRow';
import { useReadingList } from './useReadingList';

/** A day's finger-stick readings, earliest first, so that nobody has to remember whether they measured. */
const DayReadings = ({ date, icon }: { date: LocalDate; icon?: IconName }): ReactElement | null => {
  const { t } = useTranslation();
  const readings = useRecordsBetween('readings', { from: date, to: date });
  const list = useReadingList();
  if (!readings?.length) return null;
  return (
    <Section title={t('readings.history.title')} icon={icon}>
      {newestFirst(readings)
        .reverse()
        .map((reading) => (
          <ReadingRow key={reading.id} reading={reading} list={list} timeOnly />
        ))}
    </Section>
  );
};

export default DayReadings;
