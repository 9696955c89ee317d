import { openURL } from 'expo-linking';
import { dayAfter, startThread, usualTerms } from '../support/enquiries.js';
import { fill, launch, pickDate, press, sees, server } from './support/phone.js';

test('an owner hears of an enquiry live, replies, and confirms a visit', async () => {
  const owner = await server.signIn();
  await launch(owner, 'enquiries');
  await sees('No enquiries sent');
  const { seeker, path } = await startThread(server, { owner, text: 'Is it still free?' });
  await press('Test Seeker');
  await fill('Message', 'Yes, come and see it');
  await press('Send message');
  await sees('Responded');

  await seeker.post(`${path}/visits`, (await usualTerms(server)).visit);
  await press('Confirm visit');
  await sees('Move visit');
  const { messages, visit } = await seeker.get(path);
  expect(messages[1].text).toBe('Yes, come and see it');
  expect(visit.status).toBe('confirmed');
});

test('Contact owner offers a call and leads to the thread', async () => {
  const owner = await server.signIn();
  await launch(await server.signIn(), `listings/${await server.addListing(owner)}`);
  await press('Contact owner');
  await press('Call');
  expect(openURL).toHaveBeenLastCalledWith(`tel:${owner.user.phoneE164}`);
  await press('Send a message');
  await sees('Make an offer');
});

test('a seeker opens a thread from the inbox, calls, and proposes a visit', async () => {
  const { owner, seeker, path } = await startThread(server);
  await owner.post(`${path}/messages`, { text: 'Hello' });
  await launch(seeker, 'inbox');
  await press('The owner has replied');
  await sees(/^Never pay to visit/);

  await press('Call owner');
  await press('Call');
  await press('Close');
  await press('Propose a visit');
  await press('Propose this time');
  await sees('Visit pending');
  expect(openURL).toHaveBeenCalledWith(`tel:${owner.user.phoneE164}`);
});

test('a seeker offers terms as they would type them', async () => {
  const { owner, seeker, id, path } = await startThread(server);
  await launch(seeker, `enquiries/${id}`);
  const startDate = await dayAfter(server, 10);
  await press('Make an offer');
  await fill('Monthly rent', '27.5k');
  await press('Close');
  await press('Keep editing');
  await pickDate('Move-in date', startDate);
  await press('Send offer');
  await sees('Offer pending');
  expect((await owner.get(path)).offer).toMatchObject({ price: 27_500, startDate });
});
