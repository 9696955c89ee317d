import { capitalise } from '#domain/basics/words.js';
import { similarOnes } from '#domain/estimates/market.js';
import { dotted } from '#domain/listings/card-wording.js';
import { listingPath } from '#domain/open-web/paths.js';
import { PUBLIC_ABSENCE_NOTES, placedOfferText } from '#domain/open-web/wording.js';
import { ABSENCES, absenceOf } from '#domain/shortlist/rules.js';
import { html } from '../../../plumbing/http/pages.js';
import { APP } from './app-addresses.js';
import { styleOf } from './document.js';
import { button, cards, message, section } from './parts.js';

const STYLE = styleOf('cards');

/**
 * For a listing that is not live. It says only what kind of place this is, since somebody may now
 * live there, or the price may have changed.
 * @returns {import('./document.js').Page}
 */
export function absencePage(listing, alternatives) {
  const { id, cityId, locality, purpose, type } = listing;
  const absence = absenceOf(listing);
  const { label, icon } = ABSENCES[absence];
  const note = PUBLIC_ABSENCE_NOTES[absence];
  const search = APP.search({ cityId, purpose, type, locality });
  return {
    title: dotted(label, placedOfferText(listing)),
    description: note,
    path: listingPath(id),
    style: STYLE,
    content: html`${message({
      icon,
      heading: html`<h1>${label}</h1>`,
      text: `${placedOfferText(listing)}. ${note}`,
      actions: button('Find similar', search),
    })}
    ${
      alternatives.length > 0 &&
      section(capitalise(similarOnes(type)), cards(alternatives, { isInView: true }))
    }`,
  };
}
