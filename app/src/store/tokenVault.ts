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

  /**
   * The iOS keychain outlives the app's data, so it may hold the tokens of an earlier account. Android can lose the
   * key to an entry for good, so one that cannot be read counts as none, and the patient signs in again.
   */
  async open(userId: string): Promise<void> {
    try {
      const stored = JSON.parse((await this.secureStore.readSecret()) ?? 'null') as StoredTokens | null;
      this.tokens = stored?.userId === userId ? stored : null;
    } catch {
      this.tokens = null;
    }
  }

  async keep(userId: string, { token, refreshToken }: TokenPair): Promise<void> {
    const tokens = { userId, token, refreshToken };
    // Clearing also replaces a key that no longer works.
    if (!this.tokens) {
      await this.secureStore.clearSecret();
    }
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
