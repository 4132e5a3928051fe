import { dateOf, livedTimeAt, type LivedTime, type LocalDate } from '@protocol/core/calendar';
import { PROFILE_ID, type Profile } from '@protocol/core/records';
import type { Replica } from '../store';

const readProfile = async (replica: Replica): Promise<Profile> => {
  const profile = await replica.find('profile', PROFILE_ID);
  if (!profile) {
    throw new Error('Nobody is signed in');
  }
  return profile;
};

/** This moment in the account's zone. */
export const readLivedNow = async (replica: Replica): Promise<LivedTime> =>
  livedTimeAt(replica.clock.now(), (await readProfile(replica)).timezone);

export const readToday = async (replica: Replica): Promise<LocalDate> => dateOf(await readLivedNow(replica));

export const changeProfile = async (replica: Replica, changes: Partial<Profile>): Promise<void> =>
  replica.edit('profile', await readProfile(replica), changes);
