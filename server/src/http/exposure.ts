import { readFileSync } from 'node:fs';
import type { Settings } from '../settings';

/** Refuses to face other machines without TLS, or with no way to send sign-in codes. */
export const checkExposure = ({ isLocal, environment }: Settings): void => {
  const { TLS_CERT, TLS_KEY, TRUST_PROXY, SMTP_URL } = environment;
  if (Boolean(TLS_CERT) !== Boolean(TLS_KEY)) {
    throw new Error('Set both TLS_CERT and TLS_KEY, or neither');
  }
  if (!isLocal && !TLS_CERT && !TRUST_PROXY) {
    throw new Error(
      'A server that other machines reach needs TLS. Set TLS_CERT and TLS_KEY, or set TRUST_PROXY to the address of the proxy that ends TLS',
    );
  }
  if (!isLocal && !SMTP_URL) {
    throw new Error('A server that other machines reach must mail its sign-in codes. Set SMTP_URL');
  }
};

/** Fastify's options for the certificate and the proxy. */
export const listenerOptions = ({ environment: { TLS_CERT, TLS_KEY, TRUST_PROXY } }: Settings): object => ({
  trustProxy: TRUST_PROXY || false,
  ...(TLS_CERT && TLS_KEY && { https: { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) } }),
});
