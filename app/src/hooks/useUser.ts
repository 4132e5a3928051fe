import { PROFILE_ID, type Profile } from '@protocol/core/records';
import { useState } from 'react';
import { useRecord } from './useRecords';

/** The signed-in patient's settings. Only for screens that are shown after sign-in. */
export const useUser = (): Profile => {
  const stored = useRecord('profile', PROFILE_ID);
  // Sign-out wipes the profile a moment before its screens have gone.
  const [first] = useState(stored);
  const profile = stored ?? first;
  if (!profile) {
    throw new Error('Nobody is signed in');
  }
  return profile;
};
