import { fileURLToPath } from 'node:url';
import { Command } from 'commander';

// Every file of the bundle sits beside the browser build.
const WEB_ROOT = fileURLToPath(new URL('web/', import.meta.url));

const serve = async ({ sample = false }: { sample?: boolean }): Promise<void> => {
  const settings = (await import('../settings')).readSettings(process.env, sample ? 'sample-data' : 'data');
  if (sample && !settings.isLocal) {
    throw new Error(
      '--sample is only for a server that just this machine can reach. Unset HOST, PUBLIC_URL and TRUST_PROXY',
    );
  }
  const { runServer } = await import('../operations/runServer');
  const { address, stop } = await runServer(settings, { webRoot: WEB_ROOT, sample });
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Under npm, Ctrl-C arrives twice.
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));
  }
  // Browsers refuse passkeys at an IP address.
  const shown = settings.isLocal ? address.replace('//127.0.0.1:', '//localhost:') : address;
  console.log(`Patient Protocol is running at ${settings.publicUrl ?? shown}`);
  if (sample) {
    console.log(`Sign in as ${(await import('../sample')).SAMPLE_EMAIL}. The six-digit code will appear here.`);
  }
};

export const serveCommand = (): Command =>
  new Command('serve')
    .description('Serve the API and the browser build. Settings come from the environment')
    .option('--sample', 'add a sample patient and content, in the folder sample-data unless DATA_DIR is set')
    .action(serve);
