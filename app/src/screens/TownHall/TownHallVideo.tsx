import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';
import NotFetched from '../../clinic/NotFetched';
import { useRecordingUrl } from '../../clinic/useClinicFiles';
import { Loading } from '../../components';
import BackgroundVideo from '../../device/backgroundVideo';
import { styles } from './styles';

interface TownHallVideoProps {
  source: string;
  title: string;
  positionRef: RefObject<number>;
}

const TownHallVideo = ({ source, title, positionRef }: TownHallVideoProps): ReactElement => {
  const { value: url, fail, retry } = useRecordingUrl(source);
  if (url === null) return <NotFetched onRetry={retry} />;
  return (
    <View style={styles.stage}>
      {url === undefined ? (
        <Loading />
      ) : (
        <BackgroundVideo
          url={url}
          title={title}
          startSeconds={positionRef.current}
          onProgress={(seconds) => (positionRef.current = seconds)}
          onError={fail}
        />
      )}
    </View>
  );
};

export default TownHallVideo;
