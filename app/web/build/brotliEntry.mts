import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import type { Plugin } from 'vite';

/** A first visit waits for this script, so it gets the best compression, which is too slow to do for each request. */
export const brotliEntry = (): Plugin => ({
  name: 'brotli-entry',
  async writeBundle({ dir = '' }, bundle): Promise<void> {
    for (const file of Object.values(bundle)) {
      if (file.type === 'chunk' && file.isEntry) {
        await writeFile(join(dir, `${file.fileName}.br`), brotliCompressSync(file.code));
      }
    }
  },
});
