// All that a download says of other people and their listings: what the app already shows.
import { PERSON } from '#domain/notices/values.js';
import { summaryOf } from '../../listings/summary.js';

export const nameOf = PERSON.say;

export const titleOf = (listing) => summaryOf(listing)?.title ?? null;
