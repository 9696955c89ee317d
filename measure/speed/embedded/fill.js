import { sql } from 'drizzle-orm';
import { LOCAL_DEFAULTS, buildLocalServer } from '../../../dev/local-server/build.js';
import { users } from '../../../server/features/accounts/tables.js';
import { readConfig } from '../../../server/plumbing/config.js';
import { removeMarksStarting } from '../../../server/plumbing/db/marks.js';
import { insertListings, listingBatches, ownedBy } from '../../../test/support/bulk-listings.js';
import { fillLargeAccount } from '../../../test/support/large-account.js';

const LISTINGS_PER_OWNER = 5;
const ONE_OUTDATED_IN = 10;
const FIRST_NUMBER = 9_700_000_000;

async function addUsers({ db, clock }, length) {
  const first = FIRST_NUMBER + (await db.$count(users));
  const person = (_, index) => ({
    phoneE164: `+91${first + index}`,
    name: 'Asha Rao',
    createdAt: clock.now(),
  });
  return db.insert(users).values(Array.from({ length }, person)).returning();
}

async function addSmallOwners(services, count) {
  for (const rows of listingBatches({ seed: 'embedded', count, now: services.clock.now() })) {
    const owners = await addUsers(services, Math.ceil(rows.length / LISTINGS_PER_OWNER));
    const owned = rows.flatMap((row, index) =>
      ownedBy(owners[index % owners.length], [
        index % ONE_OUTDATED_IN ? row : { ...row, localityKey: 'outdated' },
      ]),
    );
    await insertListings(services.db, 'listings', owned);
  }
}

/**
 * Stores `count` live listings, `largest` of them one owner's, and as many again for an owner who
 * is to leave, whom it gives. They are left as by a release with other rules, for the next start to rework.
 */
export async function fillInstallation(environment, { count, largest }) {
  const app = await buildLocalServer(readConfig(environment, LOCAL_DEFAULTS));
  const { services } = app;
  try {
    const [staying, leaving, seeker] = await addUsers(services, 3);
    await addSmallOwners(services, count - largest);
    for (const owner of [staying, leaving]) {
      await fillLargeAccount(services, { owner, seeker, count: largest });
    }
    await removeMarksStarting(services.db, 'renew locality keys');
    await removeMarksStarting(services.db, 'hide phone numbers');
    await services.db.execute(sql`vacuum analyze`);
    return leaving;
  } finally {
    await app.close();
  }
}
