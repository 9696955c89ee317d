// The pages' own kit, after the app's.
import { CITY_NAMES } from '#domain/basics/cities.js';
import { formatRupeesShort } from '#domain/basics/rupees.js';
import { formatAge } from '#domain/basics/time.js';
import { cardCosts, cardFacts, dotted } from '#domain/listings/card-wording.js';
import { FACTS } from '#domain/listings/facts.js';
import { TYPES } from '#domain/listings/kinds.js';
import { cardPhotoUrl } from '#domain/listings/photos.js';
import { periodText } from '#domain/listings/wording.js';
import { canonicalLocality } from '#domain/localities.js';
import { cityPath, listingPath, previewPath } from '#domain/open-web/paths.js';
import { localityPath } from '#domain/open-web/places.js';
import { html } from '../../../plumbing/http/pages.js';
import { ICON_OUTLINES } from './assets.js';

export const icon = (name) =>
  html`<svg class="icon" viewBox="0 0 240 240" aria-hidden="true">
    <path d="${ICON_OUTLINES[name] ?? ICON_OUTLINES.check}" />
  </svg>`;

export const pill = (label, { tone = '', icon: name } = {}) =>
  html`<span class="pill ${tone}">${name && icon(name)}${label}</span>`;

export const section = (title, content) =>
  html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;

/** @param {{ name: string, path: string }[]} links */
export const chips = (links) =>
  html`<ul class="chips">
    ${links.map(({ name, path }) => html`<li><a href="${path}">${name}</a></li>`)}
  </ul>`;

export const localityLinks = (cityId, localities) =>
  localities.map(({ name }) => ({ name, path: localityPath(cityId, name) }));

/** The links from a city down to a locality, if there is one. */
export const trailTo = ({ cityId, locality }) => [
  { name: CITY_NAMES[cityId], path: cityPath(cityId) },
  ...localityLinks(cityId, locality ? [{ name: canonicalLocality(cityId, locality) }] : []),
];

export const breadcrumbs = (trail) =>
  html`<nav class="trail" aria-label="Breadcrumbs">
    ${trail.map(
      ({ name, path }, index) =>
        html`${index > 0 && icon('chevron-right')}<a href="${path}">${name}</a>`,
    )}
  </nav>`;

/** Its address changes with the photo, since chat apps keep what they once fetched. */
export const previewOf = ({ id, title }, photoUrl) =>
  photoUrl ? { path: `${previewPath(id)}?v=${photoUrl.slice(-12, -4)}`, alt: title } : undefined;

export const freshness = ({ confirmedAt }, now) =>
  confirmedAt && html`<span class="caption">Confirmed ${formatAge(confirmedAt, now)}</span>`;

function card(listing, loading) {
  const { id, photo, price, title, type, locality, society } = listing;
  const facts = Object.entries(cardFacts(listing)).map(
    ([name, text]) => html`<li>${icon(FACTS[name].icon)}${text}</li>`,
  );
  return html`<li class="card">
    <div class="photo">
      ${photo ? html`<img src="${cardPhotoUrl(photo)}" alt="" loading="${loading}" />` : icon('image')}
    </div>
    <div class="words">
      <p class="price">${formatRupeesShort(price)}<span>${periodText(listing)}</span></p>
      <p class="costs">${dotted(...cardCosts(listing))}</p>
      <h3><a href="${listingPath(id)}">${title}</a></h3>
      <p class="muted">${dotted(TYPES[type], locality, society)}</p>
      <ul class="brief">
        ${facts}
      </ul>
    </div>
  </li>`;
}

/** @param {{ isInView?: boolean }} [options] Its first row shows without scrolling. */
export const cards = (listings, { isInView } = {}) =>
  html`<ul class="cards">
    ${listings.map((listing, index) => card(listing, isInView && index < 3 ? 'eager' : 'lazy'))}
  </ul>`;

/** An empty state or a failure: what happened, and what to do next. */
export const message = ({ icon: name, heading, text, actions }) =>
  html`<div class="message">
    <span class="disc">${icon(name)}</span>
    ${heading}
    <p>${text}</p>
    <div class="actions">${actions}</div>
  </div>`;

export const button = (label, href, kind = '') =>
  html`<a class="button ${kind}" href="${href}">${label}</a>`;
