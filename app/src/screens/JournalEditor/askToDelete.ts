import { confirm, trySaving } from '../../components';
import { deleteEntry } from '../../diary/entries';
import { i18n } from '../../locales';

/** Resolves to whether the entry was deleted. */
export const askToDelete = async (id: string): Promise<boolean> =>
  (await confirm({
    title: i18n.t('journal.deleteTitle'),
    message: i18n.t('journal.deleteMessage'),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  })) && trySaving(() => deleteEntry(id));
