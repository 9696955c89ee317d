import assert from 'node:assert/strict';
import { MINUTE } from '#domain/basics/time.js';
import { loadPermissionRows, prepareCall } from '../../test/support/permission-rows.js';
import { startServer } from '../../test/support/server.js';
import { multiplyRows } from './multiply.js';

export const rows = await loadPermissionRows();

export const isRead = ({ route }) => route.startsWith('GET ');

// The rows of the search routes ask about Pune.
const IN_PUNE = Array.from({ length: 50 }, (_, index) => ({
  cityId: 'pune',
  locality: 'Baner',
  price: 15_000 + 500 * index,
}));

export const sweepsOf = ({ features }) => features.flatMap((feature) => feature.sweeps ?? []);

/** Prepares a permission row for someone whom it allows, and gives a function that calls it. */
export async function readyCall(server, row) {
  const role = ['owner', 'staff', 'stranger'].find((name) => row.expect[name] < 400) ?? 'owner';
  const owner = isRead(row) && !row.prepare ? server.regular : await server.signIn();
  const staff = await server.staff();
  const caller = { owner, staff }[role] ?? (await server.signIn());
  const call = await prepareCall(row, { server, owner, staff });
  return async () => {
    const { status } = await caller.request(...call);
    assert.equal(status, row.expect[role], `${row.route} gave ${status}`);
  };
}

/** A server that holds `copies` times what one call of every writing route leaves behind. */
export async function startSite({ copies, ...options }) {
  const started = await startServer({ ...options, durable: true, settings: { LOG_LEVEL: 'warn' } });
  const { db } = started;
  const server = { ...started, regular: await started.signIn() };
  await server.addListings(IN_PUNE);
  for (const row of rows) if (!isRead(row)) await (await readyCall(server, row))();
  await started.moveClockBy(MINUTE);
  return { ...server, rowCount: await multiplyRows(db, copies, server.regular.user.id) };
}
