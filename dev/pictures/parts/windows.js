// Back-wall windows, in centimetres, with the origin at the middle of the sill.
import { alpha, BRASS, CREAM, darken, lighten, SHADE } from './colour.js';
import { openSky, skyline } from './sky.js';
import {
  clip,
  HEIGHT,
  mirror,
  mughalArchOutline,
  path,
  place,
  rect,
  rectOutline,
  rightward,
  spread,
  stroke,
  WIDTH,
} from './svg.js';
import { anyTree, treeline } from './trees.js';

/** The city, scaled to cover an opening and cut to its outline. */
function view(look, outline, width, height) {
  const scale = Math.max(width / WIDTH, height / HEIGHT);
  const horizon = height / scale;
  const city = [
    openSky(look, horizon),
    skyline(look, horizon, horizon * 0.58),
    treeline(look, horizon - 40),
    place(WIDTH / 2 + (width / scale) * 0.3, horizon + 110, anyTree(look.random), 1.15),
  ];
  return clip(outline, place((-WIDTH / 2) * scale, -height, city, scale));
}

export function glazing(look, width, height, panes = 2, frame = CREAM) {
  const opening = rectOutline(-width / 2, -height, width, height);
  return [
    view(look, opening, width, height),
    stroke(opening, alpha(SHADE, 0.12), 9),
    stroke(
      spread(-width / 2, width / 2, panes + 1, (x) => `M${x} 0v${-height}`),
      frame,
      2.6,
    ),
    stroke(opening, frame, 5),
    rect(-width / 2 - 6, 0, width + 12, 5, frame, 1),
  ];
}

export function archedWindows(look, count, width, height) {
  const reach = ((count - 1) * (width + 16)) / 2;
  const openings = spread(-reach, reach, count, (x) =>
    mughalArchOutline(x - width / 2, -height, width, height),
  );
  return [
    stroke(openings, alpha(SHADE, 0.12), 11),
    view(look, openings, reach * 2 + width, height),
    stroke(openings, CREAM, 4.5),
  ];
}

/** A tied-back pair, hanging `drop` from a rod at the origin. */
export function curtains(width, drop, colour) {
  const waist = drop * 0.6;
  const panel = place(-width / 2 - 16, 0, [
    path(
      `M0 0h46q-2 ${waist * 0.7} -28 ${waist}q12 20 12 ${drop - waist}h-30Z`,
      rightward(darken(colour, 0.1), colour, lighten(colour, 0.3)),
    ),
    stroke(
      spread(
        9,
        34,
        3,
        (x) => `M${x} 2Q${x} ${waist * 0.6} ${x * 0.4} ${waist}L${x * 0.68} ${drop - 2}`,
      ),
      alpha(SHADE, 0.14),
      2.2,
    ),
    rect(-1, waist - 2, 21, 4, BRASS, 2),
  ]);
  return [
    panel,
    mirror(panel),
    stroke(`M${-width / 2 - 22} 0h${width + 44}`, darken(BRASS, 0.4), 2.6),
  ];
}
