import { deviceSyncSchema, PROVIDERS, type Provider } from '@protocol/core/records';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/httpError';
import type { Routes } from '../http/routes';
import { providerParams as params } from './callbackRoutes';
import { beginLink, completeLink, removeLink } from './linking';
import { linksOf, unsealTokens, type Link } from './links';
import { ProviderApi } from './providerApi';
import { readProviderSettings } from './providerSettings';
import { removeFigures } from './removeFigures';
import { SyncRuns } from './syncRuns';

export { callbackRoutes as openWearableRoutes } from './callbackRoutes';

export const wearableRoutes: Routes = (api, services) => {
  const apis = new Map<Provider, ProviderApi>();
  for (const provider of PROVIDERS) {
    const settings = readProviderSettings(provider, services.settings.environment);
    if (settings) {
      apis.set(provider, new ProviderApi(provider, settings, services.now));
    }
  }
  const runs = new SyncRuns(services, apis, api.log);
  api.addHook('onClose', () => runs.close());

  const apiOf = (provider: Provider): ProviderApi => {
    const found = apis.get(provider);
    if (!found) {
      throw new HttpError(409, 'Your clinic has not set this device up.');
    }
    return found;
  };
  const redirectUriOf = ({ protocol, host }: FastifyRequest, provider: Provider): string =>
    `${services.settings.publicUrl ?? `${protocol}://${host}`}/devices/${provider}/callback`;

  /** A provider that is down never stops a patient from leaving: our copy of the tokens is erased either way. */
  const revoke = async (link: Link): Promise<void> => {
    const tokens = unsealTokens(services.secret, link);
    if (!tokens || !(await apis.get(link.provider)?.revoke(tokens))) {
      api.log.warn({ provider: link.provider }, 'The provider did not confirm a revocation');
    }
  };
  services.erasureListeners.push(async (userId) => {
    await Promise.all((await linksOf(services.db, userId)).map(revoke));
  });

  api.post(
    '/devices/:provider/connect',
    {
      schema: {
        summary: 'Begin a link: gives the consent page to open in the system browser',
        params,
        body: z.object({ returnTo: z.enum(['app', 'web']).default('app') }),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async (request) => {
      const { provider } = request.params;
      const options = { ...request.body, redirectUri: redirectUriOf(request, provider) };
      return { url: await beginLink(services, request.patient.id, apiOf(provider), options) };
    },
  );
  api.post(
    '/devices/:provider/complete',
    {
      schema: {
        summary: 'Complete a link with what the consent page sent back',
        params,
        body: z.object({ state: z.string().max(200), code: z.string().min(1).max(2000) }),
      },
    },
    async (request, reply) => {
      const { provider } = request.params;
      const options = { ...request.body, redirectUri: redirectUriOf(request, provider) };
      await completeLink(services, request.patient.records, apiOf(provider), options);
      return reply.code(204).send();
    },
  );
  api.delete(
    '/devices/:provider',
    {
      schema: {
        summary: 'Disconnect and revoke the tokens. With figures=remove, also remove what the device sent',
        params,
        querystring: z.object({ figures: z.enum(['keep', 'remove']).default('keep') }),
      },
    },
    async (request, reply) => {
      const link = await removeLink(services, request.patient.records, request.params.provider);
      if (link) {
        await revoke(link);
      }
      if (request.query.figures === 'remove') {
        await removeFigures(request.patient.records, request.params.provider);
      }
      return reply.code(204).send();
    },
  );
  api.post(
    '/devices/sync',
    { schema: { summary: 'Fetch new figures, at most once in 15 minutes', response: { 200: deviceSyncSchema } } },
    ({ patient }) => runs.request(patient.records),
  );
};
