import { ALL_FACTS } from '#domain/listings/facts.js';
import { featureIcon } from '#domain/listings/feature-icons.js';
import { AMENITIES } from '#domain/listings/kinds.js';

const OF_THE_PAGES = [
  ...['check', 'check-decagram', 'chevron-left', 'chevron-right', 'image', 'lock', 'map-pin'],
  ...['phone', 'search', 'shield', 'slash', 'tag', 'trending-down', 'cloud-off'],
];

/** The icons that `scripts/draw-page-assets.js` draws. */
export const ICON_NAMES = [
  ...new Set([
    ...OF_THE_PAGES,
    ...ALL_FACTS.flatMap(({ icon }) => icon ?? []),
    ...Object.keys(AMENITIES).map(featureIcon),
  ]),
].sort();
