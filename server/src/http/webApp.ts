import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Settings } from '../settings';
import type { Api } from './routes';
import { pageHeaders } from './securityHeaders';

/** The clinic's page holds a staff key, so it runs nothing inline and talks only to this server. */
const OFFICE_HEADERS = {
  'content-security-policy': [
    "default-src 'none'",
    ...['script', 'style', 'font', 'img', 'connect'].map((kind) => `${kind}-src 'self'`),
    ...['base-uri', 'form-action', 'frame-ancestors'].map((directive) => `${directive} 'none'`),
    "require-trusted-types-for 'script'",
  ].join('; '),
  'cross-origin-opener-policy': 'same-origin',
  'permissions-policy': 'camera=(), microphone=(), geolocation=()',
  // Or the Back button could bring the page back with its key.
  'cache-control': 'no-store',
};

export const serveWebApp = async (api: Api, settings: Settings, root: string): Promise<void> => {
  const scriptHashes = JSON.parse(await readFile(join(root, 'script-hashes.json'), 'utf8')) as string[];
  const headersOfPage = pageHeaders(settings, scriptHashes);
  api.get('/office', { schema: { hide: true } }, (_request, reply) => reply.redirect('/office/'));
  await api.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.br'],
    cacheControl: false,
    setHeaders: (reply, path) => {
      // Files under assets/ have their hash in their name.
      void reply.header(
        'cache-control',
        /[\\/]assets[\\/]/.test(path.slice(root.length - 1)) ? 'max-age=31536000, immutable' : 'no-cache',
      );
      if (basename(path) === 'index.html') {
        void reply.headers(path === join(root, 'office', 'index.html') ? OFFICE_HEADERS : headersOfPage);
      }
    },
  });
};
