import type { Settings } from '../settings';
import { HttpError } from './httpError';
import type { Api } from './routes';

/** Refuses to face other machines without TLS, or with no way to send sign-in codes. */
export const checkExposure = ({ isLocal, hasTls, publicUrl, environment }: Settings): void => {
  if (isLocal) {
    return;
  }
  const faults = [
    !hasTls && 'needs TLS. Set TLS_CERT and TLS_KEY, or set TRUST_PROXY to the address of the proxy that ends TLS',
    publicUrl?.startsWith('http:') && 'is not served over plain HTTP. Set PUBLIC_URL to an https address',
    !environment.SMTP_URL && 'must mail its sign-in codes. Set SMTP_URL, such as smtps://USER:PASSWORD@HOST',
  ].filter(Boolean);
  if (faults.length > 0) {
    throw new Error(faults.map((fault) => `A server that other machines reach ${fault}`).join('\n'));
  }
};

/** Behind a proxy, only what the proxy says came over TLS is served. Fastify believes nobody else's headers. */
export const refusePlainHttp = (api: Api, { proxies, publicUrl }: Settings): void => {
  if (proxies.length === 0) {
    return;
  }
  api.addHook('onRequest', async ({ url, protocol, headers, routeOptions }, reply) => {
    // A load balancer checks readiness directly.
    if (protocol === 'https' || routeOptions.url === '/health') {
      return undefined;
    }
    // Without the header, the proxy is set up wrongly and a redirect would loop.
    if (url === '/' && publicUrl && headers['x-forwarded-proto'] === 'http') {
      return reply.redirect(`${publicUrl}/`, 308);
    }
    throw new HttpError(403, 'Use https. A proxy must be named in TRUST_PROXY, and send X-Forwarded-Proto: https');
  });
};
