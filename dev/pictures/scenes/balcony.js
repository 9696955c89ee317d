import { railing } from '../parts/building.js';
import { alpha, BRASS, CREAM, darken, INK } from '../parts/colour.js';
import { chaiSet, cushion } from '../parts/decor.js';
import { athangudiFloor, sunPatches, terracottaFloor } from '../parts/floors.js';
import { roundTable } from '../parts/furniture.js';
import { pendant, stringLights } from '../parts/lights.js';
import { GREENS } from '../parts/palettes.js';
import { floweringPlant, hangingPlant, leafyPlant, tallPlant } from '../parts/plants.js';
import { CEILING } from '../parts/room.js';
import { caneChair } from '../parts/seating.js';
import { openSky, skyline } from '../parts/sky.js';
import {
  archOutline,
  clip,
  mughalArchOutline,
  oval,
  ovalOutline,
  path,
  place,
  rect,
  rectOutline,
  spread,
  stroke,
  WIDTH,
} from '../parts/svg.js';
import { anyTree, bougainvillea, treeline } from '../parts/trees.js';

const EDGE = 400;

function balustrade({ camera, palette, random }) {
  const styles = [
    () => [railing(-EDGE, -98, EDGE * 2, 98, CREAM)],
    () => [
      rect(-EDGE, -96, EDGE * 2, 96, alpha('#DDF3F0', 0.35)),
      stroke(
        spread(-EDGE, EDGE, 10, (x) => `M${x} 0v-98`),
        INK,
        2.2,
      ),
    ],
    () =>
      stroke(
        spread(-EDGE, EDGE, 41, (x) => [archOutline(x, -80, 20, 80), ovalOutline(x, -88, 6)]),
        INK,
        1.3,
      ),
  ];
  return camera.at(0, 0, 0, [
    random.pick(styles)(),
    rect(-EDGE, -102, EDGE * 2, 6, palette.wood),
    rect(-EDGE, -9, EDGE * 2, 10, palette.wall),
  ]);
}

const teaForTwo = (look) => [
  [-88, 88].map((x) => look.camera.stand(x, 135, caneChair(look.palette), 1.05, 48)),
  roundTable(look, 0, 160, 32, 50),
  look.camera.at(0, 50, 160, chaiSet()),
];

function eggSwing(look) {
  const { camera, palette } = look;
  const shell = 'M0-178c40 0 58 62 58 96q0 48-58 48t-58-48c0-34 18-96 58-96Z';
  const weave = spread(-170, 170, 30, (x) => `M${x - 75}-180l150 150M${x + 75}-180l-150 150`);
  return [
    camera.stand(
      -50,
      130,
      [
        stroke('M0-178V-330', INK, 1.8),
        path(shell, alpha('#DDB072', 0.55)),
        clip(shell, stroke(weave, palette.wood, 1.1)),
        stroke(shell, palette.wood, 5),
        oval(0, -56, 48, 17, CREAM),
        place(-16, -62, cushion(palette.deep, -12)),
        place(18, -60, cushion(palette.accent, 12)),
      ],
      1,
      70,
    ),
    roundTable(look, 70, 170, 28, 44),
    camera.at(70, 44, 170, chaiSet()),
  ];
}

function arcade({ camera, palette }) {
  const arches = [-330, -100, 130].map((x) => mughalArchOutline(x, -292, 200, 292));
  return [
    camera.at(0, 0, 4, [
      path(
        [rectOutline(-EDGE, -420, EDGE * 2, 420), arches],
        palette.feature,
        'fill-rule="evenodd"',
      ),
      stroke(arches, CREAM, 5),
    ]),
    [-115, 115].map((x) => camera.at(x, 360, 30, pendant(125, BRASS, 'bell'))),
  ];
}

const pergola = ({ camera, palette, random }) => [
  [-222, 210].map((x) => camera.box([x, x + 12], [0, 275], [0, 12], palette.wood)),
  camera.box([-EDGE, EDGE], [268, 280], [0, 10], palette.wood),
  spread(-300, 300, 11, (x) => camera.box([x - 3, x + 3], [280, 290], [-20, 330], palette.wood)),
  camera.at(0, 266, 12, stringLights(420, 34)),
  place(210, 110, bougainvillea(random, 190, 62)),
  place(1020, 150, bougainvillea(random, 100, 110)),
];

const roofSlab = ({ camera, palette, random }) => [
  path(camera.flat([-EDGE, EDGE], CEILING, [0, 400]), palette.wall),
  path(camera.side(-235, [0, CEILING], [0, 480]), darken(palette.feature, 0.1)),
  path(camera.side(235, [0, CEILING], [0, 480]), palette.feature),
  [-117, 117].map((x) => camera.at(x, CEILING - 2, 2, stringLights(234, 28))),
  [-165, 160].map((x) => camera.at(x, CEILING, 50, hangingPlant(random, random.int(50, 75)))),
];

export function balcony(look) {
  const { camera, random } = look;
  return [
    openSky(look, 640),
    skyline(look, 620, random.int(280, 360)),
    treeline(look, 590),
    rect(0, 620, WIDTH, 100, GREENS[1]),
    [260, 930].map((x) => place(x, 770, anyTree(random), 0.85)),
    random.pick([terracottaFloor, athangudiFloor])(look),
    sunPatches(look),
    balustrade(look),
    random.pick([arcade, pergola, roofSlab])(look),
    camera.stand(-175, 45, tallPlant(random)),
    camera.stand(170, 40, floweringPlant(random)),
    random.pick([teaForTwo, eggSwing])(look),
    camera.stand(158, 165, floweringPlant(random), 0.7),
    camera.stand(-160, 180, leafyPlant(random), 0.7),
  ];
}
