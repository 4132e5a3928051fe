import { useEffect } from 'react';
import { onDemand } from './onDemand';
import { forms, pages } from './routes';

/** Today is drawn first, and a tap can be answered between two screens. */
const PRELOAD_MS = { first: 1000, between: 20 };

/** The tabs with Today, which is all that a signed-in start needs. */
export const Home = onDemand(async () => (await Promise.all([import('./Tabs'), pages.Today?.preload()]))[0]);

/** Once loaded, a screen opens without a wait, and needs neither a connection nor files that a new release removes. */
export const usePreloadedScreens = (): void =>
  useEffect(() => {
    const timers = Object.values({ ...forms, ...pages }).map(({ preload }, index) =>
      setTimeout(preload, PRELOAD_MS.first + index * PRELOAD_MS.between),
    );
    return (): void => timers.forEach(clearTimeout);
  }, []);
