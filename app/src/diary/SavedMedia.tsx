import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Loading, Notice } from '../components';
import { useIsOffline } from '../hooks/useSyncStatus';
import { mediaStyles } from './mediaStyles';
import { useFileUri, type AttachedFile } from './useAttachment';

interface SavedMediaProps {
  file: AttachedFile;
  frameStyle?: ViewStyle;
  show: (uri: string, onError: () => void) => ReactElement;
}

/** A saved photo or video, from this device or by a signed address. */
const SavedMedia = ({ file, frameStyle, show }: SavedMediaProps): ReactElement => {
  const { t } = useTranslation();
  const { value: uri, fail, retry } = useFileUri(file);
  const isOffline = useIsOffline();
  if (uri === null) {
    return (
      <Notice
        title={t(isOffline ? 'common.notAvailableOffline' : 'common.loadFailed')}
        message={t('common.checkConnection')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    );
  }
  return <View style={[mediaStyles.frame, frameStyle]}>{uri ? show(uri, fail) : <Loading />}</View>;
};

export default SavedMedia;
