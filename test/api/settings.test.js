import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { systemClock } from '../../server/plumbing/clock.js';
import { readConfig } from '../../server/plumbing/config.js';
import { setCommonHeaders } from '../../server/plumbing/http/headers.js';
import { startServer } from '../support/server.js';

const OWN_IMAGES = "'self' data: blob:";

const imageSourcesIn = (policy) => /img-src ([^;]+)/.exec(policy)[1];

test('the map’s tiles and their credit reach the app, and the policy lets the tiles load', async () => {
  const MAP_TILE_URL = 'https://tiles.example/{z}/{x}/{y}.png?key=k1';
  const server = await startServer({ settings: { MAP_TILE_URL, MAP_TILE_CREDIT: '© Tiles' } });
  const { body, headers } = await (await server.signIn()).request('GET', '/settings');
  assert.deepEqual([body.mapTileUrl, body.mapTileCredit], [MAP_TILE_URL, '© Tiles']);
  assert.equal(
    imageSourcesIn(headers.get('content-security-policy')),
    `${OWN_IMAGES} https://tiles.example`,
  );
});

test('the policy names a tile server’s hosts in a form that browsers accept, or no host', async () => {
  for (const [MAP_TILE_URL, allowed] of [
    ['', ''],
    ['http://tiles.example:8080/{s}/{z}/{x}/{y}.png', ' http://tiles.example:8080'],
    ['https://{s}.tiles.example/{z}/{x}/{y}.png', ' https://*.tiles.example'],
    ['https://map-{s}.tiles.example/{z}/{x}/{y}.png', ' https://*.tiles.example'],
    ['https://map.{s}1.tiles.example/{z}/{x}/{y}.png', ' https://*.tiles.example'],
  ]) {
    const app = Fastify();
    await setCommonHeaders(app, { config: readConfig({ MAP_TILE_URL }), clock: systemClock });
    const { headers } = await app.inject('/');
    assert.equal(imageSourcesIn(headers['content-security-policy']), OWN_IMAGES + allowed);
  }
});

test('a tile address with no place for the tile is refused', () => {
  assert.throws(
    () => readConfig({ MAP_TILE_URL: 'https://tiles.example/' }),
    /MAP_TILE_URL must be a tile address/,
  );
});
