import { useState, type ReactElement } from 'react';
import type { BackgroundVideoProps } from './playback.types';

const FRAME = { width: '100%', aspectRatio: '16 / 9' };

const BackgroundVideo = ({ url, title, startSeconds, onProgress, onError }: BackgroundVideoProps): ReactElement => {
  // As part of the address, the place is known before any of the video plays.
  const [start] = useState(startSeconds.toFixed(1));
  return (
    <video
      aria-label={title}
      src={`${url.split('#')[0]}#t=${start}`}
      style={FRAME}
      controls
      autoPlay
      playsInline
      onTimeUpdate={({ currentTarget }) => onProgress(currentTarget.currentTime)}
      onEnded={() => onProgress(0)}
      onError={onError}
    />
  );
};

export default BackgroundVideo;
