import * as z from 'zod';
import { SORTS } from '#domain/search/filters.js';
import { writeCursor } from '../../../server/plumbing/db/paging.js';
import { brokenForm } from './multipart.js';
import { DAYS, IDS, INSTANTS, NUMBERS, garble, oddBytes, oddText, oddValue } from './values.js';

const CURSOR_FORMS = [
  [NUMBERS],
  [NUMBERS, IDS],
  [DAYS, IDS],
  [INSTANTS, IDS],
  [INSTANTS, IDS],
  [Object.keys(SORTS), NUMBERS, IDS, [true, false]],
];

const BROKEN_ESCAPES = ['%', '%zz', '%00', '%c0%af', '%ed%a0%80', '%2f', '\xff', ';', '#', '//'];

const BROKEN_JSON = [
  ...['{', '{"a":1,}', "{'a':1}", '\ufeff[', '{}{}', 'a=1', '1e999', '['.repeat(30_000)],
  ...['{"__proto__":{}}', '{"constructor":{"prototype":{}}}', '{"":1}', '{"\\u0000":1}'],
];

const BROKEN_HEADERS = {
  accept: ['', ';;q='],
  'accept-encoding': ['br;q=x', '*;q=0'],
  authorization: ['', 'Bearer', 'Bearer a.b.c', 'Bearer e30.e30.', 'Basic Og=='],
  'content-length': ['-1', 'ten', '1, 2'],
  'content-type': ['', 'text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x', '/'],
  expect: ['nothing'],
  host: [':', '['],
  'if-match': ['"other"'],
  'if-unmodified-since': ['Thu, 01 Jan 1970 00:00:01 GMT'],
  origin: ['null'],
  range: ['bytes=99999999-', 'bytes=5-1'],
  'sec-websocket-protocol': [',', 'chaabi, a.b.c'],
  'transfer-encoding': ['gzip', 'chunked'],
  'x-forwarded-for': [',,', 'unknown'],
};

const isContainer = (value) => typeof value === 'object' && value !== null;

/** Every field that a schema takes, with the choices that it offers for it, if any. */
function fieldsOf(schema) {
  const { properties = {} } = schema
    ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
    : {};
  const choicesIn = (rule) => rule.enum ?? rule.anyOf?.flatMap(choicesIn) ?? [];
  return Object.entries(properties).map(([name, rule]) => ({ name, choices: choicesIn(rule) }));
}

/** Drops, replaces or adds one member, at any depth. */
function spoil(random, container, fields = []) {
  const known = [...fields, ...Object.keys(container).map((name) => ({ name, choices: [] }))];
  const isUnknown = known.length === 0 || random.chance(0.05);
  const { name, choices = [] } = isUnknown ? { name: `x${oddText(random)}` } : random.pick(known);
  const valid = container[name];
  function replacement() {
    if (isContainer(valid) && random.chance(0.8)) return spoil(random, valid);
    if (valid !== undefined && random.chance(0.08)) return undefined;
    // A proper choice can still be wrong beside the other fields.
    return choices.length > 0 && random.chance(0.2)
      ? random.pick(choices)
      : oddValue(random, valid);
  }
  return Object.assign(structuredClone(container), { [name]: replacement() });
}

const withParameter = (query, name, values) => ({
  query: [...query.filter(([other]) => other !== name), ...values.map((value) => [name, value])],
});

/**
 * The ways to spoil a call. `weight` says how many tries a route deserves, and `change` gives the
 * parts of the call to replace.
 */
const MUTATIONS = {
  field: {
    weight: ({ bodyFields }) => bodyFields.length && 8 + 4 * bodyFields.length,
    change: (random, { json = {} }, { bodyFields }) => ({ json: spoil(random, json, bodyFields) }),
  },
  body: {
    weight: ({ method }) => (method === 'GET' ? 0 : 3),
    change: (random, { json = {} }) => ({
      raw: random.pick([
        JSON.stringify(oddValue(random, json)),
        garble(random, JSON.stringify(json)),
        random.pick(BROKEN_JSON),
        oddBytes(random, 40),
      ]),
    }),
  },
  query: {
    weight: ({ queryFields }) => 4 * queryFields.length,
    change(random, { query }, { queryFields }) {
      const { name } = random.pick(queryFields);
      const value = oddText(random, Object.fromEntries(query)[name]);
      return withParameter(query, name, random.chance(0.1) ? [value, value] : [value]);
    },
  },
  cursor: {
    weight: ({ queryFields }) => (queryFields.some(({ name }) => name === 'page') ? 8 : 0),
    change: (random, { query }) =>
      withParameter(query, 'page', [writeCursor(random.pick(CURSOR_FORMS).map(random.pick))]),
  },
  path: {
    weight: ({ url }) => (/[:*]/.test(url) ? 4 : 1),
    change(random, { pathname }, { url }) {
      const segments = pathname.split('/');
      const at = Math.max(
        1,
        url.split('/').findLastIndex((segment) => /^[:*]/.test(segment)),
      );
      const last = url.endsWith('*') ? segments.length - 1 : at;
      segments[last] = random.chance(0.2)
        ? segments[last] + random.pick(BROKEN_ESCAPES)
        : encodeURIComponent(oddText(random, segments[last]).toWellFormed());
      return { pathname: segments.join('/') };
    },
  },
  header: {
    weight: ({ headerFields, isPublic }) => (isPublic ? 12 : 1.5) + 6 * headerFields.length,
    change(random, { headers }) {
      const name = random.pick(Object.keys(random.chance(0.5) ? headers : BROKEN_HEADERS));
      const value =
        name in BROKEN_HEADERS && random.chance(0.6)
          ? random.pick(BROKEN_HEADERS[name])
          : `?${oddText(random, headers[name])}`.replace(/[^ -~\x80-\xff]/g, '\xff');
      return { headers: { ...headers, [name]: value } };
    },
  },
  multipart: {
    weight: ({ takesFile }) => (takesFile ? 25 : 0),
    change: (random, { file }) => ({ raw: brokenForm(random, file) }),
  },
};

/**
 * @param {import('fastify').RouteOptions} route
 * @param {Call} example
 * @returns {{ kind: string, weight: number, apply: (random: object, call: Call) => Call }[]}
 * @typedef {import('./wire.js').Call} Call
 */
export function mutationsFor({ method, url, config, schema = {} }, { file }) {
  const target = {
    method,
    url,
    isPublic: config?.access === 'public',
    takesFile: Boolean(file),
    bodyFields: fieldsOf(schema.body),
    queryFields: fieldsOf(schema.querystring),
    headerFields: fieldsOf(schema.headers),
  };
  return Object.entries(MUTATIONS).map(([kind, { weight, change }]) => ({
    kind,
    weight: weight(target),
    apply: (random, call) => ({ ...call, ...change(random, call, target) }),
  }));
}
