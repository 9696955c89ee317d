import { isDeepStrictEqual } from 'node:util';
import { changeTenancy, tellOtherParty, withTenancy } from './store.js';

export const setPan = (services, user, { id, landlordPan }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    if (landlordPan === tenancy.landlordPan) return;
    await changeTenancy(services, tenancy, { landlordPan });
    await tellOtherParty(services, tenancy, { kind: 'tenancy_pan_changed' });
  });

export const setSharers = (services, user, { id, ...sharers }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    if (Object.entries(sharers).every(([list, people]) => isDeepStrictEqual(people, tenancy[list])))
      return;
    await changeTenancy(services, tenancy, sharers);
    await tellOtherParty(services, tenancy, { kind: 'tenancy_pan_changed', variant: 'names' });
  });
