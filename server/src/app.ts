import compress from '@fastify/compress';
import { LIMITS } from '@protocol/core/records';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { requirePatient } from './auth/requirePatient';
import { handleError } from './http/errorHandler';
import { listenerOptions } from './http/exposure';
import type { Api } from './http/routes';
import { installSchemas } from './http/schemas';
import { serveWebApp } from './http/webApp';
import { OPEN_ROUTES, PATIENT_ROUTES } from './routeTable';
import type { Services } from './services';

export interface AppOptions {
  /** The folder of the browser build. */
  webRoot?: string;
  /** Where log lines go. Without it there are none. */
  log?: { write: (line: string) => void };
}

export const buildApp = async (services: Services, { webRoot, log }: AppOptions = {}): Promise<Api> => {
  const api = Fastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    ...listenerOptions(services.settings),
    routerOptions: { maxParamLength: 500 },
    logger: log && { stream: log, level: 'warn' },
  }).withTypeProvider<ZodTypeProvider>();

  api.setErrorHandler(handleError);
  api.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'Not found' }));
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await installSchemas(api);

  for (const routes of OPEN_ROUTES) {
    await api.register(async (scope: Api) => routes(scope, services));
  }
  await api.register(async (patientScope: Api) => {
    requirePatient(patientScope, services);
    for (const routes of PATIENT_ROUTES) {
      await patientScope.register(async (scope: Api) => routes(scope, services));
    }
  });
  if (webRoot) {
    await serveWebApp(api, webRoot);
  }
  return api;
};
