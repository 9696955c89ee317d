import { LAMPLIT } from '../parts/building.js';
import { BRASS, CREAM, darken, lighten } from '../parts/colour.js';
import { chaiSet, jaali, prints, vase } from '../parts/decor.js';
import { athangudiFloor } from '../parts/floors.js';
import { roundTable, table } from '../parts/furniture.js';
import { ceilingFan, floorLamp, pendant } from '../parts/lights.js';
import { floweringPlant, leafyPlant, tallPlant } from '../parts/plants.js';
import { CEILING, room, slatPanel } from '../parts/room.js';
import { dhurrie } from '../parts/rugs.js';
import { caneChair, jhoola, pouf, sofa } from '../parts/seating.js';
import { archedWindows, curtains, glazing } from '../parts/windows.js';

function coffeeTable(look, x, z) {
  const { camera, palette, random } = look;
  return [
    random.chance(0.6)
      ? roundTable(look, x, z, 42, 36)
      : table(look, [x - 48, x + 48], [z - 24, z + 24], 36),
    camera.at(x - 18, 36, z, vase(palette.deep), 0.8),
    camera.at(x + 14, 36, z + 6, chaiSet(), 0.85),
  ];
}

function galleryWall(look) {
  const { camera, palette, random } = look;
  return [
    room(look),
    random.chance(0.5) && slatPanel(look, [125, 215]),
    camera.at(0, 165, 0, prints(look, random.int(2, 3), 56)),
    dhurrie(look, [-135, 135], [105, 255]),
    camera.stand(-155, 45, floorLamp(palette.wood)),
    camera.stand(160, 55, tallPlant(random), 1.15),
    sofa(look, [-115, 115]),
    coffeeTable(look, 0, 210),
    camera.stand(-108, 215, pouf(palette.accent)),
  ];
}

function cityView(look) {
  const { camera, palette, random } = look;
  return [
    room(look, { backWall: lighten(palette.feature, 0.35) }),
    camera.at(0, 70, 0, glazing(look, 290, 170, 3)),
    camera.at(0, 250, 4, curtains(300, 244, random.pick([palette.accent, palette.deep]))),
    dhurrie(look, [-140, 130], [110, 260]),
    sofa(look, [-112, 122], { chaise: true }),
    camera.stand(-158, 95, tallPlant(random)),
    coffeeTable(look, -45, 215),
    camera.stand(160, 150, leafyPlant(random), 0.85),
  ];
}

function swingAndArches(look) {
  const { camera, palette, random } = look;
  return [
    room(look, { floor: athangudiFloor }),
    camera.at(0, 70, 0, archedWindows(look, 3, 88, 170)),
    [-178, 178].map((x) => camera.at(x, CEILING, 40, pendant(80, BRASS, 'bell'))),
    camera.stand(-158, 70, tallPlant(random)),
    camera.stand(160, 70, floweringPlant(random)),
    jhoola(look, 0, 80),
    camera.stand(-95, 225, pouf(palette.fabric)),
    roundTable(look, 95, 215, 27, 38),
    camera.at(95, 38, 215, chaiSet()),
  ];
}

function balconyDoor(look) {
  const { camera, palette, random } = look;
  return [
    room(look),
    camera.at(-115, 6, 0, glazing(look, 140, 226, 2)),
    camera.at(-115, 244, 4, curtains(146, 240, CREAM)),
    camera.at(25, 222, 0, jaali(7, 5, 20, darken(palette.wood, 0.1), LAMPLIT)),
    dhurrie(look, [-110, 150], [115, 255]),
    camera.stand(-22, 30, tallPlant(random)),
    sofa(look, [5, 190]),
    camera.stand(-118, 150, caneChair(palette), 1, 48),
    coffeeTable(look, 30, 210),
  ];
}

export function living(look) {
  const layout = look.random.pick([galleryWall, cityView, swingAndArches, balconyDoor]);
  return [layout(look), look.camera.at(0, CEILING, 150, ceilingFan(look))];
}
