// Fittings, in centimetres. Those that hang have their origin on the ceiling.
import { BRASS, CREAM, darken, INK, lighten, SUNLIGHT } from './colour.js';
import {
  circle,
  downward,
  glow,
  oval,
  ovalOutline,
  padded,
  path,
  place,
  polygonOutline,
  rightward,
  spread,
  stroke,
  times,
} from './svg.js';

const BULB = '#FFF6D2';
const LIT_SHADE = downward('#FFF6DC', '#FFD88C');

export function ceilingFan({ random, palette }) {
  const turn = random.int(0, 119);
  const blade = (i) => {
    const angle = ((turn + i * 120) * Math.PI) / 180;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const edge = [
      [6, 3],
      [20, 8],
      [58, 10],
      [63, 4],
    ];
    const corners = [...edge, ...edge.toReversed().map(([along, across]) => [along, -across])];
    return polygonOutline(
      corners.map(([a, b]) => [a * cos - b * sin, 26 + (a * sin + b * cos) * 0.26]),
    );
  };
  const colour = darken(palette.wood, 0.3);
  return [
    path('M-6 0h12l-5 7v16h-2v-16Z', colour),
    padded(times(3, blade), colour, 0.6),
    oval(0, 26, 11, 5.5, darken(colour, 0.3)),
    oval(0, 28.5, 6.5, 3, BRASS),
  ];
}

const PENDANT_SHADES = {
  dome: 'M-17 0a17 18 0 0 1 34 0Z',
  bell: 'M-13 0q9-8 10-24h6q1 16 10 24Z',
  basket: 'M-11 0q-14-16 4-28h14q18 12 4 28Z',
};
export const PENDANT_STYLES = Object.keys(PENDANT_SHADES);

export const pendant = (drop, colour = BRASS, style = 'dome') => [
  glow(0, drop + 8, 46, 46, SUNLIGHT, 0.6),
  stroke(`M0 0V${drop}M-3 0h6`, INK, 0.9),
  circle(0, drop, 5.5, BULB),
  place(
    0,
    drop,
    path(PENDANT_SHADES[style], rightward(lighten(colour, 0.3), colour, darken(colour, 0.2))),
  ),
];

export const tableLamp = (colour) => [
  glow(0, -36, 52, 52, SUNLIGHT, 0.7),
  path('M-5 0q-10-12 3-22v-6h4v6q13 10 3 22Z', colour),
  path('M-15-26l5-21h20l5 21Z', LIT_SHADE),
];

export const floorLamp = (wood) => [
  glow(0, -145, 70, 70, SUNLIGHT, 0.65),
  stroke('M-18 0L0-130L18 0M0-130L2 4', darken(wood, 0.2), 2.4),
  path('M-23-128l7-34h32l7 34Z', LIT_SHADE),
];

const alongSwag = (width, sag, count, draw) =>
  spread(0, 1, count, (t, i) => draw((t - 0.5) * width, 4 * sag * t * (1 - t), i));

export const stringLights = (width, sag) => [
  stroke(`M${-width / 2} 0Q0 ${sag * 2} ${width / 2} 0`, INK, 0.7),
  path(
    alongSwag(width, sag, 10, (x, y) => ovalOutline(x, y + 3, 6.5)),
    `${SUNLIGHT}66`,
  ),
  path(
    alongSwag(width, sag, 10, (x, y) => ovalOutline(x, y + 3, 2.8)),
    CREAM,
  ),
];

export const marigoldGarland = (width, sag) =>
  ['#F28C1E', '#FBC531'].map((colour, turn) =>
    path(
      alongSwag(
        width,
        sag,
        Math.round(width / 7),
        (x, y, i) => i % 2 === turn && ovalOutline(x, y, 5),
      ),
      colour,
    ),
  );
