import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { stopListening } from '../clinic/useListening';
import { Button, Notice } from '../components';
import { requestCamera } from '../device/camera';
import type { MediaKind } from '../device/media.types';
import { pickPhoto, pickVideo } from '../device/mediaPicker';
import CameraCapture, { type Captured } from './CameraCapture';

interface MediaChooserProps {
  kind: MediaKind;
  onChosen: (captured: Captured) => Promise<void> | void;
  onCameraOpen?: (isOpen: boolean) => void;
}

/** The camera or the library. Being denied one never blocks the other. */
const MediaChooser = ({ kind, onChosen, onCameraOpen }: MediaChooserProps): ReactElement => {
  const { t } = useTranslation();
  const [camera, setCamera] = useState<'closed' | 'open' | 'denied'>('closed');
  const [problem, setProblem] = useState<'libraryDenied' | 'unreadable' | 'cameraFailed'>();
  const [isBusy, setIsBusy] = useState(false);

  const showCamera = (state: typeof camera): void => {
    setCamera(state);
    onCameraOpen?.(state === 'open');
  };
  const attempt = (work: () => Promise<void> | void): void => {
    setProblem(undefined);
    setIsBusy(true);
    Promise.resolve(work())
      .catch(() => setProblem('unreadable'))
      .finally(() => setIsBusy(false));
  };
  const openCamera = async (): Promise<void> => {
    const isAllowed = await requestCamera(kind);
    // The microphone would record a town hall too.
    if (isAllowed && kind === 'video') await stopListening();
    showCamera(isAllowed ? 'open' : 'denied');
  };
  const pick = async (): Promise<void> => {
    const picked = await (kind === 'video' ? pickVideo() : pickPhoto());
    if (picked === 'denied') {
      setProblem('libraryDenied');
    } else if (picked !== 'cancelled') {
      await onChosen(picked);
    }
  };

  if (camera === 'open') {
    return (
      <CameraCapture
        kind={kind}
        onCancel={() => showCamera('closed')}
        onCaptured={(captured) => {
          showCamera('closed');
          attempt(() => onChosen(captured));
        }}
        onError={() => {
          showCamera('closed');
          setProblem('cameraFailed');
        }}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="camera-outline"
        disabled={camera === 'denied'}
        label={t(`media.${kind}.capture`)}
        onPress={() => void openCamera().catch(() => showCamera('denied'))}
      />
      {camera === 'denied' && <Notice message={t(`media.${kind}.cameraDenied`)} />}
      <Button
        variant="secondary"
        icon="image-outline"
        busy={isBusy}
        label={t(`media.${kind}.pick`)}
        onPress={() => attempt(pick)}
      />
      {problem && <Notice tone="danger" message={t(`media.${kind}.${problem}`)} />}
    </>
  );
};

export default MediaChooser;
