import { sql } from 'drizzle-orm';
import { CARD_FIELDS, OPTIONAL_CARD_FACTS } from '#domain/listings/cards.js';
import { listings } from '../listings/tables.js';
import * as code from './codes.js';
import { byFilteredFact } from './stored-filters.js';

// Holding no exact pin, search cannot give one away by any box, distance or order.
const pin = {
  lat: sql`public_degrees(${listings.lat})`,
  lng: sql`public_degrees(${listings.lng})`,
};

function cardValue(name) {
  if (name in pin) return pin[name];
  if (name === 'photo') return sql`${listings.photos}[1]`;
  if (name === 'photoCount') return sql`cardinality(${listings.photos})`;
  return listings[name].columnType === 'PgTimestamp'
    ? sql`to_char(${listings[name]} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : listings[name];
}

/** A name and its value as JSON text, or null for one that the card leaves out. */
function cardMember(name) {
  const json = sql`to_json(${cardValue(name)})::text`;
  const isOptional = OPTIONAL_CARD_FACTS.some((fact) => fact.name === name);
  return sql`${sql.raw(`'"${name}":'`)} || ${isOptional ? json : sql`coalesce(${json}, 'null')`}`;
}

const market = code.market.sql(code.city.sql(listings.cityId), code.purpose.sql(listings.purpose));
const total = sql`${listings.price} + coalesce(${listings.maintenance}, 0)`;
const facts = byFilteredFact(({ rowValue }, name) => rowValue({ ...listings, total }[name]));

/** How each column of `live_listings` and `live_cards` follows from a listing. */
export const LIVE_ROW = {
  id: listings.id,
  listedAt: sql`(extract(epoch from ${listings.listedAt}) * 1000)::bigint`,
  ...pin,
  family: code.place.sql(listings.localityFamilyKey),
  locality: code.place.sql(listings.localityKey),
  society: sql`coalesce(${code.place.sql(listings.societyKey)}, 0)`,
  market,
  ...facts,
  byKind: code.withRooms.sql(code.withType.sql(market, facts.type), facts.rooms),
  byBand: code.withBand.sql(market, code.band.sql(pin.lat)),
  byAmenities: code.withRareAmenities.sql(market, code.rareAmenities.sql(listings.amenities)),
  byNewest: market,
  byPrice: market,
  byArea: market,
  card: sql`'{' || concat_ws(',', ${sql.join(CARD_FIELDS.map(cardMember), sql`, `)}) || '}'`,
};
