import type { Grant } from '@protocol/core/records';
import { ApiError, hasCode } from './apiError';
import type { CallOptions, Method, Transport } from './transport';

export type TokenPair = Pick<Grant, 'token' | 'refreshToken'>;

export interface Credentials {
  current: () => TokenPair | null;
  /** Stores the pair that a refresh of `old` gave. */
  renew: (old: TokenPair, renewed: TokenPair) => Promise<void>;
  /** The server will not take `pair` again. */
  end: (pair: TokenPair, cause: 'expired' | 'deleted') => void;
}

/** Calls the server as the signed-in patient, and refreshes the token when it has run out. */
export class ApiClient {
  private refreshing: Promise<void> | undefined;

  constructor(
    /** For the calls that come before sign-in. */
    readonly anonymous: Transport,
    private readonly credentials: Credentials,
  ) {}

  request<T>(method: Method, path: string, options?: CallOptions): Promise<T> {
    return this.withToken((token) => this.anonymous<T>(method, path, options, token));
  }

  /** For calls that another library makes. `call` runs again with a new token if it throws `session-expired`. */
  async withToken<T>(call: (token: string) => Promise<T>): Promise<T> {
    const pair = this.pair();
    try {
      return await call(pair.token).catch(async (error: unknown) => {
        if (!hasCode(error, 'session-expired')) {
          throw error;
        }
        await this.refresh(pair);
        return call(this.pair().token);
      });
    } catch (error) {
      if (hasCode(error, 'account-deleted')) {
        this.credentials.end(pair, 'deleted');
      }
      throw error;
    }
  }

  private pair(): TokenPair {
    const pair = this.credentials.current();
    if (!pair) {
      throw new ApiError('session-expired', 'Sign in again');
    }
    return pair;
  }

  private async refresh(stale: TokenPair): Promise<void> {
    if (this.credentials.current() !== stale) {
      return;
    }
    this.refreshing ??= this.anonymous<TokenPair>('POST', '/auth/refresh', {
      body: { refreshToken: stale.refreshToken },
    })
      .then((renewed) => this.credentials.renew(stale, renewed))
      .catch((error: unknown) => {
        if (hasCode(error, 'session-expired')) {
          this.credentials.end(stale, 'expired');
        }
        throw error;
      })
      .finally(() => {
        this.refreshing = undefined;
      });
    await this.refreshing;
  }
}
