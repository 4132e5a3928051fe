import type { JournalEntry } from '@protocol/core/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, showBanner, Text, trySaving, useLeaveGuard } from '../../components';
import { formatLivedMoment } from '../../locales/format';
import { askToDelete } from './askToDelete';

interface EntryFrameProps {
  kind: JournalEntry['kind'];
  entry: JournalEntry | null;
  isDirty: boolean;
  /** Shows any errors, and says whether there were none. */
  check: () => boolean;
  save: () => Promise<'saved' | 'copied' | void>;
  children: ReactNode;
}

/** Saving, deleting and leaving, which both kinds of entry share. */
const EntryFrame = ({ kind, entry, isDirty, check, save, children }: EntryFrameProps): ReactElement => {
  const { t } = useTranslation();
  const leave = useLeaveGuard(isDirty);
  const [isSaving, setIsSaving] = useState(false);

  const submit = async (): Promise<void> => {
    setIsSaving(true);
    const saveAndLeave = async (): Promise<void> => {
      const outcome = (await save()) ?? 'saved';
      showBanner({ tone: outcome === 'saved' ? 'good' : 'fair', message: t(`journal.${outcome}`) });
      leave();
    };
    if (!check() || !(await trySaving(saveAndLeave))) setIsSaving(false);
  };

  return (
    <Screen
      title={t(`journal.kind.${kind}`)}
      footer={<Button label={t('common.save')} busy={isSaving} onPress={() => void submit()} />}
    >
      {entry && <Text color="secondary">{formatLivedMoment(entry.createdAt)}</Text>}
      {entry?.isCopy && <Notice icon="content-copy" message={t('journal.copyNotice')} />}
      {children}
      {entry && (
        <Button
          variant="dangerLink"
          icon="trash-can-outline"
          label={t('journal.delete')}
          onPress={() => void askToDelete(entry.id).then((isGone) => isGone && leave())}
        />
      )}
    </Screen>
  );
};

export default EntryFrame;
