import { darken, lighten } from '../parts/colour.js';
import { monitor, prints, shelf } from '../parts/decor.js';
import { bed, cabinet, daybed, pickHeadboard, table } from '../parts/furniture.js';
import { ceilingFan, stringLights, tableLamp } from '../parts/lights.js';
import { leafyPlant, tallPlant } from '../parts/plants.js';
import { CEILING, room } from '../parts/room.js';
import { dhurrie } from '../parts/rugs.js';
import { deskChair, pouf } from '../parts/seating.js';
import { spread, stroke } from '../parts/svg.js';
import { archedWindows, curtains, glazing } from '../parts/windows.js';

const studyDesk = (look, x) => [
  table(look, [x - 48, x + 48], [4, 58]),
  look.camera.at(x - 12, 74, 28, monitor(look), 0.8),
  look.camera.at(x + 30, 74, 28, tableLamp(look.palette.deep), 0.75),
  look.camera.stand(x - 4, 92, deskChair(look.palette.accent), 0.9),
];

function twinBeds(look) {
  const { camera, palette, random } = look;
  const headboard = pickHeadboard(random);
  return [
    camera.at(
      0,
      118,
      0,
      random.chance(0.5) ? glazing(look, 104, 116) : archedWindows(look, 1, 100, 126),
    ),
    camera.at(-122, 168, 0, prints(look, 2, 38)),
    [150, 192].map((y) => camera.at(122, y, 0, shelf(look, 100))),
    camera.at(-135, 236, 0, stringLights(150, 20)),
    dhurrie(look, [-52, 52], [110, 260]),
    studyDesk(look, 0),
    bed(look, [-158, -66], palette.fabric, headboard),
    bed(look, [66, 158], palette.deep, headboard),
  ];
}

function bunkBed(look) {
  const { camera, palette, random } = look;
  const xs = [-175, 30];
  const posts = (z) => xs.map((x) => camera.line([x, 0, z], [x, 200, z]));
  const ladder = [
    camera.line([-8, 0, 104], [-8, 190, 104]),
    spread(30, 150, 5, (y) => camera.line([-8, y, 104], [30, y, 104])),
    camera.line([xs[0], 186, 104], [-8, 186, 104]),
  ];
  return [
    camera.at(122, 118, 0, glazing(look, 112, 116)),
    camera.at(-72, 108, 0, stringLights(190, 14)),
    dhurrie(look, [-130, 100], [135, 255]),
    camera.shadow(xs, [0, 104]),
    stroke(posts(5), darken(palette.wood, 0.25), 11),
    studyDesk(look, 118),
    daybed(look, xs, 18, palette.fabric),
    daybed(look, xs, 132, palette.deep),
    stroke(ladder, lighten(palette.wood, 0.2), 8),
    stroke(posts(104), palette.wood, 13),
    camera.stand(-85, 205, pouf(palette.accent)),
    camera.stand(155, 185, leafyPlant(random), 0.9),
  ];
}

function singleRoom(look) {
  const { camera, palette, random } = look;
  return [
    camera.at(-75, 100, 0, glazing(look, 170, 132, 3)),
    camera.at(-75, 243, 3, curtains(180, 165, palette.accent)),
    [150, 195].map((y) => camera.at(115, y, 0, shelf(look, 104))),
    dhurrie(look, [-125, 115], [130, 255]),
    camera.shadow([-180, 35], [0, 102]),
    studyDesk(look, 112),
    cabinet(look, [-178, 33], [0, 24], [5, 98], darken(palette.wood, 0.15), 3),
    daybed(look, [-180, 35], 24, palette.fabric),
    camera.stand(-60, 205, pouf(palette.accent)),
    camera.stand(170, 150, tallPlant(random), 0.85),
  ];
}

export function dorm(look) {
  const layout = look.random.pick([twinBeds, bunkBed, singleRoom]);
  return [room(look), layout(look), look.camera.at(0, CEILING, 150, ceilingFan(look))];
}
