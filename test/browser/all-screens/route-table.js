import { readFileSync, readdirSync } from 'node:fs';

const FOLDER = new URL('../../../app/src/navigation/routes/', import.meta.url);

// Node cannot import the table, since its screens are JSX.
const routesIn = (file) =>
  Array.from(
    readFileSync(new URL(file, FOLDER), 'utf8').matchAll(/\bname: '(\w+)'.*?\bpath: '(.*?)'/gs),
    ([, name, path]) => [name, path],
  );

/** The path of each of the app's routes, by its name. */
export const PATHS = Object.fromEntries(readdirSync(FOLDER).flatMap(routesIn));

/** A route's link. Params that its path does not name become the query. */
export function linkTo(route, params = {}) {
  const query = new URLSearchParams(params);
  const path = PATHS[route].replace(/:(\w+)/g, (placeholder, name) => {
    query.delete(name);
    return params[name];
  });
  return query.size > 0 ? `${path}?${query}` : path;
}
