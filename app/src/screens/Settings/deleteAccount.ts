import { hasCode, isUnreachable } from '../../api/apiError';
import { api, session } from '../../store';

type DeletionOutcome = 'done' | 'offline' | 'expired' | 'failed';

const outcomeOf = (error: unknown): DeletionOutcome => {
  // It is already gone, and the session then wipes the device by itself.
  if (hasCode(error, 'account-deleted')) return 'done';
  if (hasCode(error, 'session-expired')) return 'expired';
  return isUnreachable(error) ? 'offline' : 'failed';
};

/** The device is wiped only once the server has ended the account. */
export const deleteAccount = async (): Promise<DeletionOutcome> => {
  try {
    await api.request('DELETE', '/me');
    await session.signOut();
    return 'done';
  } catch (error) {
    return outcomeOf(error);
  }
};
