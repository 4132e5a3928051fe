import { serverFailure } from '../../account/serverFailure';
import { hasCode } from '../../api/apiError';
import { i18n } from '../../locales';

export const sendFailure = (error: unknown): string =>
  hasCode(error, 'mail-failed') ? i18n.t('signIn.notSent') : serverFailure(error);
