import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import type { NotifierProps } from './notifier.types';

/** Shows a message in place, as one button, for a while. */
export const Notifier = (props: NotifierProps): ReactElement => {
  const notifier = useRef<NotifierRoot>(null);
  const [{ durationMs, onPress, onTimeUp, children }] = useState(props);
  useLayoutEffect(() => {
    notifier.current?.showNotification({
      Component: () => children,
      containerStyle: styles.inPlace,
      duration: durationMs,
      swipeEnabled: false,
      hideOnPress: false,
      onPress,
      onStartHiding: onTimeUp,
    });
  }, [durationMs, onPress, onTimeUp, children]);
  return <NotifierRoot ref={notifier} omitGlobalMethodsHookup />;
};

const styles = StyleSheet.create({ inPlace: { position: 'relative', transform: [{ translateY: 0 }] } });
