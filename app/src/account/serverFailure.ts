import { ApiError, hasCode, isUnreachable } from '../api/apiError';
import { i18n } from '../locales';

/** What to tell the patient when a sign-in or passkey call fails. `ifRefused` is for a code, passkey or session that is not accepted. */
export const serverFailure = (error: unknown, ifRefused: string = i18n.t('signIn.invalidCode')): string => {
  if (!(error instanceof ApiError)) return i18n.t('common.saveFailed');
  if (isUnreachable(error)) return i18n.t('signIn.unreachable');
  if (['not-accepted', 'session-expired'].includes(error.code)) return ifRefused;
  // A limit and a full account come in words meant for the patient.
  return hasCode(error, 'rate-limited', 'conflict') ? error.message : i18n.t('signIn.serverFault');
};
