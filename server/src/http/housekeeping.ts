import { HOUR_MS } from '@protocol/core/calendar';
import type { Api } from './routes';

/** Runs a tidying job each hour for as long as the server is up. A run that fails is made up for by the next. */
export const everyHour = (api: Api, name: string, job: () => Promise<void>): void => {
  const timer = setInterval(() => {
    job().catch((err: unknown) => api.log.warn({ job: name, err }, 'housekeeping failed'));
  }, HOUR_MS).unref();
  api.addHook('onClose', () => clearInterval(timer));
};
