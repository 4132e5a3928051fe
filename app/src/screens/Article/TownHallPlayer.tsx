import type { ContentItem } from '@protocol/core/records';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SwitchRow } from '../../components';
import { listenTo, stopListening, useListening } from '../../hooks/useListening';
import TownHallVideo from './TownHallVideo';

/** Video or audio, never both, and each takes up where the other left off. */
const TownHallPlayer = ({ item }: { item: ContentItem }): ReactElement => {
  const { t } = useTranslation();
  const isAudioOnly = useListening((state) => state.item?.id === item.id);
  const [isWatching, setIsWatching] = useState(false);
  const position = useRef(0);
  // Leaving the screen ends the video, so that it cannot play under something else. Locking the phone does not.
  useFocusEffect(useCallback(() => () => setIsWatching(false), []));
  const watch = (): void => {
    if (isAudioOnly) position.current = useListening.getState().seconds;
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
          <Button icon="play" label={t('learn.player.watch')} onPress={watch} />
        ))}
      <SwitchRow
        label={t('learn.player.audioOnly')}
        value={isAudioOnly}
        onChange={(isOn) => (isOn ? listen() : watch())}
      />
    </>
  );
};

export default TownHallPlayer;
