import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { ClipPlayerProps } from './media.types';

/** Fills its parent, and waits for the system's play button. */
export const ClipPlayer = ({ uri, label, onError }: ClipPlayerProps): ReactElement => (
  <Video
    controls
    paused
    source={{ uri }}
    resizeMode="contain"
    ignoreSilentSwitch="ignore"
    accessibilityLabel={label}
    style={StyleSheet.absoluteFill}
    onError={onError}
  />
);
