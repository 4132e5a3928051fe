import type { ReactElement } from 'react';
import type { ClipPlayerProps } from './media.types';

const FILL = { width: '100%', height: '100%', position: 'absolute' } as const;

export const ClipPlayer = ({ uri, label, onError }: ClipPlayerProps): ReactElement => (
  <video controls playsInline preload="metadata" src={uri} aria-label={label} style={FILL} onError={onError} />
);
