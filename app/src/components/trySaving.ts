import { i18n } from '../locales';
import { RecordGoneError } from '../store';
import { showBanner } from './banner';

/** Runs a change, and says so if it could not be stored. Resolves to whether it was. */
export const trySaving = async (change: () => Promise<unknown>): Promise<boolean> => {
  try {
    await change();
    return true;
  } catch (error) {
    showBanner({
      tone: 'danger',
      message: i18n.t(error instanceof RecordGoneError ? 'common.deletedElsewhere' : 'common.saveFailed'),
    });
    return false;
  }
};
