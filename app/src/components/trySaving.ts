import { i18n } from '../locales';
import { showBanner } from './banner';

/** Runs a change, and says so if it could not be stored. Resolves to whether it was. */
export const trySaving = async (change: () => Promise<unknown>): Promise<boolean> => {
  try {
    await change();
    return true;
  } catch {
    showBanner({ tone: 'danger', message: i18n.t('common.saveFailed') });
    return false;
  }
};
