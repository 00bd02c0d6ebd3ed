import type { Drawing, Gradient, Shape } from "./Shape";

function renderGradient(gradient: Gradient, id: string): string {
  const geometry =
    gradient.type === "linear"
      ? `x1="${gradient.start.x}" y1="${gradient.start.y}" x2="${gradient.end.x}" y2="${gradient.end.y}"`
      : `cx="${gradient.center.x}" cy="${gradient.center.y}" r="${gradient.radius}"`;
  const stops = gradient.stops.map(
    ({ offset, color, opacity }) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  const tag = `${gradient.type}Gradient`;
  return `<${tag} id="${id}" gradientUnits="userSpaceOnUse" ${geometry}>${stops.join("")}</${tag}>`;
}

function renderShape(shape: Shape, index: number): string {
  const { pathData, paint, opacity = 1, strokeWidth } = shape;
  const gradientId = `gradient${index}`;
  const isSolid = typeof paint === "string";
  const color = isSolid ? paint : `url(#${gradientId})`;
  const style = strokeWidth
    ? `fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"`
    : `fill="${color}"`;
  const path = `<path d="${pathData}" opacity="${opacity}" ${style}/>`;
  return isSolid ? path : renderGradient(paint, gradientId) + path;
}

export function renderSvg({ size, shapes }: Drawing, sizePx: number): string {
  const viewBox = `${-size / 2} ${-size / 2} ${size} ${size}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${shapes.map(renderShape).join("")}</svg>`;
}
