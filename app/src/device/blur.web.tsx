import type { CSSProperties, ReactElement } from 'react';
import { colors } from '../constants/theme';

const glass: CSSProperties = {
  position: 'absolute',
  inset: 0,
  background: `color-mix(in srgb, ${colors.raised} 92%, transparent)`,
  backdropFilter: 'blur(16px)',
};

export const GlassBackground = (): ReactElement => <div style={glass} />;
