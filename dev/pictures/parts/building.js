// Pieces of a facade, in pixels, each given by its top left corner and size.
import { alpha, BRASS, CREAM, darken, INK, lighten, SHADE, TERRACOTTA } from './colour.js';
import { marigoldGarland } from './lights.js';
import { downward, path, place, rect, rectOutline, rightward, spread, stroke } from './svg.js';

export const LAMPLIT = downward('#FFEDB5', '#F7B961');

export const sunlitWall = (x, y, width, height, colour) =>
  rect(x, y, width, height, rightward(lighten(colour, 0.2), darken(colour, 0.06)));

export const castShadow = (x, y, width, height = 30) =>
  rect(x, y, width, height, downward(alpha(SHADE, 0.3), alpha(SHADE, 0)));

export const ledge = (x, y, width, colour, thickness = 14) => [
  castShadow(x, y + thickness, width),
  rect(x - 14, y, width + 28, thickness, colour, 2),
];

export const railing = (x, y, width, height, colour = INK) => [
  stroke(
    spread(x, x + width, Math.round(width / 13), (at) => `M${at} ${y}v${height}`),
    colour,
    2.5,
  ),
  stroke(`M${x} ${y}h${width}`, colour, 5),
];

export function litWindow(x, y, width, height, panes, frame = '#4A3A38') {
  const drape = (edge, way) =>
    `M${edge} ${y}h${way * width * 0.22}q0 ${height * 0.5} ${-way * width * 0.14} ${height}H${edge}Z`;
  return [
    rect(x, y, width, height, LAMPLIT),
    path([drape(x, 1), drape(x + width, -1)], alpha(CREAM, 0.7)),
    stroke(
      [
        rectOutline(x, y, width, height),
        spread(x, x + width, panes + 1, (at) => `M${at} ${y}v${height}`),
      ],
      frame,
      4.5,
    ),
  ];
}

export function shutteredWindow(x, y, width, height, colour) {
  const shutters = [x - width * 0.42 - 3, x + width + 3];
  return [
    path(
      shutters.map((left) => rectOutline(left, y - 2, width * 0.42, height + 4)),
      colour,
    ),
    stroke(
      shutters.map((left) =>
        spread(y + 8, y + height - 8, 8, (at) => `M${left + 5} ${at}h${width * 0.42 - 10}`),
      ),
      darken(colour, 0.3),
      2,
    ),
    litWindow(x, y, width, height, 2, CREAM),
  ];
}

export const frontDoor = (x, y, width, height, colour) => [
  rect(x - 8, y - 8, width + 16, height + 8, darken(colour, 0.4)),
  rect(x, y, width, height, colour),
  path(
    [0.1, 0.58].map((dx) =>
      [0.08, 0.38, 0.68].map((dy) =>
        rectOutline(x + width * dx, y + height * dy, width * 0.32, height * 0.24),
      ),
    ),
    darken(colour, 0.2),
  ),
  stroke(
    [-4, 4].map((dx) => `M${x + width / 2 + dx} ${y + height * 0.48}v14`),
    BRASS,
    3,
  ),
  place(x + width / 2, y - 4, marigoldGarland(width + 16, 16)),
];

/** A hipped roof of Mangalore tiles; `inset` is how far the ridge stops short of each eave. */
export function tiledRoof(x, y, width, height, inset) {
  const eave = y + height;
  const ribs = spread(
    0,
    1,
    Math.round(width / 18),
    (t) => `M${x + inset + t * (width - inset * 2)} ${y}L${x + t * width} ${eave}`,
  );
  const courses = spread(
    0.25,
    0.75,
    3,
    (t) => `M${x + inset * t} ${eave - height * t}h${width - inset * t * 2}`,
  );
  return [
    castShadow(x + 40, eave, width - 80, 44),
    path(
      `M${x} ${eave}l${inset} ${-height}h${width - inset * 2}l${inset} ${height}Z`,
      rightward('#E58652', TERRACOTTA, '#AE4F38'),
    ),
    stroke([ribs, courses], alpha(SHADE, 0.17), 2),
    stroke(`M${x} ${eave}h${width}M${x + inset} ${y}h${width - inset * 2}`, '#8A4030', 8),
  ];
}
