// Other searches to offer beside one, each counted as its own results would be.
import { queryOf, searchSchema } from '#domain/search/filters.js';
import { MAX_NEXT_DOOR, nextDoorText, searchesNextDoor } from '#domain/search/next-door.js';
import {
  MAX_WAYS_OUT,
  bestWaysOut,
  lastResorts,
  singleChanges,
  wayOutText,
} from '#domain/search/ways-out.js';
import { countMatches } from './counts.js';

/** In turn, so that one request never holds several connections. */
async function counted(services, offers) {
  const answers = [];
  for (const offer of offers)
    answers.push({
      ...offer,
      total: await countMatches(services, searchSchema.parse(offer.search)),
    });
  return answers;
}

async function closestWithMatches(services, search) {
  const best = bestWaysOut(await counted(services, singleChanges(search)));
  if (best.length > 0) return best;
  const resorts = await counted(services, lastResorts(search));
  return resorts.filter(({ total }) => total > 0).slice(0, MAX_WAYS_OUT);
}

export async function waysOut(services, filters) {
  const ways = await closestWithMatches(services, queryOf(filters));
  return ways.map((way) => ({ ...way, text: wayOutText(way) }));
}

export async function matchesNextDoor(services, filters) {
  const searches = searchesNextDoor(queryOf(filters), await countMatches(services, filters));
  return (await counted(services, searches))
    .filter(({ total, least }) => total >= least)
    .slice(0, MAX_NEXT_DOOR)
    .map(({ search, total }) => ({ text: nextDoorText(search, total), search, total }));
}
