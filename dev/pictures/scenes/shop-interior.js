import { LAMPLIT } from '../parts/building.js';
import { CREAM, darken, lighten } from '../parts/colour.js';
import {
  chaiSet,
  jaali,
  jars,
  lookingGlass,
  monitor,
  ornament,
  prints,
  shelf,
  vase,
} from '../parts/decor.js';
import { athangudiFloor, marbleFloor } from '../parts/floors.js';
import { roundTable } from '../parts/furniture.js';
import { foldedCloth, kurtaRail, PRODUCE, produceBasket } from '../parts/goods.js';
import { pendant, PENDANT_STYLES } from '../parts/lights.js';
import { leafyPlant, tallPlant } from '../parts/plants.js';
import { CEILING, HALF_WIDTH, room, wallTiles } from '../parts/room.js';
import { dhurrie } from '../parts/rugs.js';
import { caneChair, stool } from '../parts/seating.js';
import { archOutline, mughalArchOutline, path, place, spread, stroke } from '../parts/svg.js';
import { archedWindows } from '../parts/windows.js';

const salesCounter = (look, [x0, x1], z) => [
  look.camera.shadow([x0, x1], [z, z + 50]),
  look.camera.box([x0, x1], [0, 86], [z, z + 50], look.palette.fabric),
  look.camera.at(
    x0 + 10,
    72,
    z + 50,
    jaali(
      Math.round((x1 - x0 - 20) / 20),
      3,
      20,
      darken(look.palette.fabric, 0.15),
      lighten(look.palette.fabric, 0.45),
    ),
  ),
  look.camera.box([x0 - 4, x1 + 4], [86, 91], [z - 2, z + 54], '#FBF1E0'),
];

const alcove = (look, x, item) =>
  look.camera.at(x, 0, 0, [
    stroke(archOutline(-52, -245, 104, 200), CREAM, 7),
    path(archOutline(-52, -245, 104, 200), LAMPLIT),
    spread(-190, -50, 5, (y) => place(0, y, shelf(look, 104, item))),
  ]);

function boutique(look) {
  const { camera, random } = look;
  return [
    alcove(look, 135, foldedCloth),
    camera.at(20, 130, 0, lookingGlass(mughalArchOutline(-36, -100, 72, 205))),
    camera.at(-115, 208, 0, prints(look, 2, 40)),
    dhurrie(look, [-115, 125], [120, 260]),
    camera.stand(-112, 50, kurtaRail(look, 150), 1, 95),
    roundTable(look, 15, 185, 52, 58),
    [-15, 16, 47].map((x) => camera.at(x, 58, 188, foldedCloth(look))),
    camera.stand(165, 140, leafyPlant(random)),
  ];
}

function grocery(look) {
  const { camera } = look;
  const tier = (height, z) => [
    camera.box([-155, -5], [0, height], [z, z + 40], look.palette.wood),
    look.random
      .shuffle(PRODUCE)
      .slice(0, 3)
      .map((colour, i) => camera.at(i * 50 - 130, height, z + 24, produceBasket(colour))),
  ];
  return [
    [-128, 0, 128].map((x) => alcove(look, x, jars)),
    camera.shadow([-155, -5], [120, 202]),
    salesCounter(look, [35, 155], 125),
    tier(66, 120),
    tier(32, 160),
    camera.at(115, 91, 150, monitor(look), 0.7),
    camera.at(62, 91, 150, leafyPlant(look.random), 0.33),
  ];
}

function cafe(look) {
  const { camera, palette, random } = look;
  return [
    wallTiles(look, [-HALF_WIDTH, HALF_WIDTH], [0, 132], lighten(palette.feature, 0.5), 19),
    camera.at(-135, 85, 0, archedWindows(look, 1, 100, 160)),
    [150, 192].map((y, i) => camera.at(65, y, 0, shelf(look, 210, i ? ornament : jars))),
    salesCounter(look, [-40, 180], 60),
    camera.at(0, 91, 90, chaiSet(), 1.4),
    camera.at(70, 91, 90, produceBasket(PRODUCE[0]), 0.7),
    camera.at(140, 91, 90, monitor(look), 0.7),
    [20, 80, 140].map((x) => camera.stand(x, 155, stool(palette))),
    camera.stand(-180, 50, tallPlant(random)),
    camera.stand(-125, 150, caneChair(palette), 1, 45),
    roundTable(look, -75, 210, 32, 56),
    camera.at(-75, 56, 210, vase(palette.deep), 0.7),
  ];
}

export function shopInterior(look) {
  const { camera, palette, random } = look;
  const shade = random.pick(PENDANT_STYLES);
  const layout = random.pick([boutique, grocery, cafe]);
  return [
    room(look, { floor: layout === boutique ? marbleFloor : athangudiFloor }),
    layout(look),
    [-105, 0, 105].map((x) => camera.at(x, CEILING, 140, pendant(46, palette.deep, shade))),
  ];
}
