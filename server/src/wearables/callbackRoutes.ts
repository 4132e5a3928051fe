import { APP_RETURN_URL, CONSENT_CHANNEL, PROVIDERS } from '@protocol/core/records';
import { z } from 'zod';
import type { Routes } from '../http/routes';

export const providerParams = z.object({ provider: z.enum(PROVIDERS) });

const RETURN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>Patient Protocol</title>
<main><h1>Go back to Patient Protocol</h1><p>You can close this window.</p></main>
<script src="/devices/return.js"></script>
</html>`;

// A channel reaches the app's tab even when the provider's page has cut this window off from its opener.
const RETURN_SCRIPT = `new BroadcastChannel('${CONSENT_CHANNEL}').postMessage(location.href); window.close();`;

/** The provider's redirect only hands the code to the app, which completes the link with the patient's own token. */
export const callbackRoutes: Routes = (api) => {
  const querystring = z.object({ state: z.string().max(200), code: z.string().max(2000).optional() });
  api.get(
    '/devices/:provider/callback',
    { schema: { summary: 'Where a provider sends the browser after consent', params: providerParams, querystring } },
    ({ query: { state, code } }, reply) => {
      void reply.headers({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
      return state.startsWith('web.')
        ? reply.type('text/html; charset=utf-8').send(RETURN_PAGE)
        : reply.redirect(`${APP_RETURN_URL}?${new URLSearchParams({ state, ...(code && { code }) })}`);
    },
  );
  api.get('/devices/return.js', { schema: { hide: true } }, (_request, reply) =>
    reply.type('text/javascript').send(RETURN_SCRIPT),
  );
};
