import { onDemand } from './onDemand';
import { pages } from './routes';

/** The tabs with Today, which is all that a signed-in start needs. */
export const Home = onDemand(async () => {
  const [{ default: Tabs }] = await Promise.all([import('./Tabs'), pages.Today?.preload()]);
  return { default: Tabs };
});
