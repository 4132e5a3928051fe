import { useEffect } from 'react';

export const VisionCamera = {
  requestCameraPermission: jest.fn(async () => true),
  requestMicrophonePermission: jest.fn(async () => true),
};

export const CommonResolutions = { HD_16_9: { width: 720, height: 1280 } };

const photoOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/cache/shot.jpg' })) };

const videoOutput = {
  createRecorder: jest.fn(async () => {
    let finish: (path: string, reason: string) => void;
    return {
      startRecording: async (onFinished: typeof finish) => void (finish = onFinished),
      stopRecording: async () => finish('/cache/clip.mp4', 'stopped'),
    };
  }),
};

export const usePhotoOutput = () => photoOutput;
export const useVideoOutput = () => videoOutput;

export const Camera = ({ onStarted }: { onStarted: () => void }) => {
  useEffect(() => onStarted(), [onStarted]);
  return null;
};
