import { ApiError } from '../../api/apiError';
import { i18n } from '../../locales';
import { serverFailure } from '../shared/serverFailure';

export const sendFailure = (error: unknown): string =>
  error instanceof ApiError && error.status === 503 ? i18n.t('signIn.notSent') : serverFailure(error);
