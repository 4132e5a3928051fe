import RefusedChanges from '../../screens/RefusedChanges';
import SignIn from '../../screens/SignIn';
import type { FeatureRoutes } from '../types';

export const account: FeatureRoutes = {
  pages: { RefusedChanges },
  forms: { SignInAgain: SignIn },
};
