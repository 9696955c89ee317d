import { ledge, railing, sunlitWall } from '../parts/building.js';
import { CREAM, darken, SHADE, SUNLIGHT } from '../parts/colour.js';
import { anyHouse } from '../parts/house-styles.js';
import { BLOSSOMS } from '../parts/palettes.js';
import { floweringPlant } from '../parts/plants.js';
import { hills, openSky, skyline } from '../parts/sky.js';
import { anyVehicle, lawn, road } from '../parts/street.js';
import { circle, downward, glow, ovalOutline, path, place, rect, times } from '../parts/svg.js';
import { anyTree, bush, treeline } from '../parts/trees.js';

const GROUND = 720;

const rangoli = (palette) =>
  [
    [46, CREAM],
    [36, BLOSSOMS[1]],
    [22, palette.accent],
  ].map(([radius, colour]) =>
    path(
      times(10, (i) =>
        ovalOutline(
          Math.cos(i * 0.628) * radius,
          Math.sin(i * 0.628) * radius * 0.32,
          radius * 0.36,
          radius * 0.13,
        ),
      ),
      colour,
    ),
  );

const garden = ({ palette, random }) => [
  path('M545 738H690L780 900H450Z', downward('#F3D9B0', '#E4B88A')),
  place(616, 815, rangoli(palette)),
  [
    [515, 770, 0.7],
    [722, 770, 0.7],
    [462, 850, 0.95],
    [772, 850, 0.95],
  ].map(([x, y, scale]) => place(x, y, floweringPlant(random), scale)),
  [110, 250, 980, 1110].map((x) => place(x, 915, bush(random, random.pick(BLOSSOMS)), 1.5)),
];

const compoundWall = (look) => [
  road(790, 20),
  [0, 720].map((x) => [
    rect(x, 732, 480, 58, darken(look.facade.plaster, 0.05)),
    ledge(x, 724, 480, look.facade.trim, 9),
  ]),
  railing(510, 722, 180, 66),
  [470, 694].map((x) => [
    sunlitWall(x, 700, 36, 90, look.facade.trim),
    glow(x + 18, 688, 36, 36, SUNLIGHT, 0.8),
    circle(x + 18, 689, 12, CREAM),
  ]),
  place(look.random.pick([330, 870]), 876, anyVehicle(look)),
];

export function house(look) {
  const { random, facade } = look;
  return [
    openSky(look, GROUND - 30),
    random.pick([hills, skyline])(look, GROUND - 70),
    treeline(look, GROUND - 75),
    lawn(GROUND - 42),
    place(random.int(150, 220), GROUND, anyTree(random), 1.2),
    place(random.int(980, 1050), GROUND, anyTree(random), 1.25),
    glow(630, GROUND + 18, 450, 40, SHADE, 0.4),
    anyHouse(look),
    rect(285, GROUND, 630, 18, darken(facade.trim, 0.15), 3),
    [310, 410, 810, 900].map((x) =>
      place(x, GROUND + 26, bush(random, random.pick([null, ...BLOSSOMS])), 0.8),
    ),
    random.pick([garden, compoundWall])(look),
  ];
}
