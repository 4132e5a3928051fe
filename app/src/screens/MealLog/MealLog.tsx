import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/types';
import MealForm from './MealForm';

const MealLog = ({ route }: RouteProps<'MealLog'>): ReactElement => {
  const { t } = useTranslation();
  const id = route.params?.id;
  const stored = useRecord('meals', id);
  // Once open, the form stays, whatever a save, a delete or a sync then does to the record.
  const [opened, setOpened] = useState(stored);
  if (stored && stored.id !== opened?.id) setOpened(stored);

  if (!id) return <MealForm day={route.params?.date} />;
  if (opened?.id === id) return <MealForm key={id} meal={opened} />;
  return (
    <Screen title={t('meals.editTitle')}>
      {stored === null ? (
        <EmptyState icon="food-off-outline" message={t('meals.gone')} hint={t('common.goneHint')} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
};

export default MealLog;
