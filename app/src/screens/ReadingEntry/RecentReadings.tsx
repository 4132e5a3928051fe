import type { ReadingType } from '@protocol/core/records';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartlyDownloaded } from '../../account/Download';
import { Button, Loading, Section, Text } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import ReadingChart from '../../readings/ReadingChart';
import ReadingRow from '../../readings/ReadingRow';
import { useReadingList } from '../../readings/useReadingList';
import { useLatestReadings } from '../../readings/useReadings';
import { otherType } from './draft';

const LISTED = 30;
const ABOVE_CHARTS = 2;

const RecentReadings = ({ firstType }: { firstType: ReadingType }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const readings = useLatestReadings(LISTED);
  const list = useReadingList();
  // The charts and older rows lie below the screen's edge, so they are drawn once the field can be typed in.
  const showsAll = useDeferredValue(!!readings, false);
  const openHistory = (): void => navigation.navigate('ReadingHistory', { type: firstType });
  const renderRows = (start: number, end?: number): ReactElement[] | undefined =>
    readings?.slice(start, end).map((reading) => <ReadingRow key={reading.id} reading={reading} list={list} />);

  return (
    <Section
      title={t('readings.recent')}
      trailing={<Button variant="link" label={t('readings.card.open')} onPress={openHistory} />}
    >
      <PartlyDownloaded />
      {readings?.length === 0 && <Text color="secondary">{t('readings.none')}</Text>}
      {renderRows(0, ABOVE_CHARTS)}
      {showsAll ? (
        <>
          {[firstType, otherType(firstType)].map(
            (type) =>
              readings?.some((reading) => reading.type === type) && (
                <ReadingChart key={type} type={type} readings={readings} />
              ),
          )}
          {renderRows(ABOVE_CHARTS)}
        </>
      ) : (
        <Loading />
      )}
    </Section>
  );
};

export default RecentReadings;
