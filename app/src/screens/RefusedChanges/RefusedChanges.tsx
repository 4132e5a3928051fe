import { keyOfRow } from '@protocol/core/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen, Text } from '../../components';
import { useRefusals } from '../../hooks/useSyncStatus';
import RefusalCard from './RefusalCard';

const RefusedChanges = (): ReactElement => {
  const { t } = useTranslation();
  const refusals = useRefusals();
  return (
    <ListScreen
      title={t('sync.refused.title')}
      data={refusals}
      keyExtractor={({ write }) => keyOfRow(write)}
      renderItem={({ item }) => <RefusalCard refusal={item} />}
    >
      {refusals.length > 0 ? (
        <Text color="secondary">{t('sync.refused.intro')}</Text>
      ) : (
        <EmptyState icon="cloud-check-outline" message={t('sync.refused.none')} />
      )}
    </ListScreen>
  );
};

export default RefusedChanges;
