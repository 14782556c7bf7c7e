export interface Circle {
  centerX: number;
  centerY: number;
  radius: number;
}

/** `degrees` run clockwise from 12 o'clock. */
export function getPointOnCircle({ centerX, centerY, radius }: Circle, degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  return { x: centerX + radius * Math.sin(radians), y: centerY - radius * Math.cos(radians) };
}

/** Returns the SVG path of the clockwise arc from `startDegrees` to `endDegrees`. */
export function buildArcPath(circle: Circle, startDegrees: number, endDegrees: number): string {
  const start = getPointOnCircle(circle, startDegrees);
  const end = getPointOnCircle(circle, endDegrees);
  const largeArcFlag = endDegrees - startDegrees > 180 ? 1 : 0;
  return `M${start.x} ${start.y} A${circle.radius} ${circle.radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
