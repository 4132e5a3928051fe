import type { Routes } from '../http/routes';

export const openWearableRoutes: Routes = () => undefined;

export const wearableRoutes: Routes = () => undefined;
