import { alpha, BRASS, CREAM, darken, INK, lighten, SHADE } from './colour.js';
import { cushion } from './decor.js';
import { CEILING } from './room.js';
import {
  archOutline,
  downward,
  glow,
  oval,
  path,
  place,
  rect,
  rightward,
  spread,
  stroke,
  times,
} from './svg.js';

const CANE = '#DDB072';

/** Against the back wall, facing the viewer; a `chaise` extends its right-hand seat. */
export function sofa({ camera, palette, random }, [x0, x1], { chaise = false } = {}) {
  const { fabric, accent, deep, wood } = palette;
  const seats = x1 - x0 > 200 ? 3 : 2;
  const width = (x1 - x0 - 32) / seats;
  const spans = times(seats, (i) => [x0 + 20.5 + i * width, x0 + 11.5 + (i + 1) * width]);
  const arm = (x) => [x + 5, camera.box([x, x + 10], [16, 60], [25, 106], darken(fabric, 0.06), 5)];
  const seat = ([from, to], i) => {
    const end = chaise && i === seats - 1 ? 175 : 104;
    return [
      (from + to) / 2,
      [
        camera.shadow([from, to], [90, end]),
        stroke(
          [from, to].map((x) => camera.line([x, 14, end - 4], [x, 0, end - 4])),
          darken(wood, 0.3),
          7,
        ),
        camera.box([from - 3, to + 3], [14, 26], [30, end], darken(fabric, 0.2), 2),
        camera.box([from, to], [31, 41], [45, end + 2], fabric, 4),
      ],
    ];
  };
  const [first, second, third] = random.shuffle([accent, deep, CREAM]);
  return [
    camera.shadow([x0, x1], [10, 108]),
    camera.at((x0 + x1) / 2 + 12, 50, 0, glow(0, 0, (x1 - x0) * 0.7, 62, SHADE, 0.35)),
    camera.box([x0 + 6, x1 - 6], [16, 80], [15, 28], darken(fabric, 0.22), 5),
    spans.map((xs) =>
      camera.at(
        xs[0] - 4,
        92,
        42,
        rect(0, 0, width - 1, 52, downward(lighten(fabric, 0.14), darken(fabric, 0.1)), 9),
      ),
    ),
    camera.sideBySide([arm(x0), ...spans.map(seat), arm(x1 - 10)]),
    camera.at(x0 + 68, 44, 62, cushion(third, 6), 0.85),
    camera.at(x0 + 40, 44, 66, cushion(first, -8)),
    camera.at(x1 - 42, 44, 66, cushion(second, 9)),
  ];
}

/** The plank swing of a Gujarati or Chettinad home, on brass chains. */
export function jhoola({ camera, palette }, x, z) {
  const chains = (depth) =>
    stroke(
      [-78, 78].map((dx) => camera.line([x + dx, 46, depth], [x + dx, CEILING, z + 30])),
      darken(BRASS, 0.15),
      4,
    );
  const rail = (dx) => camera.line([x + dx, 46, z], [x + dx, 88, z]);
  return [
    camera.at(x + 8, 0, z + 35, glow(0, 0, 115, 16, SHADE, 0.35)),
    chains(z),
    stroke(
      [spread(-78, 78, 14, rail), camera.line([x - 80, 88, z], [x + 80, 88, z])],
      palette.wood,
      8,
    ),
    camera.box([x - 84, x + 84], [38, 46], [z, z + 62], darken(palette.wood, 0.12), 1),
    camera.box([x - 71, x + 71], [49, 53], [z + 4, z + 56], palette.fabric, 3),
    [palette.accent, CREAM, palette.deep].map((colour, i) =>
      camera.at(x + (i - 1) * 45, 54, z + 18, cushion(colour, (i - 1) * 7)),
    ),
    chains(z + 60),
  ];
}

// The rest are flat drawings, in centimetres, for `camera.stand`.

export const caneChair = (palette) => [
  stroke('M-24-34l-5 36M24-34l5 36M-17-34l-1 28M17-34l1 28', palette.wood, 3.2),
  path(archOutline(-27, -92, 54, 58), CANE),
  stroke(
    spread(-20, 20, 7, (x) => `M${x * 0.5}-38L${x} ${-90 + (x * x) / 50}`),
    darken(CANE, 0.22),
    1,
  ),
  stroke(archOutline(-27, -92, 54, 58), palette.wood, 3.2),
  place(0, -41, cushion(palette.deep), 0.85),
  rect(-29, -43, 58, 13, downward(lighten(palette.accent, 0.3), palette.accent), 6),
  stroke('M-27-60q-9 0-8 10l5 21h60l5-21q1-10-8-10', palette.wood, 3.2),
];

export const pouf = (colour) => [
  rect(-25, -32, 50, 34, rightward(lighten(colour, 0.12), darken(colour, 0.2)), 14),
  stroke('M-12-26q-7 12 0 26M0-26v27M12-26q7 12 0 26', alpha(SHADE, 0.15), 1),
  oval(0, -28, 20, 5.5, lighten(colour, 0.28)),
];

export const stool = (palette) => [
  stroke('M-10-60l-7 60M10-60l7 60M-14-22h28', darken(palette.wood, 0.3), 2.8),
  rect(-18, -66, 36, 9, palette.accent, 4),
  oval(0, -65, 17, 3.5, lighten(palette.accent, 0.3)),
];

export const deskChair = (colour) => [
  stroke('M0-46V-9M-22-2L0-10L22-2M0-10L3 3M-26-62v14h52v-14', INK, 3),
  rect(-23, -50, 46, 9, darken(colour, 0.25), 4),
  rect(-20, -94, 40, 41, downward(lighten(colour, 0.15), colour), 11),
  stroke('M0-68v24', INK, 4),
];
