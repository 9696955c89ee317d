import { capitalise } from '#domain/basics/words.js';
import { similarOnes } from '#domain/estimates/market.js';
import { dotted } from '#domain/listings/card-wording.js';
import { listingPath } from '#domain/open-web/paths.js';
import { offerText } from '#domain/open-web/wording.js';
import { ABSENCES, ABSENCE_NOTES } from '#domain/shortlist/rules.js';
import { html } from '../../../plumbing/http/pages.js';
import { APP } from './app-addresses.js';
import { styleOf } from './document.js';
import { button, cards, message, section } from './parts.js';

const STYLE = styleOf('cards');

/**
 * It says only what kind of place this was, since somebody may now live there.
 * @returns {import('./document.js').Page}
 */
export function closedPage(listing, alternatives) {
  const { id, cityId, locality, purpose, type } = listing;
  const { label, icon } = ABSENCES.gone;
  const search = APP.search({ cityId, purpose, type, locality });
  return {
    title: dotted(label, offerText(listing)),
    description: ABSENCE_NOTES.gone,
    path: listingPath(id),
    style: STYLE,
    content: html`${message({
      icon,
      heading: html`<h1>${label}</h1>`,
      text: `${offerText(listing)}. ${ABSENCE_NOTES.gone}`,
      actions: button('Find similar', search),
    })}
    ${
      alternatives.length > 0 &&
      section(capitalise(similarOnes(type)), cards(alternatives, { isInView: true }))
    }`,
  };
}
