export interface TimePoint {
  /** Milliseconds. */
  time: number;
  value: number;
}

/**
 * At most `limit` (4 or more) of the points, which must be oldest first: the first, the last,
 * and the lowest and highest of each equal slice of time, so that no spike is lost.
 */
export const thinPoints = <Point extends TimePoint>(points: readonly Point[], limit: number): Point[] => {
  const [first, last] = [points[0], points[points.length - 1]];
  if (!first || !last || points.length <= limit) {
    return [...points];
  }
  const sliceCount = Math.floor((limit - 2) / 2);
  const sliceLength = (last.time - first.time + 1) / sliceCount;
  const slices = new Map<number, { lowest: Point; highest: Point }>();
  for (const point of points) {
    const position = Math.floor((point.time - first.time) / sliceLength);
    const slice = slices.get(position);
    if (!slice) {
      slices.set(position, { lowest: point, highest: point });
    } else if (point.value < slice.lowest.value) {
      slice.lowest = point;
    } else if (point.value > slice.highest.value) {
      slice.highest = point;
    }
  }
  const kept = new Set([first, last, ...[...slices.values()].flatMap(({ lowest, highest }) => [lowest, highest])]);
  return points.filter((point) => kept.has(point));
};
