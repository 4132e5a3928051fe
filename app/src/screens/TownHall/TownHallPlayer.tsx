import type { ContentItem } from '@protocol/core/records';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listenTo, stopListening, useListening } from '../../clinic/useListening';
import { Icon, SwitchRow, Tappable, Text } from '../../components';
import { styles } from './styles';
import TownHallVideo from './TownHallVideo';

/** Video or audio, never both, and each takes up where the other left off. */
const TownHallPlayer = ({ item }: { item: ContentItem }): ReactElement => {
  const { t } = useTranslation();
  const isAudioOnly = useListening((state) => state.item?.id === item.id);
  const [isWatching, setIsWatching] = useState(false);
  const position = useRef(isAudioOnly ? useListening.getState().seconds : 0);
  useEffect(
    () =>
      useListening.subscribe((now) => {
        if (now.item?.id === item.id) position.current = now.seconds;
      }),
    [item.id],
  );
  // Leaving the screen ends the video, so that it cannot play under something else. Locking the phone does not.
  useFocusEffect(useCallback(() => () => setIsWatching(false), []));
  const watch = (): void => {
    void stopListening();
    setIsWatching(true);
  };
  const listen = (): void => {
    setIsWatching(false);
    void listenTo(item, position.current);
  };
  return (
    <>
      {item.mediaUrl &&
        (isWatching ? (
          <TownHallVideo source={item.mediaUrl} title={item.title} positionRef={position} />
        ) : (
          <Tappable aria-label={t('learn.player.watch')} onPress={watch} style={styles.stage}>
            <View style={styles.play}>
              <Icon name="play" size={40} />
            </View>
            <Text variant="strong">{t('learn.player.watch')}</Text>
          </Tappable>
        ))}
      <SwitchRow
        label={t('learn.player.audioOnly')}
        detail={t('learn.player.audioOnlyHint')}
        value={isAudioOnly}
        onChange={(isOn) => (isOn ? listen() : watch())}
      />
    </>
  );
};

export default TownHallPlayer;
