import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import SyncNotices from '../shared/SyncNotices';
import ClinicRows from './ClinicRows';
import { styles } from './styles';

const More = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('more.title')}>
      <SyncNotices />
      <View style={styles.menu}>
        <ClinicRows />
        <MenuRow
          icon="watch"
          label={t('devices.title')}
          detail={t('devices.menuDetail')}
          onPress={() => navigation.navigate('Devices')}
        />
        <MenuRow
          icon="cog-outline"
          label={t('settings.title')}
          detail={t('more.settingsDetail')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </Screen>
  );
};

export default More;
