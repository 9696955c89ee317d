/**
 * Makes a place in memory, one for each server, for what a request notes and a sweep stores.
 * @template Held
 * @param {() => Held} create
 * @returns {(services: import('./services.js').Services) => Held}
 */
export function heldBack(create) {
  // Every copy of one server's services shares its config.
  const byServer = new WeakMap();
  return ({ config }) => byServer.get(config) ?? byServer.set(config, create()).get(config);
}
