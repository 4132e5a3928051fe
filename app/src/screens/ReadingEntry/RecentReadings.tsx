import type { ReadingType } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loading, Section, Text } from '../../components';
import { useLatestReadings } from '../../hooks/useReadings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import ReadingChart from '../shared/ReadingChart';
import ReadingRow from '../shared/ReadingRow';
import { otherType } from './draft';

const LISTED = 30;

const RecentReadings = ({ firstType }: { firstType: ReadingType }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const readings = useLatestReadings(LISTED);
  const openHistory = (): void => navigation.navigate('ReadingHistory', { type: firstType });

  return (
    <Section
      title={t('readings.recent')}
      trailing={<Button variant="link" label={t('readings.card.open')} onPress={openHistory} />}
    >
      {!readings && <Loading />}
      {readings?.length === 0 && <Text color="secondary">{t('readings.none')}</Text>}
      {[firstType, otherType(firstType)].map(
        (type) =>
          readings?.some((reading) => reading.type === type) && (
            <ReadingChart key={type} type={type} readings={readings} />
          ),
      )}
      {readings?.map((reading) => (
        <ReadingRow key={reading.id} reading={reading} />
      ))}
    </Section>
  );
};

export default RecentReadings;
