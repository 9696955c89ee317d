import { LAMPLIT } from '../parts/building.js';
import { BRASS, CREAM, darken, lighten } from '../parts/colour.js';
import { books, jaali, prints, vase } from '../parts/decor.js';
import { bed, pickHeadboard, sideboard, wardrobe } from '../parts/furniture.js';
import { ceilingFan, pendant, tableLamp } from '../parts/lights.js';
import { leafyPlant, tallPlant } from '../parts/plants.js';
import { CEILING, room, slatPanel } from '../parts/room.js';
import { dhurrie } from '../parts/rugs.js';
import { pouf } from '../parts/seating.js';
import { archOutline, mughalArchOutline, path, stroke } from '../parts/svg.js';
import { archedWindows, curtains, glazing } from '../parts/windows.js';

const nightstand = (look, x, item) => [
  sideboard(look, [x - 21, x + 21], 52, 1),
  look.camera.at(x, 52, 22, item),
];

const doubleBed = (look, x) =>
  bed(
    look,
    [x - 85, x + 85],
    look.random.pick([look.palette.fabric, look.palette.deep]),
    pickHeadboard(look.random),
  );

function paintedArch(look) {
  const { camera, palette, random } = look;
  const arch = random.pick([archOutline, mughalArchOutline])(-112, -246, 224, 237);
  return [
    room(look, { backWall: lighten(palette.feature, 0.65) }),
    random.chance(0.65)
      ? camera.at(0, 0, 0, path(arch, palette.feature))
      : slatPanel(look, [-110, 110]),
    camera.at(0, 172, 0, prints(look, 2, 44)),
    dhurrie(look, [-140, 140], [110, 255]),
    [-132, 132].map((x) => camera.at(x, CEILING, 25, pendant(135, BRASS, 'basket'))),
    nightstand(look, -125, vase(palette.deep)),
    nightstand(look, 125, books(look)),
    camera.stand(172, 90, tallPlant(random)),
    doubleBed(look, 0),
  ];
}

function windowAndWardrobe(look) {
  const { camera, palette, random } = look;
  return [
    room(look),
    camera.at(-142, 95, 0, archedWindows(look, 1, 88, 145)),
    camera.at(5, 176, 0, prints(look, 3, 42)),
    dhurrie(look, [-135, 125], [120, 255]),
    wardrobe(look, [118, 213], random.pick([palette.wood, palette.wall])),
    nightstand(look, -118, tableLamp(palette.deep)),
    doubleBed(look, 0),
    camera.stand(-160, 150, leafyPlant(random), 0.9),
  ];
}

function fourPoster(look) {
  const { camera, palette } = look;
  const timber = darken(palette.wood, 0.3);
  const frame = (z) => [
    [-88, 88].map((x) => camera.line([x, 0, z], [x, 212, z])),
    camera.line([-88, 205, z], [88, 205, z]),
  ];
  return [
    room(look),
    camera.at(-45, 190, 0, jaali(6, 3, 15, timber, LAMPLIT)),
    [-152, 152].map((x) => camera.at(x, 165, 0, prints(look, 1, 44))),
    dhurrie(look, [-145, 145], [120, 255]),
    [-140, 140].map((x) => nightstand(look, x, tableLamp(BRASS))),
    stroke([frame(6), [-88, 88].map((x) => camera.line([x, 205, 6], [x, 205, 204]))], timber, 9),
    doubleBed(look, 0),
    camera.at(0, 205, 204, curtains(146, 190, '#FFF3E0')),
    stroke(frame(204), timber, 12),
  ];
}

function underTheWindow(look) {
  const { camera, palette, random } = look;
  return [
    room(look),
    camera.at(0, 112, 0, glazing(look, 250, 126, 3)),
    camera.at(0, 248, 4, curtains(264, 238, random.pick([palette.accent, CREAM]))),
    dhurrie(look, [-140, 140], [110, 255]),
    nightstand(look, 122, tableLamp(palette.deep)),
    camera.stand(-148, 70, tallPlant(random)),
    doubleBed(look, 0),
    camera.stand(138, 190, pouf(palette.accent)),
  ];
}

export function bedroom(look) {
  const layout = look.random.pick([paintedArch, windowAndWardrobe, fourPoster, underTheWindow]);
  return [layout(look), look.camera.at(0, CEILING, 150, ceilingFan(look))];
}
