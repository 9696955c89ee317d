// The ground and traffic of outdoor scenes, in pixels.
import { alpha, CREAM, darken, INK, lighten, SHADE, SUNLIGHT } from './colour.js';
import {
  circle,
  downward,
  glow,
  HEIGHT,
  oval,
  padded,
  path,
  rect,
  rectOutline,
  spread,
  stroke,
  times,
  WIDTH,
} from './svg.js';

const wheel = (x, r) => [circle(x, -r, r, INK), circle(x, -r, r * 0.48, '#EFE3CE')];

export const autoRickshaw = () => [
  glow(0, 0, 115, 12, SHADE, 0.5),
  rect(-62, -82, 22, 36, '#8A4630', 5),
  path('M-80-62v-36q0-28 28-28h84q22 0 28 22l2 6h-108q-10 0-10 10v26Z', '#F8C630'),
  path('M42-98h19l13 38h-28Z', alpha('#CFEAF0', 0.85)),
  stroke('M-6-98v70M60-100l14 40M44-66l-14-6', INK, 3.5),
  path(
    'M-80-64h34q8 0 10 10l4 18h24v-18h24v18h24l4-26h32q10 22 0 44h-150q-8 0-8-10Z',
    downward('#2E9A62', '#1E7450'),
  ),
  circle(79, -50, 6, '#FFF1B8'),
  wheel(-46, 17),
  wheel(64, 17),
];

export const scooter = (colour) => [
  glow(0, 0, 80, 9, SHADE, 0.5),
  wheel(-38, 15),
  wheel(46, 15),
  path(
    'M-64-18q0-34 32-34h24q-4 22 10 24h14q16-8 12-52h10q8 24 8 42q18 2 20 20Z',
    downward(lighten(colour, 0.25), colour),
  ),
  rect(-54, -62, 52, 11, '#5E3B2C', 5),
  stroke('M34-82l-16-5M30-86l-4-14', INK, 3.5),
  circle(39, -82, 7, '#FFF1B8'),
];

const hatchback = (colour) => [
  glow(0, 0, 150, 13, SHADE, 0.5),
  padded('M-108-22v-30l20-40h96l40 34l52 8q10 4 10 28Z', colour, 5),
  path('M-92-60l12-26h34v26ZM-39-86h44l30 26h-74Z', downward('#D6EDF2', '#7FAFC4')),
  rect(-114, -28, 230, 11, darken(colour, 0.25), 4),
  oval(105, -43, 8, 5, '#FFF1B8'),
  wheel(-66, 22),
  wheel(68, 22),
];

export const anyVehicle = ({ random, facade }) =>
  random.pick([autoRickshaw, autoRickshaw, scooter, hatchback])(
    random.pick([facade.door, '#DB5540', '#EDB23C']),
  );

export const lampPost = () => [
  glow(0, -205, 56, 56, SUNLIGHT, 0.7),
  path('M-7 0l4-36v-156h6v156l4 36ZM-16-218l16-14l16 14Z', INK),
  path('M-8-192l-5-26h26l-5 26Z', '#FFEDB0'),
];

export const lawn = (top) => rect(0, top, WIDTH, HEIGHT - top, downward('#A9CB74', '#5C9F5E'));

/** A pavement, a painted kerb and the road, from `top` to the foot of the picture. */
export const road = (top, pavement = 26) => [
  rect(0, top, WIDTH, HEIGHT - top, '#77697A'),
  rect(0, top, WIDTH, pavement, '#EDCFA8'),
  stroke(
    spread(0, WIDTH, 25, (x) => `M${x} ${top}l${((x - 600) * pavement) / 500} ${pavement}`),
    '#D9B58C',
    1.5,
  ),
  rect(0, top + pavement, WIDTH, 11, '#F5C84A'),
  path(
    times(12, (i) => rectOutline(i * 100, top + pavement, 50, 11)),
    '#463E4C',
  ),
  path(
    times(7, (i) => rectOutline(i * 190, 876, 100, 6)),
    alpha(CREAM, 0.75),
  ),
];
