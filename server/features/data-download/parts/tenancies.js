import { inArray } from 'drizzle-orm';
import { isPartyTo } from '../../tenancies/store.js';
import { rentEntries, tenancies } from '../../tenancies/tables.js';
import { allBut, byAge, eachPageOf, only } from './reading.js';

const terms = only(
  'id',
  'address',
  'landlordName',
  'tenantName',
  'rent',
  'deposit',
  'dueDay',
  'startDate',
  'endDate',
  'termMonths',
  'lockInMonths',
  'noticeMonths',
  'noticeBy',
  'noticeOn',
  'inviteeLast4',
  'createdAt',
);

function seenBy(user, tenancy) {
  const isLandlord = tenancy.landlordId === user.id;
  return {
    yourRole: isLandlord ? 'landlord' : 'tenant',
    ...terms(tenancy),
    landlordPan: isLandlord ? tenancy.landlordPan : undefined,
  };
}

const readTenancies = ({ db }, user) =>
  eachPageOf(
    () => db.select().from(tenancies),
    { where: isPartyTo(user), by: byAge(tenancies) },
    (tenancy) => seenBy(user, tenancy),
  );

async function* readEntries(services, user) {
  const { tenancyId, position } = rentEntries;
  for await (const page of readTenancies(services, user)) {
    const ids = page.map(({ id }) => id);
    yield* eachPageOf(
      () => services.db.select().from(rentEntries),
      { where: inArray(tenancyId, ids), by: { tenancyId, position } },
      allBut('position', 'paymentId'),
    );
  }
}

export const TENANCY_PARTS = {
  tenancies: { follows: [tenancies.tenantId, tenancies.landlordId], read: readTenancies },
  rentBookEntries: { follows: [rentEntries.tenancyId], read: readEntries },
};
