import * as z from 'zod';
import { CITY_IDS, CITY_NAMES } from '#domain/basics/cities.js';
import { EMPTY_SEARCHES } from '#domain/figures/empty-searches.js';
import { FIGURE_HEADINGS } from '#domain/figures/figures.js';
import { WEEKS_SHOWN, mondayOf, weekOf } from '#domain/figures/weeks.js';
import * as field from '#domain/input/fields.js';
import { csvResponse, sendCsv, spreadsheetOf } from '../../plumbing/http/csv.js';
import { listOf } from '../../plumbing/http/shapes.js';
import { commonestEmptySearches, figuresByCity, weeklyFigures } from './reading.js';

const cityId = field.optional(field.cityId);

const NO_WEEKS = `Ask for 1 to ${WEEKS_SHOWN.atMost} weeks`;
const weeksQuery = z.object({
  cityId,
  weeks: z.coerce
    .number(NO_WEEKS)
    .int(NO_WEEKS)
    .min(1, NO_WEEKS)
    .max(WEEKS_SHOWN.atMost, NO_WEEKS)
    .default(WEEKS_SHOWN.usually),
});

const NO_WEEK = 'Give a day of the week, as YYYY-MM-DD';
const weekQuery = z.object({
  cityId,
  week: z.iso.date(NO_WEEK).startsWith('2', NO_WEEK).optional().describe('This week, if left out'),
});

const weekShape = z.object({
  week: z.string().describe('Its Monday in India'),
  ...Object.fromEntries(
    Object.entries(FIGURE_HEADINGS).map(([name, text]) => [
      name,
      z.int().nullable().describe(text),
    ]),
  ),
});

const searchShape = z.object({
  cityId: z.string(),
  place: z.string(),
  wanted: z.string(),
  count: z.int(),
});

const LEADING = { week: 'Week from', city: 'City' };
const SEARCH_HEADINGS = { place: 'Where', wanted: 'What', count: 'Searches' };

const csvOf = (lines, headings) =>
  spreadsheetOf(
    lines.map((line) => ({ ...line, city: CITY_NAMES[line.cityId] ?? 'All cities' })),
    { ...LEADING, ...headings },
  );

export function figureRoutes(app, services) {
  const searchesOf = ({ cityId, week }, limit) =>
    commonestEmptySearches(services, {
      cityId,
      week: week ? mondayOf(week) : weekOf(services.clock.now()),
      limit,
    });

  app.get(
    '/staff/figures',
    {
      schema: {
        summary: 'The latest weeks’ figures, oldest first, for one city or for all',
        querystring: weeksQuery,
        response: { 200: listOf(weekShape) },
      },
    },
    async ({ query }) => ({ items: await weeklyFigures(services, query), nextPage: null }),
  );

  app.get(
    '/staff/figures.csv',
    {
      config: { perMinute: 60 },
      schema: {
        summary: 'The same, a line for each week and city',
        querystring: weeksQuery,
        response: csvResponse,
      },
    },
    async ({ query }, reply) =>
      sendCsv(reply, csvOf(await figuresByCity(services, query), FIGURE_HEADINGS), 'figures.csv'),
  );

  app.get(
    '/staff/empty-searches',
    {
      schema: {
        summary: `A week’s ${EMPTY_SEARCHES.shown} commonest searches that found nothing`,
        querystring: weekQuery,
        response: { 200: listOf(searchShape) },
      },
    },
    async ({ query }) => ({ items: await searchesOf(query, EMPTY_SEARCHES.shown), nextPage: null }),
  );

  app.get(
    '/staff/empty-searches.csv',
    {
      config: { perMinute: 60 },
      schema: {
        summary: 'All of them that are kept',
        querystring: weekQuery,
        response: csvResponse,
      },
    },
    async ({ query }, reply) => {
      const searches = await searchesOf(query, EMPTY_SEARCHES.kept * CITY_IDS.length);
      return sendCsv(reply, csvOf(searches, SEARCH_HEADINGS), 'empty-searches.csv');
    },
  );
}
