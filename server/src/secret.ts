import { createHash, createHmac, randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const randomToken = (bytes = 32): string => randomBytes(bytes).toString('base64url');

/** For random values, which need no salt or key. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** The server's one secret. It lives outside the database, so a copy of the database alone unlocks nothing. */
export class Secret {
  private constructor(private readonly key: Buffer) {}

  static inFolder(dataDir: string): Secret {
    const path = join(dataDir, 'secret');
    if (!existsSync(path)) {
      // Linking is atomic, so instances that start together all end with the same, whole secret.
      const draft = `${path}.${randomToken(6)}`;
      writeFileSync(draft, randomBytes(32), { mode: 0o600, flush: true });
      try {
        linkSync(draft, path);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'EEXIST') {
          throw error;
        }
      } finally {
        rmSync(draft);
      }
    }
    return new Secret(readFileSync(path));
  }

  /** A keyed hash, as base64url. `purpose` keeps one use from standing in for another. */
  sign(purpose: string, text: string): string {
    return createHmac('sha256', this.key).update(`${purpose}\n${text}`).digest('base64url');
  }
}
