import { LIMITS } from '@protocol/core/records';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Text } from '../components';
import { colors, space } from '../constants/theme';
import { Viewfinder } from '../device/camera';
import type { MediaKind, VideoClip, ViewfinderHandle } from '../device/media.types';
import { formatDuration } from '../locales/format';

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

/** It takes the whole screen, so that the shutter is always in view and the form's Save is not. */
const CameraCapture = ({ kind, onCaptured, onCancel, onError }: CameraCaptureProps): ReactElement => {
  const { t } = useTranslation();
  const camera = useRef<ViewfinderHandle>(null);
  const [phase, setPhase] = useState<'starting' | 'ready' | 'capturing'>('starting');

  const { top, bottom, left, right } = useSafeAreaInsets();
  const isRecording = kind === 'video' && phase === 'capturing';

  const stop = (): void => void camera.current?.stop().catch(onError);
  const capture = (): void => {
    setPhase('capturing');
    const capturing: Promise<Captured> | undefined =
      kind === 'video'
        ? camera.current?.record(LIMITS.videoSeconds)
        : camera.current?.takePhoto().then((uri) => ({ uri }));
    capturing?.then(onCaptured, onError);
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={t('media.camera')}
      // Going back during a recording keeps what was recorded.
      onRequestClose={isRecording ? stop : onCancel}
    >
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
        <View style={styles.viewfinder}>
          <Viewfinder
            ref={camera}
            kind={kind}
            onReady={() => setPhase((now) => (now === 'starting' ? 'ready' : now))}
            onError={onError}
          />
        </View>
        <View style={styles.controls}>
          {isRecording ? (
            <>
              <RecordingClock />
              <Button variant="danger" icon="stop" label={t('media.video.stop')} onPress={stop} />
            </>
          ) : (
            <>
              <Button busy={phase !== 'ready'} label={t(`media.${kind}.shutter`)} onPress={capture} />
              <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
            </>
          )}
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  viewfinder: { flex: 1, overflow: 'hidden' },
  controls: { gap: space.sm, padding: space.gutter },
});

export default CameraCapture;
