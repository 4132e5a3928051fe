import { PROVIDERS, type Provider } from '@protocol/core/records';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../settings';

export interface ProviderSettings {
  clientId: string;
  clientSecret: string;
  authorizeUrl: string;
  tokenUrl: string;
  revokeUrl: string;
  apiUrl: string;
}

const DEFAULT_ADDRESSES: Record<Provider, Record<string, string>> = {
  fitbit: {
    AUTHORIZE_URL: 'https://accounts.google.com/o/oauth2/v2/auth',
    TOKEN_URL: 'https://oauth2.googleapis.com/token',
    REVOKE_URL: 'https://oauth2.googleapis.com/revoke',
    API_URL: 'https://health.googleapis.com',
  },
  oura: {
    AUTHORIZE_URL: 'https://cloud.ouraring.com/oauth/authorize',
    // The address in Oura's documents refuses apps that were registered in its new portal.
    TOKEN_URL: 'https://moi.ouraring.com/oauth/v2/ext/oauth-token',
    REVOKE_URL: 'https://moi.ouraring.com/oauth/v2/ext/oauth-revoke',
    API_URL: 'https://api.ouraring.com',
  },
};

const addressField = z
  .url({ protocol: /^https?$/, abort: true })
  .regex(/^(https:|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/, 'Use an https address');

/** Undefined if the clinic has not set this provider up. */
export const readProviderSettings = (provider: Provider, environment: Environment): ProviderSettings | undefined => {
  const prefix = `${provider.toUpperCase()}_`;
  if (!environment[`${prefix}CLIENT_ID`] && !environment[`${prefix}CLIENT_SECRET`]) {
    return undefined;
  }
  const read = (name: string, field: z.ZodType<string> = addressField): string => {
    const key = prefix + name;
    const given = { [key]: environment[key] || DEFAULT_ADDRESSES[provider][name] };
    return parseEnvironment(z.object({ [key]: field }), given)[key] as string;
  };
  const credential = z.string({ error: 'Set both the client id and the client secret' }).trim();
  return {
    clientId: read('CLIENT_ID', credential),
    clientSecret: read('CLIENT_SECRET', credential),
    authorizeUrl: read('AUTHORIZE_URL'),
    tokenUrl: read('TOKEN_URL'),
    revokeUrl: read('REVOKE_URL'),
    apiUrl: read('API_URL').replace(/\/+$/, ''),
  };
};

export const offeredProviders = (environment: Environment): Provider[] =>
  PROVIDERS.filter((provider) => readProviderSettings(provider, environment));
