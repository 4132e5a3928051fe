import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { holdBlob } from './keptFiles.web';
import { VIDEO_BITS_PER_SECOND, type MediaKind, type VideoClip, type ViewfinderProps } from './media.types';
import { toJpeg } from './mediaPicker.web';

const FILL = { width: '100%', height: '100%', objectFit: 'contain', position: 'absolute' } as const;

const openCamera = async (kind: MediaKind): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: kind === 'video' ? 'user' : 'environment', width: 1280 },
    audio: kind === 'video',
  });

const release = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

export const requestCamera = (kind: MediaKind): Promise<boolean> =>
  openCamera(kind)
    .then(release)
    .then(
      () => true,
      () => false,
    );

export const Viewfinder = ({ kind, ref, onReady, onError }: ViewfinderProps): ReactElement => {
  const preview = useRef<HTMLVideoElement>(null);
  const recording = useRef<MediaRecorder>(undefined);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const opening = openCamera(kind);
    opening.then((stream) => preview.current && (preview.current.srcObject = stream)).catch(() => fail());
    return (): void => void opening.then(release, () => undefined);
  }, [kind]);

  useImperativeHandle(ref, () => ({
    takePhoto: (): Promise<string> => toJpeg(preview.current as HTMLVideoElement),
    record: (mostSeconds): Promise<VideoClip> =>
      new Promise((resolve, reject) => {
        const stream = preview.current?.srcObject as MediaStream;
        const recorder = new MediaRecorder(stream, { videoBitsPerSecond: VIDEO_BITS_PER_SECOND });
        const start = Date.now();
        const cap = setTimeout(() => recorder.stop(), mostSeconds * 1000);
        recorder.onerror = reject;
        recorder.ondataavailable = ({ data }): void => {
          clearTimeout(cap);
          resolve({
            uri: holdBlob(data),
            seconds: Math.min((Date.now() - start) / 1000, mostSeconds),
            bytes: data.size,
          });
        };
        recorder.start();
        recording.current = recorder;
      }),
    stop: async (): Promise<void> => recording.current?.stop(),
  }));

  return <video ref={preview} autoPlay muted playsInline aria-hidden style={FILL} onPlaying={onReady} />;
};
