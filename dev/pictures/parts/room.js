import { alpha, CREAM, darken, lighten, mix, SHADE, SUNLIGHT } from './colour.js';
import { DEPTH, marbleFloor, plankFloor, sunPatches, terracottaFloor } from './floors.js';
import { downward, HEIGHT, path, rect, rightward, spread, stroke, WIDTH } from './svg.js';

export const HALF_WIDTH = 215;
export const CEILING = 280;
const ACROSS = [-HALF_WIDTH, HALF_WIDTH];
const UPRIGHT = [0, CEILING];

function sideWindow({ camera, sky }) {
  const panes = [
    [50, 105],
    [105, 160],
  ].map((zs) => camera.side(-HALF_WIDTH, [95, 230], zs));
  return [
    path(panes, downward(lighten(sky.zenith, 0.3), sky.middle, sky.horizon)),
    stroke(panes, CREAM, 9),
  ];
}

function sideWallPainting({ camera, palette }) {
  const canvas = camera.side(HALF_WIDTH, [125, 205], [75, 160]);
  const hills = (heights) =>
    camera.outline([
      [HALF_WIDTH, 125, 75],
      ...spread(75, 160, heights.length, (z, i) => [HALF_WIDTH, heights[i], z]),
      [HALF_WIDTH, 125, 160],
    ]);
  return [
    path(canvas, CREAM),
    path(hills([155, 182, 160, 172, 158]), palette.accent),
    path(hills([148, 138, 158, 140]), palette.deep),
    stroke(canvas, palette.wood, 5),
  ];
}

/** Low sun slanting over the back wall; drawn before the furniture so that it stays behind. */
const wallLight = ({ camera }) =>
  path(
    [-200, -118].map((x) => {
      const top = 250 - (x + 200) * 0.45;
      return camera.outline([
        [x, top, 0],
        [x + 74, top - 33, 0],
        [x + 74, top - 170, 0],
        [x, top - 137, 0],
      ]);
    }),
    rightward(alpha('#FFEFC0', 0.36), alpha('#FFEFC0', 0.1)),
  );

/** Floor, walls and ceiling of an empty room lit from the left. */
export function room(look, { backWall = look.palette.feature, floor } = {}) {
  const { camera, palette, random } = look;
  const drawFloor = floor ?? random.pick([plankFloor, plankFloor, marbleFloor, terracottaFloor]);
  const sideWall = mix(palette.wall, palette.feature, random.pick([0.15, 0.55, 0.75]));
  const band = (ys) => [camera.front(ACROSS, ys, 0), ACROSS.map((x) => camera.side(x, ys, DEPTH))];
  return [
    rect(0, 0, WIDTH, HEIGHT, mix(palette.wall, '#EFC896', 0.3)),
    drawFloor(look),
    path(camera.flat(ACROSS, 0, [0, 70]), downward(alpha(SHADE, 0.2), alpha(SHADE, 0))),
    sunPatches(look),
    path(camera.side(-HALF_WIDTH, UPRIGHT, DEPTH), mix(sideWall, '#A8693F', 0.22)),
    path(camera.side(HALF_WIDTH, UPRIGHT, DEPTH), mix(sideWall, SUNLIGHT, 0.25)),
    path(camera.front(ACROSS, UPRIGHT, 0), backWall),
    path(camera.front(ACROSS, [225, CEILING], 0), downward(alpha(SHADE, 0.14), alpha(SHADE, 0))),
    path(
      camera.front([130, HALF_WIDTH], UPRIGHT, 0),
      rightward(alpha(SHADE, 0), alpha(SHADE, 0.13)),
    ),
    wallLight(look),
    path([band([0, 9]), band([CEILING - 6, CEILING])], CREAM),
    sideWindow(look),
    random.chance(0.6) && sideWallPainting(look),
  ];
}

export const slatPanel = ({ camera, palette }, [from, to]) => [
  path(camera.front([from, to], [0, CEILING - 6], 0), darken(palette.wood, 0.15)),
  path(
    spread(from, to - 6, Math.round((to - from) / 8), (x) =>
      camera.front([x, x + 6], [0, CEILING - 6], 0),
    ),
    mix(palette.wood, '#F2C890', 0.4),
  ),
];

/** Glazed tiles on the back wall, each a slightly different shade as fired ones are. */
export function wallTiles({ camera, random }, [x0, x1], [y0, y1], colour, size = 15) {
  const [columns, rows] = [Math.round((x1 - x0) / size), Math.round((y1 - y0) / size)];
  const [width, height] = [(x1 - x0) / columns, (y1 - y0) / rows];
  const shades = [[], [], []];
  for (let i = 0; i < columns * rows; i += 1) {
    const [x, y] = [x0 + (i % columns) * width, y0 + Math.floor(i / columns) * height];
    random.pick(shades).push(camera.front([x, x + width - 0.8], [y, y + height - 0.8], 0));
  }
  return [
    path(camera.front([x0, x1], [y0, y1], 0), lighten(colour, 0.6)),
    shades.map((tiles, i) => path(tiles, lighten(colour, i * 0.1))),
  ];
}
