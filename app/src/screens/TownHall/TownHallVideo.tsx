import type { ReactElement } from 'react';
import { View } from 'react-native';
import NotFetched from '../../clinic/NotFetched';
import { useRecordingUrl } from '../../clinic/useClinicFiles';
import { Loading } from '../../components';
import BackgroundVideo from '../../device/backgroundVideo';
import { styles } from './styles';

interface TownHallVideoProps {
  source: string;
  title: string;
  /** Asked when the video starts, which it does again after a failure. */
  place: () => number;
  onProgress: (seconds: number) => void;
}

const TownHallVideo = ({ source, title, place, onProgress }: TownHallVideoProps): ReactElement => {
  const { value: url, fail, retry } = useRecordingUrl(source);
  if (url === null) return <NotFetched onRetry={retry} />;
  return (
    <View style={styles.stage}>
      {url === undefined ? (
        <Loading />
      ) : (
        <BackgroundVideo url={url} title={title} startSeconds={place()} onProgress={onProgress} onError={fail} />
      )}
    </View>
  );
};

export default TownHallVideo;
