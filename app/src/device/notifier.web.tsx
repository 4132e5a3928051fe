import { useEffect, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { NotifierProps } from './notifier.types';

/** The phone's library would make the sign-in form wait for Gesture Handler and Reanimated. */
export const Notifier = ({ durationMs, onPress, onTimeUp, children }: NotifierProps): ReactElement => {
  useEffect(() => {
    const timer = durationMs > 0 ? setTimeout(onTimeUp, durationMs) : undefined;
    return (): void => clearTimeout(timer);
  }, [durationMs, onTimeUp]);
  return <Pressable onPress={onPress}>{children}</Pressable>;
};
