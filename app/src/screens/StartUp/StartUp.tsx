import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState, LoadFailure, Loading, Text } from '../../components';
import { session } from '../../store';
import { styles } from './styles';

interface StartUpProps {
  status: 'opening' | 'open-elsewhere' | 'unreadable' | 'newer-format';
}

/** Shown until the store on this device is open. */
const StartUp = ({ status }: StartUpProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <SafeAreaView role="main" style={styles.fill}>
      <ScrollView contentContainerStyle={styles.page}>
        <Text variant="title" heading={1} centered>
          {t('common.appName')}
        </Text>
        {status === 'opening' && <Loading message={t('startUp.opening')} />}
        {status === 'unreadable' && (
          <LoadFailure
            message={t('startUp.unreadable')}
            hint={t('startUp.unreadableHint')}
            onRetry={() => void session.open()}
          />
        )}
        {status === 'open-elsewhere' && (
          <EmptyState icon="tab" message={t('startUp.openElsewhere')} hint={t('startUp.openElsewhereHint')} />
        )}
        {status === 'newer-format' && (
          <EmptyState icon="update" message={t('startUp.newerFormat')} hint={t('startUp.newerFormatHint')} />
        )}
      </ScrollView>
    </SafeAreaView>
  );
};

export default StartUp;
