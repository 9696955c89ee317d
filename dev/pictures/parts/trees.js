// Outdoor greenery, in pixels, each drawn upwards from an origin on the ground.
import { lighten, mix, SHADE } from './colour.js';
import { BLOSSOMS, GREENS } from './palettes.js';
import {
  downward,
  glow,
  leafOutline,
  ovalOutline,
  path,
  place,
  spread,
  stroke,
  times,
  WIDTH,
} from './svg.js';

/** Calls `draw(x, y)` at `count` random spots inside an ellipse. */
export function scatter(random, count, [x, y, rx, ry], draw) {
  return times(count, () => {
    const [angle, reach] = [random.next() * Math.PI * 2, Math.sqrt(random.next())];
    return draw(
      Math.round(x + Math.cos(angle) * rx * reach),
      Math.round(y + Math.sin(angle) * ry * reach),
    );
  });
}

function dabs(random, count, area, size, colour) {
  const dab = (x, y) => {
    const radius = random.int(size * 0.6, size);
    return ovalOutline(x, y, radius, radius * 0.75);
  };
  return path(scatter(random, count, area, dab), colour);
}

/** An umbrella crown: a gulmohar in red, an amaltas in yellow, a neem in green. */
const shadeTree = (random, bloom = BLOSSOMS[0]) => [
  glow(20, 0, 150, 20, SHADE, 0.3),
  path('M-17 0q12-70 4-130h24q-4 70 8 130Z', '#6B4636'),
  stroke('M-4-120q-16-60-86-100M4-120q20-60 90-104M0-120q8-60-8-130', '#6B4636', 12),
  dabs(random, 40, [0, -245, 150, 42], 40, GREENS[0]),
  dabs(random, 34, [-6, -272, 135, 46], 35, GREENS[1]),
  dabs(random, 60, [-6, -285, 150, 56], 20, bloom),
  dabs(random, 60, [-22, -298, 130, 50], 10, mix(bloom, '#FFD27A', 0.45)),
  dabs(random, 30, [0, -240, 175, 40], 5, bloom),
  dabs(random, 16, [0, 4, 110, 8], 5, bloom),
];

/** An arching, feathered frond from the origin; `angle` is in degrees from straight up. */
export function frondOutline(length, angle, droop) {
  const [dx, dy] = [Math.sin((angle * Math.PI) / 180), -Math.cos((angle * Math.PI) / 180)];
  return spread(0.1, 1, 13, (t) => {
    const [x, y] = [dx * length * t, (dy + droop * t) * length * t];
    const heading = (Math.atan2(dx, -(dy + 2 * droop * t)) * 180) / Math.PI;
    const size = length * (0.13 + 0.14 * Math.sin(t * 2.8));
    return [-42, 42].map((splay) => leafOutline(x, y, size, heading + splay, 0.16));
  });
}

export function palm(random) {
  const [lean, height] = [random.int(-50, 50), random.int(330, 400)];
  const fronds = (angles, colour) =>
    path(
      angles.map((angle) => frondOutline(118, angle + random.int(-8, 8), 0.42)),
      colour,
    );
  return [
    glow(10, 0, 60, 10, SHADE, 0.3),
    path(
      `M-11 0Q-12 ${-height / 2} ${lean - 5} ${-height}h10Q6 ${-height / 2} 11 0Z`,
      downward('#7A5540', '#B08560'),
    ),
    place(lean, -height, [
      fronds([-112, -62, -14, 38, 88, 122], GREENS[0]),
      fronds([-86, -38, 12, 62], GREENS[2]),
      path([ovalOutline(-8, 8, 8), ovalOutline(7, 10, 8)], '#C79A3E'),
    ]),
  ];
}

export const bush = (random, bloom) => [
  path('M-66 0q-8-44 36-44q30-26 60 0q44 0 36 44Z', GREENS[0]),
  dabs(random, 14, [-4, -30, 48, 14], 20, GREENS[1]),
  dabs(random, 12, [-10, -40, 42, 12], 10, GREENS[2]),
  bloom && dabs(random, 26, [0, -32, 58, 22], 5, bloom),
];

export const bougainvillea = (random, rx, ry, bloom = BLOSSOMS[1]) => [
  [GREENS[0], GREENS[2]].map((green) =>
    path(
      scatter(random, 70, [0, 0, rx, ry], (x, y) =>
        leafOutline(x, y, 30, random.int(40, 320), 0.45),
      ),
      green,
    ),
  ),
  dabs(random, 60, [0, -4, rx, ry], 10, bloom),
  dabs(random, 50, [-4, -6, rx, ry], 5, lighten(bloom, 0.4)),
];

/** A band of distant treetops, hazed by the sky, that hides where the city meets the ground. */
export const treeline = ({ random, sky }, y) =>
  [0.5, 0.2].map((haze, row) =>
    path(
      spread(0, WIDTH, 30, (x) =>
        ovalOutline(x, y + row * 26 - random.int(0, 24), random.int(36, 50)),
      ),
      mix(GREENS[2 - row], sky.haze, haze),
    ),
  );

export const anyTree = (random) =>
  random.chance(0.35)
    ? [place(-45, 0, palm(random), 0.78), palm(random)]
    : shadeTree(random, random.pick([...BLOSSOMS, BLOSSOMS[0], GREENS[2]]));
