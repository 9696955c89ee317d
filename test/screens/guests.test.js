import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { HOUR } from '#domain/basics/time.js';
import { GUEST_DEPTH } from '#domain/search/filters.js';
import { http } from '../../app/src/services/http.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { control, fill, launch, press, relaunch, sees, server } from './support/phone.js';
import { untilQuiet } from './support/quiet.cjs';

const answers = [];
http.interceptors.response.use((response) => {
  const { config, status } = response;
  answers.push({ call: `${config.method} ${config.url}`, status });
  return response;
});
beforeEach(() => void answers.splice(0));

const refusals = () => answers.filter(({ status }) => status >= 400);

const KONDAPUR = { cityId: 'hyderabad', locality: 'Kondapur', lat: 17.46, lng: 78.36 };

let societies = 0;

/** A listing, with the link of a search that finds only it. */
async function someHome(fields) {
  const owner = await server.signIn();
  const society = `Guest Court ${(societies += 1)} ${owner.user.phoneE164.slice(-4)}`;
  const id = await server.addListing(owner, {
    ...KONDAPUR,
    society,
    title: 'Airy flat',
    ...fields,
  });
  return { owner, id, search: `search?${new URLSearchParams({ cityId: 'hyderabad', society })}` };
}

async function signIn() {
  const phone = unusedPhone();
  await fill('Mobile number', phone.slice(3));
  await press('Send code');
  await sees(/^Sent to/);
  await fill('Code', await server.codeSentTo(phone));
}

/** As a newcomer who lives in another city. */
async function join() {
  await signIn();
  await fill('Your name', 'Test Seeker');
  await press('Pune');
  await press('Continue');
}

async function closeApp() {
  await untilQuiet();
  screen.unmount();
}

test('a guest looks around in two taps, is refused nothing, and is remembered', async () => {
  const { id } = await someHome();
  await launch(server.nobody);
  await press('Look around first');
  await press('Hyderabad');
  await sees('New in Hyderabad');
  await press('Search');
  await sees(/for rent$/);
  await press('Shortlist');
  await sees('Sign in to keep a shortlist');
  await closeApp();

  await relaunch(`listings/${id}`);
  await sees('See it on the map');
  await press('Back');
  await sees('Where in Hyderabad?');
  await press('Post Property');
  await signIn();
  await control('Hyderabad', { checked: true });
  await fill('Your name', 'Test Owner');
  await press('Continue');
  await sees('Post property');
  expect(refusals()).toEqual([]);
});

test('a heart is filled once, and the search stays in its city', async () => {
  const { id, search } = await someHome();
  await launch(server.nobody, search);
  await press('Add to shortlist');
  await sees('Sign in to add this to your shortlist');
  await join();
  await control('Remove from shortlist');
  await sees(/^1 .* for rent$/);
  await closeApp();

  await relaunch(search);
  await control('Remove from shortlist');
  expect(answers.filter(({ call }) => call === `put /shortlist/${id}`)).toHaveLength(1);
  expect(refusals()).toEqual([]);
});

test('a search is saved, though the phone closed the app while the code was read', async () => {
  const { search } = await someHome();
  await launch(server.nobody, search);
  await press('Save search');
  await sees('Sign in to save this search');
  await closeApp();

  await relaunch(null);
  await sees('Sign in to save this search');
  await join();
  await control('Saved. Remove this search');
});

test('what a guest backed out of is not done, whatever a link says', async () => {
  const { owner, id } = await someHome();
  await launch(server.nobody, `listings/${id}?do=contact`);
  await press('Contact owner');
  await sees('Sign in to contact the owner');
  await press('Back');
  await sees('Airy flat');
  await closeApp();

  await relaunch('sign-in?to=contact');
  await sees(/^Verified homes/);
  await join();
  await sees('Where in Pune?');
  await closeApp();

  await relaunch(`listings/${id}?do=contact`);
  await control('Contact owner', { disabled: false });
  await untilQuiet();
  expect((await owner.get('/enquiries?box=received')).items).toEqual([]);
});

test('a tap of more than an hour ago is forgotten', async () => {
  const { id } = await someHome();
  await launch(server.nobody, `listings/${id}`);
  await sees('See it on the map');
  await press('Contact owner');
  await sees('Sign in to contact the owner');
  await closeApp();

  const stored = await AsyncStorage.getItem('persist:chaabi');
  const earlier = stored.replace(/(begunAt\\":)(\d+)/, (all, name, at) => name + (at - HOUR));
  await AsyncStorage.setItem('persist:chaabi', earlier);
  await relaunch('sign-in?to=contact');
  await sees(/^Verified homes/);
});

test("a listing for members opens after sign-in, and is not the next person's to see", async () => {
  const { id } = await someHome({ isPublic: false, title: 'Quiet flat' });
  await launch(server.nobody, `listings/${id}`);
  await sees('Sign in to see this listing');
  await join();
  await sees('Quiet flat');
  await control('Contact owner', { disabled: false });
  await press('Back');
  await press('Profile');
  await press('Sign out');
  await press('Yes, sign out');
  await control('Look around first');
  await untilQuiet();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(id);

  await join();
  await sees('Where in Pune?');
  expect(screen.queryByText('Quiet flat')).toBeNull();
});

test('a link waits for a newcomer, and for someone whose session had ended', async () => {
  const { id } = await someHome();
  await launch(await server.signIn({ name: null }), `listings/${id}`);
  await fill('Your name', 'Test Seeker');
  await press('Pune');
  await press('Continue');
  await sees('Airy flat');
  await closeApp();

  const member = await server.signIn();
  await launch(member);
  await sees(/^Where in/);
  await closeApp();
  await member.post('/auth/sign-out');
  await relaunch(`listings/${id}`);
  await sees('See it on the map');
});

test('a link to an area of the map asks for sign-in, and the server for nothing', async () => {
  await launch(server.nobody, 'search?cityId=hyderabad&bbox=78.3,17.4,78.4,17.5');
  await sees('Sign in to see the map');
  await press('Search the whole city instead');
  await sees('All of Hyderabad');
  await untilQuiet();
  expect(refusals()).toEqual([]);
});

test("a guest's results end where the server's would, with a way on", async () => {
  const society = 'Guest Long Row';
  await server.addListings(Array(GUEST_DEPTH + 1).fill({ ...KONDAPUR, society }));
  await launch(server.nobody, `search?${new URLSearchParams({ cityId: 'hyderabad', society })}`);
  await sees(/^201 /);
  const footer = () => control(/^(Load more|Sign in)$/);
  for (
    let button = await footer();
    within(button).queryByText('Load more');
    button = await footer()
  ) {
    fireEvent.press(button);
    await untilQuiet();
  }
  await sees('Those are the first 200');
  await press('Sign in');
  await sees('Sign in to see more results');
  expect(refusals()).toEqual([]);
});

test('an owner is asked once about earlier listings, and can take one off again', async () => {
  const { owner, id } = await someHome({ isPublic: false });
  const statusForGuest = async () => (await server.nobody.request('GET', `/listings/${id}`)).status;
  await launch(owner, 'my-listings');
  await sees('Show your earlier listing on the open web?');
  await press('Yes, show');
  await sees('Now on the open web');
  expect(await statusForGuest()).toBe(200);

  await press('Actions for Airy flat');
  await press('Take off the open web');
  await sees('Members only');
  expect(await statusForGuest()).toBe(404);
  expect(screen.queryByText(/earlier listing/)).toBeNull();

  await press('Actions for Airy flat');
  await press('Edit');
  for (let step = 0; step < 3; step += 1) await press('Next');
  await control('Show on the open web', { checked: false });
  await press('Show on the open web');
  await press('Save changes');
  await sees('Changes saved');
  expect(await statusForGuest()).toBe(200);
});

test('Book a visit asks a guest to sign in, and then shows the free times', async () => {
  const { owner, id } = await someHome();
  const periods = [{ days: ['sat', 'sun'], from: '17:00', to: '17:30' }];
  await owner.put(`/listings/${id}/visit-hours`, { periods });
  await launch(server.nobody, `listings/${id}`);
  await press(/^Book a visit/);
  await sees('Sign in to book a visit');
  await join();
  await press('17:00');
  await press(/^Book S/);
  await sees('Visit confirmed');
  expect((await owner.get('/visits')).items).toHaveLength(1);
});
