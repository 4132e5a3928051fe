import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

const PAUSE_MS = 1000;

/**
 * For a field with no Save button, since closing the app or the page blurs nothing. While something is `typed`, it
 * calls `save` when the typing pauses, when the app leaves the front and when the field goes.
 */
export const useSaveAsTyped = (typed: string | undefined, save: (typed: string) => unknown): void => {
  const saveTyped = useEffectEvent((): void => void (typed !== undefined && save(typed)));
  useEffect(() => {
    if (typed === undefined) return undefined;
    const timer = setTimeout(saveTyped, PAUSE_MS);
    const appState = AppState.addEventListener('change', (state) => state !== 'active' && saveTyped());
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [typed]);
  useEffect(() => () => saveTyped(), []);
};
