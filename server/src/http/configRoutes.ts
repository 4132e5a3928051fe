import { clinicConfigSchema, type ClinicConfig } from '@protocol/core/records';
import { z } from 'zod';
import { parseEnvironment } from '../settings';
import { offeredProviders } from '../wearables/providerSettings';
import { sentryDsnOf } from './crashReports';
import type { Routes } from './routes';

// One number and no words, since the phone dials every digit in it.
const emergencySchema = z.object({
  EMERGENCY_NUMBER: z
    .string()
    .trim()
    .regex(/^\+?\(?\d[\d ().-]{0,18}\d$/, 'Use one phone number, such as 911 or 112')
    .optional(),
});

export const configRoutes: Routes = (api, { settings }) => {
  const config: ClinicConfig = {
    forumUrl: settings.forumUrl ?? null,
    wearables: offeredProviders(settings.environment),
    emergencyNumber: parseEnvironment(emergencySchema, settings.environment).EMERGENCY_NUMBER,
    sentryDsn: sentryDsnOf(settings),
  };
  api.get(
    '/config',
    {
      schema: {
        summary: 'The forum address, the emergency number, the wearables on offer, and where a browser reports crashes',
        response: { 200: clinicConfigSchema },
      },
    },
    () => config,
  );
};
