import { createHash, createHmac, randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SECRET_BYTES = 32;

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
      writeFileSync(draft, randomBytes(SECRET_BYTES), { mode: 0o600, flush: true });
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
    const key = readFileSync(path);
    if (key.length < SECRET_BYTES) {
      throw new Error(
        `${path} is too short to be a secret. Put back the file from a backup, or delete it to get a new one`,
      );
    }
    return new Secret(key);
  }

  /** A keyed hash, as base64url. `purpose` keeps one use from standing in for another. */
  sign(purpose: string, text: string): string {
    return createHmac('sha256', this.key).update(`${purpose}\n${text}`).digest('base64url');
  }
}
