import type { RosterEntry } from '@protocol/core/office';
import type { ReactElement } from 'react';

export const nameOf = ({ displayName, email }: RosterEntry): string => displayName || email;

export const SignInPill = ({ hasSignedIn }: RosterEntry): ReactElement => (
  <span className={hasSignedIn ? 'pill good' : 'pill'}>{hasSignedIn ? 'Signed in' : 'Not signed in yet'}</span>
);
