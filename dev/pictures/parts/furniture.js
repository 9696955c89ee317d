import { alpha, BRASS, CREAM, darken, lighten, SHADE } from './colour.js';
import { cushion } from './decor.js';
import {
  downward,
  glow,
  leafOutline,
  path,
  rect,
  rightward,
  spread,
  stroke,
  times,
} from './svg.js';

const LINEN = '#F8EDDC';

const legs = ({ camera, palette }, [x0, x1], [z0, z1], height) =>
  stroke(
    [x0 + 5, x1 - 5].map((x) =>
      [z0 + 5, z1 - 5].map((z) => camera.line([x, 0, z], [x, height, z])),
    ),
    darken(palette.wood, 0.35),
    8,
  );

export const table = (look, xs, zs, height = 74) => [
  look.camera.shadow(xs, zs),
  legs(look, xs, zs, height - 4),
  look.camera.box(xs, [height - 4, height], zs, look.palette.wood, 0.5),
  path(look.camera.flat(xs, height, zs), rightward('#F8E2BC', '#E3B884')),
];

export const roundTable = ({ camera, palette }, x, z, radius, height) => [
  camera.at(x + 5, 0, z, glow(0, 0, radius * 1.4, radius * 0.42, SHADE, 0.35)),
  stroke(
    [
      [-0.8, 0],
      [0.8, 0],
      [0, 0.6],
    ].map(([dx, dz]) =>
      camera.line(
        [x + dx * radius, 0, z + dz * radius],
        [x + dx * radius * 0.6, height - 3, z + dz * radius * 0.6],
      ),
    ),
    darken(palette.wood, 0.3),
    9,
  ),
  path(camera.disc(x, height - 3.5, z, radius), darken(palette.wood, 0.15)),
  path(camera.disc(x, height, z, radius), rightward('#FFF3DE', '#E9C79A')),
];

/** A run of panelled doors with brass handles: a wardrobe, a sideboard or kitchen units. */
export function cabinet({ camera }, [x0, x1], [y0, y1], zs, colour, doors = 2) {
  const width = (x1 - x0) / doors;
  const handleY = Math.min(Math.max(105, y0 + 12), y1 - 14);
  const panel = (i) =>
    camera.front([x0 + i * width + 2, x0 + (i + 1) * width - 2], [y0 + 3, y1 - 3], zs[1]);
  const handle = (i) => {
    const x = x0 + i * width + (i % 2 ? 7 : width - 7);
    return camera.line([x, handleY - 4, zs[1]], [x, handleY + 4, zs[1]]);
  };
  return [
    camera.box([x0, x1], [y0, y1], zs, colour),
    stroke(times(doors, panel), alpha(SHADE, 0.2), 2.5),
    path(times(doors, panel), lighten(colour, 0.08)),
    stroke(times(doors, handle), lighten(BRASS, 0.25), 4),
  ];
}

export const sideboard = (look, xs, height, doors) => [
  look.camera.shadow(xs, [0, 42]),
  legs(look, xs, [2, 42], 16),
  cabinet(look, xs, [15, height], [2, 42], look.palette.wood, doors),
];

export const wardrobe = (look, xs, colour) => [
  look.camera.shadow(xs, [0, 55]),
  cabinet(look, xs, [0, 218], [0, 55], colour),
];

const HEADBOARDS = [
  (width, { fabric }) => {
    const count = Math.round(width / 22);
    return times(count, (i) =>
      rect(
        (i / count - 0.5) * width,
        -122,
        width / count,
        100,
        rightward(lighten(fabric, 0.1), darken(fabric, 0.15)),
        9,
      ),
    );
  },
  (width, { wood }) => [
    rect(-width / 2, -118, width, 100, wood, 20),
    rect(6 - width / 2, -112, width - 12, 90, '#E6C088', 15),
    stroke(
      spread(16 - width / 2, width / 2 - 16, Math.round(width / 7), (x) => `M${x}-109v70`),
      alpha(wood, 0.45),
      1,
    ),
  ],
  (width, { wood }) => [
    path(
      `M${-width / 2}-20v-82q${width * 0.3} 0 ${width / 2}-28q${width * 0.2} 28 ${width / 2} 28v82Z`,
      darken(wood, 0.15),
    ),
    path(
      times(8, (i) => leafOutline(0, -108, 9, i * 45)),
      BRASS,
    ),
  ],
];

export const pickHeadboard = (random) => random.pick(HEADBOARDS);

const pillow = () => [
  glow(2, -8, 42, 22, SHADE, 0.25),
  rect(-31, -30, 62, 31, downward('#FFFDF7', '#EFDFC8'), 10),
];

/** With its head against the back wall, under a block-printed quilt. */
export function bed(look, [x0, x1], quilt, headboard) {
  const { camera, palette } = look;
  const [middle, width] = [(x0 + x1) / 2, x1 - x0];
  const sleepers = width > 130 ? [middle - 39, middle + 39] : [middle];
  const across = (draw) => spread(x0 + 10, x1 - 10, Math.round(width / 17), draw);
  return [
    camera.shadow([x0, x1], [0, 205]),
    camera.at(middle, 0, 5, [
      glow(8, -70, width * 0.7, 70, SHADE, 0.25),
      headboard(width + 12, palette),
    ]),
    legs(look, [x0, x1], [8, 202], 14),
    camera.box([x0, x1], [11, 28], [8, 200], palette.wood, 1),
    camera.box([x0 + 4, x1 - 4], [32, 50], [10, 194], LINEN, 4),
    sleepers.map((x) => [
      camera.at(x, 54, 28, pillow()),
      camera.at(x + (middle - x) * 0.3, 53, 50, cushion(palette.accent, (x - middle) / 8), 0.75),
    ]),
    camera.box([x0 + 1, x1 - 1], [28, 52], [85, 110], lighten(quilt, 0.55), 4),
    camera.box([x0 + 1, x1 - 1], [26, 52], [118, 200], quilt, 4),
    path(
      spread(128, 184, 4, (z) => across((x) => camera.disc(x, 54, z, 3))),
      alpha(CREAM, 0.7),
    ),
    path(
      across((x) =>
        spread(-45, 45, 3, (angle) => leafOutline(...camera.point(x, 37, 200), 24, angle)),
      ),
      alpha(CREAM, 0.7),
    ),
    stroke(camera.line([x0, 29, 200], [x1, 29, 200]), palette.accent, 6),
  ];
}

/** Lengthwise along the back wall, with its base at `level`; two make a bunk. */
export const daybed = ({ camera, palette }, [x0, x1], level, quilt) => [
  camera.box([x0, x1], [level, level + 14], [5, 100], palette.wood, 1),
  camera.box([x0 + 7, x1 - 7], [level + 18, level + 28], [10, 96], LINEN, 4),
  camera.at(x0 + 40, level + 31, 60, pillow(), 0.8),
  camera.at(x0 + 62, level + 30, 72, cushion(palette.accent, 10), 0.75),
  camera.box([x0 + 86, x1 - 7], [level + 9, level + 30], [10, 101], quilt, 3),
  path(
    spread(x0 + 96, x1 - 17, 7, (x) =>
      times(4, (i) => leafOutline(...camera.point(x, level + 19, 101), 14, i * 90)),
    ),
    alpha(CREAM, 0.75),
  ),
];
