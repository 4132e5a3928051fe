import type { ClinicConfig } from '@protocol/core/records';
import { useEffect, useState } from 'react';
import { useLocalValue } from '../hooks/useRecords';
import { api, onWakeUp, replica } from '../store';

const LOCAL_NAME = 'clinic-config';

/** The last copy, refreshed while in use. Undefined while it loads; null if there is no copy and no connection. */
export const useClinicConfig = (): ClinicConfig | null | undefined => {
  const stored = useLocalValue<ClinicConfig>(LOCAL_NAME);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    const refresh = (): void =>
      void api
        .request<ClinicConfig>('GET', '/config')
        .then((config) => replica.setLocal(LOCAL_NAME, config))
        .catch(() => setHasFailed(true));
    refresh();
    return onWakeUp(refresh);
  }, []);
  return stored ?? (hasFailed ? stored : undefined);
};
