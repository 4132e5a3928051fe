import type { TimePoint } from '@protocol/core/readings';
import type { ValueRange } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { Polygon } from 'react-native-svg';
import { opacities } from '../../constants/theme';

export interface SpreadPoint extends TimePoint {
  /** Shaded around the line. */
  spread?: { low: number; high: number };
}

interface SpreadShadeProps {
  /** Oldest first, from the plot's left edge to its right. */
  points: readonly SpreadPoint[];
  plot: { x: number; y: number; width: number; height: number };
  domain: ValueRange;
  color: string;
}

/** The chart library fills only down to the axis, so the area between two lines is drawn here. */
const SpreadShade = ({ points, plot, domain: { min, max }, color }: SpreadShadeProps): ReactElement | null => {
  const [start = 0, end = 0] = [points[0]?.time, points.at(-1)?.time];
  if (start === end || !points.some(({ spread }) => spread)) return null;
  const edge = (side: 'low' | 'high'): string[] =>
    points.map(({ time, value, spread }) => {
      const x = plot.x + (plot.width * (time - start)) / (end - start);
      const y = plot.y + (plot.height * (max - (spread?.[side] ?? value))) / (max - min);
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    });
  const outline = [...edge('high'), ...edge('low').reverse()].join(' ');
  return <Polygon points={outline} fill={color} fillOpacity={2 * opacities.glow} />;
};

export default SpreadShade;
