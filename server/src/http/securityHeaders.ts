import { SERVER_HEADER, SYNC_PROTOCOL } from '@protocol/core/sync';
import helmet from 'helmet';
import type { Settings } from '../settings';
import { sentryDsnOf } from './crashReports';
import type { Api } from './routes';

const NEVER = { 'base-uri': ["'none'"], 'form-action': ["'none'"], 'frame-ancestors': ["'none'"] };

/** Every reply gets these. The app's page replaces the policy with `pageHeaders`. */
export const installSecurityHeaders = (api: Api, { hasTls, isLocal }: Settings): void => {
  // Made once. Fastify's plugin makes it anew for each request, which shows in sync's throughput.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { 'default-src': ["'self'"], ...NEVER } },
    // Only the app's page needs one. The page that a wearable's consent ends on runs in a pop-up, which it must close.
    crossOriginOpenerPolicy: false,
    // On localhost it would hold for every other server on the machine, and a clinic's subdomains are not ours.
    strictTransportSecurity: hasTls && !isLocal && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  api.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader(SERVER_HEADER, SYNC_PROTOCOL);
    setHeaders(request.raw, reply.raw, () => done());
  });
};

/** `scriptHashes` are those of the report viewer's scripts: its frame has no address, so it inherits this policy. */
export const pageHeaders = (settings: Settings, scriptHashes: string[]): Record<string, string> => {
  const sentryDsn = sentryDsnOf(settings);
  const policy = {
    'default-src': ["'none'"],
    'script-src': ["'self'", ...scriptHashes.map((hash) => `'${hash}'`)],
    // react-native-web, Reanimated and expo-image add their own style elements.
    'style-src': ["'self'", "'unsafe-inline'"],
    'font-src': ["'self'"],
    'img-src': ["'self'", 'blob:'],
    // A clinic may keep its town halls at any https address.
    'media-src': ["'self'", 'blob:', 'https:'],
    'connect-src': ["'self'", ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
    'worker-src': ["'self'"],
    ...NEVER,
  };
  return {
    'content-security-policy': Object.entries(policy)
      .map(([directive, sources]) => [directive, ...sources].join(' '))
      .join('; '),
    'cross-origin-opener-policy': 'same-origin-allow-popups',
    'permissions-policy': 'camera=(self), microphone=(self), geolocation=()',
  };
};
