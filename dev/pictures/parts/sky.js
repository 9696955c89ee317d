import { alpha, CREAM, lighten, mix, SUNLIGHT } from './colour.js';
import { BLOSSOMS } from './palettes.js';
import {
  circle,
  downward,
  glow,
  path,
  place,
  rect,
  rectOutline,
  rotate,
  spread,
  stroke,
  times,
  WIDTH,
} from './svg.js';

const CLOUD = 'M-90 0q0-24 30-24q8-32 44-28q24 2 32 24q30-10 42 12q30-2 32 16Z';
const DOME =
  'M-34 0v-62h8c-16-34 16-42 25-58v-14h2v14c9 16 41 24 25 58h8v62ZM48 0v-104l5-14l5 14v104Z';

const bird = (x, y) => `M${x} ${y}q7-7 13 1q6-8 13-2`;

const kite = (colour) => [
  stroke('M0 20q-20 90-110 190', alpha(CREAM, 0.6), 1.2),
  path('M0-22L21 0L0 22L-21 0ZM0 20l8 11h-16Z', colour),
  path('M0-22L21 0L0 22Z', lighten(colour, 0.45)),
];

function skylineRow(random, horizon, tallest, colour) {
  const [blocks, windows] = [[], []];
  for (let x = -20; x < WIDTH;) {
    const [width, height] = [random.int(3, 5) * 16, tallest * (0.3 + random.next() * 0.7)];
    const top = horizon - height;
    blocks.push(rectOutline(x, top, width, height), rectOutline(x + 10, top - 10, 20, 11));
    for (let y = top + 14; y < horizon - 14; y += 22) {
      for (let left = x + 9; left < x + width - 12; left += 15) {
        if (random.chance(0.55)) windows.push(rectOutline(left, Math.round(y), 7, 10));
      }
    }
    x += width + random.int(-4, 30);
  }
  return [path(blocks, colour), path(windows, alpha('#FFF1CC', 0.55))];
}

/** Sky, sun, clouds and birds across the picture, down to the `horizon` row. */
export function openSky({ random, sky }, horizon) {
  const [sunX, sunY] = [random.int(200, 420), horizon * (0.25 + random.next() * 0.25)];
  const flockX = random.int(720, 920);
  return [
    rect(0, 0, WIDTH, horizon, downward(sky.zenith, sky.middle, sky.horizon)),
    glow(sunX, sunY, 210, 210, SUNLIGHT, 0.6),
    circle(sunX, sunY, 48, '#FFF5D6'),
    spread(110, 1090, 4, (x) =>
      place(
        x + random.int(-70, 70),
        random.int(90, horizon / 2),
        path(CLOUD, alpha(CREAM, 0.7)),
        0.6 + random.next() * 0.7,
      ),
    ),
    stroke(
      times(4, (i) => bird(flockX + i * 38, random.int(60, 130))),
      alpha('#3A3550', 0.55),
      2.4,
    ),
    random.chance(0.4) &&
      place(random.int(900, 1020), random.int(130, 200), rotate(24, kite(random.pick(BLOSSOMS)))),
  ];
}

export const skyline = ({ random, sky }, horizon, tallest = 300) => [
  skylineRow(random, horizon, tallest, mix(sky.haze, sky.horizon, 0.5)),
  place(
    random.int(200, 1000),
    horizon,
    path(DOME, mix(sky.haze, sky.horizon, 0.25)),
    tallest / 150,
  ),
  skylineRow(random, horizon, tallest * 0.6, sky.haze),
];

export const hills = ({ random, sky }, horizon) =>
  [mix(sky.haze, sky.horizon, 0.35), mix(sky.haze, '#559A62', 0.35)].map((colour, i) => {
    const height = () => horizon - random.int(50, 190) / (i + 1);
    const ridge = spread(300, WIDTH, 4, (x) => {
      const y = height();
      return `S${x - 140} ${y} ${x} ${y}`;
    });
    return path([`M0 ${horizon}V${height()}`, ridge, `V${horizon}Z`], colour);
  });
