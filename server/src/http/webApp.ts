import fastifyStatic from '@fastify/static';
import type { Api } from './routes';

export const serveWebApp = async (api: Api, root: string): Promise<void> => {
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
    },
  });
};
