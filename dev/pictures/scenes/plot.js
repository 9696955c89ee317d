import { litWindow, sunlitWall, tiledRoof } from '../parts/building.js';
import { createCamera } from '../parts/camera.js';
import { CREAM, INK, SHADE } from '../parts/colour.js';
import { BLOSSOMS, FACADES, GREENS } from '../parts/palettes.js';
import { hills, openSky, skyline } from '../parts/sky.js';
import { anyVehicle, lawn, road } from '../parts/street.js';
import { circle, glow, leafOutline, path, place, rect, spread, stroke } from '../parts/svg.js';
import { anyTree, bush, palm, scatter, treeline } from '../parts/trees.js';

const HORIZON = 340;
const DEPTH = 250;

const cottage = ({ plaster, door }) => [
  glow(20, 0, 190, 22, SHADE, 0.35),
  sunlitWall(-120, -130, 240, 130, plaster),
  rect(-20, -84, 44, 84, door),
  [-92, 52].map((x) => litWindow(x, -84, 44, 46, 2, CREAM)),
  tiledRoof(-150, -200, 300, 80, 70),
];

/** Shows a map pin in place of words, since no font can be counted on. */
const siteBoard = (colour) => [
  stroke('M-22 0v-50M22 0v-50', '#6B4636', 4),
  rect(-36, -84, 72, 52, colour, 4),
  rect(-32, -80, 64, 44, CREAM, 2),
  path('M-15-42c-20-22-8-31 0-31s20 9 0 31Z', BLOSSOMS[0]),
  circle(-15, -62, 4, CREAM),
  stroke('M4-68h20M4-58h20M4-48h12', colour, 3),
];

function compound({ camera, facade }, half) {
  const wall = (xs, zs) => [
    camera.box(xs, [0, 20], zs, facade.plaster),
    camera.box(xs, [20, 23], zs, facade.trim),
  ];
  const pier = (x) => camera.box([x - 6, x + 6], [0, 34], [DEPTH - 4, DEPTH + 6], facade.trim);
  const bars = spread(-34, 34, 13, (x) => camera.line([x, 1, DEPTH], [x, 27, DEPTH]));
  return [
    wall([-half, half], [-5, 0]),
    [-half - 5, half].map((x) => wall([x, x + 5], [-5, DEPTH])),
    [
      [-half, -40],
      [40, half],
    ].map((xs) => wall(xs, [DEPTH, DEPTH + 4])),
    stroke([bars, [4, 23].map((y) => camera.line([-36, y, DEPTH], [36, y, DEPTH]))], INK, 3),
    [-half, -40, 40, half].map(pier),
  ];
}

function fence({ camera }, half) {
  const post = (x, z) =>
    camera.stand(
      x,
      z,
      [rect(-2.5, -28, 5, 28, CREAM, 1), rect(-2.5, -29, 5, 8, BLOSSOMS[0], 1)],
      1,
      9,
    );
  return [
    stroke(
      [9, 18].map((y) => camera.flat([-half, half], y, [0, DEPTH])),
      '#6B4636',
      1.8,
    ),
    spread(-half, half, 8, (x) => post(x, 0)),
    spread(60, 205, 4, (z) => [post(-half, z), post(half, z)]),
    spread(-half, half, 8, (x) => post(x, DEPTH)),
  ];
}

function surveyFlags({ camera, random }, half) {
  const flag = [
    rect(-6, -9, 12, 10, CREAM, 2),
    stroke('M0-8v-44', INK, 1.4),
    path('M0-52l24 8l-24 9Z', BLOSSOMS[0]),
  ];
  return [
    spread(-half, half, 7, (x) =>
      camera.at(x, 0, -18, bush(random, random.pick([null, ...BLOSSOMS])), 0.42),
    ),
    stroke(camera.flat([-half, half], 0, [0, DEPTH]), CREAM, 7),
    [0, DEPTH].map((z) => [-half, half].map((x) => camera.stand(x, z, flag, 1, 14))),
  ];
}

const countryside = ({ random }) => [
  random
    .shuffle([400, 600, 800])
    .slice(1)
    .map((x) => place(x, 425, cottage(random.pick(FACADES)), 0.5)),
  place(random.int(170, 230), 550, anyTree(random), 0.95),
  place(random.int(980, 1040), 570, anyTree(random), 1.05),
];

function farmland({ camera, random }) {
  const field = (x, zs) =>
    path(
      camera.flat([x, x + 192], 0, zs),
      random.pick(['#EDD04E', '#7DB562', '#C5D878', '#5FA463']),
    );
  return [
    [
      [-215, -130],
      [-122, -30],
    ].map((zs) => spread(-700, 500, 7, (x) => field(x, zs))),
    [
      [-22, 110],
      [116, DEPTH],
    ].map((zs) => [-575, -375, 183, 383].map((x) => field(x, zs))),
    spread(120, 1080, 5, (x) =>
      place(x + random.int(-40, 40), 458, palm(random), 0.5 + random.next() * 0.22),
    ),
  ];
}

const neighbourhood = ({ random }) => [
  [130, 450, 750, 1070].map((x) => place(x, 420, anyTree(random), 0.6)),
  [300, 600, 900].map((x) => place(x, 438, cottage(random.pick(FACADES)), 0.72)),
  [90, 1110].map((x) => place(x, 610, cottage(random.pick(FACADES)), 1.15)),
];

export function plot(roomLook) {
  const { random, facade } = roomLook;
  // Land only shows its shape from above, so this scene leaves eye level.
  const camera = createCamera({ eyeX: random.int(-70, 70), eyeY: 260, zoom: 1.6, floorLine: 480 });
  const look = { ...roomLook, camera };
  const half = random.int(130, 155);
  const [soil, furrow] = random.pick([
    ['#DE9A64', '#D28A58'],
    ['#E8C286', '#DEB274'],
    ['#E0DA8A', '#D2CD78'],
  ]);
  const tuft = (x, y) => spread(-40, 40, 4, (angle) => leafOutline(x, y, y / 32, angle, 0.16));
  const strip = (half * 2) / 11;
  return [
    openSky(look, HORIZON + 20),
    random.chance(0.6) ? hills(look, HORIZON) : skyline(look, HORIZON, 210),
    treeline(look, HORIZON + 10),
    lawn(HORIZON + 30),
    path(camera.flat([-half, half], 0, [0, DEPTH]), soil),
    path(
      spread(strip - half, half - strip * 2, 5, (x) => camera.flat([x, x + strip], 0, [0, DEPTH])),
      furrow,
    ),
    path(scatter(random, 44, [600, 630, 640, 130], tuft), GREENS[2]),
    random.pick([countryside, farmland, neighbourhood])(look),
    random.pick([compound, fence, surveyFlags])(look, half),
    camera.stand(random.int(-50, 50), 150, siteBoard(facade.door), 1, 44),
    road(782, 22),
    [70, 1130].map((x) => place(x, 780, bush(random, random.pick(BLOSSOMS)), 1.2)),
    place(random.pick([340, 860]), 880, anyVehicle(look), 0.85),
  ];
}
