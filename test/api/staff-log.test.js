import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAFF_ITEMS } from '#domain/notices/staff-items.js';
import { approve, postListing } from '../support/listings.js';
import { loadPermissionRows, prepareCall } from '../support/permission-rows.js';
import { allPages, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();

test('the log names its item and whose it is, until they are deleted', async () => {
  const owner = await server.signIn({ name: 'Test Owner' });
  const { id } = await approve(staff, (await postListing(owner)).id);
  async function logged() {
    const [{ title, itemName, isItemGone }] = (await staff.get(`/staff/activity?itemId=${id}`))
      .items;
    return [title, itemName, isItemGone];
  }
  const title = 'Approved by Staff One';
  assert.deepEqual(await logged(), [
    title,
    '2 BHK apartment in Whitefield, listed by Test Owner',
    false,
  ]);
  await owner.delete(`/listings/${id}`);
  assert.deepEqual(await logged(), [title, 'A listing that has been deleted', true]);
});

test('whatever staff can do is logged with a name for its item', async () => {
  for (const row of await loadPermissionRows()) {
    if (!/^(?!GET)\w+ \/staff\//.test(row.route)) continue;
    const cast = { server, staff, owner: await server.signIn(), stranger: await server.signIn() };
    await staff.request(...(await prepareCall(row, cast)));
  }
  await staff.post('/staff/look-ups', { phone: '70000 12345' });
  const log = await allPages(staff, '/staff/activity?limit=100');
  assert.deepEqual(new Set(log.map(({ itemKind }) => itemKind)), new Set(Object.keys(STAFF_ITEMS)));
  for (const { itemName } of log) assert.doesNotMatch(itemName, /undefined|null|NaN|[{}]/);
});
