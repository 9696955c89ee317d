// Chat apps and people add things to a link: a full stop, a bracket, capitals, the next word.
import { listingPath } from './paths.js';
import { slugOf } from './places.js';

const PAGE = /^\/(p|in)(?:\/([^?#]*))?(?:[?#]|$)/i;
const LISTING = /([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(\/photos|\/preview\.jpg)?/;
const LONGEST_SLUG = 100;
const NOTHING = 'unknown';

/** Unlike `decodeURIComponent`, this passes over a broken escape. */
const decoded = (text) => new URLSearchParams(`_=${text.replaceAll('&', '%26')}`).get('_');

function mendListing(rest) {
  const [, id = NOTHING, part = ''] = LISTING.exec(rest.toLowerCase()) ?? [];
  return listingPath(id) + part;
}

function mendPlace(rest) {
  const [city = NOTHING, ...locality] = rest.split('/').map(slugOf).filter(Boolean);
  // The second reading drops what the cut has left of a word's last letter.
  const slugs = [city, locality.join('-')].map((slug) => slugOf(slug.slice(0, LONGEST_SLUG)));
  return ['/in', ...slugs.filter(Boolean).map(encodeURIComponent)].join('/');
}

/** A public page's address, well formed and without its query. Any other comes back as it is. */
export function mendAddress(address) {
  const [, section, rest = ''] = PAGE.exec(address) ?? [];
  if (!section) return address;
  return (section.toLowerCase() === 'p' ? mendListing : mendPlace)(decoded(rest));
}
