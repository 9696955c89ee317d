// The sheet that an owner prints and hangs on the gate.
import { cardCosts, dotted } from '../listings/card-wording.js';
import { kindText, priceText } from '../listings/wording.js';
import { featuresText, neighbourhoodText } from './messages.js';

export const POSTER_NAMES = { rent: 'To Let poster', sale: 'For Sale poster' };

const HEADLINES = { rent: 'TO LET', sale: 'FOR SALE' };

export const posterPath = (id, { withPhone } = {}) =>
  `/listings/${id}/poster${withPhone ? '?withPhone=true' : ''}`;

/**
 * @param {object} listing As a guest would see it.
 * @param {string} [phone] As it is to be printed, if the owner has asked for that.
 */
export const posterWords = (listing, phone) => ({
  title: POSTER_NAMES[listing.purpose],
  headline: HEADLINES[listing.purpose],
  subject: kindText(listing),
  price: priceText(listing),
  facts: dotted(featuresText(listing), ...cardCosts(listing)),
  place: neighbourhoodText(listing),
  remark: listing.title,
  phone: phone && `Call ${phone}`,
  invitation: 'Scan for photos and details',
  promise: 'From the owner. No brokerage.',
});
