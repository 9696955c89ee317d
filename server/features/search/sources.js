// Members and guests ask the same statements of different tables.
import { getTableName, sql } from 'drizzle-orm';
import { liveCards, liveListings, openListings } from './tables.js';

/**
 * @typedef {import('drizzle-orm').SQLWrapper} Sql
 * @typedef {object} Source
 * @property {string} name
 * @property {Sql} rows A table with the columns of `live_listings`, and under that name.
 * @property {(id: Sql) => Sql} cardOf A listing's card, as JSON text.
 */

/** @type {Source} */
const FOR_MEMBERS = {
  name: 'members',
  rows: liveListings,
  cardOf: (id) => sql`(select ${liveCards.card} from ${liveCards} where ${liveCards.id} = ${id})`,
};

/**
 * A guest's card holds just the id, since what they see of an owner's words is not stored.
 * @type {Source}
 */
const FOR_GUESTS = {
  name: 'guests',
  rows: sql`${openListings} ${sql.identifier(getTableName(liveListings))}`,
  cardOf: (id) => sql`json_build_object('id', ${id})::text`,
};

export const sourceFor = ({ isForGuest }) => (isForGuest ? FOR_GUESTS : FOR_MEMBERS);
