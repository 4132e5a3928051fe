import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { BackgroundVideoProps } from './playback.types';

const BackgroundVideo = ({ url, title, startSeconds, onProgress, onError }: BackgroundVideoProps): ReactElement => {
  const [startPosition] = useState(Math.round(startSeconds * 1000));
  const source = useMemo(() => ({ uri: url, startPosition, metadata: { title } }), [url, startPosition, title]);
  return (
    <Video
      accessibilityLabel={title}
      source={source}
      style={styles.video}
      resizeMode="contain"
      controls
      playInBackground
      playWhenInactive
      showNotificationControls
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={() => onProgress(0)}
      onError={onError}
    />
  );
};

const styles = StyleSheet.create({ video: { width: '100%', aspectRatio: 16 / 9 } });

export default BackgroundVideo;
