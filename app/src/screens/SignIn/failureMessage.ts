import { ApiError, UNREACHABLE } from '../../api/apiError';
import { i18n } from '../../locales';

export const failureMessage = (error: unknown): string => {
  if (!(error instanceof ApiError)) return i18n.t('common.saveFailed');
  if (error.status === UNREACHABLE) return i18n.t('signIn.unreachable');
  return error.status === 401 ? i18n.t('signIn.invalidCode') : error.message;
};
