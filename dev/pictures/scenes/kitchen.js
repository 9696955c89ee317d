import {
  alpha,
  BRASS,
  CREAM,
  darken,
  INK,
  lighten,
  mix,
  SHADE,
  SUNLIGHT,
} from '../parts/colour.js';
import { chaiSet, jars, ornament, shelf } from '../parts/decor.js';
import { marbleFloor, terracottaFloor } from '../parts/floors.js';
import { cabinet } from '../parts/furniture.js';
import { pendant, PENDANT_STYLES } from '../parts/lights.js';
import { hangingPlant, leafyPlant } from '../parts/plants.js';
import { CEILING, HALF_WIDTH, room, wallTiles } from '../parts/room.js';
import { dhurrie } from '../parts/rugs.js';
import { stool } from '../parts/seating.js';
import { circle, glow, oval, ovalOutline, path, rect, rightward, stroke } from '../parts/svg.js';
import { archedWindows, glazing } from '../parts/windows.js';

const WORKTOP = 90;
const STEEL = rightward('#F6F4EE', '#C6CFD2', '#9DAAB2');

const hobAndCooker = (palette) => [
  rect(-32, -4, 64, 4, INK, 1),
  rect(-27, -21, 24, 16, STEEL, 3),
  stroke('M-27-21h24M-15-22v-4M-27-19l-13-2', INK, 2.2),
  path('M4-15h26q-1 10-13 10t-13-10Z', palette.deep),
  stroke('M-15-30q-4-5 0-9t0-9', alpha(CREAM, 0.8), 1.6),
];

const chimney = () => [
  glow(0, 16, 50, 36, SUNLIGHT, 0.7),
  path('M-14-102h28v72l24 24v6h-76v-6l24-24Z', rightward(CREAM, '#E8D3B4')),
  rect(-39, -6, 78, 6, BRASS, 1),
];

const sink = () => [
  oval(0, 0, 28, 3, '#9DAAB2'),
  stroke('M0-2v-22a7 7 0 0 1 14 0v3M-7-2v-6', BRASS, 2.4),
];

const fruitBowl = () => [
  path([ovalOutline(-7, -10, 5.5), ovalOutline(7, -10, 5.5)], '#F5A623'),
  circle(0, -13, 5.5, '#E4572E'),
  path('M-16-9h32q-3 9-16 9t-16-9Z', '#3D6A94'),
];

const counter = (look, [x0, x1], [z0, z1], colour = look.palette.fabric) => [
  look.camera.shadow([x0, x1], [z0, z1]),
  look.camera.box([x0 + 2, x1 - 2], [0, 9], [z0, z1 - 5], darken(colour, 0.5)),
  cabinet(look, [x0, x1], [8, WORKTOP - 5], [z0, z1], colour, Math.round((x1 - x0) / 48)),
  look.camera.box([x0 - 2, x1 + 2], [WORKTOP - 5, WORKTOP], [z0, z1 + 3], '#FBF1E0'),
];

const wallUnits = (look, xs, doors) => [
  look.camera.at((xs[0] + xs[1]) / 2, 158, 0, glow(0, 0, (xs[1] - xs[0]) * 0.6, 34, SUNLIGHT, 0.7)),
  cabinet(look, xs, [165, 245], [0, 32], mix(look.palette.wood, '#F2C890', 0.45), doors),
];

const fridge = ({ camera, palette }, x) => [
  camera.shadow([x, x + 68], [0, 68]),
  camera.box([x, x + 66], [5, 180], [4, 66], lighten(palette.accent, 0.15), 4),
  camera.at(x, 0, 66, [
    stroke('M-3-122h72', alpha(SHADE, 0.3), 1.4),
    stroke('M8-134v-20M8-110v30', CREAM, 3),
    rect(34, -164, 17, 21, CREAM),
    circle(42, -163, 2.4, palette.deep),
  ]),
];

function singleRun(look) {
  const { camera, palette, random } = look;
  return [
    camera.at(-5, 118, 0, glazing(look, 110, 118)),
    camera.at(-128, 174, 20, chimney()),
    camera.at(150, 215, 0, shelf(look, 104)),
    camera.at(78, CEILING, 30, hangingPlant(random, 62)),
    camera.sideBySide([
      [0, counter(look, [-213, 108], [0, 60])],
      [400, fridge(look, 118)],
    ]),
    camera.at(-128, WORKTOP, 35, hobAndCooker(palette)),
    camera.at(-5, WORKTOP, 30, sink()),
    camera.at(72, WORKTOP, 25, jars(look), 1.2),
    dhurrie(look, [-120, 110], [115, 235]),
  ];
}

function island(look) {
  const { camera, palette, random } = look;
  const shade = random.pick(PENDANT_STYLES);
  return [
    wallUnits(look, [-213, -105], 2),
    [165, 208].map((y, i) => camera.at(150, y, 0, shelf(look, 104, i ? ornament : jars))),
    camera.at(0, 174, 20, chimney()),
    counter(look, [-213, 213], [0, 60]),
    camera.at(0, WORKTOP, 35, hobAndCooker(palette)),
    camera.at(-150, WORKTOP, 30, sink()),
    camera.at(160, WORKTOP, 30, leafyPlant(random), 0.5),
    counter(look, [-92, 92], [140, 195], palette.wood),
    camera.at(-55, WORKTOP, 170, fruitBowl()),
    camera.at(58, WORKTOP, 170, chaiSet()),
    [-58, 0, 58].map((x) => camera.stand(x, 222, stool(palette), 0.95)),
    [-62, 62].map((x) => camera.at(x, CEILING, 165, pendant(78, palette.deep, shade))),
  ];
}

function horseshoe(look) {
  const { camera, palette, random } = look;
  return [
    camera.at(0, 116, 0, archedWindows(look, 2, 76, 128)),
    wallUnits(look, [-213, -105], 2),
    wallUnits(look, [105, 213], 2),
    counter(look, [-213, 213], [0, 60]),
    camera.at(-45, WORKTOP, 30, sink()),
    camera.at(88, WORKTOP, 35, hobAndCooker(palette)),
    camera.at(-130, WORKTOP, 25, jars(look), 1.2),
    dhurrie(look, [-75, 75], [100, 250]),
    counter(look, [-213, -135], [63, 170]),
    counter(look, [135, 213], [63, 170]),
    camera.at(-160, WORKTOP, 135, fruitBowl()),
    camera.at(165, WORKTOP, 135, leafyPlant(random), 0.5),
    camera.at(0, CEILING, 140, pendant(48, palette.accent)),
  ];
}

export function kitchen(look) {
  const { palette, random } = look;
  return [
    room(look, {
      backWall: lighten(palette.feature, 0.6),
      floor: random.pick([marbleFloor, terracottaFloor]),
    }),
    wallTiles(look, [-HALF_WIDTH, HALF_WIDTH], [WORKTOP, 180], palette.feature),
    random.pick([singleRun, island, horseshoe])(look),
  ];
}
