import { formatRupeesShort } from '#domain/basics/rupees.js';
import { FACTS, factText } from '#domain/listings/facts.js';
import { placeText } from '#domain/listings/wording.js';
import { ENOUGH_TO_INDEX, placePath } from '#domain/open-web/places.js';
import { PROMISE, placeHeadline, placeSummary } from '#domain/open-web/wording.js';
import { foundText, totalText, whatText } from '#domain/search/wording.js';
import { html } from '../../../plumbing/http/pages.js';
import { APP } from './app-addresses.js';
import { styleOf } from './document.js';
import { placeData } from './linked-data.js';
import * as part from './parts.js';

const STYLE = styleOf('cards', 'place');

const PRICE_CAPTIONS = { rent: 'Rent a month', sale: 'Price to buy' };

const priceRow = ({ bhk, search, low, mid, high }) =>
  html`<tr>
    <th scope="row">
      <a href="${APP.search(search)}"
        >${factText(FACTS.rooms, { type: 'apartment', rooms: bhk })}</a
      >
    </th>
    <td><b>${formatRupeesShort(mid)}</b></td>
    <td>${[...new Set([low, high])].map(formatRupeesShort).join(' – ')}</td>
  </tr>`;

const priceTable = ({ purpose, rows }) =>
  html`<div class="box">
    <table>
      <caption>
        ${PRICE_CAPTIONS[purpose]}
      </caption>
      <thead>
        <tr>
          <th scope="col">Size</th>
          <th scope="col">Typical</th>
          <th scope="col">Usual range</th>
        </tr>
      </thead>
      <tbody>
        ${rows.map(priceRow)}
      </tbody>
    </table>
  </div>`;

const typicalPrices = (prices) =>
  part.section(
    'Typical prices',
    html`<div class="prices">${prices.map(priceTable)}</div>
      <p class="caption">
        From what owners are asking now for flats and houses. Half of them ask within the usual
        range.
      </p>`,
  );

const shelf = ({ search, items, total }, isInView) =>
  part.section(whatText(search), [
    part.cards(items, { isInView }),
    total > items.length &&
      part.button(`See all ${foundText(search, total)}`, APP.search(search), 'secondary'),
  ]);

const nothingYet = (place) =>
  part.message({
    icon: 'search',
    heading: html`<h2>No public listings here yet</h2>`,
    text: 'Members may see more. Have a place to let or sell? Post it, with no brokerage.',
    actions: [
      part.button('Search in the app', APP.search(place)),
      part.button('Post property', APP.post, 'secondary'),
    ],
  });

function otherLocalities({ cityId, locality }, localities) {
  const ordered = locality
    ? localities
    : localities.toSorted((a, b) => a.name.localeCompare(b.name));
  const title = locality ? 'Nearby localities' : `Localities in ${placeText({ cityId })}`;
  return part.section(title, part.chips(part.localityLinks(cityId, ordered)));
}

/**
 * The page of a city, or of a locality in it.
 * @returns {import('./document.js').Page}
 */
export function placePage({ isListed, ...place }, { shelves, prices, localities }) {
  const trail = part.trailTo(place);
  const listings = shelves.flatMap(({ items }) => items);
  const pictured = listings.find(({ photo }) => photo);
  const searches = shelves.map(({ search, total }) => ({
    name: totalText(search, total),
    path: APP.search(search),
  }));
  return {
    title: placeHeadline(place),
    description: placeSummary(place, shelves),
    path: placePath(place),
    isIndexed: isListed && listings.length >= ENOUGH_TO_INDEX,
    preview: pictured && part.previewOf(pictured, pictured.photo),
    data: (origin) => placeData(place, trail, listings, origin),
    inApp: APP.search(place),
    style: STYLE,
    content: html`<div class="intro">
        ${trail.length > 1 && part.breadcrumbs(trail)}
        <h1>${placeHeadline(place)}</h1>
        <p>${PROMISE}</p>
        ${searches.length > 0 && part.chips(searches)}
      </div>
      ${prices.length > 0 && typicalPrices(prices)} ${shelves.length === 0 && nothingYet(place)}
      ${shelves.map((each, index) => shelf(each, index === 0))}
      ${localities.length > 0 && otherLocalities(place, localities)}`,
  };
}
