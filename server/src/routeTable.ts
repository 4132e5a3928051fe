import { meRoutes } from './auth/meRoutes';
import { signInRoutes } from './auth/signInRoutes';
import type { Routes } from './http/routes';
import { statusRoutes } from './http/statusRoutes';
import { adherenceRoutes } from './records/adherenceRoutes';
import { collectionRoutes } from './records/collectionRoutes';
import { syncRoutes } from './records/syncRoutes';

/** Open to anyone, or guarded in a way of their own. */
export const OPEN_ROUTES: Routes[] = [statusRoutes, signInRoutes];

/** These need a patient's token, and get `request.patient`. */
export const PATIENT_ROUTES: Routes[] = [meRoutes, collectionRoutes, syncRoutes, adherenceRoutes];
