// House plants, in centimetres, drawn upwards from the foot of the pot.
import { alpha, BRASS, CREAM, darken, lighten, TERRACOTTA } from './colour.js';
import { BLOSSOMS, GREENS } from './palettes.js';
import {
  leafOutline,
  ovalOutline,
  path,
  place,
  rect,
  rightward,
  rotate,
  spread,
  stroke,
  times,
} from './svg.js';
import { frondOutline, scatter } from './trees.js';

function pot(random) {
  const colour = random.pick([TERRACOTTA, TERRACOTTA, BRASS, '#F6E8D2', '#3D6A94']);
  return [
    path(
      'M-17-32h34q2 22-6 31q-11 3-22 0q-8-9-6-31Z',
      rightward(lighten(colour, 0.2), colour, darken(colour, 0.25)),
    ),
    stroke('M-14-21l4-4l4 4l4-4l4 4l4-4l4 4l4-4', alpha(CREAM, 0.8), 1),
    rect(-18.5, -34, 37, 4.5, darken(colour, 0.08), 2),
  ];
}

const areca = (random) =>
  [
    [-22, 4, 26],
    [-34, -8, 16],
    [-16, 36],
  ].map((angles, layer) => [
    stroke(`M${layer * 3 - 3}-30L0 ${-80 + layer * 16}`, GREENS[1], 1.6),
    place(
      0,
      -72 + layer * 16,
      path(
        angles.map((angle) => frondOutline(78 - layer * 8, angle + random.int(-5, 5), 0.2)),
        GREENS[layer],
      ),
    ),
  ]);

const rubberPlant = (random) => [
  stroke('M0-30V-132', '#5E4632', 2),
  spread(-52, -130, 11, (y, i) =>
    path(
      leafOutline(0, y, random.int(32, 40), (i % 2 ? 1 : -1) * (78 - i * 6), 0.48),
      GREENS[i % 3],
    ),
  ),
];

const bananaPlant = (random) =>
  [-6, 12, -22, 28, 2, -36].map((angle, i) => {
    const stalk = 68 - i * 8 + random.int(-4, 4);
    return place(
      0,
      -30,
      rotate(angle, [
        path(leafOutline(0, -stalk, 64, 0, 0.42), GREENS[i % 3]),
        stroke(`M0 0V${-stalk - 50}`, GREENS[(i % 3) + 1], 1.3),
      ]),
    );
  });

export const tallPlant = (random) => [
  random.pick([areca, rubberPlant, bananaPlant])(random),
  pot(random),
];

export const leafyPlant = (random) => [
  times(3, (layer) =>
    path(
      spread(-50, 50, 7 - layer, (angle) =>
        leafOutline(0, -30, random.int(44, 58) - layer * 9, angle, 0.26),
      ),
      GREENS[layer],
    ),
  ),
  pot(random),
];

export const floweringPlant = (random) => [
  leafyPlant(random),
  path(
    scatter(random, 16, [0, -64, 32, 17], (x, y) => ovalOutline(x, y, 4.5)),
    random.pick(BLOSSOMS),
  ),
];

/** A money plant whose origin is its hook, `drop` above the pot. */
export function hangingPlant(random, drop) {
  const vines = (count) =>
    spread(-14, 14, count, (x) =>
      times(random.int(4, 10), (i) =>
        leafOutline(x + Math.sin(i) * 2, drop - 6 + i * 6, 10, i % 2 ? 120 : -120, 0.6),
      ),
    );
  return [
    stroke(`M0 0V${drop - 30}l-13 30m13-30l13 30`, '#A8845C', 0.9),
    path(
      spread(-80, 80, 7, (angle) => leafOutline(0, drop, 22, angle)),
      GREENS[1],
    ),
    path(vines(3), GREENS[0]),
    path(`M-15 ${drop}a15 16 0 0 0 30 0Z`, TERRACOTTA),
    path(vines(2), GREENS[2]),
  ];
}
