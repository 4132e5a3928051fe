import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Absence } from '@protocol/core/records';
import { EmptyState, Loading, Screen } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/types';
import AwayForm from './AwayForm';

const DaysAwayEditor = ({ route }: RouteProps<'DaysAwayEditor'>): ReactElement => {
  const { t } = useTranslation();
  const { id, date } = route.params ?? {};
  const stored = useRecord('absences', id);
  // The form keeps what it opened with, whatever another device does meanwhile.
  const [opened, setOpened] = useState<Absence>();
  if (stored && !opened) setOpened(stored);
  if (id && !opened) {
    return (
      <Screen title={t('tasks.away.edit')}>
        {stored === null ? <EmptyState icon="calendar-remove-outline" message={t('tasks.away.gone')} /> : <Loading />}
      </Screen>
    );
  }
  return <AwayForm opened={opened} date={date} />;
};

export default DaysAwayEditor;
