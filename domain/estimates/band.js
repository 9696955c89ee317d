// How a market's band of prices is drawn and captioned.
import { similarOnes, standingOf } from './market.js';

export const BAND_FIGURES = { low: 'Low', mid: 'Typical', high: 'High' };

export const BAND_CAPTION = 'About 8 in 10 asking prices fall in the green band';

/** In percent. The band's ends stand over the middles of the outer two of three equal columns. */
export const BAND = { start: 100 / 6, width: 200 / 3 };
const EDGE = 3;

/** How far along the chart a price lies, in percent. The scale is logarithmic, as the band is. */
export function positionOnBand(price, { low, high }) {
  const position = BAND.start + (BAND.width * Math.log(price / low)) / Math.log(high / low);
  return Math.min(100 - EDGE, Math.max(EDGE, position));
}

/** "6% below similar homes", or with no price, "What similar homes ask". */
export const bandTitle = ({ type, price }, market) =>
  price ? `${standingOf(price, market)} ${similarOnes(type)}` : `What ${similarOnes(type)} ask`;
