import type { Point } from "./Shape";

/** `degrees` runs clockwise from the top. */
export function getPointOnCircle(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: Number((radius * Math.sin(radians)).toFixed(2)),
    y: Number((-radius * Math.cos(radians)).toFixed(2)),
  };
}

/** A clockwise arc around the origin. */
export function createArcPath(
  radius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  const start = getPointOnCircle(radius, startDegrees);
  const end = getPointOnCircle(radius, endDegrees);
  const largeArcFlag = endDegrees - startDegrees > 180 ? 1 : 0;
  return `M${start.x},${start.y} A${radius},${radius} 0 ${largeArcFlag} 1 ${end.x},${end.y}`;
}

export function createCirclePath({ x, y }: Point, radius: number): string {
  const halfCircle = `a${radius},${radius} 0 0 1`;
  return `M${x},${y} m${-radius},0 ${halfCircle} ${2 * radius},0 ${halfCircle} ${-2 * radius},0 Z`;
}
