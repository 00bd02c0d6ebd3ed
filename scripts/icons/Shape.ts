export interface Point {
  x: number;
  y: number;
}

export interface GradientStop {
  offset: number;
  color: string;
  opacity: number;
}

export type Gradient =
  | { type: "linear"; start: Point; end: Point; stops: GradientStop[] }
  | { type: "radial"; center: Point; radius: number; stops: GradientStop[] };

/** A path, limited to what both SVG and Android's VectorDrawable can draw. */
export interface Shape {
  pathData: string;
  /** A #RRGGBB color or a gradient. */
  paint: string | Gradient;
  opacity?: number;
  /** Strokes the path with round caps instead of filling it. */
  strokeWidth?: number;
}

/** A square image: the `size` units around the origin of the shapes. */
export interface Drawing {
  size: number;
  shapes: Shape[];
}
