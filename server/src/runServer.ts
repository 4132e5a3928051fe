import { buildApp } from './app';
import { eraseOwnerlessRecords } from './auth/eraseAccount';
import { checkExposure } from './http/exposure';
import { everyHour } from './http/housekeeping';
import { problemsOnly } from './http/logging';
import { prepareShutdown } from './http/shutdown';
import { checkpointAside } from './jobs/checkpoints';
import { createMailer } from './mail/mailer';
import { repeatEndings } from './operations/endings';
import { requireLedger } from './operations/installation';
import { dropReplacedData } from './operations/replacedData';
import { openServices } from './services';
import type { Settings } from './settings';

interface RunningServer {
  address: string;
  stop: () => Promise<void>;
}

const explainListenError = ({ host, port }: Settings, error: NodeJS.ErrnoException): Error => {
  const noSuchHost = `HOST: ${host} is not an address of this machine. Use 0.0.0.0 for all of them`;
  const messages: Record<string, string> = {
    EADDRINUSE: `PORT: Another program is using port ${port}. Stop it, or set another PORT`,
    EACCES: `PORT: This user may not use port ${port}. Set a PORT above 1023, or grant CAP_NET_BIND_SERVICE`,
    EADDRNOTAVAIL: noSuchHost,
    ENOTFOUND: noSuchHost,
  };
  return new Error(messages[error.code ?? ''] ?? error.message);
};

export const runServer = async (
  settings: Settings,
  { webRoot, sample }: { webRoot: string; sample: boolean },
): Promise<RunningServer> => {
  checkExposure(settings);
  const services = await openServices(settings, { mailer: createMailer(settings) });
  await requireLedger(services);
  const app = await buildApp(services, { webRoot, log: sample ? problemsOnly(process.stderr) : process.stderr });
  await repeatEndings(services);
  everyHour(app, 'replaced data', () => dropReplacedData(services));
  everyHour(app, 'erasures', () => eraseOwnerlessRecords(services), { atStart: true });
  if (sample) {
    await (await import('./sample')).addSampleData(services, new Intl.DateTimeFormat().resolvedOptions().timeZone);
  }
  const endCheckpoints = await checkpointAside(services.db, (err) => app.log.warn({ err }, 'checkpoint failed'));
  const stop = prepareShutdown(app, () => endCheckpoints().then(() => services.db.destroy()));
  const address = await app
    .listen({ host: settings.host, port: settings.port })
    .catch((error: NodeJS.ErrnoException) => Promise.reject(explainListenError(settings, error)));
  // Node's own print-out would quote the message, which can hold a record.
  process.on('uncaughtException', (err) => {
    app.log.error({ err }, 'crashed');
    process.exit(1);
  });
  return { address, stop };
};
