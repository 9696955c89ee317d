import {
  castShadow,
  LAMPLIT,
  ledge,
  litWindow,
  railing,
  shutteredWindow,
  sunlitWall,
  tiledRoof,
} from '../parts/building.js';
import { alpha, BRASS, CREAM, darken, lighten, SHADE } from '../parts/colour.js';
import { jars, ornament, shelf } from '../parts/decor.js';
import { foldedCloth, kurtaRail, PRODUCE, produceBasket } from '../parts/goods.js';
import { marigoldGarland, pendant } from '../parts/lights.js';
import { BLOSSOMS, FACADES } from '../parts/palettes.js';
import { tallPlant } from '../parts/plants.js';
import { openSky, skyline } from '../parts/sky.js';
import { autoRickshaw, road, scooter } from '../parts/street.js';
import {
  leafOutline,
  mughalArchOutline,
  ovalOutline,
  path,
  place,
  rect,
  rectOutline,
  spread,
  stroke,
  times,
} from '../parts/svg.js';
import { bougainvillea, bush } from '../parts/trees.js';

const GROUND = 760;
const [LEFT, SPAN] = [290, 620];

function neighbour(x, { plaster, trim, door }, top) {
  return [
    rect(x, top, 300, GROUND - top, darken(plaster, 0.1)),
    ledge(x, top, 300, trim),
    [60, 190].map((dx) => shutteredWindow(x + dx, top + 60, 52, 96, door)),
    rect(x + 40, 540, 220, 220, lighten(door, 0.2)),
    stroke(
      spread(552, 748, 15, (y) => `M${x + 41} ${y}h218`),
      alpha(SHADE, 0.18),
      2,
    ),
    tiledRoof(x, 480, 300, 56, 20),
  ];
}

/** Carries a rosette in place of a name, since no font can be counted on. */
const signboard = (colour) => [
  castShadow(LEFT + 20, 424, SPAN - 40),
  rect(LEFT + 16, 346, SPAN - 32, 80, colour, 8),
  stroke(
    [rectOutline(LEFT + 26, 355, SPAN - 52, 62, 5), 'M390 388h140M670 388h140'],
    '#F7D68A',
    2.5,
  ),
  path(
    [
      times(8, (i) => leafOutline(600, 387, 27, i * 45, 0.3)),
      ovalOutline(376, 388, 6),
      ovalOutline(824, 388, 6),
    ],
    '#F7D68A',
  ),
];

function awning(colour) {
  const [topStep, hemStep] = [(SPAN - 20) / 13, (SPAN + 50) / 13];
  return [
    castShadow(LEFT, 510, SPAN, 70),
    times(13, (i) => {
      const [top, hem] = [LEFT + 10 + i * topStep, LEFT - 25 + i * hemStep];
      const stripe = i % 2 ? CREAM : colour;
      return [
        path(`M${top} 430h${topStep}L${hem + hemStep} 500H${hem}Z`, stripe),
        path(`M${hem} 500v10a${hemStep / 2} 18 0 0 0 ${hemStep} 0v-10Z`, darken(stripe, 0.12)),
      ];
    }),
  ];
}

const stockedShelves = (look, x, width, item) =>
  [600, 655, 710].map((y) => place(x, y, shelf(look, width / 1.6, item), 1.6));

const kirana = (look) => [
  rect(LEFT + 30, 450, SPAN - 60, 310, LAMPLIT),
  stockedShelves(look, 600, 540, jars),
  rect(520, 676, 160, 84, look.facade.door),
  rect(510, 668, 180, 12, CREAM, 3),
  [310, 700].map((x, crate) => [
    rect(x, 728, 190, 54, look.palette.wood, 3),
    [48, 142].map((dx, i) => place(x + dx, 730, produceBasket(PRODUCE[crate * 2 + i]), 1.9)),
  ]),
  awning(look.facade.trim),
];

const showroom = (look) => [
  rect(LEFT + 16, 430, SPAN - 32, 330, look.facade.door),
  [326, 674].map((x) => rect(x, 460, 200, 270, LAMPLIT, 4)),
  place(426, 745, kurtaRail(look, 130), 1.3),
  stockedShelves(look, 774, 180, foldedCloth),
  litWindow(546, 462, 108, 294, 2, CREAM),
  look.random.chance(0.5)
    ? awning(look.facade.trim)
    : [426, 774].map((x) => [
        place(x, 460, pendant(36), 1.4),
        place(x, 436, marigoldGarland(220, 22)),
      ]),
];

function bazaarArcade(look) {
  const arches = [320, 515, 710].map((x) => mughalArchOutline(x, 455, 170, 305));
  return [
    stroke(arches, look.facade.trim, 16),
    path(arches, LAMPLIT),
    stockedShelves(look, 405, 165, foldedCloth),
    stockedShelves(look, 795, 165, ornament),
    place(600, 758, kurtaRail(look, 115), 1.15),
    [405, 600, 795].map((x) => [
      place(x, 462, pendant(48, BRASS, 'bell'), 1.4),
      place(x, 430, marigoldGarland(195, 20)),
    ]),
  ];
}

export function shopfront(look) {
  const { facade, random } = look;
  const [before, after] = random.shuffle(FACADES.filter((other) => other !== facade));
  return [
    openSky(look, 520),
    skyline(look, 520, 340),
    neighbour(-8, before, random.int(230, 300)),
    neighbour(908, after, random.int(230, 300)),
    sunlitWall(LEFT, 140, SPAN, GROUND - 140, facade.plaster),
    random.chance(0.5)
      ? tiledRoof(LEFT - 36, 76, SPAN + 72, 72, 70)
      : [railing(LEFT, 96, SPAN, 40, CREAM), ledge(LEFT, 132, SPAN, facade.trim)],
    [370, 565, 760].map((x) => [
      shutteredWindow(x, 196, 70, 108, facade.door),
      place(x + 35, 312, bush(random, random.pick(BLOSSOMS)), 0.62),
      rect(x - 10, 308, 90, 16, facade.trim, 3),
    ]),
    road(GROUND, 48),
    signboard(facade.door),
    random.pick([kirana, showroom, bazaarArcade])(look),
    [262, 938].map((x) => place(x, 786, tallPlant(random), 1.3)),
    random.chance(0.6) && place(915, 330, bougainvillea(random, 56, 90, random.pick(BLOSSOMS))),
    place(random.pick([250, 930]), 884, random.pick([autoRickshaw, scooter])(facade.trim), 1.25),
  ];
}
