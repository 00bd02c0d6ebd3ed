/** All clock parts are drawn in a square of this many units, then scaled. */
export const CANVAS_SIZE = 340;
export const CENTER = CANVAS_SIZE / 2;
export const RING_RADIUS = 146;
export const DIAL_RADIUS = 126;

/** The point at `radius` from the center, `turns` clockwise from the top. */
export function getPoint(
  radius: number,
  turns: number,
): { x: number; y: number } {
  const angle = turns * 2 * Math.PI;
  return {
    x: CENTER + radius * Math.sin(angle),
    y: CENTER - radius * Math.cos(angle),
  };
}
