import type { Grant } from '@protocol/core/records';
import type { ApiClient } from './client';

export const requestCode = (api: ApiClient, email: string): Promise<void> =>
  api.anonymous('POST', '/auth/code', { body: { email } });

/** Rejects with `not-accepted` if the code is wrong or has expired. The zone is used only for a new account. */
export const verifyCode = (api: ApiClient, email: string, code: string, timezone: string): Promise<Grant> =>
  api.anonymous('POST', '/auth/verify', { body: { email, code, timezone } });

/** Ends a session that this device will not use after all. If the call fails, the session just runs out. */
export const dropGrant = (api: ApiClient, { token }: Grant): void =>
  void api.anonymous('POST', '/auth/sign-out', {}, token).catch(() => undefined);
