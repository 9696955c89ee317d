import { readdirSync } from 'node:fs';

/**
 * @typedef {object} PermissionRow
 * @property {string} route As registered, such as `PATCH /listings/:id`.
 * @property {Record<'guest' | 'nobody' | 'stranger' | 'owner' | 'staff', number>} expect Statuses.
 *   A guest sends no token, and `nobody` one that is no good.
 * @property {(cast: { server: object, owner: object, staff: object }) =>
 *   Promise<{ path?: string, body?: unknown, headers?: object }>} [prepare] Makes a fresh thing
 *   that belongs to `owner`, and gives a valid request for it.
 * @property {boolean} [spendsCaller] The call signs its caller out, so each needs a new account.
 */

export const everyone = (status = 200) => ({
  guest: status,
  nobody: status,
  stranger: status,
  owner: status,
  staff: status,
});
export const guestsToo = (status = 200) => ({ ...everyone(status), nobody: 401 });
export const signedIn = (status = 200) => ({ ...guestsToo(status), guest: 401 });
export const ownerOnly = (status = 200) => ({ ...signedIn(404), owner: status });
/** For changing a thing that anyone may see. */
export const publicButOwned = (status = 200) => ({ ...signedIn(403), owner: status });
export const ownerAndStaff = (status = 200) => ({ ...ownerOnly(status), staff: status });
export const staffOnly = (status = 200) => ({ ...signedIn(403), staff: status });

const FOLDER = new URL('../api/permissions/', import.meta.url);

/** @returns {Promise<PermissionRow[]>} */
export async function loadPermissionRows() {
  const files = await Promise.all(readdirSync(FOLDER).map((name) => import(new URL(name, FOLDER))));
  return files.flatMap((file) => file.default);
}

/** Makes what a row needs, and gives the arguments of `client.request` that call its route. */
export async function prepareCall({ route, prepare }, cast) {
  const [method, pattern] = route.split(' ');
  const { path = pattern, body, headers } = (await prepare?.(cast)) ?? {};
  return [method, path, body, headers];
}
