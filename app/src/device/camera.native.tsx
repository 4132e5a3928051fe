import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  useVideoOutput,
  VisionCamera,
  type Recorder,
} from 'react-native-vision-camera';
import { VIDEO_BITS_PER_SECOND, type MediaKind, type VideoClip, type ViewfinderProps } from './media.types';

/** A video needs the microphone too. */
export const requestCamera = async (kind: MediaKind): Promise<boolean> =>
  (await VisionCamera.requestCameraPermission()) && (kind === 'photo' || VisionCamera.requestMicrophonePermission());

export const Viewfinder = ({ kind, ref, onReady, onError }: ViewfinderProps): ReactElement => {
  // The library lets the phone lock itself, which ends a recording.
  useKeepAwake();
  const photos = usePhotoOutput({ containerFormat: 'jpeg' });
  const videos = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: kind === 'video',
    fileType: 'mp4',
  });
  const recording = useRef<Recorder>(undefined);

  useImperativeHandle(ref, () => ({
    takePhoto: async (): Promise<string> => `file://${(await photos.capturePhotoToFile({}, {})).filePath}`,
    record: async (mostSeconds): Promise<VideoClip> => {
      const recorder = await videos.createRecorder({ maxDuration: mostSeconds });
      recording.current = recorder;
      const start = Date.now();
      const path = await new Promise<string>((resolve, reject) => {
        recorder.startRecording(resolve, reject).catch(reject);
      });
      return { uri: `file://${path}`, seconds: Math.min((Date.now() - start) / 1000, mostSeconds), bytes: 0 };
    },
    stop: async (): Promise<void> => recording.current?.stopRecording(),
  }));

  return (
    <Camera
      isActive
      style={StyleSheet.absoluteFill}
      device={kind === 'video' ? 'front' : 'back'}
      outputs={[kind === 'video' ? videos : photos]}
      onStarted={onReady}
      onError={onError}
    />
  );
};
