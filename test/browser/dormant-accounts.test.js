import { test } from 'node:test';
import { MINUTE } from '#domain/basics/time.js';
import { startBrowser } from '../support/browser.js';
import { dormantMember, holderOf, leaveUnused } from '../support/dormancy.js';
import { startThread } from '../support/enquiries.js';
import { addPayoutAccount } from '../support/payments.js';
import { shareTenancy } from '../support/tenancies.js';

const { server, open } = await startBrowser();

async function enterCodeFor({ user: { phoneE164 } }) {
  const person = await open(server.nobody);
  await person.fill('Mobile number', phoneE164);
  await person.press('Send code');
  await person.field('Code').waitFor();
  await person.fill('Code', await server.codeSentTo(phoneE164));
  await person.sees('Have you used Chaabi before?');
  return person;
}

async function agree(staff) {
  await staff.press('Agree');
  await staff.fill('How you checked', 'Their tenant knows the voice');
  await staff.look('recovery-agree');
  await staff.press('Yes, it is theirs');
}

test('an owner proves their account, though their code runs out meanwhile', async () => {
  const owner = await server.signIn({ name: 'Test Owner' });
  await addPayoutAccount(owner, { accountNo: '501000994321' });
  await leaveUnused(server, owner);
  const person = await enterCodeFor(owner);

  await person.fill('Name on the account', 'test owner');
  await person.press('This is my account');
  await person.sees('That does not match. You have 4 tries left.');
  await person.look('dormant-proof');

  await server.moveClockBy(6 * MINUTE);
  await person.fill('Last 4 digits of your bank account', '4321');
  await person.press('This is my account');
  await person.sees('Your code ran out, so we have sent another.');
  await person.fill('Code', await server.codeSentTo(owner.user.phoneE164));
  await person.press('Profile');
  await person.sees('Test Owner');
});

test('someone who misses five times follows their recovery until two staff let them in', async () => {
  const member = await dormantMember(server, { name: 'Test Returner' });
  await addPayoutAccount(member);
  await shareTenancy(server, member, await server.signIn(), { role: 'landlord' });
  await leaveUnused(server, member);
  const person = await enterCodeFor(member);
  await person.fill('Name on the account', 'Wrong');
  for (const words of [/4 tries/, /3 tries/, /2 tries/, /one try/, /will ring this number/]) {
    await person.press('This is my account');
    await person.sees(words);
  }
  await person.look('dormant-waiting');
  await person.press('Check again');
  await person.sees('Nothing has changed yet');

  for (const [index, outcome] of ['Agreed by one', 'Given back'].entries()) {
    const staff = await open(await server.staff(index), 'staff?queue=recoveries');
    await staff.sees('Test Returner');
    await staff.look('recovery-queue');
    await staff.press(/Test Returner/);
    await staff.sees('HDFC Bank');
    await staff.look('recovery');
    await agree(staff);
    await staff.sees(outcome);
    await staff.seesNo('Agree');
    await staff.seesNo('Is the account theirs?');
  }

  await person.press('Check again');
  await person.press('Profile');
  await person.sees('Test Returner');
});

test('a new holder starts afresh, and staff clear their number and return the old account', async () => {
  const { owner, seeker, path } = await startThread(server);
  await owner.post(`${path}/block`);
  await leaveUnused(server, seeker);
  const person = await enterCodeFor(seeker);
  await person.press('I am new to this number');
  await person.press('Yes, start afresh');
  await person.field('Your name').waitFor();

  const staff = await open(await server.staff(), 'staff?queue=recoveries');
  await staff.press('Look up a number');
  await staff.fill('Mobile number', '98765');
  await staff.press(/^Look up$/);
  await staff.sees('Enter a 10-digit mobile number');
  await staff.fill('Mobile number', seeker.user.phoneE164);
  await staff.press(/^Look up$/);
  await staff.sees('Set aside');
  await staff.look('number');

  await staff.press('Clear for a new holder');
  await staff.fill('Reason', 'Seen the carrier’s letter');
  await staff.press('Yes, clear it');
  await staff.sees('Nothing is held against this number.');

  await staff.press('Give back');
  await staff.fill('Their number now', '91234 50001');
  await staff.fill('How you checked', 'They knew the listing that they asked about');
  await staff.look('give-back');
  await staff.press('Ask a colleague');
  await staff.sees('Agreed by one');
  await staff.press('Refuse');
  await staff.press('Could not be reached');
  await staff.press('Yes, refuse it');
  await staff.sees('The account stays as it was.');
});

test('a tenant’s rent book says that the landlord’s number has changed hands', async () => {
  const [landlord, tenant] = [await server.signIn(), await server.signIn()];
  await addPayoutAccount(landlord);
  await shareTenancy(server, landlord, tenant, { role: 'landlord' });
  await leaveUnused(server, landlord);
  await (await holderOf(server, landlord)).signsIn({ startAfresh: true });

  const person = await open(tenant, 'inbox');
  await person.press(/Your landlord’s number has a new holder/);
  await person.sees(/^The other person’s number now belongs to someone else/);
  await person.press(/^Pay/);
  await person.sees(/cannot be paid through Chaabi/);
  await person.look('rent-to-set-aside-landlord');
});
