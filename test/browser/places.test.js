import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm } from '#domain/basics/geo.js';
import { findLocality } from '#domain/localities.js';
import { nearbyBox } from '#domain/search/changes.js';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();

const NO_PIN = 'Place the pin on the map';

function flatIn(locality, price) {
  const { lat, lng } = findLocality('mumbai', locality);
  return { cityId: 'mumbai', locality, lat, lng, price };
}
await server.addListings([
  flatIn('Powai', 61_000),
  flatIn('Chandivali', 45_000),
  flatIn('Juhu', 95_000),
  flatIn('Virar', 13_000),
  flatIn('Nalasopara', 9000),
]);

async function openMap(query) {
  const seeker = await server.signIn({ cityId: 'mumbai' });
  const person = await open(seeker, `search?purpose=rent&${query}`);
  await person.press('Show map');
  return person;
}

const markersOf = ({ page }) => page.getByLabel('Map of results').getByRole('button');

test('the map of a Near me search shows its results and no others, however far it zooms out', async () => {
  const person = await openMap(`bbox=${nearbyBox(findLocality('mumbai', 'Juhu'))}`);
  await person.control('₹95,000').waitFor();
  await person.look('map-near-me');
  for (let step = 0; step < 4; step++) await person.press('Zoom out');
  await person.look('map-near-me-zoomed-out');
  await person.seesNo('Searching this area');
  assert.deepEqual(await markersOf(person).allTextContents(), ['₹95,000']);
});

test('the map fits itself to results far from the middle of the city', async () => {
  const person = await openMap('priceMax=15000');
  const map = await person.field('Map of results').boundingBox();
  for (const price of ['₹13,000', '₹9,000']) {
    const { y, height } = await person.control(price).boundingBox();
    assert.ok(y > map.y && y + height < map.y + map.height, price);
  }
  await person.look('map-fitted');
});

for (const [form, path, opening, send] of [
  ['posting', 'post', ['Apartment', 'Next'], 'Next'],
  ['a booking', 'services', ['Plumber'], 'Request quote'],
  ['a saved address', 'addresses', ['Add address'], 'Save address'],
]) {
  test(`in ${form}, Hinjewadi retyped as an unlisted place takes its pin away`, async () => {
    const person = await open(await server.signIn({ cityId: 'pune' }), path);
    for (const name of opening) await person.press(name);
    await person.press(/^Hinjewadi$/);
    await person.fill('Locality', 'Tulsi Baug');
    await person.fill('Address', '12 Temple Lane');
    await person.press(send);
    await person.sees(NO_PIN);
  });
}

test('a pin goes too when a slow phone has not drawn it before the next letter comes', async () => {
  const person = await open(await server.signIn({ cityId: 'pune' }), 'addresses');
  await person.press('Add address');
  await person.field('Locality').focus();
  await person.page.evaluate(() => {
    for (const letters of ['Baner', 'jee Wadi']) document.execCommand('insertText', false, letters);
  });
  await person.fill('Address', '12 Temple Lane');
  await person.press('Save address');
  await person.sees(NO_PIN);
});

test('a pin that the user placed stays through retyping, and the form says where it is', async () => {
  const customer = await server.signIn({ cityId: 'pune' });
  const home = { lat: 18.592, lng: 73.739 };
  const person = await open(customer, 'addresses', {
    permissions: ['geolocation'],
    geolocation: { latitude: home.lat, longitude: home.lng },
  });
  await person.press('Add address');
  await person.press('Use my location');
  await person.page.locator('input[value^="Hinjewadi"]').waitFor();
  await person.fill('Locality', 'Sakhare Vasti');
  await person.sees(/^The pin is near Hinjewadi/);
  await person.fill('Address', 'Survey 41');
  await person.control('Use my location').scrollIntoViewIfNeeded();
  await person.look('place-own-pin');
  await person.press('Save address');
  await person.sees('Address saved');
  assert.equal(distanceKm((await customer.get('/me/addresses')).items[0], home), 0);
});

test('the calculator drops a result whose inputs changed, and a locality whose city did', async () => {
  await server.addListings(Array(5).fill({ price: 30_000, areaSqft: 1000 }));
  const person = await open(await server.signIn(), 'calculator');
  await person.fill('Locality', 'Sample Towers, Whitefield');
  await person.fill('Area', '1000');
  await person.press('Calculate');
  await person.sees('Based on 5 comparable listings in Whitefield');

  await person.fill('Area', '2000');
  await person.seesNo('Estimated rent');
  await person.fill('Area', '1,000');
  await person.sees('₹27,000–33,000');
  await person.select('City', 'Pune');
  await person.seesNo('Estimated rent');
  assert.equal(await person.field('Locality').inputValue(), '');
  await person.look('calculator-new-city');
});
