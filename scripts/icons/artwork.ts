import { THEMES } from "../../src/models/Theme";
import { createArcPath, createCirclePath, getPointOnCircle } from "./geometry";
import type { Gradient, Point, Shape } from "./Shape";

// Units are those of an Android adaptive icon, with the origin at the center:
// layers are 108 wide, masks show 72, and a circle of 66 is never clipped.

const { accent, arcEnd, bg, gradientStart, surface } = THEMES.dawn.palette;
/** Where the gradients of the two halves of the arc meet. */
const ARC_MIDDLE = "#EC8620";

const ORIGIN: Point = { x: 0, y: 0 };
const RING_RADIUS = 23.5;
const RING_WIDTH = 5.6;
const RING_INNER_RADIUS = RING_RADIUS - RING_WIDTH / 2;
const HEAD_DEGREES = 52;
const HEAD = getPointOnCircle(RING_RADIUS, HEAD_DEGREES);
const HEAD_RADIUS = 4.5;

const BELL_PATH = [
  "M0,-12.4 C1,-12.4 1.7,-11.6 1.7,-10.7 V-10.1",
  "C5.5,-9.3 7.5,-6.1 7.6,-2.2 C7.7,1.4 8.4,2.9 9.9,4.6",
  "C10.9,5.7 10.2,7.1 8.8,7.1 H-8.8 C-10.2,7.1 -10.9,5.7 -9.9,4.6",
  "C-8.4,2.9 -7.7,1.4 -7.6,-2.2 C-7.5,-6.1 -5.5,-9.3 -1.7,-10.1",
  "V-10.7 C-1.7,-11.6 -1,-12.4 0,-12.4 Z",
].join(" ");
const CLAPPER_PATH = "M3.2,8.6 A3.24,3.24 0 0 1 -3.2,8.6 Z";

function createVerticalGradient(
  halfHeight: number,
  topColor: string,
  bottomColor: string,
): Gradient {
  return {
    type: "linear",
    start: { x: 0, y: -halfHeight },
    end: { x: 0, y: halfHeight },
    stops: [
      { offset: 0, color: topColor, opacity: 1 },
      { offset: 1, color: bottomColor, opacity: 1 },
    ],
  };
}

function createGlow(center: Point, radius: number, color: string): Shape {
  const stops = [
    { offset: 0.3, color, opacity: 0.9 },
    { offset: 0.5, color, opacity: 0.45 },
    { offset: 0.75, color, opacity: 0.1 },
    { offset: 1, color, opacity: 0 },
  ];
  return {
    pathData: createCirclePath(center, radius),
    paint: { type: "radial", center, radius, stops },
  };
}

function createArc(
  startDegrees: number,
  endDegrees: number,
  paint: Shape["paint"],
): Shape {
  return {
    pathData: createArcPath(RING_RADIUS, startDegrees, endDegrees),
    paint,
    strokeWidth: RING_WIDTH,
  };
}

export const BACKGROUND: Shape[] = [
  {
    pathData: "M-54,-54 H54 V54 H-54 Z",
    paint: createVerticalGradient(36, gradientStart, bg),
  },
];

export const FOREGROUND: Shape[] = [
  { pathData: createCirclePath(ORIGIN, 18.2), paint: surface, opacity: 0.8 },
  { ...createArc(0, HEAD_DEGREES, arcEnd), opacity: 0.14 },
  createGlow(HEAD, 12.5, "#FF9A1F"),
  createArc(
    180,
    360,
    createVerticalGradient(RING_INNER_RADIUS, "#FFB547", ARC_MIDDLE),
  ),
  createArc(
    HEAD_DEGREES,
    180,
    createVerticalGradient(RING_INNER_RADIUS, arcEnd, ARC_MIDDLE),
  ),
  { pathData: createCirclePath(HEAD, HEAD_RADIUS), paint: arcEnd },
  { pathData: createCirclePath(HEAD, 1.9), paint: surface },
  { pathData: BELL_PATH, paint: createVerticalGradient(12, "#C2570A", accent) },
  { pathData: CLAPPER_PATH, paint: arcEnd },
];

/** One opaque color, which Android replaces with its own tint. */
export const SILHOUETTE: Shape[] = [
  createArc(HEAD_DEGREES, 360, surface),
  { pathData: createCirclePath(HEAD, HEAD_RADIUS + 1), paint: surface },
  { pathData: BELL_PATH, paint: surface },
  { pathData: CLAPPER_PATH, paint: surface },
];
