import { and, arrayContains, between, eq, sql } from 'drizzle-orm';
import { distanceKm } from '#domain/basics/geo.js';
import { withChangedPlace } from '#domain/places/changes.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { actAsStaff } from '../staff/actions.js';
import { providers } from './tables.js';

const NEAREST_OFFERED = 10;

// About 100 km. Distance decides and not the city, since Delhi's neighbours share tradespeople.
const REACH_IN_DEGREES = 1;

const offers = (trade) => arrayContains(providers.trades, [trade]);

export const listProviders = ({ db }, { cityId, trade, ...paging }) =>
  pageOf(
    db.select().from(providers),
    {
      where: and(cityId && eq(providers.cityId, cityId), trade && offers(trade)),
      by: { createdAt: providers.createdAt, id: providers.id },
    },
    paging,
  );

export const findProvider = async ({ db }, id) =>
  (await db.select().from(providers).where(eq(providers.id, id)))[0];

export async function nearestProviders({ db }, trade, { lat, lng }) {
  const isNear = (column, degrees) =>
    between(column, degrees - REACH_IN_DEGREES, degrees + REACH_IN_DEGREES);
  const nearest = await db
    .select()
    .from(providers)
    .where(and(offers(trade), isNear(providers.lat, lat), isNear(providers.lng, lng)))
    .orderBy(
      sql`(${providers.lat} - ${lat}) ^ 2 + ((${providers.lng} - ${lng}) * cosd(${lat})) ^ 2`,
      providers.id,
    )
    .limit(NEAREST_OFFERED);
  return nearest.map((provider) => ({
    ...provider,
    distanceKm: distanceKm(provider, { lat, lng }),
  }));
}

/** Runs a statement that writes one provider, and logs it. */
const writeProvider = (services, staff, kind, statement) =>
  transaction(services, async (services) => {
    const [provider] = await statement(services).returning();
    if (!provider) throw notFound('provider');
    await actAsStaff(services, staff, {
      kind,
      itemId: provider.id,
      ownerId: null,
      values: { provider: provider.name },
    });
    return provider;
  });

const columnsOf = ({ phone, ...fields }) => ({ ...withChangedPlace(fields), phoneE164: phone });

export const addProvider = (services, staff, fields) =>
  writeProvider(services, staff, 'provider_added', ({ db, clock }) =>
    db.insert(providers).values({ ...columnsOf(fields), createdAt: clock.now() }),
  );

export const changeProvider = (services, staff, id, changes) =>
  transaction(services, async (services) => {
    const provider = await writeProvider(services, staff, 'provider_edited', ({ db }) =>
      db
        .update(providers)
        .set({ id, ...columnsOf(changes) })
        .where(eq(providers.id, id)),
    );
    await announce(services, 'providerEdited', { provider });
    return provider;
  });

export const replaceProvider = (services, staff, id, fields) =>
  changeProvider(services, staff, id, { phone: null, ...fields });

export const removeProvider = (services, staff, id) =>
  writeProvider(services, staff, 'provider_removed', ({ db }) =>
    db.delete(providers).where(eq(providers.id, id)),
  );
