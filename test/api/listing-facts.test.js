import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FLAT } from '../support/listings.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const owner = await server.signIn();

test('a deposit may be none, or so many months of the rent that is sent or stored', async () => {
  const post = (deposit) => owner.post('/listings', { ...FLAT, price: '24k', deposit });
  const drafts = await Promise.all(['Nil', 'No deposit', '2 months'].map(post));
  assert.deepEqual(
    drafts.map(({ deposit }) => deposit),
    [0, 0, 48_000],
  );
  const edited = await owner.patch(`/listings/${drafts[0].id}`, { deposit: '3 months' });
  assert.equal(edited.deposit, 72_000);
});

test('a deposit in months is refused where there is no monthly rent', async () => {
  for (const terms of [{ price: null }, { purpose: 'sale', price: '85L' }, { price: '99 Cr' }]) {
    const posting = owner.request('POST', '/listings', { ...FLAT, ...terms, deposit: '10 months' });
    await assertRefused(posting, 400, { fields: { deposit: /give the deposit in rupees/ } });
  }
});
