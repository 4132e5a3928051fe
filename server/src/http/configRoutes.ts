import type { Routes } from './routes';

export const configRoutes: Routes = () => undefined;
