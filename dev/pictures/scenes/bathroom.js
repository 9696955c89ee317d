import { alpha, BRASS, CREAM, darken, INK, lighten, SUNLIGHT } from '../parts/colour.js';
import { jaali, lookingGlass, vase } from '../parts/decor.js';
import { athangudiFloor, marbleFloor } from '../parts/floors.js';
import { cabinet } from '../parts/furniture.js';
import { hangingPlant, leafyPlant, tallPlant } from '../parts/plants.js';
import { CEILING, HALF_WIDTH, room, wallTiles } from '../parts/room.js';
import {
  archOutline,
  circle,
  downward,
  enlarge,
  glow,
  mughalArchOutline,
  oval,
  ovalOutline,
  path,
  rect,
  rightward,
  spread,
  stroke,
} from '../parts/svg.js';
import { archedWindows } from '../parts/windows.js';

const PORCELAIN = downward('#FFFFFB', '#EBDDCB');

const towel = (colour) => [
  stroke('M-24 0h48', BRASS, 2.4),
  rect(-17, -2, 34, 54, colour, 3),
  stroke('M-16 40h32M-16 45h32', alpha(CREAM, 0.8), 1.4),
];

const toilet = () => [
  rect(-21, -84, 42, 42, PORCELAIN, 5),
  path('M-22-42h44q0 22-11 28l2 14h-26l2-14q-11-6-11-28Z', PORCELAIN),
  oval(0, -41, 23, 6.5, '#DCCBB6'),
  oval(0, -43, 23, 6, '#FFFFFB'),
  circle(0, -74, 2.6, BRASS),
];

const bucketAndMug = (colour) => [
  path('M-16-32h32l-4 32h-24Z', rightward(lighten(colour, 0.2), darken(colour, 0.15))),
  oval(0, -32, 17, 4, darken(colour, 0.3)),
  rect(11, -35, 11, 13, CREAM, 2),
];

function vanity(look, x, halfWidth) {
  const { camera, palette, random } = look;
  const glass = random.pick([
    ovalOutline(0, 0, 40),
    archOutline(-33, -48, 66, 92),
    mughalArchOutline(-34, -52, 68, 96),
  ]);
  return [
    camera.at(x, 172, 0, [glow(0, 0, 78, 82, SUNLIGHT, 0.8), lookingGlass(glass)]),
    camera.shadow([x - halfWidth, x + halfWidth], [0, 48]),
    cabinet(
      look,
      [x - halfWidth, x + halfWidth],
      [22, 80],
      [0, 50],
      random.pick([palette.wood, palette.fabric]),
    ),
    camera.box([x - halfWidth - 2, x + halfWidth + 2], [80, 84], [0, 53], '#F3E4CC'),
    camera.at(x, 84, 30, [
      stroke('M0-12v-15q0-6 9-4', BRASS, 2.6),
      path('M-25-15h50q-2 15-16 15h-18q-14 0-16-15Z', PORCELAIN),
    ]),
    camera.at(x + halfWidth - 12, 84, 28, vase(palette.accent), 0.75),
  ];
}

function shower({ camera, palette }, [x0, x1]) {
  const screen = camera.front([x0, x1], [4, 218], 88);
  const middle = (x0 + x1) / 2;
  return [
    camera.box([x0, x1], [0, 4], [0, 88], '#F6EAD6'),
    camera.at(middle, 0, 6, [
      stroke(
        spread(-13, 13, 6, (x) => `M${x - 16}-204l${x * 0.7} 120`),
        alpha('#FFFFFF', 0.5),
        0.9,
      ),
      stroke('M12-105v-108q0-10-12-10t-16 12M2-105h20', BRASS, 3),
      path('M-33-206q17-12 34 0Z', BRASS),
    ]),
    camera.at(middle, 4, 50, bucketAndMug(palette.accent)),
    path(screen, downward(alpha('#E4F6F4', 0.4), alpha('#E4F6F4', 0.12))),
    stroke([screen, camera.line([x0 + 12, 95, 88], [x0 + 12, 125, 88])], INK, 5),
  ];
}

function walkInShower(look) {
  const { camera, palette, random } = look;
  return [
    wallTiles(look, [-HALF_WIDTH, 45], [0, 112], lighten(palette.feature, 0.3), 19),
    wallTiles(look, [45, HALF_WIDTH], [0, 274], palette.feature, 19),
    vanity(look, -65, 62),
    camera.at(-168, 150, 2, towel(palette.deep)),
    shower(look, [50, 190]),
    camera.stand(-158, 110, leafyPlant(random)),
  ];
}

function soakingTub(look) {
  const { camera, palette, random } = look;
  const tub = [
    stroke('M-56-10l-6 10M56-10l6 10', BRASS, 6),
    path(
      spread(-52, 30, 8, (x) => ovalOutline(x, -62, random.int(6, 12))),
      '#FFFFFF',
    ),
    path(
      'M-84-60h168q-4 54-44 54h-80q-40 0-44-54Z',
      random.pick([PORCELAIN, downward(palette.fabric, darken(palette.fabric, 0.25))]),
    ),
    rect(-89, -64, 178, 8, '#FFFFFB', 4),
    rect(38, -65, 28, 38, palette.accent, 3),
  ];
  return [
    wallTiles(look, [-HALF_WIDTH, HALF_WIDTH], [0, 132], palette.feature, 19),
    camera.at(55, 100, 0, archedWindows(look, 2, 72, 142)),
    vanity(look, -128, 46),
    camera.stand(172, 45, tallPlant(random)),
    camera.stand(48, 115, tub, 1, 110),
  ];
}

function compact(look) {
  const { camera, palette, random } = look;
  return [
    wallTiles(look, [-HALF_WIDTH, HALF_WIDTH], [0, 274], palette.feature, 24),
    camera.at(-165, 235, 0, jaali(5, 3, 16, CREAM, downward(look.sky.zenith, look.sky.middle))),
    camera.at(-125, 160, 2, towel(palette.accent)),
    vanity(look, -8, 52),
    camera.stand(-125, 45, toilet()),
    shower(look, [85, 212]),
    camera.at(-185, CEILING, 70, hangingPlant(random, 75)),
  ];
}

export function bathroom(look) {
  const { camera, palette, random } = look;
  // Seen whole, the shared room is too large to pass for a bathroom.
  return enlarge(1.2, [
    room(look, {
      backWall: palette.wall,
      floor: random.pick([athangudiFloor, athangudiFloor, marbleFloor]),
    }),
    path(camera.disc(-40, 0, 160, 62, 28), palette.accent),
    stroke(camera.disc(-40, 0, 160, 53, 22), CREAM, 3),
    random.pick([walkInShower, soakingTub, compact])(look),
  ]);
}
