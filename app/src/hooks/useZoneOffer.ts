import { deviceTimeZone } from '../device/timeZone';
import { replica } from '../store';
import { useLocalValue } from './useLocalValue';
import { useFromClock } from './useToday';
import { changeUser, useUser } from './useUser';

const DECLINED_ZONE = 'declinedZone';

interface ZoneOffer {
  account: string;
  device: string;
  accept: () => Promise<void>;
  decline: () => Promise<void>;
}

/** Present while this device's zone differs from the account's, until the patient answers for that zone. */
export const useZoneOffer = (): ZoneOffer | undefined => {
  const { timezone: account } = useUser();
  const device = useFromClock(deviceTimeZone);
  const declined = useLocalValue<string>(DECLINED_ZONE);
  if (declined === undefined || device === account || device === declined) return undefined;
  return {
    account,
    device,
    accept: () => changeUser({ timezone: device }),
    decline: () => replica.setLocal(DECLINED_ZONE, device),
  };
};
