import type { Routes } from '../http/routes';

export const openMediaRoutes: Routes = () => undefined;

export const mediaRoutes: Routes = () => undefined;
