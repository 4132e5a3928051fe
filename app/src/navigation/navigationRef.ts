import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './types';

/** For navigating from outside a screen, as when a notification is tapped. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<RootParams>();
