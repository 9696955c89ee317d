// What shops sell, in centimetres, standing on the origin.
import { alpha, BRASS, CREAM } from './colour.js';
import { ovalOutline, path, place, rect, spread, stroke, times } from './svg.js';

const DYES = ['#D9466F', '#F0A92E', '#1F8A80', '#36578F', '#DC5B36', '#8A4A8C', '#F6E3C0'];
export const PRODUCE = ['#F5A623', '#DF4630', '#8DB843', '#F7D046', '#84437A'];

export const foldedCloth = ({ random }) =>
  times(random.int(3, 4), (i) => rect(-13, -6 * (i + 1), 26, 5.6, random.pick(DYES), 2));

export function kurtaRail({ random }, width) {
  const dyes = random.shuffle(DYES);
  const kurta = (x, i) =>
    place(x, -140, [
      path(
        'M-5 0q5 6 10 0l11 4l7 28l-7 2l-4-14l6 66h-36l6-66l-4 14l-7-2l7-28Z',
        dyes[i % dyes.length],
      ),
      stroke('M0-10V24M-16 78h32', alpha('#FFE7A8', 0.9), 1.6),
    ]);
  return [
    stroke(`M${-width / 2} 0v-150h${width}v150`, BRASS, 3),
    spread(24 - width / 2, width / 2 - 24, Math.round(width / 27), kurta),
  ];
}

export const produceBasket = (colour) => [
  path(
    [5, 4, 3].map((count, row) =>
      times(count, (i) => ovalOutline((i - (count - 1) / 2) * 8.6, -17 - row * 7, 4.6)),
    ),
    colour,
  ),
  path('M-24-15h48l-5 15h-38Z', '#C8955A'),
  stroke('M-22-10h44M-20-5h40', alpha(CREAM, 0.4), 1),
];
