// Every kind of notice in the catalogue, opened from the inbox.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTICES } from '#domain/notices/catalogue.js';
import { setStaff } from '../../server/features/accounts/users.js';
import { notify } from '../../server/features/notifications/notify.js';
import { inBatches } from '../../server/plumbing/db/batches.js';
import { requestAgreement } from '../support/agreements.js';
import { book } from '../support/bookings.js';
import { startBrowser } from '../support/browser.js';
import { startThread } from '../support/enquiries.js';
import { addPayoutAccount, payAndSettle } from '../support/payments.js';
import { addTenancy, shareTenancy } from '../support/tenancies.js';

const { server, open } = await startBrowser();

const KINDS_TO_A_PAGE = 20;
const DEAD_END = /^(Not found|Not allowed|That did not load|This screen could not be shown)$/;

const titledBy = (kind) => ({ kind, variant: 'verbatim', values: { title: kind, body: 'News' } });

async function opensEveryKind(member, about) {
  for (const kinds of inBatches(Object.keys(NOTICES), KINDS_TO_A_PAGE)) {
    await notify(
      server.services,
      kinds.map((kind) => ({ ...titledBy(kind), userId: member.user.id, about })),
    );
    const viewport = { width: 390, height: 120 * KINDS_TO_A_PAGE };
    const { page, text, skeleton } = await open(member, 'inbox', { viewport });
    for (const kind of kinds) {
      await text(kind).click();
      await page.waitForURL(({ pathname }) => pathname !== '/app/inbox');
      await skeleton.waitFor({ state: 'detached' });
      assert.equal(await text(DEAD_END).count(), 0, kind);
      await page.goBack();
    }
    await page.context().close();
  }
}

test('every kind of notice opens something, also once what it was about has gone', async () => {
  const member = await server.newStaff();
  const { owner, id: enquiryId, listingId } = await startThread(server, { seeker: member });
  await addPayoutAccount(owner);
  const tenancy = await shareTenancy(server, owner, member, { role: 'landlord' });
  const about = {
    enquiryId,
    listingId,
    tenancyId: tenancy.id,
    paymentId: (await payAndSettle(server, member, { listingId })).id,
    agreementId: (await requestAgreement(member)).id,
    bookingId: (await book(member)).id,
    helpId: (await member.post('/help', { text: 'Where is my receipt?' })).id,
  };
  await opensEveryKind(member, about);

  await owner.delete(`${tenancy.path}/other-party`);
  await owner.delete(`/listings/${listingId}`);
  await owner.delete('/me');
  await setStaff(server.services, member.user.phoneE164, false);
  await opensEveryKind(member, about);
});

test('a declined invitation and a removal each say what happened, and where to go', async () => {
  const [member, landlord] = [await server.signIn(), await server.signIn()];
  const invited = { role: 'landlord', otherPhone: member.user.phoneE164 };
  const shared = await shareTenancy(server, landlord, member, invited);
  await landlord.delete(`${shared.path}/other-party`);
  await member.post(`${(await addTenancy(server, landlord, invited)).path}/decline`);

  const person = await open(member, 'inbox');
  await person.tap(person.text('You are invited to share a rent book').first());
  await person.sees('You no longer have this rent book');
  await person.look('tenancy-gone');
  await person.press('Back');
  await person.press('You were removed from a rent book');
  await person.sees(/ask them to invite you again/);
  await person.look('notice');
  await person.press('Open tenancies');
  await person.sees('No tenancies yet');
});
