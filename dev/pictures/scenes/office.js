import { CREAM, INK, SUNLIGHT } from '../parts/colour.js';
import { monitor, ornament, shelf } from '../parts/decor.js';
import { sideboard, table } from '../parts/furniture.js';
import { pendant } from '../parts/lights.js';
import { leafyPlant, tallPlant } from '../parts/plants.js';
import { CEILING, room, slatPanel } from '../parts/room.js';
import { dhurrie } from '../parts/rugs.js';
import { deskChair } from '../parts/seating.js';
import { glow, path, rect, stroke } from '../parts/svg.js';
import { archedWindows, glazing } from '../parts/windows.js';

const stripLight = () => [
  glow(0, 56, 80, 28, SUNLIGHT, 0.6),
  stroke('M-40 0v44M40 0v44', INK, 0.7),
  rect(-52, 43, 104, 5, INK, 1),
  rect(-50, 48, 100, 2, '#FFF6D2'),
];

function deskRow(look, seats, z) {
  const { camera, palette, random } = look;
  return [
    table(look, [seats[0] - 52, seats.at(-1) + 52], [z, z + 62]),
    seats.map((x) => [
      camera.at(x, 74, z + 22, monitor(look)),
      camera.at(x + 38, 74, z + 28, ornament(look), 0.75),
    ]),
    seats.map((x) => camera.stand(x + random.int(-16, 0), z + 88, deskChair(palette.fabric), 0.9)),
  ];
}

function openPlan(look) {
  const { camera, random } = look;
  return [
    camera.at(0, 45, 0, glazing(look, 390, 210, 5, INK)),
    [-182, 182].map((x) => camera.stand(x, 45, tallPlant(random))),
    deskRow(look, [-98, 0, 98], 105),
    [-75, 75].map((x) => camera.at(x, CEILING, 130, stripLight())),
  ];
}

function meetingRoom(look) {
  const { camera, palette, random } = look;
  return [
    slatPanel(look, [-88, 88]),
    [-150, 150].map((x) => camera.at(x, 50, 0, glazing(look, 96, 200, 1, INK))),
    camera.at(0, 100, 4, monitor(look), 2.7),
    sideboard(look, [-70, 70], 100, 4),
    dhurrie(look, [-145, 145], [60, 270]),
    [90, 150, 210].map((z) =>
      [-88, 88].map((x) => camera.stand(x, z, deskChair(palette.fabric), 0.95)),
    ),
    table(look, [-58, 58], [75, 235]),
    camera.at(0, 74, 150, leafyPlant(random), 0.36),
    path(
      [120, 195].map((z) => [-48, 24].map((x) => camera.flat([x, x + 24], 74, [z, z + 22]))),
      CREAM,
    ),
    camera.at(0, CEILING, 150, stripLight()),
  ];
}

function studio(look) {
  const { camera, palette, random } = look;
  return [
    camera.at(-75, 80, 0, archedWindows(look, 2, 92, 168)),
    [125, 168, 211].map((y) => camera.at(125, y, 0, shelf(look, 135))),
    sideboard(look, [58, 195], 80, 3),
    dhurrie(look, [-150, 130], [100, 260]),
    camera.stand(-180, 55, tallPlant(random)),
    deskRow(look, [-68, 42], 115),
    [-70, 40].map((x) => camera.at(x, CEILING, 140, pendant(58, palette.accent))),
  ];
}

export const office = (look) => [
  room(look),
  look.random.pick([openPlan, meetingRoom, studio])(look),
];
