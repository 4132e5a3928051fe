import { useState, type ReactElement, type RefObject } from 'react';
import { Loading } from '../../components';
import BackgroundVideo from '../../device/backgroundVideo';
import { useRecordingUrl } from '../../hooks/useClinicFiles';
import NotFetched from '../shared/NotFetched';

interface TownHallVideoProps {
  source: string;
  title: string;
  positionRef: RefObject<number>;
}

const TownHallVideo = ({ source, title, positionRef }: TownHallVideoProps): ReactElement => {
  const { value: url, retry } = useRecordingUrl(source);
  const [hasFailed, setHasFailed] = useState(false);
  if (url === null || hasFailed) {
    return (
      <NotFetched
        onRetry={() => {
          setHasFailed(false);
          retry();
        }}
      />
    );
  }
  if (url === undefined) return <Loading />;
  return (
    <BackgroundVideo
      url={url}
      title={title}
      startSeconds={positionRef.current}
      onProgress={(seconds) => (positionRef.current = seconds)}
      onError={() => setHasFailed(true)}
    />
  );
};

export default TownHallVideo;
