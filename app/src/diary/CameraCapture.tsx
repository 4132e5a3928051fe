import { LIMITS } from '@protocol/core/records';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../components';
import { Viewfinder } from '../device/camera';
import type { MediaKind, VideoClip, ViewfinderHandle } from '../device/media.types';
import { formatDuration } from '../locales/format';
import { mediaStyles } from './mediaStyles';

export type Captured = { uri: string } & Partial<VideoClip>;

interface CameraCaptureProps {
  kind: MediaKind;
  onCaptured: (captured: Captured) => void;
  onCancel: () => void;
  onError: () => void;
}

const RecordingClock = (): ReactElement => {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((before) => before + 1), 1000);
    return (): void => clearInterval(timer);
  }, []);
  return (
    <Text centered>
      {t('media.video.recording', { elapsed: formatDuration(seconds), most: formatDuration(LIMITS.videoSeconds) })}
    </Text>
  );
};

const CameraCapture = ({ kind, onCaptured, onCancel, onError }: CameraCaptureProps): ReactElement => {
  const { t } = useTranslation();
  const camera = useRef<ViewfinderHandle>(null);
  const [phase, setPhase] = useState<'starting' | 'ready' | 'capturing'>('starting');

  const capture = (): void => {
    setPhase('capturing');
    const capturing: Promise<Captured> | undefined =
      kind === 'video'
        ? camera.current?.record(LIMITS.videoSeconds)
        : camera.current?.takePhoto().then((uri) => ({ uri }));
    capturing?.then(onCaptured, onError);
  };

  return (
    <>
      <View style={mediaStyles.frame}>
        <Viewfinder
          ref={camera}
          kind={kind}
          onReady={() => setPhase((now) => (now === 'starting' ? 'ready' : now))}
          onError={onError}
        />
      </View>
      {kind === 'video' && phase === 'capturing' ? (
        <>
          <RecordingClock />
          <Button
            variant="danger"
            icon="stop"
            label={t('media.video.stop')}
            onPress={() => void camera.current?.stop().catch(onError)}
          />
        </>
      ) : (
        <>
          <Button busy={phase !== 'ready'} label={t(`media.${kind}.shutter`)} onPress={capture} />
          <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
        </>
      )}
    </>
  );
};

export default CameraCapture;
