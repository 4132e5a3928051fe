import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Field } from '../../components';
import { shrinkPhoto } from '../../device/mediaPicker';
import MediaChooser from '../../diary/MediaChooser';
import { mediaStyles } from '../../diary/mediaStyles';
import SavedMedia from '../../diary/SavedMedia';
import UploadStatus from '../../diary/UploadStatus';
import type { MealPhoto } from './useMealPhoto';

const TALLEST = 3 / 4;

const MealPhotoField = ({ photo: { saved, chosen, choose } }: { photo: MealPhoto }): ReactElement => {
  const { t } = useTranslation();
  const standing = chosen === undefined ? saved : null;
  const [shape, setShape] = useState<{ aspectRatio: number }>();
  // Cached in memory only, so that no copy outlives a sign-out, and by name, since each signed address is new.
  const show = (uri: string, onError?: () => void): ReactElement => (
    <Image
      source={{ uri, cacheKey: standing?.name }}
      cachePolicy="memory"
      alt={t('media.photo.described')}
      accessibilityLabel={t('media.photo.described')}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      onLoad={({ source }) => setShape({ aspectRatio: Math.max(TALLEST, source.width / source.height) })}
      onError={onError}
    />
  );
  return (
    <Field label={t('media.photo.label')}>
      <View style={mediaStyles.stack}>
        {chosen ? <View style={[mediaStyles.frame, shape]}>{show(chosen)}</View> : null}
        {standing && <SavedMedia file={standing} frameStyle={shape} show={show} />}
        {standing?.isLocal && standing.state !== 'failed' && <UploadStatus kind="photo" file={standing} />}
        {chosen || standing ? (
          <Button variant="dangerLink" label={t('media.photo.remove')} onPress={() => choose(null)} />
        ) : (
          <MediaChooser kind="photo" onChosen={async ({ uri }) => choose(await shrinkPhoto(uri))} />
        )}
      </View>
    </Field>
  );
};

export default MealPhotoField;
