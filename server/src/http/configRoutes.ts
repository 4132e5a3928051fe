import { clinicConfigSchema, type ClinicConfig } from '@protocol/core/records';
import { offeredProviders } from '../wearables/providerSettings';
import { sentryDsnOf } from './crashReports';
import type { Routes } from './routes';

export const configRoutes: Routes = (api, { settings }) => {
  const config: ClinicConfig = {
    forumUrl: settings.forumUrl ?? null,
    wearables: offeredProviders(settings.environment),
    sentryDsn: sentryDsnOf(settings),
  };
  api.get(
    '/config',
    {
      schema: {
        summary: 'The forum address, the wearables on offer, and where a browser reports crashes',
        response: { 200: clinicConfigSchema },
      },
    },
    () => config,
  );
};
