import type { Provider } from '@protocol/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode, isUnreachable } from '../api/apiError';
import type { Tone } from '../constants/theme';
import { askConsent } from '../device/consentBrowser';
import { formatLivedTime } from '../locales/format';
import { api, replica, syncLoop } from '../store';
import { syncDevices, syncDevicesAfresh } from './useWearableSync';

/** The server may wait 30 s for each of two calls to the device's maker. */
const LINKING_TIMEOUT_MS = 70_000;

export interface Outcome {
  message: string;
  tone: Tone;
}

interface DeviceActions {
  isBusy: boolean;
  /** How the last action ended, in words for the patient. */
  outcome: Outcome | undefined;
  connect: (provider: Provider) => void;
  disconnect: (provider: Provider, figures: 'keep' | 'remove') => void;
  sync: () => void;
}

export const useDeviceActions = (): DeviceActions => {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();

  const explain = (error: unknown): string => {
    // The server words these refusals for the patient.
    if (hasCode(error, 'conflict', 'provider-failed')) return error.message;
    return t(isUnreachable(error) ? 'devices.failure.offline' : 'devices.failure.other');
  };
  const perform = (action: () => Promise<Outcome | undefined>): void => {
    setIsBusy(true);
    setOutcome(undefined);
    void action()
      .catch((error: unknown): Outcome => ({ message: explain(error), tone: 'danger' }))
      .then((ending) => {
        if (ending) setOutcome(ending);
        setIsBusy(false);
      });
  };

  const sync = async (): Promise<Outcome | undefined> => {
    const { state, nextSyncAt, devices } = await syncDevices();
    if (state === 'throttled' && nextSyncAt) {
      return { message: t('devices.throttled', { time: formatLivedTime(nextSyncAt) }), tone: 'info' };
    }
    const isAllRead = devices.every(({ status, problem, isUnread }) => !problem && !isUnread && status !== 'expired');
    return isAllRead ? { message: t('devices.synced'), tone: 'good' } : undefined;
  };

  const connect = async (provider: Provider): Promise<Outcome | undefined> => {
    const answer = await askConsent(async (returnTo) => {
      const { url } = await api.request<{ url: string }>('POST', `/devices/${provider}/connect`, {
        body: { returnTo },
      });
      // The patient may close the page without a word, so the button must work again.
      setIsBusy(false);
      return url;
    });
    if (answer === 'closed') return undefined;
    if (answer === 'blocked') return { message: t('devices.failure.blocked'), tone: 'danger' };
    const query = new URL(answer.returnedUrl).searchParams;
    const body = { state: query.get('state'), code: query.get('code') };
    if (!body.code) return { message: t('devices.failure.declined'), tone: 'info' };
    setIsBusy(true);
    try {
      await api.request('POST', `/devices/${provider}/complete`, { body, timeoutMs: LINKING_TIMEOUT_MS });
    } catch (error) {
      // Only the reply may have been lost.
      const isAsked = isUnreachable(error) && (await syncLoop.syncNow());
      const devices = isAsked ? await replica.range('devices') : [];
      if (!devices.some((device) => device.provider === provider && device.status === 'connected')) throw error;
    }
    // The link is made, whatever becomes of these.
    await Promise.all([syncDevicesAfresh().catch(() => undefined), syncLoop.syncNow()]);
    return undefined;
  };

  const disconnect = async (provider: Provider, figures: 'keep' | 'remove'): Promise<undefined> => {
    await api.request('DELETE', `/devices/${provider}?figures=${figures}`, { timeoutMs: LINKING_TIMEOUT_MS });
    await syncLoop.syncNow();
  };

  return {
    isBusy,
    outcome,
    connect: (provider) => perform(() => connect(provider)),
    disconnect: (provider, figures) => perform(() => disconnect(provider, figures)),
    sync: () => perform(sync),
  };
};
