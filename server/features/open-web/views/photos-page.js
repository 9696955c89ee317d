import { listingPath } from '#domain/open-web/paths.js';
import { listingHeadline, listingSummary } from '#domain/open-web/wording.js';
import { html } from '../../../plumbing/http/pages.js';
import { APP } from './app-addresses.js';
import { styleOf } from './document.js';
import { button, icon, previewOf } from './parts.js';

const STYLE = styleOf('photos');

/** @returns {import('./document.js').Page} */
export function photosPage(listing) {
  const { id, title, photos } = listing;
  const picture = (photo, before) =>
    html`<img
      id="photo-${before + 1}"
      src="${photo}"
      alt="Photo ${before + 1} of ${photos.length}"
      loading="${before === 0 ? 'eager' : 'lazy'}"
    />`;
  return {
    title: listingHeadline(listing),
    description: listingSummary(listing),
    preview: previewOf(listing, photos[0]),
    inApp: APP.listing(id),
    style: STYLE,
    content: html`<div class="back">
        <a class="disc" href="${listingPath(id)}" aria-label="Back to the listing"
          >${icon('chevron-left')}</a
        >
        <h1>${title}</h1>
      </div>
      <div class="photos">
        ${photos.map(picture)} ${button('Back to the listing', listingPath(id), 'secondary')}
      </div>`,
  };
}
