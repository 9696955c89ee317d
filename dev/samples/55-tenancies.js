import { addMonths } from '#domain/basics/months.js';
import { addDays, istDate } from '#domain/basics/time.js';
import { tenancySchema } from '#domain/tenancies/input.js';
import { periodsOf } from '#domain/tenancies/schedule.js';
import { recordRent } from '../../server/features/tenancies/entries.js';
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

  const shop = await letOut({
    tenantName: 'Sample Stores',
    address: 'Shop 3, Sample Market, Jayanagar, Bangalore 560041',
    rent: 42_000,
    deposit: 250_000,
    startDate: addMonths(addDays(today, -6), -10),
  });
  for (let index = 0; index < 10; index += 1) await record(owner, shop, index);
  await record(owner, shop, 10, 20_000);
}

export default { label: 'tenancies', add };
