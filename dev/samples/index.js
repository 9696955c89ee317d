import { readdirSync } from 'node:fs';
import { marks } from '../../server/plumbing/db/tables.js';
import { ensureAccount } from '../logins/accounts.js';
import { SAMPLE_OWNER, SAMPLE_SEEKER, STAFF_ACCOUNTS } from '../logins/people.js';

/**
 * Fills a new local database. Each numbered file here exports `{ label, add(services, cast) }` as
 * its default, and they run in order. The cast starts as `{ seeker, owner, staff }` and gains
 * whatever each `add` returns.
 */
export async function addSampleContent(services, onStep = () => {}) {
  const [isFirstRun] = await services.db
    .insert(marks)
    .values({ name: 'samples' })
    .onConflictDoNothing()
    .returning();
  if (!isFirstRun) return;

  const cast = {
    seeker: await ensureAccount(services, SAMPLE_SEEKER),
    owner: await ensureAccount(services, SAMPLE_OWNER),
    staff: await ensureAccount(services, STAFF_ACCOUNTS[1]),
  };
  const steps = readdirSync(import.meta.dirname).filter((name) => /^\d\d-/.test(name));
  for (const file of steps.sort()) {
    const { label, add } = (await import(`./${file}`)).default;
    onStep(label);
    Object.assign(cast, await add(services, cast));
  }
}
