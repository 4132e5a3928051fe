import { isIP } from 'node:net';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../../http/httpError';
import type { Settings } from '../../settings';
import { androidOrigins } from './phoneApps';

export interface RelyingParty {
  expectedRPID: string;
  expectedOrigin: string[];
}

/**
 * Passkeys belong to the host of PUBLIC_URL, or else to the host that was asked for.
 * Naming another host gains a caller nothing, since an authenticator signs only for the one that its key was made for.
 */
export const relyingPartyOf = (settings: Settings, { protocol, host }: FastifyRequest): RelyingParty => {
  const url = URL.parse(settings.publicUrl ?? `${protocol}://${host}`);
  if (!url || isIP(url.hostname) || url.hostname.startsWith('[')) {
    throw new HttpError(409, 'Passkeys need a server with a host name, such as localhost, not an IP address');
  }
  return { expectedRPID: url.hostname, expectedOrigin: [url.origin, ...androidOrigins(settings)] };
};
