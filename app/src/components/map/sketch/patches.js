import { localitiesOf } from '#domain/localities.js';
import { project } from '../views';

/** Patches are measured in points at this zoom, where one is about 70 metres. */
export const PATCH_ZOOM = 11;

const REACH = 48;
const CORNERS = 10;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const ringAround = ({ x, y }) =>
  Array.from({ length: CORNERS }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / CORNERS;
    return { x: x + REACH * Math.cos(angle), y: y + REACH * Math.sin(angle) };
  });

/** The part of an outline that is nearer to `own` than to `other`. */
function nearerPart(outline, own, other) {
  const lead = (point) => distance(point, other) ** 2 - distance(point, own) ** 2;
  return outline.flatMap((from, index) => {
    const to = outline[(index + 1) % outline.length];
    const kept = lead(from) >= 0 ? [from] : [];
    if (lead(from) * lead(to) >= 0) return kept;
    const share = lead(from) / (lead(from) - lead(to));
    return [...kept, { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) }];
  });
}

function drawPatches(cityId) {
  const centres = localitiesOf(cityId).map((locality) => ({
    name: locality.name,
    ...project(locality, PATCH_ZOOM),
  }));
  return centres.map((centre, rank) => ({
    name: centre.name,
    rank,
    centre,
    outline: centres
      .filter((other) => other !== centre && distance(centre, other) < 2 * REACH)
      .reduce((outline, other) => nearerPart(outline, centre, other), ringAround(centre)),
  }));
}

const patchesByCity = {};

/** The ground nearest to each listed locality, best known first. These are not real boundaries. */
export const patchesOf = (cityId) => (patchesByCity[cityId] ??= drawPatches(cityId));
