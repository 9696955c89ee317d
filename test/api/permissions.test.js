// Calls every route as nobody, a stranger, the owner and staff. The rows are in permissions/.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerWithRoutes } from '../support/routes.js';
import { loadPermissionRows } from '../support/permission-rows.js';

const { server, routes } = await startServerWithRoutes();
const rows = await loadPermissionRows();
const staff = await server.staff();
const regulars = { nobody: server.nobody, stranger: await server.signIn(), staff };

test('every route has exactly one row', () => {
  assert.deepEqual(
    rows.map(({ route }) => route).sort(),
    routes.map(({ method, url }) => `${method} ${url}`).sort(),
  );
});

for (const { route, expect, prepare = () => ({}), spendsCaller } of rows) {
  test(route, async () => {
    const [method, pattern] = route.split(' ');
    const callers = spendsCaller
      ? { ...regulars, stranger: await server.signIn(), staff: await server.newStaff() }
      : regulars;
    const statuses = {};
    for (const role of ['nobody', 'stranger', 'owner', 'staff']) {
      const owner = await server.signIn();
      const caller = callers[role] ?? owner;
      const { path = pattern, body, headers } = await prepare({ server, owner, staff, caller });
      statuses[role] = (await caller.request(method, path, body, headers)).status;
    }
    assert.deepEqual(statuses, expect);
  });
}
