import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inArray, sql } from 'drizzle-orm';
import { DAY } from '#domain/basics/time.js';
import { FRESHNESS } from '#domain/listings/freshness.js';
import { listings } from '../../server/features/listings/tables.js';
import {
  liveCardRows,
  liveCards,
  liveListingRows,
  liveListings,
  openListingRows,
  openListings,
} from '../../server/features/search/tables.js';
import { TRIGGER_BODY } from '../../server/features/search/upkeep.js';
import { REASON } from '../support/bookings.js';
import { reportAsStranger } from '../support/reports.js';
import { allPages, sortedStatuses, startServer } from '../support/server.js';

const server = await startServer();

/** The cards that a search finds, once the tables behind it are seen to equal their views. */
async function checkedCards(ids) {
  const rowsOf = (source) => server.db.select().from(source).orderBy(source.id);
  assert.deepEqual(await rowsOf(liveListings), await rowsOf(liveListingRows));
  assert.deepEqual(await rowsOf(liveCards), await rowsOf(liveCardRows));
  assert.deepEqual(await rowsOf(openListings), await rowsOf(openListingRows));
  const cards = await allPages(await server.signIn(), '/listings?cityId=bangalore&purpose=rent');
  return cards.filter(({ id }) => ids.includes(id));
}

async function ownerOfTwo() {
  const owner = await server.signIn();
  return { owner, ids: [await server.addListing(owner), await server.addListing(owner)] };
}

test('the trigger names today’s columns; if not, run "npm run db:generate"', async () => {
  const { rows } = await server.db.execute(
    sql`select prosrc as body from pg_proc where proname = 'rewrite_live_listings'`,
  );
  assert.deepEqual(rows, [{ body: TRIGGER_BODY }]);
});

test('edits of different fields that race are all kept, on one card', async () => {
  const { owner, ids } = await ownerOfTwo();
  const path = `/listings/${ids[0]}`;
  for (const round of [1, 2, 3, 4, 5]) {
    const changes = {
      title: `Round ${round}`,
      areaSqft: 900 + round,
      furnishing: round % 2 ? 'full' : 'semi',
    };
    const answers = await Promise.all([
      owner.request('POST', `${path}/confirm`),
      ...Object.entries(changes).map(([name, to]) => owner.request('PATCH', path, { [name]: to })),
    ]);
    assert.deepEqual(sortedStatuses(answers), [200, 200, 200, 200]);
    const cards = await checkedCards([ids[0]]);
    assert.deepEqual(cards, [{ ...cards[0], ...changes }]);
  }
});

test('an update of many listings looks up each card by itself', async () => {
  const { ids } = await ownerOfTwo();
  // PostgreSQL leaves out of this count the rows that a scan for a whole list of ids finds.
  const lookUps = sql`select pg_stat_get_xact_tuples_fetched('live_cards_by_id'::regclass)::int as count`;
  await server.db.transaction(async (db) => {
    const soFar = async () => (await db.execute(lookUps)).rows[0].count;
    const before = await soFar();
    await db.update(listings).set({ title: 'Renamed' }).where(inArray(listings.id, ids));
    assert.equal((await soFar()) - before, ids.length);
  });
  const titles = (await checkedCards(ids)).map(({ title }) => title);
  assert.deepEqual(titles, ['Renamed', 'Renamed']);
});

const upholding =
  (decision) =>
  async ({ ids }) => {
    const { id } = await reportAsStranger(server, ids[0]);
    await (await server.staff()).post(`/staff/reports/${id}/${decision}`, REASON);
  };

// Each with how many of the owner's two listings stay in search.
const WAYS_OUT = {
  'a take-down': [upholding('take-down'), 1],
  'a suspension': [upholding('suspend'), 0],
  'an account’s deletion': [({ owner }) => owner.delete('/me'), 0],
  expiry: [() => server.moveClockBy(FRESHNESS.closeAfterDays * DAY), 0],
};

for (const [name, [leave, staying]] of Object.entries(WAYS_OUT)) {
  test(`${name} leaves no row or card behind`, async () => {
    const cast = await ownerOfTwo();
    assert.equal((await checkedCards(cast.ids)).length, 2);
    await leave(cast);
    assert.equal((await checkedCards(cast.ids)).length, staying);
  });
}
