import { onDemand } from './onDemand';
import { pages } from './routes';

/** The tabs with Today, which is all that a signed-in start needs. */
export const Home = onDemand(async () => (await Promise.all([import('./Tabs'), pages.Today?.preload()]))[0]);
