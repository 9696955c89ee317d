import { CITIES, CITY_NAMES } from '#domain/basics/cities.js';
import { suggestLocalities } from '#domain/localities.js';
import { cityPath } from '#domain/open-web/paths.js';
import { PROMISE } from '#domain/open-web/wording.js';
import { html } from '../../../plumbing/http/pages.js';
import { APP } from './app-addresses.js';
import { styleOf } from './document.js';
import { button, chips, localityLinks, message } from './parts.js';

const STYLE = styleOf();

const SEARCH = button('Search homes', APP.search({}), 'secondary');

/** @returns {import('./document.js').Page} */
const pageSaying = ({ title, ...rest }) => ({
  title,
  description: PROMISE,
  style: STYLE,
  content: message({ heading: html`<h1>${title}</h1>`, ...rest }),
});

/** The same for every cause, so that it tells nothing of the listing, nor whether there is one. */
export const missingListingPage = (id) =>
  pageSaying({
    icon: id ? 'lock' : 'search',
    title: id ? 'This listing is not public' : 'This link is not complete',
    text: id
      ? 'Its owner may show it to members only, and signing in is free. Otherwise it has been removed, or is yet to be checked.'
      : 'Part of it may have been cut off. Ask for it to be sent again.',
    actions: [id && button('Sign in to open it', APP.listing(id)), SEARCH],
  });

/** The localities that it may mean, or else the city's best known. */
function linksInstead({ cityId, locality }) {
  const alike = suggestLocalities(cityId, locality);
  return [
    ...localityLinks(cityId, alike.length > 0 ? alike : suggestLocalities(cityId, '')),
    { name: `All of ${CITY_NAMES[cityId]}`, path: cityPath(cityId) },
  ];
}

/** @param {{ cityId: string, locality: string }} [place] None if the city too is unknown. */
export function missingPlacePage(place) {
  const links = place
    ? linksInstead(place)
    : CITIES.map(({ id, name }) => ({ name, path: cityPath(id) }));
  return pageSaying({
    icon: 'map-pin',
    title: 'We could not find that place',
    text: 'Try one of these instead.',
    actions: chips(links),
  });
}

/** @param {import('../../../plumbing/errors.js').ApiError} error */
export const failurePage = ({ status, message: text }) =>
  status === 429 || status >= 500
    ? // An empty address is the page's own.
      pageSaying({
        icon: 'cloud-off',
        title: 'This page did not load',
        text,
        actions: button('Retry', ''),
      })
    : pageSaying({
        icon: 'search',
        title: 'We could not find that page',
        text: 'The link may be old or mistyped.',
        actions: SEARCH,
      });
