import { and, eq, ne } from 'drizzle-orm';
import { CITY_IDS } from '#domain/basics/cities.js';
import { DAY, HOUR, SECOND, addDays, fromIst, istDate, later } from '#domain/basics/time.js';
import { WEEKS_SHOWN, latestWeeks } from '#domain/figures/weeks.js';
import { CHARTED_DAYS } from '#domain/listing-stats/advice.js';
import { searchSchema } from '#domain/search/filters.js';
import { users } from '../../server/features/accounts/tables.js';
import { enquiries } from '../../server/features/enquiries/tables.js';
import { searchFoundNothing, storeNotes } from '../../server/features/figures/noted.js';
import { addToFigures, addUp, countLiveListings } from '../../server/features/figures/sums.js';
import { listings } from '../../server/features/listings/tables.js';
import { shortlist } from '../../server/features/shortlist/tables.js';
import { dailyViews } from '../../server/features/views/tables.js';
import { createRandom } from '../tools/random.js';

const FRUITLESS = [
  { cityId: 'bangalore', locality: 'Indiranagar', rooms: '2', priceMax: '15000' },
  { cityId: 'mumbai', locality: 'Bandra West', rooms: '1', priceMax: '20000' },
  { cityId: 'bangalore', locality: 'Koramangala', type: 'house', priceMax: '18000' },
  { cityId: 'pune', locality: 'Baner', type: 'pg', priceMax: '4000' },
  { cityId: 'gurgaon', type: 'shop', priceMax: '8000' },
];

async function addViews({ db, clock }, owner, random) {
  const isTheirs = and(eq(listings.ownerId, owner.id), eq(listings.status, 'live'));
  const live = await db.select().from(listings).where(isTheirs);
  const days = Array.from({ length: CHARTED_DAYS }, (_, ago) =>
    addDays(istDate(clock.now()), -ago),
  );
  const rows = live.flatMap(({ id, listedAt }) =>
    days
      .filter((day) => day >= istDate(listedAt))
      .map((day) => ({ listingId: id, day, views: random.int(3, 24) })),
  );
  await db.insert(dailyViews).values(rows);
}

/** Most of those who asked had saved it too. The seeker's own shortlist is another sample. */
async function addSaves({ db }, { owner, seeker }, random) {
  const { seekerId: userId, listingId, createdAt } = enquiries;
  const asked = await db
    .select({ userId, listingId, createdAt })
    .from(enquiries)
    .where(and(eq(enquiries.ownerId, owner.id), ne(userId, seeker.id)));
  const saves = asked.filter((_, index) => index === 0 || random.int(1, 3) > 1);
  await db.insert(shortlist).values(saves).onConflictDoNothing();
}

/** A week of a city, from a fraction of the listings that it has now. */
function amountsOf(liveListings, random) {
  const some = (least, most) => Math.round((liveListings * random.int(least, most)) / 100);
  const [verified, asked, payments] = [some(8, 20), some(30, 60), some(5, 12)];
  const paid = payments * random.int(18, 30) * 1000;
  return {
    liveListings,
    verified,
    verifySeconds: (verified * random.int(2, 9) * HOUR) / SECOND,
    enquiries: asked,
    answered: Math.round((asked * random.int(65, 95)) / 100),
    lettings: some(2, 7),
    payments,
    paid,
    fees: Math.round(paid / 100),
  };
}

async function addWeeks(services, random) {
  const weeks = latestWeeks(services.clock.now(), WEEKS_SHOWN.usually);
  for (const cityId of CITY_IDS) {
    const isLive = and(eq(listings.cityId, cityId), eq(listings.status, 'live'));
    const live = await services.db.$count(listings, isLive);
    const entries = weeks.map((week, index) => ({
      cityId,
      at: fromIst(week),
      amounts: amountsOf(Math.round((live * (index + 6)) / (weeks.length + 5)), random),
    }));
    await addToFigures(services, ...entries);
  }
  await addToFigures(
    services,
    ...weeks.map((week) => ({ at: fromIst(week), amounts: { texts: random.int(300, 600) } })),
  );
  for (const week of weeks) {
    const then = { ...services, clock: { now: () => fromIst(week) } };
    for (const search of FRUITLESS) {
      const filters = searchSchema.parse({ purpose: 'rent', ...search });
      for (let left = random.int(1, 12); left > 0; left -= 1) searchFoundNothing(then, { filters });
    }
  }
}

async function add(services, { owner, seeker }) {
  const random = createRandom('figures');
  // An old account that has never been used would be dormant.
  const lastUsedAt = services.clock.now();
  const createdAt = later(lastUsedAt, -400 * DAY);
  await services.db.update(users).set({ createdAt, lastUsedAt }).where(eq(users.id, owner.id));
  await addViews(services, owner, random);
  await addSaves(services, { owner, seeker }, random);
  await addWeeks(services, random);
  await storeNotes(services);
  await addUp(services);
  await countLiveListings(services);
}

export default { label: 'views and figures', add };
