import {
  frontDoor,
  LAMPLIT,
  ledge,
  litWindow,
  railing,
  shutteredWindow,
  sunlitWall,
  tiledRoof,
} from './building.js';
import { alpha, CREAM, darken, INK, lighten, SHADE, TERRACOTTA } from './colour.js';
import { jaali } from './decor.js';
import { BLOSSOMS } from './palettes.js';
import { hangingPlant, tallPlant } from './plants.js';
import { circle, mughalArchOutline, path, place, rect, rightward, spread, stroke } from './svg.js';
import { bougainvillea, bush } from './trees.js';

const modernVilla = ({ facade, palette, random }) => [
  stroke(
    ['M660 352H880M872 352V510', spread(690, 860, 7, (x) => `M${x} 352l12-12`)],
    palette.wood,
    8,
  ),
  place(770, 510, tallPlant(random), 0.9),
  sunlitWall(320, 510, 570, 210, facade.plaster),
  sunlitWall(295, 290, 380, 220, facade.plaster),
  rect(560, 250, 120, 470, facade.trim),
  place(581, 290, jaali(3, 7, 26, darken(facade.trim, 0.2), LAMPLIT)),
  litWindow(330, 345, 200, 160, 3),
  ledge(285, 276, 265, darken(palette.wood, 0.25), 18),
  litWindow(350, 570, 180, 120, 3),
  litWindow(715, 570, 145, 120, 2),
  [
    [290, 270],
    [680, 215],
  ].map(([x, width]) => [
    rect(x, 452, width, 56, alpha('#CDEBEA', 0.5)),
    stroke(`M${x} 508v-56h${width}v56`, INK, 3),
  ]),
  ledge(295, 506, 595, CREAM, 20),
  frontDoor(580, 578, 80, 142, palette.wood),
  place(870, 520, bougainvillea(random, 62, 50)),
];

const verandahBungalow = ({ facade, random }) => [
  sunlitWall(430, 330, 340, 150, facade.plaster),
  [490, 650].map((x) => shutteredWindow(x, 366, 58, 70, facade.door)),
  tiledRoof(380, 215, 440, 120, 140),
  path('M535 290l65-92l65 92Z', '#6E3B2A'),
  place(582, 250, jaali(2, 2, 18, '#6E3B2A', LAMPLIT)),
  stroke('M528 296l72-100l72 100', CREAM, 8),
  rect(295, 530, 610, 190, darken(facade.plaster, 0.08)),
  [385, 745].map((x) => shutteredWindow(x, 585, 70, 80, facade.door)),
  frontDoor(558, 585, 84, 135, facade.door),
  [305, 695].map((x) => railing(x, 676, 200, 44, '#6E3B2A')),
  [302, 508, 692, 898].map((x) =>
    path(`M${x - 15} 548h30l-8 16l4 140l6 16h-34l6-16l4-140Z`, rightward(CREAM, '#E6CDA8')),
  ),
  tiledRoof(240, 455, 720, 92, 130),
  [340, 860].map((x) => place(x, 550, hangingPlant(random, 40))),
];

const chhatri = (colour) => [
  stroke('M-34 0v-56M0 0v-56M34 0v-56', CREAM, 7),
  path('M-42-62c-4-42 32-42 42-62c10 20 46 20 42 62Z', rightward(lighten(colour, 0.3), colour)),
  stroke('M-52-59h104M0-122v-12', darken(colour, 0.15), 6),
];

function haveli({ facade, random }) {
  const arches = (lefts, y, width, height) => {
    const outlines = lefts.map((x) => mughalArchOutline(x, y, width, height));
    return [
      stroke(outlines, facade.trim, 11),
      path(outlines, LAMPLIT),
      stroke(
        lefts.map(
          (x) => `M${x + width / 2} ${y + 4}v${height - 4}M${x} ${y + width * 0.6}h${width}`,
        ),
        facade.trim,
        2.5,
      ),
    ];
  };
  return [
    [385, 815].map((x) => place(x, 300, chhatri(facade.trim))),
    sunlitWall(325, 320, 550, 400, facade.plaster),
    place(327, 294, jaali(21, 1, 26, facade.trim, facade.plaster)),
    ledge(325, 322, 550, CREAM),
    arches([358, 438, 708, 788], 380, 54, 104),
    arches([358, 438, 708, 788], 570, 54, 104),
    ledge(325, 512, 550, CREAM),
    rect(522, 372, 156, 140, CREAM),
    arches([534, 581, 628], 388, 38, 76),
    path(
      'M506 376q10-62 94-84q84 22 94 84ZM516 508h168l-40 36h-88Z',
      rightward(lighten(facade.trim, 0.25), facade.trim),
    ),
    place(525, 480, jaali(6, 1, 25, facade.door, CREAM)),
    frontDoor(550, 578, 100, 142, facade.door),
    place(335, 500, bougainvillea(random, 44, 84)),
  ];
}

const townhouse = ({ facade, random }) => [
  rect(730, 232, 62, 60, INK, 12),
  sunlitWall(600, 330, 270, 390, darken(facade.plaster, 0.08)),
  rect(715, 288, 92, 44, facade.trim),
  railing(610, 286, 256, 44, CREAM),
  ledge(600, 326, 270, facade.trim),
  litWindow(670, 385, 150, 130, 3, CREAM),
  railing(620, 462, 256, 56),
  ledge(600, 516, 270, facade.trim),
  frontDoor(640, 582, 78, 138, facade.door),
  litWindow(760, 585, 80, 85, 2, CREAM),
  path(
    'M340 720V320L475 205L610 320V720Z',
    rightward(lighten(facade.plaster, 0.3), facade.plaster),
  ),
  stroke('M330 342L475 220L620 342', alpha(SHADE, 0.15), 20),
  stroke('M320 334L475 202L630 334', TERRACOTTA, 22),
  circle(475, 295, 23, facade.trim),
  circle(475, 295, 17, LAMPLIT),
  shutteredWindow(428, 368, 94, 105, facade.door),
  place(475, 492, bush(random, BLOSSOMS[0]), 0.75),
  rect(418, 486, 114, 16, facade.trim, 3),
  litWindow(395, 585, 160, 95, 3, CREAM),
  tiledRoof(365, 540, 220, 38, 20),
];

/** A house in the middle of the picture, standing on row 720. Havelis are rare, as in life. */
export const anyHouse = (look) =>
  look.random.chance(0.12)
    ? haveli(look)
    : look.random.pick([modernVilla, verandahBungalow, townhouse])(look);
