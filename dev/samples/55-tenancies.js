import { addMonths } from '#domain/basics/months.js';
import { addDays, istDate } from '#domain/basics/time.js';
import { tenancySchema } from '#domain/tenancies/input.js';
import { periodsOf } from '#domain/tenancies/schedule.js';
import { disputeEntry } from '../../server/features/tenancies/answers.js';
import { openBook } from '../../server/features/tenancies/books.js';
import { proposeChange } from '../../server/features/tenancies/changes.js';
import { recordCharge, recordRent } from '../../server/features/tenancies/entries.js';
import { acceptInvitation } from '../../server/features/tenancies/invitations.js';
import { createTenancy } from '../../server/features/tenancies/starting.js';

async function add(services, { seeker, owner }) {
  const today = istDate(services.clock.now());
  const letOut = (terms) =>
    createTenancy(
      services,
      owner,
      tenancySchema.parse({
        role: 'landlord',
        landlordName: owner.name,
        landlordPan: 'ABCPE1234F',
        termMonths: 11,
        ...terms,
      }),
    );
  function record(user, tenancy, index, amount = tenancy.rent) {
    const { month, dueDate } = periodsOf(tenancy)[index];
    return recordRent(services, user, {
      id: tenancy.id,
      kind: 'outside',
      mode: 'upi',
      month,
      amount,
      date: dueDate,
    });
  }

  const flat = await letOut({
    tenantName: seeker.name,
    otherPhone: seeker.phoneE164,
    address: 'Flat 12, Sample Court, HSR Layout, Bangalore 560102',
    rent: 28_000,
    deposit: 120_000,
    startDate: addMonths(addDays(today, 3), -6),
    lockInMonths: 3,
  });
  await acceptInvitation(services, seeker, flat);
  for (let index = 0; index < 5; index += 1) await record(owner, flat, index);
  await record(seeker, flat, 5);

  const [past, next, afterNext] = [4, 6, 7].map((index) => periodsOf(flat)[index]);
  const bill = (month, details) =>
    recordCharge(services, owner, { id: flat.id, month, ...details });
  await bill(next.month, { meter: { from: 4120, to: 4298, rate: 8 } });
  await bill(past.month, { amount: 1500, note: 'Geyser repair' });
  const repair = (await openBook(services, flat)).entries.at(-1);
  const note = 'The geyser was already leaking when I moved in.';
  await disputeEntry(services, seeker, { id: flat.id, entryId: repair.id, note });
  await proposeChange(services, owner, {
    id: flat.id,
    kind: 'maintenance',
    from: afterNext.month,
    maintenance: 1200,
    note: 'The society has begun charging for water.',
  });

  const shop = await letOut({
    tenantName: 'Sample Stores',
    address: 'Shop 3, Sample Market, Jayanagar, Bangalore 560041',
    rent: 42_000,
    yearlyRise: 5,
    maintenance: 3000,
    deposit: 250_000,
    startDate: addMonths(addDays(today, -6), -13),
    termMonths: 60,
  });
  for (const [index, { rent, maintenance }] of periodsOf(shop).slice(0, 13).entries()) {
    await record(owner, shop, index, rent + maintenance);
  }
  await record(owner, shop, 13, 20_000);
}

export default { label: 'tenancies', add };
