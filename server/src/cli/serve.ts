import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { buildApp } from '../app';
import { checkExposure } from '../http/exposure';
import { addSampleData, SAMPLE_EMAIL } from '../sample';
import { openServices } from '../services';
import { readSettings } from '../settings';

// The bundle sits beside the browser build.
const WEB_ROOT = fileURLToPath(new URL('web/', import.meta.url));

const serve = async ({ sample = false }: { sample?: boolean }): Promise<void> => {
  const settings = readSettings(process.env, sample ? 'sample-data' : 'data');
  if (sample && !settings.isLocal) {
    throw new Error(
      '--sample is only for a server that just this machine can reach. Unset HOST, PUBLIC_URL and TRUST_PROXY',
    );
  }
  checkExposure(settings);
  const services = await openServices(settings);
  const app = await buildApp(services, { webRoot: WEB_ROOT, log: process.stderr });
  app.addHook('onClose', () => services.db.destroy());
  if (sample) {
    await addSampleData(services, new Intl.DateTimeFormat().resolvedOptions().timeZone);
  }
  const address = await app.listen({ host: settings.host, port: settings.port });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close());
  }
  console.log(`Patient Protocol is running at ${settings.publicUrl ?? address}`);
  if (sample) {
    console.log(`Sign in as ${SAMPLE_EMAIL}. The six-digit code will appear here.`);
  }
};

export const serveCommand = (): Command =>
  new Command('serve')
    .description('Serve the API and the browser build. Settings come from the environment')
    .option('--sample', 'add a sample patient and content, in the folder sample-data unless DATA_DIR is set')
    .action(serve);
