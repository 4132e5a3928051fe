import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { transformWithOxc, type Plugin } from 'vite';

/** Emits the service worker with the list of this build's files. */
export const offlineShell = (): Plugin => ({
  name: 'offline-shell',
  async generateBundle(_options, bundle): Promise<void> {
    // The list of the world's cities and the whole fonts are large, and most patients never need them.
    const assets = Object.keys(bundle).filter((name) => name.startsWith('assets/') && !/zoneSearch|\.ttf$/.test(name));
    const files = ['/', ...assets.sort().map((name) => `/${name}`)];
    const version = createHash('sha256').update(files.join()).digest('hex').slice(0, 16);
    const path = join(this.environment.config.root, 'serviceWorker.ts');
    const { code } = await transformWithOxc(await readFile(path, 'utf8'), path);
    this.emitFile({
      type: 'asset',
      fileName: 'service-worker.js',
      // The source is a module for the type checker only; not every browser runs module workers.
      source: `const SHELL = ${JSON.stringify({ version, files })};\n${code.replace('export {};', '')}`,
    });
  },
});
