import type { ReactElement } from 'react';
import type { BackgroundVideoProps } from './playback.types';

const FRAME = { width: '100%', aspectRatio: '16 / 9' };

const BackgroundVideo = ({ url, title, startSeconds, onProgress, onError }: BackgroundVideoProps): ReactElement => (
  <video
    aria-label={title}
    src={url}
    style={FRAME}
    controls
    autoPlay
    playsInline
    onLoadedMetadata={({ currentTarget }) => (currentTarget.currentTime = startSeconds)}
    onTimeUpdate={({ currentTarget }) => onProgress(currentTarget.currentTime)}
    onEnded={() => onProgress(0)}
    onError={onError}
  />
);

export default BackgroundVideo;
