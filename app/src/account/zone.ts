import { clocksAgree } from '@protocol/core/calendar';
import { useEffect } from 'react';
import { deviceTimeZone } from '../device/timeZone';
import { useLocalValue } from '../hooks/useRecords';
import { useFromClock } from '../hooks/useToday';
import { useUser } from '../hooks/useUser';
import { clock, replica } from '../store';
import { changeProfile } from './profile';

const DECLINED_ZONE = 'declinedZone';

/** "New York" for America/New_York. */
export const cityOf = (zone: string): string => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

export const declineDeviceZone = (): Promise<void> => replica.setLocal(DECLINED_ZONE, deviceTimeZone());

/** A zone that is chosen on purpose is not questioned. */
export const chooseZone = async (timezone: string): Promise<void> => {
  await changeProfile(replica, { timezone });
  if (!clocksAgree(timezone, deviceTimeZone(), clock.now())) await declineDeviceZone();
};

/** The two zones while their clocks differ, until the patient answers. The answer lasts until they agree again. */
export const useZoneOffer = (): { account: string; device: string } | undefined => {
  const { timezone: account } = useUser();
  const device = useFromClock(deviceTimeZone);
  const isHome = useFromClock((now) => clocksAgree(account, device, now));
  const declined = useLocalValue<string>(DECLINED_ZONE);
  useEffect(() => {
    if (isHome && declined) replica.setLocal(DECLINED_ZONE, undefined).catch(() => undefined);
  }, [isHome, declined]);
  const isAnswered = useFromClock((now) => !!declined && clocksAgree(declined, device, now));
  return declined === undefined || isHome || isAnswered ? undefined : { account, device };
};
