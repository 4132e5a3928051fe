import { HOUR_MS } from '@protocol/core/calendar';
import type { Api } from './routes';

/** Runs a tidying job each hour for as long as the server is up. A run that fails is made up for by the next. */
export const everyHour = (api: Api, name: string, job: () => Promise<void>, { atStart = false } = {}): void => {
  const run = (): void => void job().catch((err: unknown) => api.log.warn({ job: name, err }, 'housekeeping failed'));
  const timer = setInterval(run, HOUR_MS).unref();
  api.addHook('onClose', () => clearInterval(timer));
  if (atStart) {
    api.addHook('onListen', async () => run());
  }
};
