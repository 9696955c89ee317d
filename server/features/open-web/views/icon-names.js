import { ALL_FACTS } from '#domain/listings/facts.js';
import { featureIcon } from '#domain/listings/feature-icons.js';
import { AMENITIES } from '#domain/listings/kinds.js';
import { ABSENCES } from '#domain/shortlist/rules.js';

const OF_THE_PAGES = [
  ...['check', 'check-decagram', 'chevron-left', 'chevron-right', 'image', 'lock', 'map-pin'],
  ...['phone', 'search', 'shield', 'tag', 'trending-down', 'cloud-off'],
];

/** The icons that `scripts/draw-page-assets.js` draws. */
export const ICON_NAMES = [
  ...new Set([
    ...OF_THE_PAGES,
    ...Object.values(ABSENCES).map(({ icon }) => icon),
    ...ALL_FACTS.flatMap(({ icon }) => icon ?? []),
    ...Object.keys(AMENITIES).map(featureIcon),
  ]),
].sort();
