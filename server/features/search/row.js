import { sql } from 'drizzle-orm';
import { CARD_FIELDS, OPTIONAL_CARD_FACTS } from '#domain/listings/cards.js';
import { NAMING_THE_BUILDING } from '#domain/listings/guest-view.js';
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

/** @param {object} shown A place as `lat` and `lng`, and any fact that is not as the listing has it. */
function rowOf({ lat, lng, ...shown }) {
  const stated = { ...listings, total, ...shown };
  const facts = byFilteredFact(({ rowValue }, name) => rowValue(stated[name]));
  return {
    id: listings.id,
    listedAt: sql`(extract(epoch from ${listings.listedAt}) * 1000)::bigint`,
    lat,
    lng,
    family: code.place.sql(listings.localityFamilyKey),
    locality: code.place.sql(listings.localityKey),
    society: sql`coalesce(${code.place.sql(listings.societyKey)}, 0)`,
    market,
    ...facts,
    byKind: code.withRooms.sql(code.withType.sql(market, facts.type), facts.rooms),
    byBand: code.withBand.sql(market, code.band.sql(lat)),
    byAmenities: code.withRareAmenities.sql(market, code.rareAmenities.sql(listings.amenities)),
    byNewest: market,
    byPrice: market,
    byArea: market,
  };
}

/** How each column of `live_listings` and `live_cards` follows from a listing. */
export const LIVE_ROW = {
  ...rowOf(pin),
  card: sql`'{' || concat_ws(',', ${sql.join(CARD_FIELDS.map(cardMember), sql`, `)}) || '}'`,
};

const buildingNames = sql.join(
  NAMING_THE_BUILDING.map((name) => listings[name]),
  sql`, `,
);

/** The same for `open_listings`. It holds only what a guest is shown, so no filter can tell more. */
export const OPEN_ROW = rowOf({
  // With no known centre it lies off the map, where no circle reaches.
  lat: sql`coalesce(${listings.centreLat}, 0)`,
  lng: sql`coalesce(${listings.centreLng}, 360)`,
  stationMetres: listings.centreStationMetres,
  floor: sql`case when coalesce(${buildingNames}) is null then ${listings.floor} end`,
});
