import Passkeys from '../../screens/Passkeys';
import Settings from '../../screens/Settings';
import TimeZone from '../../screens/Settings/TimeZone';
import type { FeatureRoutes } from '../types';

export const settings: FeatureRoutes = {
  pages: { Settings, Passkeys },
  forms: { TimeZone },
};
