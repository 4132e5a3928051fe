import { ApiError, UNREACHABLE } from '../../api/apiError';
import { i18n } from '../../locales';

/** What to tell the patient when a sign-in or passkey call fails. `ifRefused` is for a 401. */
export const serverFailure = (error: unknown, ifRefused: string = i18n.t('signIn.invalidCode')): string => {
  if (!(error instanceof ApiError)) return i18n.t('common.saveFailed');
  if (error.status === UNREACHABLE) return i18n.t('signIn.unreachable');
  if (error.status === 401) return ifRefused;
  // A limit and a full account come in words meant for the patient.
  return error.status === 429 || error.status === 409 ? error.message : i18n.t('signIn.serverFault');
};
