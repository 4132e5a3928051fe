import { showBanner, trySaving } from '../../components';
import { i18n } from '../../locales';
import type { Undo } from '../../store';

export const offerUndo = (message: string, undo: Undo): void =>
  showBanner({ message, action: { label: i18n.t('common.undo'), onPress: () => trySaving(undo) } });
