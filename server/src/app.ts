import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import { LIMITS } from '@protocol/core/records';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { requirePatient } from './auth/requirePatient';
import { followRenewals, readCertificate } from './http/certificate';
import { handleError } from './http/errorHandler';
import { refusePlainHttp } from './http/exposure';
import { notFound } from './http/httpError';
import { limitJsonBodies } from './http/jsonBodies';
import { installLogging, loggingOptions, type LogStream } from './http/logging';
import type { Api } from './http/routes';
import { installSchemas } from './http/schemas';
import { installSecurityHeaders } from './http/securityHeaders';
import { serveWebApp } from './http/webApp';
import { OPEN_ROUTES, PATIENT_ROUTES } from './routeTable';
import type { Services } from './services';

// Short blocks and no short matches suit a reply of columns, many of them digits.
export const GZIP_OPTIONS = { memLevel: 6, strategy: constants.Z_FILTERED };

export interface AppOptions {
  /** The folder of the browser build. */
  webRoot?: string;
  /** Where log lines go. Without it there are none. */
  log?: LogStream;
}

export const buildApp = async (services: Services, { webRoot, log }: AppOptions = {}): Promise<Api> => {
  const { proxies } = services.settings;
  const api = Fastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: proxies.length > 0 && proxies,
    // Fastify's types would make this another kind of instance, though routes see no difference.
    ...({ https: readCertificate(services) } as object),
    routerOptions: { maxParamLength: 500 },
    ...loggingOptions(log),
  }).withTypeProvider<ZodTypeProvider>();

  installLogging(api);
  installSecurityHeaders(api, services.settings);
  refusePlainHttp(api, services.settings);
  followRenewals(api, services);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler((_request, reply) => reply.code(404).send(notFound().body));
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false, zlibOptions: GZIP_OPTIONS });
  limitJsonBodies(api);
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
    await serveWebApp(api, services.settings, webRoot);
  }
  return api;
};
