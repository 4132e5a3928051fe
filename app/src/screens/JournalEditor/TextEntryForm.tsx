import type { LocalDate } from '@protocol/core/calendar';
import type { JournalEntry } from '@protocol/core/records';
import { changedFields } from '@protocol/core/sync';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SingleChoice, TextField } from '../../components';
import { MOOD_ICONS, MOODS } from '../../constants/symbols';
import { newId } from '../../device/ids';
import { addTextEntry, changeEntry, keepDraft, type Draft, type Writing } from '../../diary/entries';
import { useToday } from '../../hooks/useToday';
import { formatLongDate, formatNumber } from '../../locales/format';
import { session } from '../../store';
import EntryFrame from './EntryFrame';
import { errorIn } from './fieldErrors';

/** A field that the draft did not change shows the entry as it is now. */
const startOf = (entry: JournalEntry | null, draft: Draft | null): { opened: Writing; writing: Writing } => {
  const now: Writing = { title: entry?.title ?? '', body: entry?.body ?? '', mood: entry?.mood ?? null };
  const then = draft?.opened ?? now;
  const typed = draft ? changedFields('journal-entries', then, draft) : {};
  const before = Object.fromEntries(Object.entries(then).filter(([name]) => name in typed));
  return { opened: { ...now, ...before }, writing: { ...now, ...typed } };
};

interface TextEntryFormProps {
  entry: JournalEntry | null;
  draft: Draft | null;
  /** The day that a new entry belongs to, if it is not today. */
  day?: LocalDate;
}

const TextEntryForm = ({ entry, draft, day }: TextEntryFormProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Saving again after a failure makes no second entry.
  const [id] = useState(newId);
  const [restored] = useState(draft);
  const [first] = useState(() => startOf(entry, draft));
  const { opened } = first;
  const [writing, setWriting] = useState(first.writing);
  const [wasEmpty, setWasEmpty] = useState(false);
  const today = useToday();
  const [date] = useState(() => [day ?? draft?.date].find((each) => each && each < today));
  const entryId = entry?.id;

  // Leaving was either a save or agreed to. Only a killed app, a crash or an ended session leaves the draft.
  useEffect(
    () => (): void => {
      const isStillOpen = navigation.isFocused();
      if (!isStillOpen && session.state.getState().status === 'signed-in') {
        void keepDraft(entryId, undefined);
      }
    },
    [entryId, navigation],
  );

  const moods = MOODS.map((value) => {
    const label = t(`journal.moods.level${value}`);
    return { value, label, spokenLabel: `${formatNumber(value)} ${label}`, icon: MOOD_ICONS[value] };
  });
  const change = (changes: Partial<Writing>): void => {
    setWriting({ ...writing, ...changes });
    setWasEmpty(false);
    void keepDraft(entryId, { ...writing, ...changes, opened, date });
  };
  const [titleError, bodyError] = [errorIn('title', writing.title), errorIn('body', writing.body)];
  const check = (): boolean => {
    const isEmpty = !writing.title.trim() && !writing.body?.trim();
    setWasEmpty(isEmpty);
    return !isEmpty && !titleError && !bodyError;
  };
  const save = async (): Promise<'saved' | 'copied' | void> => {
    const outcome = await (entry ? changeEntry(entry, opened, writing) : addTextEntry(id, writing, date));
    await keepDraft(entryId, undefined);
    return outcome;
  };

  return (
    <EntryFrame
      kind="text"
      entry={entry}
      isDirty={JSON.stringify(writing) !== JSON.stringify(opened)}
      check={check}
      save={save}
    >
      {date && <Notice icon="calendar-arrow-left" message={t('journal.forDay', { date: formatLongDate(date) })} />}
      {restored && <Notice message={t('journal.draftRestored')} />}
      <TextField
        label={t('journal.fields.title')}
        value={writing.title}
        error={titleError}
        onChangeText={(title) => change({ title })}
      />
      <TextField
        multiline
        numberOfLines={8}
        label={t('journal.fields.body')}
        value={writing.body ?? ''}
        error={wasEmpty ? t('journal.needsWords') : bodyError}
        onChangeText={(body) => change({ body })}
      />
      <SingleChoice<number>
        tiles
        label={t('journal.fields.mood')}
        options={moods}
        value={writing.mood}
        onChange={(mood) => change({ mood })}
      />
    </EntryFrame>
  );
};

export default TextEntryForm;
