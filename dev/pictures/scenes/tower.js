import { ledge, litWindow, railing, sunlitWall } from '../parts/building.js';
import { alpha, CREAM, darken, lighten, mix, SHADE } from '../parts/colour.js';
import { BLOSSOMS, GREENS } from '../parts/palettes.js';
import { openSky, skyline } from '../parts/sky.js';
import { anyVehicle, lampPost, lawn, road } from '../parts/street.js';
import {
  downward,
  glow,
  ovalOutline,
  padded,
  path,
  place,
  rect,
  rectOutline,
  stroke,
  times,
} from '../parts/svg.js';
import { anyTree, bush, scatter, treeline } from '../parts/trees.js';

const GROUND = 770;

/** A block of flats; balconies and windows alternate across its `bays`. */
function block({ random, facade, sky }, { x, width, floors, storey, bays, haze = 0 }) {
  const tone = (colour) => mix(colour, sky.middle, haze);
  const top = GROUND - (floors + 1) * storey - 16;
  const [bay, flank] = [width / bays, width * 0.16];
  const [lit, unlit, frames, shadows, parapets, slabs, greenery, flowers] = times(8, () => []);
  for (let i = 0; i < floors * bays; i += 1) {
    const [left, y] = [x + (i % bays) * bay, top + 22 + Math.floor(i / bays) * storey];
    const hasBalcony = (i % bays) % 2 === 0;
    const [inset, height] = hasBalcony ? [bay * 0.14, storey * 0.8] : [bay * 0.26, storey * 0.56];
    const pane = rectOutline(left + inset, y, bay - inset * 2, height);
    (random.chance(0.38) ? lit : unlit).push(pane);
    frames.push(pane, `M${left + bay / 2} ${y}v${height}`);
    shadows.push(rectOutline(left + inset, y, bay - inset * 2, storey * 0.12));
    if (i % bays === 0)
      unlit.push(rectOutline(x + width + flank * 0.35, y + 14, flank * 0.3, storey * 0.45));
    if (!hasBalcony) continue;
    parapets.push(rectOutline(left, y + storey * 0.52, bay, storey * 0.3));
    slabs.push(rectOutline(left - 4, y + storey * 0.8, bay + 8, storey * 0.09));
    if (random.chance(0.5)) {
      const planter = [
        left + bay * random.pick([0.25, 0.75]),
        y + storey * 0.52,
        bay * 0.2,
        storey * 0.1,
      ];
      greenery.push(scatter(random, 8, planter, (px, py) => ovalOutline(px, py, storey * 0.1)));
      flowers.push(scatter(random, 5, planter, (px, py) => ovalOutline(px, py - 2, storey * 0.04)));
    }
  }
  const lobby = x + width / 2 - bay * 0.6;
  return [
    path(
      `M${x + width - 1} ${top}l${flank} 20V${GROUND}h${-flank}Z`,
      tone(darken(facade.plaster, 0.28)),
    ),
    rect(x + width * 0.55, top - 34, width * 0.3, 34, tone(darken(facade.plaster, 0.1))),
    railing(x + 4, top - 20, width * 0.53, 20, tone(facade.trim)),
    sunlitWall(x, top, width, GROUND - top, tone(facade.plaster)),
    rect(x - 8, top - 4, width + 16, 11, tone(facade.trim)),
    path(unlit, downward(tone(lighten(sky.glass, 0.3)), tone(sky.glass))),
    path(lit, tone('#FFD67E')),
    stroke(frames, tone(CREAM), 2),
    path(shadows, alpha(SHADE, 0.2)),
    path(parapets, tone(facade.trim)),
    path(slabs, tone(CREAM)),
    path(greenery, tone(GREENS[2])),
    path(flowers, tone(BLOSSOMS[1])),
    litWindow(lobby, GROUND - storey * 0.7, bay * 1.2, storey * 0.7, 3),
    ledge(lobby, GROUND - storey * 0.82, bay * 1.2, tone(facade.door), 9),
  ];
}

const LAYOUTS = [
  (random) => [
    { x: 215, width: 190, floors: random.int(7, 9), storey: 46, bays: 3, haze: 0.3 },
    { x: 780, width: 190, floors: random.int(8, 10), storey: 46, bays: 3, haze: 0.3 },
    { x: 440, width: 280, floors: random.int(9, 10), storey: 60, bays: 3 },
  ],
  (random) => [
    { x: 620, width: 250, floors: random.int(7, 8), storey: 58, bays: 3, haze: 0.12 },
    { x: 300, width: 260, floors: random.int(9, 10), storey: 60, bays: 3 },
  ],
  (random) => [{ x: 310, width: 510, floors: random.int(4, 5), storey: 98, bays: 5 }],
  (random) => [
    { x: 680, width: 240, floors: 10, storey: 57, bays: 3, haze: 0.25 },
    { x: 270, width: 420, floors: random.int(5, 6), storey: 72, bays: 5 },
  ],
];

const parasol = (colour) => [
  glow(6, 0, 60, 9, SHADE, 0.35),
  stroke('M0 0v-90M14-8h46l18-22M20-8v8M56-8v8', CREAM, 5),
  path('M-62-78q62-62 124 0Z', colour),
  path('M-22-78q22-62 44 0Z', CREAM),
];

const pool = ({ random, facade }) => [
  padded('M310 804H890L990 900H210Z', '#F8E8CC', 12),
  path('M322 812H878L962 900H238Z', downward('#3BAAB8', '#8FDDD4')),
  stroke(
    scatter(random, 14, [580, 856, 270, 34], (x, y) => `M${x} ${y}h${random.int(20, 56)}`),
    alpha(CREAM, 0.6),
    3,
  ),
  [225, 960].map((x) => place(x, 835, parasol(facade.trim))),
];

const street = (look) => [
  road(786, 20),
  place(look.random.pick([330, 860]), 798, lampPost(), 0.7),
  place(look.random.int(380, 820), 872, anyVehicle(look), 0.85),
];

export function tower(look) {
  const { random } = look;
  return [
    openSky(look, GROUND),
    skyline(look, GROUND - 20, 380),
    treeline(look, GROUND - 50),
    lawn(GROUND - 10),
    random
      .pick(LAYOUTS)(random)
      .map((plan) => block(look, plan)),
    [250, 340, 740, 850, 950].map((x) =>
      place(x, GROUND + 12, bush(random, random.pick([null, ...BLOSSOMS])), 0.75),
    ),
    place(random.int(130, 200), GROUND + 16, anyTree(random), 0.85),
    place(random.int(1000, 1060), GROUND + 16, anyTree(random), 0.92),
    random.pick([pool, street, street])(look),
  ];
}
