import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { launchChromium, phoneOf } from '../../dev/drivers/chromium.js';
import { uniquePhoto } from '../support/listings.js';
import { startServer } from '../support/server.js';

test('the web map draws the operator’s tiles, and shows their credit', async (t) => {
  const browser = await launchChromium();
  t.after(() => browser.close());
  const tile = await uniquePhoto();
  const asked = [];
  const provider = createServer((request, response) => {
    asked.push(request);
    response.setHeader('content-type', 'image/jpeg').end(tile);
  }).listen(0, '127.0.0.1');
  await once(provider, 'listening');
  t.after(() => provider.close());
  const server = await startServer({
    settings: {
      MAP_TILE_URL: `http://127.0.0.1:${provider.address().port}/{z}/{x}/{y}.jpg`,
      MAP_TILE_CREDIT: '© Test Tiles',
    },
  });
  await server.addListings([{}]);

  const page = await browser.newPage(phoneOf(await server.signIn(), server.url));
  await page.goto(`${server.url}/app/search?purpose=rent`);
  await page.getByRole('button', { name: 'Show map' }).click();
  await page.getByText('© Test Tiles').waitFor();
  await page.locator('img.leaflet-tile-loaded').first().waitFor();
  assert.match(asked[0].url, /^(\/\d+){3}\.jpg$/);
  assert.equal(asked[0].headers.referer, `${server.url}/`);
});
