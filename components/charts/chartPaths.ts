import type { PlotArea } from "./chartScales";

// Builders of SVG path data. One path with many subpaths renders faster than one element each.

export interface Point {
  x: number;
  y: number;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildLinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join("L")}`;
}

export function buildGridPath(yValues: number[], area: PlotArea): string {
  return yValues.map((y) => `M${formatPoint({ x: area.left, y })}H${area.right}`).join("");
}

/** Each dot consists of two semicircles. */
export function buildDotsPath(points: Point[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  const circle = `${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  return points.map(({ x, y }) => `M${formatPoint({ x: x - radius, y })}${circle}`).join("");
}

/** Returns the harmonic mean of the adjacent slopes, or 0 at a local extremum or an end point. */
function calculateTangent(points: Point[], index: number): number {
  const [previous, point, next] = [points[index - 1], points[index], points[index + 1]];
  if (!previous || !point || !next) return 0;
  const slopeBefore = (point.y - previous.y) / (point.x - previous.x);
  const slopeAfter = (next.y - point.y) / (next.x - point.x);
  return slopeBefore * slopeAfter > 0 ? 2 / (1 / slopeBefore + 1 / slopeAfter) : 0;
}

/** Monotone cubic interpolation, which never overshoots `points`. The first command is omitted. */
function interpolateCurve(points: Point[]): string {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    if (!previous) return formatPoint(point);
    const deltaX = (point.x - previous.x) / 3;
    const controlPoints = [
      { x: previous.x + deltaX, y: previous.y + deltaX * calculateTangent(points, index - 1) },
      { x: point.x - deltaX, y: point.y - deltaX * calculateTangent(points, index) },
    ];
    return `C${[...controlPoints, point].map(formatPoint).join(" ")}`;
  });
  return commands.join("");
}

export function buildCurvePath(points: Point[]): string {
  return `M${interpolateCurve(points)}`;
}

/** Returns the closed outline between two curves, each given from left to right. */
export function buildBandPath(upperPoints: Point[], lowerPoints: Point[]): string {
  return `M${interpolateCurve(upperPoints)}L${interpolateCurve([...lowerPoints].reverse())}Z`;
}
