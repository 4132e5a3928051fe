import { instantOf } from '@protocol/core/calendar';
import type { DeviceSync } from '@protocol/core/records';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useAllRecords } from '../hooks/useRecords';
import { api, clock, onWakeUp, syncLoop } from '../store';

const POLL_MS = 2000;
const CHECK_UNREAD_MS = 10_000;

/** `isRunning` while the server is fetching figures; the rest as of its last answer. */
export const useDeviceSync = create<{ isRunning: boolean } & Omit<DeviceSync, 'state'>>(() => ({
  isRunning: false,
  devices: [],
  nextSyncAt: null,
}));

let current: Promise<DeviceSync> | undefined;

const followRun = async (): Promise<DeviceSync> => {
  const ask = (): Promise<DeviceSync> => api.request<DeviceSync>('POST', '/devices/sync');
  let reply = await ask();
  const wasRunning = reply.state === 'running';
  while (reply.state === 'running') {
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_MS));
    reply = await ask();
  }
  useDeviceSync.setState({ devices: reply.devices, nextSyncAt: reply.nextSyncAt });
  await syncLoop.syncNow();
  return wasRunning ? { ...reply, state: 'done' } : reply;
};

/** Asks the server to sync, waits however long that takes, and pulls the result. Callers share one run. */
export const syncDevices = (): Promise<DeviceSync> => {
  useDeviceSync.setState({ isRunning: true });
  return (current ??= followRun().finally(() => {
    current = undefined;
    useDeviceSync.setState({ isRunning: false });
  }));
};

/** For a new link, of which a call that is already under way may know nothing. */
export const syncDevicesAfresh = async (): Promise<void> => {
  await current?.catch(() => undefined);
  await syncDevices();
};

const isUnreadDue = (): boolean => {
  const { devices, nextSyncAt } = useDeviceSync.getState();
  return devices.some(({ isUnread }) => isUnread) && (!nextSyncAt || instantOf(nextSyncAt) <= clock.now());
};

/** Syncs when the app opens or returns to the front, and as soon as a new link may be read. With no connected device it makes no call. */
export const useWearableSync = (): void => {
  const isLinked = useAllRecords('devices')?.some(({ status }) => status === 'connected');
  useEffect(() => {
    if (!isLinked) return undefined;
    // Nobody asked for this sync, so a failure is not shown; the next opening tries again.
    const sync = (): void => void syncDevices().catch(() => undefined);
    sync();
    const stop = onWakeUp(sync);
    const timer = setInterval(() => isUnreadDue() && sync(), CHECK_UNREAD_MS);
    return () => {
      clearInterval(timer);
      stop();
      useDeviceSync.setState({ devices: [] });
    };
  }, [isLinked]);
};
