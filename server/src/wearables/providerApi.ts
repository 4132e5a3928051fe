import type { Provider } from '@protocol/core/records';
import * as oauth from 'openid-client';
import { googleHealth } from './googleHealth';
import { oura } from './oura';
import { ProviderFailure, type ProviderClient } from './provider';
import { sendToProvider } from './providerHttp';
import type { ProviderSettings } from './providerSettings';

const CLIENTS: Record<Provider, ProviderClient> = { fitbit: googleHealth, oura };
// A patient waits for a revocation, and the app gives up after 10 s.
const REVOKE_TIMEOUT_MS = 4000;

export interface Tokens {
  access: string;
  refresh: string;
  expiresAt: number;
}

/** Oura may add an ID token, which we did not ask for and know no issuer of. The library would refuse the whole reply. */
const withoutIdToken = async (response: Response): Promise<Response> => {
  const { id_token, ...tokens } = (await response.json()) as Record<string, unknown>;
  return Response.json(tokens, { status: response.status });
};

const configure = (settings: ProviderSettings): oauth.Configuration => {
  const { authorizeUrl, tokenUrl, revokeUrl, clientId, clientSecret } = settings;
  const endpoints = { authorization_endpoint: authorizeUrl, token_endpoint: tokenUrl, revocation_endpoint: revokeUrl };
  const config = new oauth.Configuration({ issuer: new URL(tokenUrl).origin, ...endpoints }, clientId, clientSecret);
  // The settings take plain HTTP only for this machine.
  oauth.allowInsecureRequests(config);
  config[oauth.customFetch] = async (url, request): Promise<Response> => {
    const isRevoking = url === new URL(revokeUrl).href;
    const response = await sendToProvider(url, request as RequestInit, isRevoking ? REVOKE_TIMEOUT_MS : undefined);
    return response.ok && !isRevoking ? withoutIdToken(response) : response;
  };
  return config;
};

const failureOf = (error: Error): ProviderFailure => {
  if (error instanceof oauth.ResponseBodyError || error instanceof oauth.WWWAuthenticateChallengeError) {
    // Only this error means that the patient's grant is dead. The others are the clinic's to put right.
    return new ProviderFailure('error' in error && error.error === 'invalid_grant' ? 'expired' : 'setup', error.status);
  }
  if (error.cause instanceof Response && !error.cause.ok) {
    return new ProviderFailure('setup', error.cause.status);
  }
  return error.cause instanceof ProviderFailure ? error.cause : new ProviderFailure('unavailable');
};

/** One provider's OAuth and data calls, with the clinic's credentials. */
export class ProviderApi {
  readonly client: ProviderClient;
  private readonly config: oauth.Configuration;

  constructor(
    readonly provider: Provider,
    private readonly settings: ProviderSettings,
    private readonly now: () => number,
  ) {
    this.client = CLIENTS[provider];
    this.config = configure(settings);
  }

  async consentUrl(redirectUri: string, state: string, verifier: string): Promise<string> {
    return oauth.buildAuthorizationUrl(this.config, {
      ...this.client.authorizeQuery,
      redirect_uri: redirectUri,
      state,
      code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
      code_challenge_method: 'S256',
    }).href;
  }

  /** The app hands over the code alone, and the state was checked against our own table. */
  exchange(code: string, redirectUri: string, verifier: string): Promise<Tokens & { isUseful: boolean }> {
    const form = { code, redirect_uri: redirectUri, code_verifier: verifier };
    return this.tokensFrom(oauth.genericGrantRequest(this.config, 'authorization_code', form));
  }

  refresh(tokens: Tokens): Promise<Tokens> {
    return this.tokensFrom(oauth.refreshTokenGrant(this.config, tokens.refresh), tokens.refresh);
  }

  /** Resolves to whether the provider confirmed it. */
  revoke(tokens: Tokens): Promise<boolean> {
    return oauth.tokenRevocation(this.config, tokens.refresh).then(
      () => true,
      () => false,
    );
  }

  /** As `CallProvider`. A token that is not accepted is an `expired` failure. */
  async call(tokens: Tokens, path: string, body?: object): Promise<unknown> {
    const response = await sendToProvider(this.settings.apiUrl + path, {
      method: body ? 'POST' : 'GET',
      body: body && JSON.stringify(body),
      headers: { authorization: `Bearer ${tokens.access}`, ...(body && { 'content-type': 'application/json' }) },
    });
    const reply = { status: response.status, body: await response.json().catch(() => null) };
    if (reply.status === 200) {
      return reply.body;
    }
    const meaning = this.client.explainRefusal(reply) ?? (reply.status === 401 ? 'expired' : 'unavailable');
    if (meaning === 'not-shared') {
      return undefined;
    }
    throw new ProviderFailure(meaning, reply.status);
  }

  private async tokensFrom(
    grant: Promise<oauth.TokenEndpointResponse>,
    earlierRefresh?: string,
  ): Promise<Tokens & { isUseful: boolean }> {
    const reply = await grant.catch((error: Error) => Promise.reject(failureOf(error)));
    // Google sends no new refresh token on a refresh.
    const refresh = reply.refresh_token ?? earlierRefresh;
    if (!refresh || reply.expires_in === undefined) {
      throw new ProviderFailure('unavailable');
    }
    return {
      access: reply.access_token,
      refresh,
      expiresAt: this.now() + reply.expires_in * 1000,
      isUseful: reply.scope?.split(' ').some(this.client.isUsefulScope) ?? true,
    };
  }
}
