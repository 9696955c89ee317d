import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeValues } from '#domain/places/place.js';
import { AGREEMENT_DETAILS, requestAgreement } from '../support/agreements.js';
import { placeIn, providerIn } from '../support/bookings.js';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();
const [staff, colleague] = [await server.staff(), await server.staff(1)];

const MOVED = { ...placeIn('Baner', 'pune'), address: '9 New Street' };

/** Someone whose phone has their saved address in its cache. */
async function atSavedAddresses() {
  const user = await server.signIn();
  const { id } = await user.post('/me/addresses', { ...placeIn(), label: 'Home' });
  const person = await open(user, 'addresses');
  await person.sees(/12, 3rd Cross/);
  return {
    user,
    person,
    moveElsewhere: () => user.put(`/me/addresses/${id}`, { ...MOVED, label: 'Home' }),
  };
}

const shows = async ({ page, field }, label, value) =>
  page.waitForFunction(
    ([input, text]) => input.value === text,
    [await field(label).elementHandle(), value],
  );

test('an address edited on another device is booked as it is shown', async () => {
  const { user, person, moveElsewhere } = await atSavedAddresses();
  await moveElsewhere();
  await person.follow('services/plumber');
  await person.sees('9 New Street');
  await person.press('20:00');
  await person.press('Request quote');
  await person.sees('Requested');
  assert.deepEqual((await user.get('/bookings')).items.map(placeValues), [MOVED]);
});

test('renaming an address keeps a move made elsewhere, and removing it can be undone', async () => {
  const { user, person, moveElsewhere } = await atSavedAddresses();
  const saved = async () =>
    (await user.get('/me/addresses')).items.map(({ id, ...address }) => address);
  await person.press('Home');
  await person.fill('Name', 'Office');
  await moveElsewhere();
  await person.press('Save address');
  await person.press('Office');
  assert.deepEqual(await saved(), [{ ...MOVED, label: 'Office' }]);

  await person.press('Remove address');
  await person.sees('No saved addresses');
  await person.press('Undo');
  await person.sees('Office');
  assert.deepEqual(await saved(), [{ ...MOVED, label: 'Office' }]);
});

test('a form that opened on a cached address follows the fresh one, and has nothing to discard', async () => {
  const { person, moveElsewhere } = await atSavedAddresses();
  await moveElsewhere();
  await person.press('Home');
  await shows(person, 'Address', '9 New Street');
  await shows(person, 'Locality', 'Baner');
  await person.look('address-followed');
  await person.press('Back');
  await person.sees('Add address');
});

test('saving only the email, or only the city, keeps a name that was changed elsewhere', async () => {
  const user = await server.signIn({ name: 'First Name' });
  const person = await open(user, 'profile');
  await person.sees('First Name');
  await user.patch('/me', { name: 'Second Name' });
  await person.press('Name and email');
  await shows(person, 'Name', 'Second Name');

  await user.patch('/me', { name: 'Third Name' });
  await person.fill('Email', 'me@example.com');
  await person.press('Save');
  await person.sees('Third Name');

  await person.press('City');
  await person.press('Pune');
  await user.patch('/me', { name: 'Fourth Name' });
  await person.press('Continue');
  await person.sees('Fourth Name');
  const { name, email, cityId } = await user.get('/me');
  assert.deepEqual([name, email, cityId], ['Fourth Name', 'me@example.com', 'pune']);
});

test('adding a trade keeps the number that a colleague has just corrected', async () => {
  const { id } = await staff.post('/staff/providers', providerIn('Hebbal'));
  const desk = await open(staff, 'staff/providers');
  await desk.press('Plumbers of Hebbal');
  await shows(desk, 'Name', 'Plumbers of Hebbal');
  await desk.press('Carpenter');
  await colleague.put(`/staff/providers/${id}`, providerIn('Hebbal', { phone: '91234 56789' }));
  await desk.press('Save provider');
  await desk.sees('Provider saved');
  const { trades, phoneE164 } = await staff.get(`/staff/providers/${id}`);
  assert.deepEqual([trades, phoneE164], [['carpenter', 'plumber'], '+919123456789']);
});

test('a correction takes in a colleague’s, and marks the field that both have changed', async () => {
  const { id, version } = await requestAgreement(await server.signIn());
  const desk = await open(staff, `agreements/${id}/details`);
  await desk.fill('Monthly rent', '27,500');
  await colleague.put(`/staff/agreements/${id}/details`, {
    ...AGREEMENT_DETAILS,
    version,
    rent: 26_000,
    deposit: 90_000,
  });
  await desk.press('Save details');
  await desk.sees(/^This has just been changed elsewhere/);
  await shows(desk, 'Deposit', '90,000');
  await desk.look('agreements-correction-crossed');
  await desk.press('Save details');
  await desk.sees('Details saved');
  const { rent, deposit } = await staff.get(`/agreements/${id}`);
  assert.deepEqual([rent, deposit], [27_500, 90_000]);
});
