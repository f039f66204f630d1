export interface Point {
  x: number;
  y: number;
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/**
 * Returns the slope at `point`: the harmonic mean of the adjacent secants (Fritsch-Butland), and 0
 * at a local extremum or an endpoint. This keeps each segment between the y values of its ends.
 */
function computeTangent(previous: Point | undefined, point: Point, next: Point | undefined) {
  if (!previous || !next) return 0;
  const slopeBefore = (point.y - previous.y) / (point.x - previous.x);
  const slopeAfter = (next.y - point.y) / (next.x - point.x);
  if (slopeBefore * slopeAfter <= 0) return 0;
  return (2 * slopeBefore * slopeAfter) / (slopeBefore + slopeAfter);
}

/** Returns SVG path data for a monotone cubic curve through `points`, whose x must increase. */
export function buildMonotonePath(points: readonly Point[]): string {
  return points
    .map((end, index) => {
      const start = points[index - 1];
      if (!start) return `M${formatPoint(end.x, end.y)}`;
      const handleWidth = (end.x - start.x) / 3;
      const startRise = computeTangent(points[index - 2], start, end) * handleWidth;
      const endRise = computeTangent(start, end, points[index + 1]) * handleWidth;
      const startHandle = formatPoint(start.x + handleWidth, start.y + startRise);
      const endHandle = formatPoint(end.x - handleWidth, end.y - endRise);
      return `C${startHandle} ${endHandle} ${formatPoint(end.x, end.y)}`;
    })
    .join('');
}
