import Devices from '../../screens/Devices';
import type { FeatureRoutes } from '../types';

export const devices: FeatureRoutes = {
  pages: { Devices },
};
