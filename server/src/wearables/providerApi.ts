import { MINUTE_MS } from '@protocol/core/calendar';
import type { Provider } from '@protocol/core/records';
import { z } from 'zod';
import { hashToken } from '../secret';
import { googleHealth } from './googleHealth';
import { oura } from './oura';
import { ProviderFailure, type ProviderClient, type ProviderReply } from './provider';
import type { ProviderSettings } from './providerSettings';

const CLIENTS: Record<Provider, ProviderClient> = { fitbit: googleHealth, oura };
const CALL_TIMEOUT_MS = 30_000;
// A patient waits for a revocation, and the app gives up after 10 s.
const REVOKE_TIMEOUT_MS = 4000;
const LONGEST_PAUSE_MS = 24 * 60 * MINUTE_MS;

export interface Tokens {
  access: string;
  refresh: string;
  expiresAt: number;
}

const tokenReplySchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  expires_in: z.coerce.number(),
  scope: z.string().optional(),
});

const send = async (url: string, init: RequestInit, timeout = CALL_TIMEOUT_MS): Promise<ProviderReply> => {
  // Oura may refuse a call that has no User-Agent of the app's own.
  const headers = { ...init.headers, 'user-agent': 'PatientProtocol/1' };
  const response = await fetch(url, {
    ...init,
    headers,
    redirect: 'error',
    signal: AbortSignal.timeout(timeout),
  }).catch(() => {
    throw new ProviderFailure('unavailable');
  });
  const body: unknown = await response.json().catch(() => null);
  if (response.status === 429 || response.status >= 500) {
    const pause = Number(response.headers.get('retry-after')) * 1000 || 0;
    throw new ProviderFailure('unavailable', response.status, Math.round(Math.min(pause, LONGEST_PAUSE_MS)));
  }
  return { status: response.status, body };
};

/** One provider's OAuth and data calls, with the clinic's credentials. */
export class ProviderApi {
  readonly client: ProviderClient;

  constructor(
    readonly provider: Provider,
    private readonly settings: ProviderSettings,
    private readonly now: () => number,
  ) {
    this.client = CLIENTS[provider];
  }

  consentUrl(redirectUri: string, state: string, verifier: string): string {
    return `${this.settings.authorizeUrl}?${new URLSearchParams({
      ...this.client.authorizeQuery,
      response_type: 'code',
      client_id: this.settings.clientId,
      redirect_uri: redirectUri,
      state,
      code_challenge: hashToken(verifier),
      code_challenge_method: 'S256',
    })}`;
  }

  exchange(code: string, redirectUri: string, verifier: string): Promise<Tokens & { isUseful: boolean }> {
    return this.grant({ grant_type: 'authorization_code', code, redirect_uri: redirectUri, code_verifier: verifier });
  }

  refresh(tokens: Tokens): Promise<Tokens> {
    return this.grant({ grant_type: 'refresh_token', refresh_token: tokens.refresh });
  }

  /** Resolves to whether the provider confirmed it. */
  revoke(tokens: Tokens): Promise<boolean> {
    return this.post(this.settings.revokeUrl, { token: tokens.refresh }, REVOKE_TIMEOUT_MS).then(
      ({ status }) => status < 300,
      () => false,
    );
  }

  /** As `CallProvider`. A token that is not accepted is an `expired` failure. */
  async call(tokens: Tokens, path: string, body?: object): Promise<unknown> {
    const reply = await send(this.settings.apiUrl + path, {
      method: body ? 'POST' : 'GET',
      body: body && JSON.stringify(body),
      headers: { authorization: `Bearer ${tokens.access}`, ...(body && { 'content-type': 'application/json' }) },
    });
    if (reply.status === 200) {
      return reply.body;
    }
    const meaning = this.client.explainRefusal(reply) ?? (reply.status === 401 ? 'expired' : 'unavailable');
    if (meaning === 'not-shared') {
      return undefined;
    }
    throw new ProviderFailure(meaning, reply.status);
  }

  private async grant(form: Record<string, string>): Promise<Tokens & { isUseful: boolean }> {
    const { status, body } = await this.post(this.settings.tokenUrl, form);
    if (status !== 200) {
      // Only this error means that the patient's grant is dead. The others are the clinic's to put right.
      const isDead = z.object({ error: z.literal('invalid_grant') }).safeParse(body).success;
      throw new ProviderFailure(isDead ? 'expired' : 'setup', status);
    }
    const reply = tokenReplySchema.safeParse(body).data;
    // Google sends no new refresh token on a refresh.
    const refresh = reply?.refresh_token ?? form.refresh_token;
    if (!reply || !refresh) {
      throw new ProviderFailure('unavailable', status);
    }
    return {
      access: reply.access_token,
      refresh,
      expiresAt: this.now() + reply.expires_in * 1000,
      isUseful: reply.scope?.split(' ').some(this.client.isUsefulScope) ?? true,
    };
  }

  private post(url: string, form: Record<string, string>, timeout?: number): Promise<ProviderReply> {
    const { clientId, clientSecret } = this.settings;
    const body = new URLSearchParams({ ...form, client_id: clientId, client_secret: clientSecret });
    return send(url, { method: 'POST', body }, timeout);
  }
}
