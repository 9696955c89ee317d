import { fill, launch, press, sees, server, staff } from './support/phone.js';

test('an owner marks a listing rented, relists it and deletes it', async () => {
  const owner = await server.signIn();
  await server.addListing(owner, { title: 'Corner flat' });
  await launch(owner, 'my-listings');
  await sees('0 enquiries');
  await press('Actions for Corner flat');
  await press('Mark rented');
  await press('Yes, it is rented');

  await press('Closed (1)');
  await sees('Rented');
  await press('Actions for Corner flat');
  await press('Relist');

  await press('Pending (1)');
  await sees(/^Sent .*(now|ago)$/);
  await press('Actions for Corner flat');
  await press('Delete');
  await press('Yes, delete');
  await sees('Nothing is waiting');
});

test('staff see what changed in a listing, and reject it with a reason', async () => {
  const owner = await server.signIn();
  const id = await server.addListing(owner);
  await owner.patch(`/listings/${id}`, { price: 3000 });
  await launch(staff, `staff/listings/${id}`);
  await sees('₹30,000');
  await sees('3 photos');
  await press('Reject');
  await fill('Reason', 'A zero is missing from the rent');
  await press('Reject listing');
  await sees('Rejected, and the owner is told');
  expect((await owner.get(`/listings/${id}`)).rejectReason).toBe('A zero is missing from the rent');
});

test('a listing that a colleague has open is decided only after taking it over', async () => {
  const owner = await server.signIn();
  const id = await server.addListing(owner);
  await owner.patch(`/listings/${id}`, { price: 33_000 });
  await (await server.staff(1)).put(`/staff/claims/${id}`, {});
  await launch(staff, 'staff');
  await press(/With Staff Two/);
  await sees('Staff Two is working on this.');
  await press('Take over');
  await press('Yes, take it over');
  await press('Reject');
  await press('Mistyped price');
  await press('Reject listing');
  await sees('Rejected, and the owner is told');
  expect((await owner.get(`/listings/${id}`)).rejectReason).toBe(
    'The price looks mistyped. Please check it.',
  );
});
