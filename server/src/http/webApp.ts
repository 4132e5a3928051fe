import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Settings } from '../settings';
import type { Api } from './routes';
import { pageHeaders } from './securityHeaders';

export const serveWebApp = async (api: Api, settings: Settings, root: string): Promise<void> => {
  const scriptHashes = JSON.parse(await readFile(join(root, 'script-hashes.json'), 'utf8')) as string[];
  const headersOfPage = pageHeaders(settings, scriptHashes);
  await api.register(fastifyStatic, {
    root,
    wildcard: false,
    cacheControl: false,
    setHeaders: (reply, path) => {
      // Files under assets/ have their hash in their name.
      void reply.header(
        'cache-control',
        /[\\/]assets[\\/]/.test(path.slice(root.length - 1)) ? 'max-age=31536000, immutable' : 'no-cache',
      );
      if (basename(path) === 'index.html') {
        void reply.headers(headersOfPage);
      }
    },
  });
};
