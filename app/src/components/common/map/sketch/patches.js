import { localitiesOf } from '#domain/localities.js';
import { project } from '../viewport/views';

/** Patches are measured in points at this zoom, where one is about 70 metres. */
export const PATCH_ZOOM = 11;

/** No patch goes further than this from its centre. */
export const REACH = 48;

const CORNERS = 10;

const squaredDistance = (a, b) => (a.x - b.x) ** 2 + (a.y - b.y) ** 2;

const ringAround = ({ x, y }) =>
  Array.from({ length: CORNERS }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / CORNERS;
    return { x: x + REACH * Math.cos(angle), y: y + REACH * Math.sin(angle) };
  });

/** The part of an outline that is nearer to `own` than to `other`. */
function nearerPart(outline, own, other) {
  const lead = (point) => squaredDistance(point, other) - squaredDistance(point, own);
  if (outline.every((point) => lead(point) >= 0)) return outline;
  return outline.flatMap((from, index) => {
    const to = outline[(index + 1) % outline.length];
    const kept = lead(from) >= 0 ? [from] : [];
    if (lead(from) * lead(to) >= 0) return kept;
    const share = lead(from) / (lead(from) - lead(to));
    return [...kept, { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) }];
  });
}

const outlineAround = (centre, centres) =>
  centres
    .filter((other) => other !== centre && squaredDistance(centre, other) < (2 * REACH) ** 2)
    .reduce((outline, other) => nearerPart(outline, centre, other), ringAround(centre));

function listPatches(cityId) {
  const localities = localitiesOf(cityId);
  const centres = localities.map((locality) => project(locality, PATCH_ZOOM));
  return centres.map((centre, rank) => {
    let outline;
    return {
      name: localities[rank].name,
      rank,
      centre,
      // Most maps show a few of a city's hundreds.
      outline: () => (outline ??= outlineAround(centre, centres)),
    };
  });
}

const patchesByCity = {};

/** The ground nearest to each listed locality, best known first. These are not real boundaries. */
export const patchesOf = (cityId) => (patchesByCity[cityId] ??= listPatches(cityId));
