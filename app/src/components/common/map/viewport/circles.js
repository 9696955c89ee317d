import { boxAround } from '#domain/search/filters.js';
import { colors } from '../../../../constants/theme';
import { boxHolding } from './views';

/** @typedef {{ lat: number, lng: number, km: number }} MapCircle */

/** The fill is a tenth opaque, so the ground that two circles share is darker. */
export const CIRCLE_LOOK = { stroke: colors.info, fill: `${colors.info}1A`, strokeWidth: 2 };

export const circlesAround = (places, km) => places.map(({ lat, lng }) => ({ lat, lng, km }));

export const keyOfCircle = ({ lat, lng, km }) => [lat, lng, km].join();

/** @param {MapCircle[]} circles */
export const boxHoldingCircles = (circles) =>
  boxHolding(
    circles.flatMap((circle) => {
      const [west, south, east, north] = boxAround(circle, circle.km);
      return [
        { lat: south, lng: west },
        { lat: north, lng: east },
      ];
    }),
  );
