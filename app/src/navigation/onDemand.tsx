import { lazy, useState, type ComponentType, type ReactElement } from 'react';

/** A browser could not fetch a screen's code. */
export class ScreenLoadError extends Error {}

export type OnDemand<Props> = ComponentType<Props> & {
  /** Never rejects. A failure shows when the screen is opened. */
  preload: () => Promise<unknown>;
};

/** A screen whose code is not part of the start: a file of its own in a browser, and not yet run on a phone. */
export const onDemand = <Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): OnDemand<Props> => {
  let Loaded: ComponentType<Props> | undefined;
  const loadAndKeep = async (): Promise<{ default: ComponentType<Props> }> => {
    Loaded = (await load()).default;
    return { default: Loaded };
  };
  const Lazy = lazy(() => loadAndKeep().catch((cause) => Promise.reject(new ScreenLoadError('', { cause }))));
  const Screen = (props: Props): ReactElement => {
    // `lazy` suspends once even for code that has arrived, and React then keeps "Loading…" up for 300 ms.
    const [Shown] = useState<ComponentType<Props>>(() => Loaded ?? Lazy);
    return <Shown {...props} />;
  };
  return Object.assign(Screen, { preload: () => loadAndKeep().catch(() => undefined) });
};
