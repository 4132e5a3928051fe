import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardSurface, IconButton, Text } from '../components';
import { colors, space } from '../constants/theme';
import { audioPlayer } from '../device/audioPlayer';
import { JUMP_SECONDS } from '../device/playback.types';
import { listenTo, stopListening, useListening } from '../hooks/useListening';

const formatPosition = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** Sits on the tab bar, so that it stays while the patient moves about the app. */
const MiniPlayer = (): ReactElement | null => {
  const { t } = useTranslation();
  const { item, isPlaying, seconds, hasFailed } = useListening();
  if (!item) return null;
  const resume = (): Promise<void> => (hasFailed ? listenTo(item, seconds) : audioPlayer.play());
  return (
    <View role="region" aria-label={t('learn.player.name')} style={styles.player}>
      <Text variant="label" centered numberOfLines={2} maxScale={1.3}>
        {hasFailed ? t('learn.player.failed') : item.title}
      </Text>
      <View style={styles.controls}>
        <Text variant="label" color="secondary" maxScale={1.3}>
          {formatPosition(seconds)}
        </Text>
        <IconButton
          icon="rewind-15"
          label={t('learn.player.back')}
          onPress={() => void audioPlayer.seekBy(-JUMP_SECONDS)}
        />
        <IconButton
          filled
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'learn.player.pause' : 'learn.player.play')}
          onPress={() => void (isPlaying ? audioPlayer.pause() : resume())}
        />
        <IconButton
          icon="fast-forward-15"
          label={t('learn.player.forward')}
          onPress={() => void audioPlayer.seekBy(JUMP_SECONDS)}
        />
        <IconButton
          icon="close"
          color="secondary"
          label={t('learn.player.stop')}
          onPress={() => void stopListening()}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  player: { ...cardSurface, backgroundColor: colors.raised, padding: space.sm, marginBottom: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});

export default MiniPlayer;
