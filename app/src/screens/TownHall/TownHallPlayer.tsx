import type { ContentItem } from '@protocol/core/records';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { notePlace, usePlace } from '../../clinic/places';
import { listenTo, stopListening, useListening } from '../../clinic/useListening';
import { Button, Icon, SwitchRow, Tappable, Text } from '../../components';
import { formatDuration } from '../../locales/format';
import { styles } from './styles';
import TownHallVideo from './TownHallVideo';

/** Video or audio, never both, and each takes up where the other left off. */
const TownHallPlayer = ({ item }: { item: ContentItem }): ReactElement | null => {
  const { t } = useTranslation();
  const isListening = useListening((state) => state.item?.id === item.id);
  const [isWatching, setIsWatching] = useState(false);
  const place = usePlace(item.id);
  // Leaving the screen ends the video, so that it cannot play under something else. Locking the phone does not.
  useFocusEffect(useCallback(() => () => setIsWatching(false), []));
  if (!place) return null;

  const watch = (): void => {
    void stopListening();
    setIsWatching(true);
  };
  const listen = (): void => {
    setIsWatching(false);
    void listenTo(item, place());
  };
  const startOver = (): void => {
    notePlace(item.id, 0);
    (item.mediaUrl ? watch : listen)();
  };
  const playLabel = t(item.mediaUrl ? 'learn.player.watch' : 'learn.player.listen');
  return (
    <>
      {item.mediaUrl && isWatching ? (
        <TownHallVideo
          source={item.mediaUrl}
          title={item.title}
          place={place}
          onProgress={(seconds) => notePlace(item.id, seconds)}
        />
      ) : !item.mediaUrl && isListening ? (
        <Text color="secondary">{t('learn.player.isBelow')}</Text>
      ) : (
        <Tappable aria-label={playLabel} onPress={item.mediaUrl ? watch : listen} style={styles.stage}>
          <View style={styles.play}>
            <Icon name="play" size={40} />
          </View>
          <Text variant="strong">{playLabel}</Text>
        </Tappable>
      )}
      {!isWatching && !isListening && place() >= 1 && (
        <View>
          <Text centered color="secondary">
            {t('learn.player.goesOn', { place: formatDuration(place()) })}
          </Text>
          <Button variant="link" label={t('learn.player.startOver')} onPress={startOver} />
        </View>
      )}
      {!!item.mediaUrl && (
        <SwitchRow
          label={t('learn.player.audioOnly')}
          detail={t('learn.player.audioOnlyHint')}
          value={isListening}
          onChange={(isOn) => (isOn ? listen() : watch())}
        />
      )}
    </>
  );
};

export default TownHallPlayer;
