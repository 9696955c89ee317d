import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { startThread } from '../support/enquiries.js';
import { reject } from '../support/listings.js';
import { noticesOf, signInAgain } from '../support/reports.js';

const { server, open } = await startBrowser();
const staff = await server.staff();

const REASON = 'Asks for money before a visit';

test('staff act on a report that was dismissed, the seeker is warned, and the reviewer is told', async () => {
  const { owner, seeker, id, listingId, path } = await startThread(server, { text: 'Is it free?' });
  await owner.post(`${path}/messages`, { text: 'Send 5000 to hold it' });
  const report = await seeker.post(`${path}/reports`, {
    reason: 'scam',
    note: 'Wants ₹5,000 first',
  });
  await staff.post(`/staff/reports/${report.id}/dismiss`);
  const victim = await open(seeker, `enquiries/${id}`);
  await victim.sees('Send 5000 to hold it');

  const person = await open(staff, 'staff?queue=reports');
  await person.press('All reports');
  await person.sees('Dismissed');
  await person.look('scams-all-reports');
  await person.press('Scam');
  await person.press('Take down');
  await person.press(REASON);
  await person.press('Also suspend its owner');
  await person.look('scams-take-down');
  await person.press('Take listing down');
  await person.sees('Listing taken down and account suspended');
  await person.sees('There is no further penalty to give.');
  await person.look('scams-decided');

  await victim.sees(/listing as a scam\. Send them no money/);
  await victim.look('scams-thread');
  await victim.visit('inbox');
  await victim.sees('Scam warning: send no money');
  await victim.look('scams-inbox');

  await staff.delete(`/staff/suspensions/${owner.user.id}`);
  await (await signInAgain(server, owner)).post(`/listings/${listingId}/submit`);
  await person.visit(`staff/listings/${listingId}`);
  await person.sees(new RegExp(`^It was taken down on .*${REASON}`));
  await person.sees('Scam (1)');
  await person.look('scams-review');
});

test('staff take down a listing that nobody reported, and warn of it later', async () => {
  const { seeker, listingId } = await startThread(server);
  const person = await open(staff, `listings/${listingId}`);
  await person.press('Reports and penalties');
  await person.press('Take down');
  await person.press('The details are false');
  await person.press('Take listing down');
  await person.sees('Warn of a scam');
  await person.look('scams-standing');
  assert.deepEqual(await noticesOf(seeker, 'scam_warning'), []);

  await person.press('Warn of a scam');
  await person.press(REASON);
  await person.press('Send the warning');
  await person.sees('Taken down as a scam');
  assert.equal((await noticesOf(seeker, 'scam_warning')).length, 1);
});

test('staff warn of a scammer who has deleted their account, and suspend the number', async () => {
  const { owner, seeker, id, path } = await startThread(server);
  await owner.post(`${path}/messages`, { text: 'Send 5000 to hold it' });
  await seeker.post(`${path}/reports`, { reason: 'scam' });
  await owner.delete('/me');

  const person = await open(staff, 'staff?queue=reports');
  await person.press(/Deleted account/);
  await person.sees(/^They have deleted their account/);
  await person.sees('Send 5000 to hold it');
  await person.look('scams-leaver');
  await person.press('Take down');
  await person.press(REASON);
  await person.press('Also suspend its owner');
  await person.press('Take listing down');
  await person.sees('Listing taken down and account suspended');

  const victim = await open(seeker, `enquiries/${id}`);
  await victim.sees(/listing as a scam\. Send them no money/);
  await victim.look('scams-leaver-thread');
  await assert.rejects(signInAgain(server, owner), /403.*suspended/);
});

test('a profile says how others see a name that is no longer allowed', async () => {
  const owner = await server.signIn({ name: 'Ravi 91234 56789' });
  const person = await open(owner, 'profile');
  await person.sees('Others see you as “Ravi”');
  await person.look('profile-hidden-name');
});

test('a thread tells of a suspension, and reopens once that is lifted', async () => {
  const { owner, seeker, id } = await startThread(server);
  await staff.post(`/staff/listings/${await server.addListing(owner)}/suspend`, { reason: REASON });
  const person = await open(seeker, `enquiries/${id}`);
  await person.sees('We have suspended this person. Send them no money.');
  await person.seesNo('Reopen enquiry');
  await staff.delete(`/staff/suspensions/${owner.user.id}`);
  await person.sees('It closed during a suspension, which has been lifted.');
  await person.press('Reopen enquiry');
  await person.seesNo('This enquiry is closed');
});

test('the number of a deleted account can be unblocked from its old thread', async () => {
  const { owner, seeker, id, path } = await startThread(server);
  await owner.post(`${path}/block`);
  await seeker.delete('/me');
  const person = await open(owner, `enquiries/${id}`);
  await person.sees(/Their number stays blocked/);
  await person.press('More actions');
  await person.press('Unblock');
  await person.seesNo(/Their number stays blocked/);
});

test('followers read a rejected edit as a pause, on its page, the shortlist and the thread', async () => {
  const { owner, seeker, id, listingId } = await startThread(server);
  await seeker.put(`/shortlist/${listingId}`);
  await owner.patch(`/listings/${listingId}`, { price: 45_000 });
  await reject(staff, listingId);
  const person = await open(seeker, 'inbox');
  for (const page of [`enquiries/${id}`, 'shortlist', `listings/${listingId}`]) {
    await person.visit(page);
    await person.sees('Off the market for now');
  }
  await person.seesNo(/^Verified \d/);
  await person.look('scams-paused');
});
