import type { Grant } from '@protocol/core/records';
import type { PasskeyDevice, PasskeyPlatform, PasskeyRefusal } from '../device/passkey.types';
import { hasCode } from './apiError';
import type { ApiClient } from './client';

export interface Passkey {
  id: string;
  platform: PasskeyPlatform;
  createdAt: string;
  lastUsedAt: string | null;
}

export const listPasskeys = async (api: ApiClient): Promise<Passkey[]> =>
  (await api.request<{ items: Passkey[] }>('GET', '/me/passkeys')).items;

export const addPasskey = async (api: ApiClient, device: PasskeyDevice): Promise<Passkey | PasskeyRefusal> => {
  const credential = await device.create(await api.request('POST', '/me/passkeys/options'));
  return typeof credential === 'string'
    ? credential
    : api.request('POST', '/me/passkeys', { body: { credential, platform: device.platform } });
};

export const removePasskey = (api: ApiClient, id: string): Promise<void> =>
  api.request<void>('DELETE', `/me/passkeys/${id}`).catch((error: unknown) => {
    // It is gone already: another device removed it, or the reply to an earlier try was lost.
    if (!hasCode(error, 'not-found')) throw error;
  });

/** Rejects with `not-accepted` if the server does not know the passkey that the device offered. */
export const verifyPasskey = async (api: ApiClient, device: PasskeyDevice): Promise<Grant | PasskeyRefusal> => {
  const credential = await device.get(await api.anonymous('POST', '/auth/passkey/options'));
  return typeof credential === 'string'
    ? credential
    : api.anonymous('POST', '/auth/passkey/verify', { body: credential });
};
