import type { JournalEntry } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartlyDownloaded } from '../../account/Download';
import { Button, ButtonRow, EmptyState, ListScreen, Loading, SwipeRow, TextTabs } from '../../components';
import JournalRow from '../../diary/JournalRow';
import { useHasDownloaded } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { askToDelete } from '../JournalEditor/askToDelete';
import { useJournal, type JournalFilter } from './useJournal';

const FILTERS = ['all', 'text', 'video'] as const;

const renderEntry = ({ item }: { item: JournalEntry }): ReactElement => (
  <SwipeRow onDelete={() => void askToDelete(item.id)}>
    <JournalRow entry={item} />
  </SwipeRow>
);

const Journal = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<JournalFilter>('all');
  const { entries, showOlder } = useJournal(filter);
  const hasDownloaded = useHasDownloaded();
  return (
    <ListScreen
      title={t('journal.title')}
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={renderEntry}
      onEndReached={showOlder}
      ListEmptyComponent={
        entries && hasDownloaded ? (
          <EmptyState icon="notebook-outline" message={t(`journal.empty.${filter}`)} hint={t('journal.emptyHint')} />
        ) : entries ? null : (
          <Loading />
        )
      }
    >
      <PartlyDownloaded />
      <ButtonRow>
        <Button icon="pencil-outline" label={t('journal.write')} onPress={() => navigation.navigate('JournalEditor')} />
        <Button
          variant="secondary"
          icon="video-outline"
          label={t('journal.addVideo')}
          onPress={() => navigation.navigate('NewVideoEntry')}
        />
      </ButtonRow>
      <TextTabs
        label={t('journal.filter.label')}
        options={FILTERS.map((value) => ({ value, label: t(`journal.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
};

export default Journal;
