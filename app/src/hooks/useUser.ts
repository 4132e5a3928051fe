import { PROFILE_ID, type Profile } from '@protocol/core/records';
import { useState } from 'react';
import { replica } from '../store';
import { recordInPage } from '../store/pageRecords';
import { pageOfUndated } from '../store/series';
import { useOpenPage } from './usePages';

/** The signed-in patient's settings. Only for screens that are shown after sign-in. */
export const useUser = (): Profile => {
  const page = useOpenPage(pageOfUndated('profile', PROFILE_ID));
  const stored = page && recordInPage('profile', page, PROFILE_ID);
  // Sign-out wipes the profile a moment before its screens have gone.
  const [first] = useState(stored);
  const profile = stored ?? first;
  if (!profile) {
    throw new Error('Nobody is signed in');
  }
  return profile;
};

export const changeUser = async (changes: Partial<Omit<Profile, 'id' | 'updatedAt'>>): Promise<void> => {
  const profile = await replica.find('profile', PROFILE_ID);
  if (profile) {
    await replica.save('profile', { ...profile, ...changes });
  }
};
