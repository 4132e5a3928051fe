import { meRoutes } from './auth/meRoutes';
import { ownPasskeyRoutes } from './auth/passkeys/ownPasskeyRoutes';
import { passkeySignInRoutes } from './auth/passkeys/passkeySignInRoutes';
import { associationRoutes } from './auth/passkeys/phoneApps';
import { signInRoutes } from './auth/signInRoutes';
import { clinicRoutes } from './clinic';
import { configRoutes } from './http/configRoutes';
import type { Routes } from './http/routes';
import { statusRoutes } from './http/statusRoutes';
import { mediaRoutes, openMediaRoutes } from './media';
import { adherenceRoutes } from './records/adherenceRoutes';
import { collectionRoutes } from './records/collectionRoutes';
import { syncRoutes } from './records/syncRoutes';
import { summaryRoutes } from './summary';
import { openWearableRoutes, wearableRoutes } from './wearables';

/** Open to anyone, or guarded in a way of their own. */
export const OPEN_ROUTES: Routes[] = [
  statusRoutes,
  configRoutes,
  signInRoutes,
  passkeySignInRoutes,
  associationRoutes,
  openMediaRoutes,
  clinicRoutes,
  openWearableRoutes,
];

/** These need a patient's token, and get `request.patient`. */
export const PATIENT_ROUTES: Routes[] = [
  meRoutes,
  ownPasskeyRoutes,
  collectionRoutes,
  syncRoutes,
  adherenceRoutes,
  summaryRoutes,
  mediaRoutes,
  wearableRoutes,
];
