import { fill, launch, press, sees, server, staff } from './support/phone.js';

async function reportedListing(reason) {
  const owner = await server.signIn({ name: 'Reported Owner' });
  const path = `/listings/${await server.addListing(owner)}/reports`;
  return { owner, report: await (await server.signIn()).post(path, { reason }) };
}

test('a seeker reports a listing', async () => {
  const id = await server.addListing(await server.signIn());
  await launch(await server.signIn(), `listings/${id}`);
  await press(/Report this listing/);
  await press('Wrong details');
  await fill('What happened?', 'It has one bedroom');
  await press('Send report');
  await sees('Reported. Our team will look into it.');
});

test('an owner answers "Still available?" from the inbox', async () => {
  await launch((await reportedListing('already_let')).owner, 'inbox');
  await press('Yes, available');
  await sees('Confirmed as available');
});

test('staff take a reported listing down', async () => {
  const { owner, report } = await reportedListing('broker');
  await launch(staff, `staff/reports/${report.id}`);
  await press('Take down');
  await press('It was posted by a broker');
  await press('Take listing down');
  await sees('Listing taken down');
  expect((await owner.get(`/listings/${report.listingId}`)).status).toBe('closed');
});

test('staff see who is suspended and why', async () => {
  const { report } = await reportedListing('scam');
  await staff.post(`/staff/reports/${report.id}/suspend`, { reason: 'Sells gate passes' });
  await launch(staff, 'staff/suspensions');
  await sees('Sells gate passes');
  await press('Lift suspension');
  await sees('Lift this suspension?');
});
