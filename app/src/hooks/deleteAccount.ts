import { ApiError, UNREACHABLE } from '../api/apiError';
import { api, session } from '../store';

type DeletionOutcome = 'done' | 'offline' | 'expired' | 'failed';

// 410 means that it is already gone, and the session then wipes the device by itself.
const OUTCOMES: Record<number, DeletionOutcome> = { [UNREACHABLE]: 'offline', 401: 'expired', 410: 'done' };

/** The device is wiped only once the server has erased the account. */
export const deleteAccount = async (): Promise<DeletionOutcome> => {
  try {
    await api.request('DELETE', '/me');
    await session.signOut();
    return 'done';
  } catch (error) {
    return (error instanceof ApiError && OUTCOMES[error.status]) || 'failed';
  }
};
