import type { Services } from '../../services';

/** Opens the server's own database. Its drivers load only now, so that `--help` is quick. */
export const withServices = async (work: (services: Services) => Promise<void>): Promise<void> => {
  const [{ openServices }, { readSettings }] = await Promise.all([import('../../services'), import('../../settings')]);
  const services = await openServices(readSettings(process.env));
  try {
    await work(services);
  } finally {
    await services.db.destroy();
  }
};
