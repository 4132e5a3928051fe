import type { ReactElement } from 'react';

export interface NotifierProps {
  /** With 0 it stays. */
  durationMs: number;
  onPress: () => void;
  onTimeUp: () => void;
  /** Read once. Another message needs another `key`. */
  children: ReactElement;
}
