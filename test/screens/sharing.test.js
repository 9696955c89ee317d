import { Linking, Share } from 'react-native';
import { launch, press, sees, server } from './support/phone.js';

const shareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

Linking.openURL.mockResolvedValue(true);

const lastMessage = () => shareSheet.mock.lastCall[0].message;

test('a listing’s link opens the app, from where it is shared on with the link in the message', async () => {
  const [id] = await server.addListings([{ price: 21_000, rooms: 2 }]);
  await launch(await server.signIn(), `https://chaabi.example/p/${id}?utm_source=chat`);
  await sees('The whole cost');
  await press('Share this listing');
  expect(lastMessage()).toMatch(new RegExp(`^2 BHK apartment for rent\n.*₹21,000.*/p/${id}$`, 's'));
});

test('an owner opens a members’ listing to the web, and sends it on WhatsApp', async () => {
  const owner = await server.signIn();
  const id = await server.addListing(owner, { title: 'My own flat', isPublic: false });
  await launch(owner, 'my-listings');
  await press('Actions for My own flat');
  await press('Share or print a poster');
  await press('Show on the open web');
  await sees('Now on the open web');
  expect(await server.nobody.get(`/listings/${id}`)).toMatchObject({ status: 'live' });

  await press(/^Send on WhatsApp/);
  const [address, text] = Linking.openURL.mock.lastCall[0].split('?text=');
  expect(address).toBe('https://wa.me/');
  expect(decodeURIComponent(text)).toMatch(new RegExp(`I am the owner.*See the.*/p/${id}$`, 's'));
});
