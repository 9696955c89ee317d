import { CHANGE_KINDS } from '#domain/accounts/waiting-changes.js';
import { hasLapsed } from '#domain/enquiries/visit-timetable.js';
import { inWaitingOrder } from '#domain/home/waiting.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useWaitingQuery } from '../../redux/api/homeApi';
import { useWaitingChangesQuery } from '../../redux/api/waitingChangesApi';
import { useRentAgenda } from './useRentAgenda';
import { useUnfinishedPayment } from './useUnfinishedPayment';
import { useUnsubmittedListing } from './useUnsubmittedListing';

/** Every signed-in device shows what is about to change. */
function useAccountChanges() {
  const query = useWaitingChangesQuery();
  useRefreshOnReturn(query);
  // A newer server may have kinds that this app lacks. Its inbox still tells of those.
  return (query.data?.changes ?? [])
    .filter(({ kind }) => kind in CHANGE_KINDS)
    .map((change) => ({ kind: 'account_change', id: change.id, change }));
}

/** A copy kept offline may hold visits that are over. */
function useServersItems(now) {
  const query = useWaitingQuery();
  useRefreshOnReturn(query);
  return (query.data?.items ?? []).filter((item) => {
    const visit = item.proposal ?? item;
    return visit.kind !== 'visit' || !hasLapsed(visit, now);
  });
}

/** All that waits for the user, on the server or on this device, most pressing first. */
export function useWaiting(now) {
  const items = [
    ...useAccountChanges(),
    ...useUnfinishedPayment(now),
    ...useServersItems(now),
    ...useRentAgenda(),
    ...useUnsubmittedListing(),
  ];
  return inWaitingOrder(items, now);
}
