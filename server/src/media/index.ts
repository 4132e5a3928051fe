import { everyHour } from '../http/housekeeping';
import type { Api, Routes } from '../http/routes';
import { removeFilesOf, sweepMedia } from './cleanUp';
import { photoRoutes } from './photoRoutes';
import { signingRoutes } from './signedUrls';
import { videoRoutes } from './videoRoutes';

export { signedFileRoutes as openMediaRoutes } from './signedUrls';

export const mediaRoutes: Routes = async (api, services) => {
  services.removalListeners.push((owner, removed) =>
    // The delete itself stands, and the sweep makes up for a failure here.
    removeFilesOf(services, owner, removed).catch(() => api.log.warn({ job: 'media' }, 'removing files failed')),
  );
  everyHour(api, 'media', () => sweepMedia(services));

  await signingRoutes(api, services);
  await api.register(async (uploads: Api) => {
    // Bodies here are files, which the handlers stream from the raw request.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (_request, _body, done) => done(null));
    await photoRoutes(uploads, services);
    await videoRoutes(uploads, services);
  });
};
