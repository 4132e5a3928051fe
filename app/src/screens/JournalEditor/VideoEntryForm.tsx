import { videoProblem } from '@protocol/core/media';
import type { JournalEntry } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, confirm, Field, Notice, TextField } from '../../components';
import { ClipPlayer } from '../../device/clipPlayer';
import { newId } from '../../device/ids';
import { discardFile } from '../../device/keptFiles';
import type { Captured } from '../../diary/CameraCapture';
import { addVideoEntry, attachVideo, changeEntry, type Clip } from '../../diary/entries';
import MediaChooser from '../../diary/MediaChooser';
import { mediaStyles } from '../../diary/mediaStyles';
import SavedMedia from '../../diary/SavedMedia';
import UploadStatus from '../../diary/UploadStatus';
import { useAttachment, useDiscardLater } from '../../diary/useAttachment';
import EntryFrame from './EntryFrame';
import { errorIn } from './fieldErrors';

const VideoEntryForm = ({ entry }: { entry: JournalEntry | null }): ReactElement => {
  const { t } = useTranslation();
  // Saving again after a failure makes no second entry.
  const [id] = useState(newId);
  const saved = useAttachment('journal-entries', entry?.id);
  const [caption, setCaption] = useState(entry?.title ?? '');
  const [clip, setClip] = useState<Clip>();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [videoError, setVideoError] = useState<string>();
  useDiscardLater(clip?.uri);
  const isMissing = entry !== null && saved === null;
  const needsVideo = !entry || isMissing || (saved?.state === 'failed' && saved.cause === 'refused');

  const choose = async ({ uri, seconds = NaN, bytes = 0 }: Captured): Promise<void> => {
    const problem = videoProblem(seconds, bytes);
    setVideoError(problem && t(`media.video.${problem}`));
    if (problem) {
      await discardFile(uri);
    } else {
      setClip({ uri, durationSec: Math.round(seconds) });
    }
  };
  const captionError = errorIn('title', caption);
  const check = (): boolean => {
    const hasVideo = Boolean(entry ?? clip);
    setVideoError(hasVideo ? undefined : t('journal.needsVideo'));
    return hasVideo && !captionError;
  };
  const save = (): Promise<'saved' | 'copied' | void> => {
    if (!entry) return addVideoEntry(id, caption, clip as Clip);
    return clip ? attachVideo(entry, caption, clip) : changeEntry(entry, { title: entry.title }, { title: caption });
  };
  const askToDiscard = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('media.video.discard.title'),
      message: t('media.video.discard.message'),
      confirmLabel: t('media.video.discard.confirm'),
      cancelLabel: t('media.video.discard.cancel'),
      destructive: true,
    });
    if (agreed) setClip(undefined);
  };
  const play = (uri: string, onError: () => void): ReactElement => (
    <ClipPlayer uri={uri} label={t('journal.kind.video')} onError={onError} />
  );

  return (
    <EntryFrame
      kind="video"
      entry={entry}
      isDirty={Boolean(clip) || isCameraOpen || caption !== (entry?.title ?? '')}
      check={check}
      save={save}
    >
      <Field label={t('media.video.label')} hint={entry || clip ? undefined : t('media.video.hint')} error={videoError}>
        <View style={mediaStyles.stack}>
          {saved && !clip && <SavedMedia file={saved} show={play} />}
          {saved && !clip && <UploadStatus kind="video" file={saved} />}
          {isMissing && !clip && (
            <Notice tone="fair" title={t('media.video.missing')} message={t('media.video.missingHint')} />
          )}
          {clip && (
            <>
              <View style={mediaStyles.frame}>{play(clip.uri, () => setVideoError(t('media.video.unreadable')))}</View>
              <Button variant="link" label={t('media.video.remove')} onPress={askToDiscard} />
            </>
          )}
          {needsVideo && !clip && <MediaChooser kind="video" onChosen={choose} onCameraOpen={setIsCameraOpen} />}
        </View>
      </Field>
      <TextField label={t('journal.fields.caption')} value={caption} error={captionError} onChangeText={setCaption} />
    </EntryFrame>
  );
};

export const NewVideoEntry = (): ReactElement => <VideoEntryForm entry={null} />;

export default VideoEntryForm;
