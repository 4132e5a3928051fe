import type { JournalEntry } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../../components';
import { useAttachment } from '../../hooks/useAttachment';
import { formatLivedDateTime } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatLength } from './CameraCapture';
import { mediaStyles } from './mediaStyles';
import UploadStatus from './UploadStatus';

export const MOODS = [1, 2, 3, 4, 5] as const;

const PREVIEW_LENGTH = 60;

const previewOf = (body: string): string => {
  const letters = [...body.trim().replace(/\s+/g, ' ')];
  return letters.length > PREVIEW_LENGTH ? `${letters.slice(0, PREVIEW_LENGTH).join('')}…` : letters.join('');
};

const JournalRow = ({ entry }: { entry: JournalEntry }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isVideo = entry.kind === 'video';
  const video = useAttachment('journal-entries', isVideo ? entry.id : undefined);
  const mood = MOODS.find((each) => each === entry.mood);
  const facts = [
    formatLivedDateTime(entry.createdAt),
    mood && t('journal.moodIs', { mood: t(`journal.moods.level${mood}`) }),
    isVideo && `${t('media.video.label')} ${formatLength(entry.durationSec ?? 0)}`,
  ];
  return (
    <View style={mediaStyles.stack}>
      <MenuRow
        icon={isVideo ? 'video-outline' : 'text-long'}
        label={entry.title || previewOf(entry.body ?? '') || t(`journal.kind.${entry.kind}`)}
        detail={facts.filter(Boolean).join('\n')}
        onPress={() => navigation.navigate('JournalEditor', { id: entry.id })}
      />
      {isVideo && video !== undefined && <UploadStatus file={video} />}
    </View>
  );
};

export default JournalRow;
