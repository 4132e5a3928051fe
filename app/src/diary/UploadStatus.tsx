import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Pill } from '../components';
import { uploads } from './uploads';
import type { AttachedFile } from './useAttachment';

const UploadStatus = ({ file }: { file: AttachedFile | null }): ReactElement => {
  const { t } = useTranslation();
  switch (file?.state) {
    case 'failed':
      return (
        <Notice
          tone="danger"
          title={t('media.upload.failed')}
          message={t(`media.upload.${file.cause}Hint`)}
          action={{ label: t('media.upload.retry'), onPress: () => uploads.retry() }}
        />
      );
    case 'uploading':
      return <Pill icon="cloud-upload-outline" label={t('media.upload.uploading', { percent: file.percent })} />;
    case 'uploaded':
      return <Pill tone="good" icon="cloud-check-outline" label={t('media.upload.uploaded')} />;
    default:
      return <Pill icon="clock-outline" label={t(file ? 'media.upload.waiting' : 'media.upload.elsewhere')} />;
  }
};

export default UploadStatus;
