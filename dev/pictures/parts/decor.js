// Small furnishings, in centimetres. Wall pieces are centred on their origin; the rest stand on it.
import { alpha, BRASS, CREAM, darken, INK, lighten, SHADE, TERRACOTTA } from './colour.js';
import { GREENS } from './palettes.js';
import { leafyPlant } from './plants.js';
import {
  circle,
  downward,
  glow,
  leafOutline,
  mughalArchOutline,
  padded,
  path,
  place,
  rect,
  rectOutline,
  rightward,
  rotate,
  spread,
  stroke,
  times,
} from './svg.js';

const brightsOf = (palette) => [palette.accent, palette.deep, palette.fabric, palette.feature];

// Each fits a 40 x 40 square.
const MOTIFS = [
  function lotus({ accent, deep, fabric }) {
    return [
      path(
        spread(-75, 75, 4, (angle) => leafOutline(0, 10, 21, angle)),
        accent,
      ),
      path(
        spread(-45, 45, 3, (angle) => leafOutline(0, 10, 26, angle)),
        deep,
      ),
      stroke('M-12 14q12 4 24 0', fabric, 1.6),
    ];
  },
  function mandala({ accent, deep, fabric }) {
    return [
      path(
        times(12, (i) => leafOutline(0, 0, 20, i * 30)),
        fabric,
      ),
      path(
        times(12, (i) => leafOutline(0, 0, 14, i * 30 + 15)),
        accent,
      ),
      circle(0, 0, 4.5, deep),
    ];
  },
  function dunes({ accent, deep, fabric }) {
    return [
      circle(6, -10, 8, accent),
      path('M-19 19V4q10-14 22 0t16-2v17Z', fabric),
      path('M-19 19v-5q14 2 22-4t16 2v7Z', deep),
    ];
  },
  function gateway({ accent, deep }) {
    return [
      path(mughalArchOutline(-16, -20, 32, 39), deep),
      path(mughalArchOutline(-10, -11, 20, 30), accent),
      circle(0, 5, 4, CREAM),
    ];
  },
];

/** A row of up to four framed prints, each with a different motif. */
export function prints({ random, palette }, count, size = 46) {
  const motifs = random.shuffle(MOTIFS);
  const reach = ((count - 1) * (size + 10)) / 2;
  const framed = (motif) => [
    rect(-24, -30, 52, 65, alpha(SHADE, 0.15), 1),
    rect(-26, -33, 52, 65, darken(palette.wood, 0.2), 1),
    rect(-24, -31, 48, 61, CREAM),
    motif(palette),
  ];
  return spread(-reach, reach, count, (x, i) => place(x, 0, framed(motifs[i]), size / 52));
}

export const lookingGlass = (outline) => [
  stroke(outline, BRASS, 5),
  path(outline, downward('#F2F8F2', '#B4D6D8')),
  stroke('M-14 2L8-20M-8 10L14-12', alpha('#FFFFFF', 0.7), 2.5),
];

export const clock = (rim) => [
  circle(0, 0, 16, rim),
  circle(0, 0, 13.5, CREAM),
  stroke('M-6-4L0 0L8-7', INK, 1.3),
];

/** A pierced screen of four-petalled flowers, with its top left corner at the origin. */
export function jaali(columns, rows, cell, colour, light) {
  const flower = (x, y) => times(4, (i) => leafOutline(x, y, cell * 0.64, 45 + i * 90, 0.42));
  return [
    rect(-3, -3, columns * cell + 6, rows * cell + 6, colour),
    path(
      times(columns, (c) => times(rows, (r) => flower((c + 0.5) * cell, (r + 0.5) * cell))),
      light,
    ),
  ];
}

export const cushion = (colour, tilt = 0) =>
  rotate(tilt, [
    glow(4, -14, 28, 24, SHADE, 0.25),
    padded('M-17-34q17 3 34 0q-3 17 0 33q-17 2-34 0q3-16 0-33Z', colour, 1.5),
    path(
      times(8, (i) => leafOutline(0, -17, 11, i * 45, 0.28)),
      colour === CREAM ? BRASS : alpha(CREAM, 0.8),
    ),
  ]);

export const vase = (colour) => [
  stroke('M0-18l-6-16M0-18l6-20', GREENS[1], 0.8),
  path(
    [
      [-6, -33, -30],
      [6, -37, 20],
      [3, -27, 65],
      [-3, -25, -70],
    ].map(([x, y, a]) => leafOutline(x, y, 12, a)),
    GREENS[1],
  ),
  path('M-4 0q-8-10 1-16v-5h6v5q9 6 1 16Z', colour),
];

export const books = ({ random, palette }) =>
  random.shuffle([...brightsOf(palette), CREAM]).map((colour, i) => {
    const height = random.int(16, 23);
    return rect(i * 5 - 12, -height, 4.5, height, colour);
  });

export const jars = ({ random }) => [
  spread(-11, 11, 3, (x) =>
    rect(x - 4.5, -13, 9, 13, random.pick(['#E9A820', '#C4452B', '#7C9A45', '#A8683A']), 2),
  ),
  path(
    spread(-11, 11, 3, (x) => [rectOutline(x - 4, -16, 8, 3), rectOutline(x - 2.5, -8, 5, 4)]),
    CREAM,
  ),
];

export const chaiSet = () => [
  stroke('M-14-12a6 8 0 0 1 12 0M-2-5l7-7', darken(BRASS, 0.2), 1.6),
  path('M-16 0q-2-14 8-14t8 14Z', rightward(lighten(BRASS, 0.4), BRASS)),
  path('M7-7h5l-1 7h-3ZM15-7h5l-1 7h-3Z', TERRACOTTA),
];

export const ornament = (look) =>
  look.random.pick([
    () => books(look),
    () => books(look),
    () => place(0, 0, vase(look.random.pick([look.palette.deep, CREAM])), 0.65),
    () => place(0, 0, leafyPlant(look.random), 0.33),
  ])();

export const shelf = (look, width, item = ornament) => [
  rect(-width / 2, 3, width, 9, downward(alpha(SHADE, 0.2), alpha(SHADE, 0))),
  spread(18 - width / 2, width / 2 - 18, Math.floor(width / 33), (x) => place(x, 0, item(look))),
  rect(-width / 2, 0, width, 3.5, look.palette.wood),
];

export const monitor = ({ sky }) => [
  path('M-9 0l7-3v-8h4v8l7 3Z', INK),
  rect(-23, -38, 46, 29, INK, 2),
  rect(-21.5, -36.5, 43, 26, downward(sky.zenith, sky.horizon)),
  circle(9, -27, 3.5, CREAM),
  path('M-21.5-10.5v-5l12-11l12 11l7-5l12 7v3Z', sky.glass),
];
