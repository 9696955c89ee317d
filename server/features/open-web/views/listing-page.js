import { formatRupeesShort } from '#domain/basics/rupees.js';
import { formatDay } from '#domain/basics/time.js';
import { countOf } from '#domain/basics/words.js';
import { cardCosts, dotted } from '#domain/listings/card-wording.js';
import { factLabel, factsIn, suitedValue } from '#domain/listings/facts.js';
import { featureIcon } from '#domain/listings/feature-icons.js';
import { TYPES } from '#domain/listings/kinds.js';
import { statedFacts } from '#domain/listings/leading-facts.js';
import { cardPhotoUrl } from '#domain/listings/photos.js';
import { priceDropOf } from '#domain/listings/price-history.js';
import { placeText, priceCaption } from '#domain/listings/wording.js';
import { listingPath, photosPath } from '#domain/open-web/paths.js';
import { listingHeadline, listingSummary } from '#domain/open-web/wording.js';
import { BEFORE_PAYING, checksOf } from '#domain/trust/checks.js';
import { PAPERS_SEEN } from '#domain/trust/papers.js';
import { html } from '../../../plumbing/http/pages.js';
import { APP } from './app-addresses.js';
import { costs, rows } from './costs.js';
import { styleOf } from './document.js';
import { listingData } from './linked-data.js';
import { breadcrumbs, chips, freshness, icon, pill, previewOf, section, trailTo } from './parts.js';

const STYLE = styleOf('listing');
const MOST_TILES = 5;

const ASSURANCES = [
  ['tag', 'No brokerage. You deal with the owner directly.'],
  ['check-decagram', 'Our team checks every listing before it goes live.'],
  ['shield', 'Visit before you pay anything.'],
];

/**
 * A row to swipe on a phone, and a mosaic when wide. Later photos are backgrounds, which a phone
 * fetches only as they are swiped in. Lazy images would all load at once, and hold up the first.
 */
function photoTiles({ id, title, photos }) {
  const [first, ...later] = photos.slice(0, MOST_TILES);
  const tile = (photo, before) =>
    html`<a
      href="${photosPath(id)}#photo-${before + 2}"
      aria-label="Photo ${before + 2} of ${photos.length}"
      ><span style="--photo: url(${cardPhotoUrl(photo)})"></span
    ></a>`;
  return html`<div class="gallery">
    <div class="tiles of-${later.length + 1}">
      <a href="${photosPath(id)}">
        <picture>
          <source media="(min-width: 1024px)" srcset="${first}" />
          <img src="${cardPhotoUrl(first)}" alt="${title}" fetchpriority="high" />
        </picture>
      </a>
      ${later.map(tile)}
    </div>
    <a class="all" href="${photosPath(id)}">${icon('image')}${countOf(photos.length, 'photo')}</a>
  </div>`;
}

function headline(listing, now) {
  const { type, purpose, verifiedAt, papersSeenAt, title, society } = listing;
  const drop = priceDropOf(listing);
  return html`<div class="headline">
    <div class="pills">
      ${pill(`${TYPES[type]} for ${purpose}`)}
      <a href="#checks"
        >${pill(`Verified ${formatDay(verifiedAt)}`, { tone: 'good', icon: 'check-decagram' })}</a
      >
      ${papersSeenAt && pill(PAPERS_SEEN, { tone: 'good', icon: 'shield' })}
      ${drop && pill(`Down ${formatRupeesShort(drop)}`, { tone: 'info', icon: 'trending-down' })}
      ${freshness(listing, now)}
    </div>
    <h1>${title}</h1>
    <p class="place">
      ${icon('map-pin')}${[society, placeText(listing)].filter(Boolean).join(', ')}
    </p>
  </div>`;
}

const keyFacts = (facts) =>
  html`<ul class="key-facts">
    ${facts.map(
      ({ icon: name, label, value }) =>
        html`<li>
          <span class="disc">${icon(name)}</span>
          <p><span class="caption">${label}</span> <b>${value}</b></p>
        </li>`,
    )}
  </ul>`;

function features(listing) {
  const listOf = (fact) =>
    html`<ul class="features">
      ${suitedValue(fact, listing).map(
        (feature) => html`<li>${icon(featureIcon(feature))}${fact.options[feature]}</li>`,
      )}
    </ul>`;
  return factsIn('features')
    .filter((fact) => suitedValue(fact, listing).length > 0)
    .map((fact) => section(factLabel(fact, listing), listOf(fact)));
}

const checks = (listing) =>
  html`<div id="checks" class="checks">
    ${checksOf(listing).map(
      ({ title, isChecked, lines }) =>
        html`<h3>${title}</h3>
          <ul class="assurances">
            ${lines.map((line) => html`<li>${icon(isChecked ? 'check' : 'slash')}${line}</li>`)}
          </ul>`,
    )}
    <p>${BEFORE_PAYING}</p>
  </div>`;

const whereabouts = (trail) =>
  html`<p class="aside">
      ${icon('lock')}Sign in to see it on the map. The street address comes with the owner’s number.
    </p>
    ${chips(trail.toReversed().map(({ name, path }) => ({ name: `More in ${name}`, path })))}`;

/** Pinned to a phone's foot, and standing beside the rest when wide. */
const contactCard = (listing) =>
  // The app takes the link for a tap on its own button only when it is told which page it was on.
  html`<div class="contact">
    <p class="ask">
      <b>${formatRupeesShort(listing.price)}</b>
      <span class="caption">${priceCaption(listing)}</span>
    </p>
    <p class="muted when-wide">${dotted(...cardCosts(listing))}</p>
    <a class="button" href="${APP.contact(listing.id)}" referrerpolicy="same-origin" rel="nofollow"
      >${icon('phone')}Contact owner</a
    >
    <ul class="assurances when-wide">
      ${ASSURANCES.map(([name, text]) => html`<li>${icon(name)}${text}</li>`)}
    </ul>
  </div>`;

/**
 * @param {object} listing A live one, as a guest sees it.
 * @returns {import('./document.js').Page}
 */
export function listingPage(listing, marketView, now) {
  const { id, photos, description } = listing;
  const { leading, others } = statedFacts(listing, now);
  const trail = trailTo(listing);
  return {
    title: listingHeadline(listing),
    description: listingSummary(listing),
    path: listingPath(id),
    inApp: APP.listing(id),
    isIndexed: true,
    preview: previewOf(listing, photos[0]),
    data: (origin) => listingData(listing, trail, origin),
    style: STYLE,
    content: html`<div class="when-wide">${breadcrumbs(trail)}</div>
      ${photos.length > 0 && photoTiles(listing)}
      <div class="listing">
        <div class="particulars">
          ${headline(listing, now)} ${leading.length > 0 && keyFacts(leading)}
          ${section('The whole cost', costs(listing, marketView))}
          ${others.length > 0 && section('Details', rows(others, 'ruled'))}
          ${description && section('About', html`<p class="about" dir="auto">${description}</p>`)}
          ${features(listing)} ${section('Location', whereabouts(trail))}
          ${section('What Verified means', checks(listing))}
          <a class="button secondary" href="${APP.listing(id)}" rel="nofollow"
            >Shortlist, share or report it in the app</a
          >
        </div>
        ${contactCard(listing)}
      </div>`,
  };
}
