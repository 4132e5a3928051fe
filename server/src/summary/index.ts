import type { Routes } from '../http/routes';

export const summaryRoutes: Routes = () => undefined;
