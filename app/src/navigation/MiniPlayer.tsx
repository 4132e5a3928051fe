import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { listenTo, stopListening, useListening } from '../clinic/useListening';
import { cardSurface, Icon, IconButton, Tappable, Text } from '../components';
import { colors, sizes, space } from '../constants/theme';
import { audioPlayer } from '../device/audioPlayer';
import { JUMP_SECONDS } from '../device/playback.types';
import { formatDuration } from '../locales/format';
import { navigationRef } from './navigationRef';

const openTownHall = (id: string): void =>
  navigationRef.navigate('Tabs', {
    screen: 'LearnTab',
    params: { screen: 'TownHall', params: { id }, initial: false, pop: true },
  });

/** Sits on the tab bar, so that it stays while the patient moves about the app. */
const MiniPlayer = (): ReactElement | null => {
  const { t } = useTranslation();
  const { item, isStarting, isPlaying, seconds, length, hasFailed } = useListening();
  if (!item) return null;
  const resume = (): Promise<void> => (hasFailed ? listenTo(item, seconds) : audioPlayer.play());
  return (
    <View role="region" aria-label={t('learn.player.name')} style={styles.player}>
      <Tappable onPress={() => openTownHall(item.id)} style={styles.title}>
        <Text
          testID={hasFailed ? undefined : 'excerpt'}
          variant="label"
          style={styles.words}
          numberOfLines={hasFailed ? undefined : 1}
          maxScale={1.3}
        >
          {hasFailed ? t('learn.player.failed') : item.title}
        </Text>
        <Icon name="chevron-right" color={colors.muted} />
      </Tappable>
      <View style={styles.controls}>
        <View style={styles.position}>
          {isStarting ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.action} />
          ) : (
            <>
              <Text variant="label" maxScale={1.2} style={styles.figures}>
                {formatDuration(seconds)}
              </Text>
              {length > 0 && (
                <Text variant="detail" color="secondary" maxScale={1.1}>
                  {t('learn.player.ofLength', { length: formatDuration(length) })}
                </Text>
              )}
            </>
          )}
        </View>
        <IconButton
          repeats
          icon="rewind-15"
          label={t('learn.player.back')}
          onPress={() => void audioPlayer.seekBy(-JUMP_SECONDS)}
        />
        <IconButton
          filled
          disabled={isStarting}
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'learn.player.pause' : 'learn.player.play')}
          onPress={() => void (isPlaying ? audioPlayer.pause() : resume())}
        />
        <IconButton
          repeats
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
  player: { ...cardSurface, backgroundColor: colors.raised, padding: space.sm, paddingTop: 0, marginBottom: space.sm },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingLeft: space.sm },
  words: { flexShrink: 1 },
  position: { minWidth: sizes.target, alignItems: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});

export default MiniPlayer;
