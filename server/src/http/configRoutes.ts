import { clinicConfigSchema, type ClinicConfig } from '@protocol/core/records';
import { offeredProviders } from '../wearables/providerSettings';
import type { Routes } from './routes';

export const configRoutes: Routes = (api, { settings }) => {
  const config: ClinicConfig = {
    forumUrl: settings.forumUrl ?? null,
    wearables: offeredProviders(settings.environment),
  };
  api.get(
    '/config',
    { schema: { summary: 'The forum address and the wearables on offer', response: { 200: clinicConfigSchema } } },
    () => config,
  );
};
