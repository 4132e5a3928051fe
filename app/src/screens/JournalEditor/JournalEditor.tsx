import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen } from '../../components';
import { draftName, type Draft } from '../../diary/entries';
import { useLocalValue, useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/types';
import TextEntryForm from './TextEntryForm';
import VideoEntryForm from './VideoEntryForm';

const JournalEditor = ({ route }: RouteProps<'JournalEditor'>): ReactElement => {
  const { t } = useTranslation();
  const id = route.params?.id;
  const stored = useRecord('journal-entries', id);
  const draft = useLocalValue<Draft>(draftName(id));
  // The form keeps the entry as it was opened, so a delete on another device takes no writing away.
  const [entry, setEntry] = useState(stored);
  if (entry === undefined && stored !== undefined) {
    setEntry(stored);
  }

  if (entry === undefined || draft === undefined || (id && !entry)) {
    return (
      <Screen title={t('journal.title')}>
        {id && entry === null ? (
          <EmptyState icon="notebook-outline" message={t('journal.gone')} hint={t('common.goneHint')} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  return entry?.kind === 'video' ? (
    <VideoEntryForm entry={entry} />
  ) : (
    <TextEntryForm entry={entry} draft={draft} day={route.params?.date} />
  );
};

export default JournalEditor;
