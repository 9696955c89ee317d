import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#domain/basics/time.js';
import { startBrowser } from '../support/browser.js';
import { approve, draftListing, postListing, reject, uniquePhoto } from '../support/listings.js';
import { addPhotos, file, goToStep, hasUploaded } from '../support/posting.js';

const { server, open } = await startBrowser();
const staff = await server.staff();

async function chooseAction(person, action) {
  await person.press(/^Actions for/);
  await person.press(action);
}

async function editFromMyListings(owner, step) {
  const person = await open(owner, 'my-listings');
  await chooseAction(person, 'Edit');
  await goToStep(person, step);
  return person;
}

async function correctRentAndLeave(owner) {
  const person = await editFromMyListings(owner, 3);
  await person.fill('Monthly rent', '58000');
  await person.press('Back');
  await person.sees('Unsaved changes on this phone');
  return person;
}

/** Keeps matching requests from the server until the function that it gives is called. */
async function holdRequests({ page }, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.fallback()));
  return release;
}

const newPhotos = (length) =>
  Promise.all(
    Array.from({ length }, async (_, index) => file(`${index}.jpg`, await uniquePhoto())),
  );

async function assertStored(owner, { id }, expected) {
  const listing = await owner.get(`/listings/${id}`);
  assert.deepEqual(listing, { ...listing, ...expected });
}

test('Resubmit opens the correction that the phone holds, and sends that', async () => {
  const owner = await server.signIn();
  const listing = await reject(staff, (await postListing(owner, { price: 85_000 })).id);
  const person = await correctRentAndLeave(owner);
  await person.look('my-listings-unsaved');
  await chooseAction(person, 'Resubmit');
  await person.sees('You have unsaved changes');
  await assertStored(owner, listing, { status: 'rejected' });
  await person.press('Next');
  await person.press('Resubmit');
  await person.sees('Sent for verification');
  await person.seesNo('Unsaved changes on this phone');
  await assertStored(owner, listing, { status: 'pending_verification', price: 58_000 });
});

test('a draft that was saved during its uploads is submitted with every photo', async () => {
  const owner = await server.signIn();
  const { id } = await draftListing(owner);
  const person = await editFromMyListings(owner, 4);
  const releaseUploads = await holdRequests(person, '**/uploads');
  await addPhotos(person, newPhotos(5));
  await person.press('Save draft');
  await person.sees('Draft saved');
  await person.sees('Some photos have not uploaded yet');
  releaseUploads();
  await chooseAction(person, 'Submit');
  await hasUploaded(person, 8);
  await person.press('Submit');
  await person.sees('Sent for verification');
  assert.equal((await owner.get(`/listings/${id}`)).photos.length, 8);
});

test('a photo that arrives while the draft is being saved is not dropped', async () => {
  const owner = await server.signIn();
  const { id } = await draftListing(owner);
  const person = await editFromMyListings(owner, 4);
  const releaseUploads = await holdRequests(person, '**/uploads');
  const releaseSave = await holdRequests(person, `**/listings/${id}`);
  await addPhotos(person, newPhotos(1));
  await person.press('Save draft');
  releaseUploads();
  await hasUploaded(person, 4);
  releaseSave();
  await person.sees('Draft saved');
  await person.press('Finish');
  await hasUploaded(person, 4);
});

test('Submit does not send what another device has changed since', async () => {
  const owner = await server.signIn();
  const draft = await draftListing(owner);
  const person = await open(owner, 'my-listings');
  await person.press(/^Actions for/);
  await owner.patch(`/listings/${draft.id}`, { price: 85_000 });
  await person.press('Submit');
  await person.sees('This listing has changed since you saw it. Check it again.');
  await person.sees(/₹85,000/);
  await assertStored(owner, draft, { status: 'draft' });
  await chooseAction(person, 'Submit');
  await person.sees('Sent for verification');
});

test('Undo puts a removed photo back in its place, which leaves nothing to save', async () => {
  const owner = await server.signIn();
  const listing = await approve(staff, (await postListing(owner)).id);
  const person = await editFromMyListings(owner, 4);
  await person.press('Photo 2');
  await person.press('Remove');
  await person.look('posting-photo-removed');
  await person.press('Undo');
  await person.press('Save changes');
  await person.sees('Changes saved');
  await assertStored(owner, listing, { status: 'live', photos: listing.photos });
});

test('the form judges an edit against what staff approved, and names what they will check', async () => {
  const owner = await server.signIn();
  const listing = await approve(staff, (await postListing(owner, { deposit: 1_25_000 })).id);
  await owner.patch(`/listings/${listing.id}`, { deposit: 50_000, areaSqft: 1090 });
  const person = await editFromMyListings(owner, 3);
  await person.fill('Deposit', '1.25 L');
  await person.fill('Area', '1150');
  await person.press('Save changes');
  await person.sees(/To be checked: Area\./);
  await person.look('posting-reverification-area');
  await person.press('Keep editing');
  await person.fill('Area', '1100');
  await person.press('Save changes');
  await person.sees('Changes saved');
  await assertStored(owner, listing, { status: 'live', deposit: 1_25_000 });
});

test('the owner is told of a hidden number, in the form and on the listing', async () => {
  const owner = await server.signIn();
  const { id } = await approve(staff, (await postListing(owner)).id);
  const person = await editFromMyListings(owner, 3);
  await person.seesNo('Phone numbers are hidden');
  await person.fill('Description', 'East facing. Ring 91234 // 56789');
  await person.text(/in place of “91234 \/\/ 56789”/).scrollIntoViewIfNeeded();
  await person.look('posting-hidden-number');
  await person.press('Save changes');
  await person.sees('Changes saved');
  await person.visit(`listings/${id}`);
  await person.text('Phone numbers are hidden').scrollIntoViewIfNeeded();
  await person.look('detail-hidden-number');
});

test('Reopen does not go live without the phone’s correction, and Relist asks first', async () => {
  const owner = await server.signIn();
  const listing = await approve(staff, (await postListing(owner, { price: 85_000 })).id);
  await server.moveClockBy(45 * DAY);
  const person = await correctRentAndLeave(owner);
  await person.look('my-listings-unsaved-expired');
  await person.press('Reopen');
  await person.press('Discard');
  await person.press('Yes, discard');
  await person.press('Back');
  await chooseAction(person, 'Relist');
  await person.sees('Relist it as new?');
  await assertStored(owner, listing, { status: 'closed' });
});
