import type { Routes } from '../http/routes';

export const clinicRoutes: Routes = () => undefined;
