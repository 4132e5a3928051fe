import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Pill } from '../components';
import type { MediaKind } from '../device/media.types';
import { uploads } from './uploads';
import type { AttachedFile } from './useAttachment';

const UploadStatus = ({ kind, file }: { kind: MediaKind; file: AttachedFile | null }): ReactElement => {
  const { t } = useTranslation();
  switch (file?.state) {
    case 'failed':
      return (
        <Notice
          tone="danger"
          title={t(`media.${kind}.uploadFailed`)}
          message={t(`media.upload.${file.cause}Hint`)}
          action={
            file.cause === 'refused' ? undefined : { label: t('media.upload.retry'), onPress: () => uploads.retry() }
          }
        />
      );
    case 'uploading':
      return <Pill icon="cloud-upload-outline" label={t('media.upload.uploading', { percent: file.percent })} />;
    case 'uploaded':
      return <Pill tone="good" icon="cloud-check-outline" label={t('media.upload.uploaded')} />;
    case 'waiting':
      return <Pill icon="clock-outline" label={t('media.upload.waiting')} />;
    default:
      return <Pill tone="fair" icon="video-off-outline" label={t('media.video.missing')} />;
  }
};

export default UploadStatus;
