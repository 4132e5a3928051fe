import { BrowserClient, dedupeIntegration, defaultStackParser, makeFetchTransport, Scope } from '@sentry/browser';
import { PRIVATE_OPTIONS } from './crashEvent';

/** A client of its own, which patches nothing in the page. */
export const openSentry = (dsn: string): Scope => {
  const client = new BrowserClient({
    ...PRIVATE_OPTIONS,
    dsn,
    transport: makeFetchTransport,
    stackParser: defaultStackParser,
    integrations: [dedupeIntegration()],
  });
  const scope = new Scope();
  scope.setClient(client);
  client.init();
  return scope;
};
