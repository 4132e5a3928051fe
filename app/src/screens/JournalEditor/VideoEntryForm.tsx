import { videoProblem } from '@protocol/core/media';
import type { JournalEntry } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Field, TextField } from '../../components';
import { ClipPlayer } from '../../device/clipPlayer';
import { newId } from '../../device/ids';
import { discardFile } from '../../device/keptFiles';
import type { Captured } from '../../diary/CameraCapture';
import { addEntry, changeEntry } from '../../diary/entries';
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
  const [clip, setClip] = useState<{ uri: string; durationSec: number }>();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [videoError, setVideoError] = useState<string>();
  useDiscardLater(clip?.uri);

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
  const save = (): Promise<'saved' | 'copied' | void> =>
    entry
      ? changeEntry(entry, { title: entry.title }, { title: caption })
      : addEntry({ id, kind: 'video', title: caption, durationSec: clip?.durationSec }, clip?.uri);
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
          {saved && <SavedMedia file={saved} show={play} />}
          {entry && saved !== undefined && <UploadStatus file={saved} />}
          {clip && (
            <>
              <View style={mediaStyles.frame}>{play(clip.uri, () => setVideoError(t('media.video.unreadable')))}</View>
              <Button variant="link" label={t('media.video.remove')} onPress={() => setClip(undefined)} />
            </>
          )}
          {!entry && !clip && <MediaChooser kind="video" onChosen={choose} onCameraOpen={setIsCameraOpen} />}
        </View>
      </Field>
      <TextField label={t('journal.fields.caption')} value={caption} error={captionError} onChangeText={setCaption} />
    </EntryFrame>
  );
};

export const NewVideoEntry = (): ReactElement => <VideoEntryForm entry={null} />;

export default VideoEntryForm;
