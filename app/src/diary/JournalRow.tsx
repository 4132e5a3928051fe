import type { JournalEntry } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../components';
import { MOOD_ICONS, MOODS } from '../constants/symbols';
import { formatDuration, formatLivedMoment } from '../locales/format';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { mediaStyles } from './mediaStyles';
import UploadStatus from './UploadStatus';
import { useAttachment } from './useAttachment';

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
    formatLivedMoment(entry.createdAt),
    entry.isCopy && t('journal.copy'),
    mood && t('journal.moodIs', { mood: t(`journal.moods.level${mood}`), level: mood }),
    isVideo && t('journal.videoOf', { length: formatDuration(entry.durationSec ?? 0) }),
  ];
  const status = isVideo && video !== undefined && <UploadStatus kind="video" file={video} />;
  // A failure comes with a button, which cannot stand inside the row's own.
  const hasFailed = video?.state === 'failed';
  return (
    <View style={mediaStyles.stack}>
      <MenuRow
        icon={isVideo ? 'video-outline' : mood ? MOOD_ICONS[mood] : 'text-long'}
        label={entry.title || previewOf(entry.body ?? '') || t(`journal.kind.${entry.kind}`)}
        detail={facts.filter(Boolean).join('\n')}
        under={!hasFailed && status}
        onPress={() => navigation.navigate('JournalEditor', { id: entry.id })}
      />
      {hasFailed && status}
    </View>
  );
};

export default JournalRow;
