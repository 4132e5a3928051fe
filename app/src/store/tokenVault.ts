import type { TokenPair } from '../api/client';

export interface SecureStore {
  readSecret: () => Promise<string | null>;
  writeSecret: (value: string) => Promise<void>;
  clearSecret: () => Promise<void>;
}

interface StoredTokens extends TokenPair {
  userId: string;
}

/** The tokens of the account whose data is on this device. */
export class TokenVault {
  private tokens: StoredTokens | null = null;

  constructor(private readonly secureStore: SecureStore) {}

  get pair(): TokenPair | null {
    return this.tokens;
  }

  /** The iOS keychain outlives the app's data, so it may hold the tokens of an earlier account. */
  async open(userId: string): Promise<void> {
    const stored = JSON.parse((await this.secureStore.readSecret()) ?? 'null') as StoredTokens | null;
    this.tokens = stored?.userId === userId ? stored : null;
  }

  async keep(userId: string, { token, refreshToken }: TokenPair): Promise<void> {
    const tokens = { userId, token, refreshToken };
    await this.secureStore.writeSecret(JSON.stringify(tokens));
    this.tokens = tokens;
  }

  async renew(old: TokenPair, renewed: TokenPair): Promise<void> {
    if (this.tokens && this.tokens === old) {
      await this.keep(this.tokens.userId, renewed);
    }
  }

  async clear(): Promise<void> {
    this.tokens = null;
    await this.secureStore.clearSecret();
  }
}
