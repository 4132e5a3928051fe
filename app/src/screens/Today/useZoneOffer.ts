import { changeProfile } from '../../account/profile';
import { deviceTimeZone } from '../../device/timeZone';
import { useLocalValue } from '../../hooks/useRecords';
import { useFromClock } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { replica } from '../../store';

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
    accept: () => changeProfile(replica, { timezone: device }),
    decline: () => replica.setLocal(DECLINED_ZONE, device),
  };
};
