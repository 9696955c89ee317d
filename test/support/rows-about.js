/**
 * Makes permission rows for routes whose `:id` names a thing that `create` makes afresh.
 * @param {(cast: object) => Promise<{ id: string }>} create
 */
export const rowsAbout = (create) => (route, expect, body) => ({
  route,
  expect,
  prepare: async (cast) => ({
    path: route.split(' ')[1].replace(':id', (await create(cast)).id),
    body,
  }),
});
