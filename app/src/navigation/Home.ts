import { onDemand } from './onDemand';
import { forms, pages } from './routes';

/** The tabs with Today, and the readings' form, whose urgent advice must never wait for a connection. */
export const Home = onDemand(async () => {
  const [{ default: Tabs }] = await Promise.all([
    import('./Tabs'),
    pages.Today?.preload(),
    forms.ReadingEntry?.preload(),
  ]);
  return { default: Tabs };
});
