import { inArray } from 'drizzle-orm';
import { isOpenEnded } from '#domain/tenancies/schedule.js';
import { isPartyTo } from '../../tenancies/store.js';
import { rentEntries, tenancies, tenancyChanges } from '../../tenancies/tables.js';
import { allBut, byAge, eachPageOf, only } from './reading.js';

const terms = only(
  'id',
  'address',
  'landlordName',
  'tenantName',
  'coTenants',
  'rent',
  'maintenance',
  'yearlyRise',
  'steps',
  'isFirstMonthByDay',
  'deposit',
  'depositCarried',
  'dueDay',
  'startDate',
  'endAgreedOn',
  'isMonthToMonth',
  'termMonths',
  'lockInMonths',
  'noticeMonths',
  'noticeBy',
  'noticeOn',
  'earlierNotice',
  'inviteeLast4',
  'createdAt',
);

function seenBy(user, tenancy) {
  const isLandlord = tenancy.landlordId === user.id;
  return {
    yourRole: isLandlord ? 'landlord' : 'tenant',
    ...terms(tenancy),
    endDate: isOpenEnded(tenancy) ? null : tenancy.endDate,
    coOwners: isLandlord ? tenancy.coOwners : undefined,
    landlordPan: isLandlord ? tenancy.landlordPan : undefined,
  };
}

const readTenancies = ({ db }, user) =>
  eachPageOf(
    () => db.select().from(tenancies),
    { where: isPartyTo(user), by: byAge(tenancies) },
    (tenancy) => seenBy(user, tenancy),
  );

const readRowsOf = (table) =>
  async function* (services, user) {
    const { tenancyId, position } = table;
    for await (const page of readTenancies(services, user)) {
      const ids = page.map(({ id }) => id);
      yield* eachPageOf(
        () => services.db.select().from(table),
        { where: inArray(tenancyId, ids), by: { tenancyId, position } },
        allBut('position', 'paymentId'),
      );
    }
  };

export const TENANCY_PARTS = {
  tenancies: { follows: [tenancies.tenantId, tenancies.landlordId], read: readTenancies },
  rentBookEntries: { follows: [rentEntries.tenancyId], read: readRowsOf(rentEntries) },
  tenancyChanges: { follows: [tenancyChanges.tenancyId], read: readRowsOf(tenancyChanges) },
};
