import { alpha, darken, lighten, mix, SUNLIGHT, TERRACOTTA } from './colour.js';
import { path, rightward, spread, stroke, times } from './svg.js';

export const DEPTH = [0, 480];
// Wider than a room, since a balcony has no side walls to hide the floor's edges.
const FLOOR = [-440, 440];

export function plankFloor({ camera, palette, random }) {
  const colour = mix(palette.wood, '#F2C890', 0.6);
  return [
    path(camera.flat(FLOOR, 0, DEPTH), darken(colour, 0.18)),
    spread(-440, 418, 40, (x) =>
      path(camera.flat([x, x + 21.5], 0, DEPTH), lighten(colour, random.next() * 0.16)),
    ),
  ];
}

function gridFloor({ camera }, colour, grout, columns) {
  const tile = (FLOOR[1] - FLOOR[0]) / columns;
  const joints = [
    spread(...FLOOR, columns + 1, (x) => camera.line([x, 0, 0], [x, 0, DEPTH[1]])),
    times(DEPTH[1] / tile, (i) => camera.line([FLOOR[0], 0, i * tile], [FLOOR[1], 0, i * tile])),
  ];
  return [path(camera.flat(FLOOR, 0, DEPTH), colour), stroke(joints, grout, 1.5)];
}

export const marbleFloor = (look) => gridFloor(look, '#EFD9B9', '#DDC19C', 14);
export const terracottaFloor = (look) => gridFloor(look, lighten(TERRACOTTA, 0.22), '#E8B896', 24);

export function athangudiFloor({ camera, palette }) {
  const diamonds = (offset, r) =>
    times(22, (column) =>
      times(9, (row) => {
        const [x, z] = [column * 40 - 420 + offset, row * 40 + 20 + offset];
        return camera.outline([
          [x - r, 0, z],
          [x, 0, z - r],
          [x + r, 0, z],
          [x, 0, z + r],
        ]);
      }),
    );
  return [
    path(camera.flat(FLOOR, 0, DEPTH), '#F3E0C0'),
    path(diamonds(0, 19), mix(palette.deep, '#F3E0C0', 0.6)),
    path(diamonds(20, 7), lighten(palette.accent, 0.2)),
  ];
}

/** Panes of sunlight, falling across the floor from the left. */
export const sunPatches = ({ camera }) =>
  path(
    [50, 112].map((z) =>
      camera.outline([
        [-190, 0, z],
        [130, 0, z + 110],
        [130, 0, z + 164],
        [-190, 0, z + 54],
      ]),
    ),
    rightward(alpha('#FFF3CE', 0.6), alpha(SUNLIGHT, 0.1)),
  );
