import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import type { Settings } from '../settings';

// Every file of the bundle sits beside the browser build.
const WEB_ROOT = fileURLToPath(new URL('web/', import.meta.url));

const sampleKeyFor = async (settings: Settings): Promise<string> => {
  const services = await (await import('../services')).openServices(settings);
  return (await import('../clinic/staffKeys')).renewSampleKey(services).finally(() => services.db.destroy());
};

const serve = async ({ sample = false }: { sample?: boolean }): Promise<void> => {
  const settings = (await import('../settings')).readSettings(process.env, sample ? 'sample-data' : 'data');
  if (sample && !settings.isLocal) {
    throw new Error(
      '--sample is only for a server that just this machine can reach. Unset HOST, PUBLIC_URL and TRUST_PROXY',
    );
  }
  const { runServer } = await import('../runServer');
  const { address, stop } = await runServer(settings, { webRoot: WEB_ROOT, sample });
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Under npm, Ctrl-C arrives twice.
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));
  }
  // Browsers refuse passkeys at an IP address.
  const shown = settings.isLocal ? address.replace('//127.0.0.1:', '//localhost:') : address;
  const url = settings.publicUrl ?? shown;
  const key = sample
    ? `the key ${await sampleKeyFor(settings)}`
    : 'a key from "patient-protocol staff-key create NAME"';
  console.log(`Patient Protocol is running at ${url}`);
  console.log(`The clinic's page is at ${url}/office/ and opens with ${key}`);
  if (sample) {
    console.log(`Sign in as ${(await import('../sample')).SAMPLE_EMAIL}. The six-digit code will appear here.`);
  }
};

export const serveCommand = (): Command =>
  new Command('serve')
    .description('Serve the API and the browser build. Settings come from the environment')
    .option('--sample', 'add a sample patient and content, in the folder sample-data unless DATA_DIR is set')
    .action(serve);
