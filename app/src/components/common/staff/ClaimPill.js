import { useUser } from '../../../hooks/useUser';
import { useClaimsQuery } from '../../../redux/api/staffApi';
import { Pill } from '../../kit';

// Every row of a queue shares one answer, which refreshes with the queue.
const SHARED = { refetchOnMountOrArgChange: 5 };

/** Names the colleague who is working on an item, if there is one. */
export function ClaimPill({ itemId }) {
  const user = useUser();
  const claim = useClaimsQuery(undefined, SHARED).data?.items.find((one) => one.itemId === itemId);
  if (!claim || claim.staffId === user.id) return null;
  const label = claim.staffName ? `With ${claim.staffName}` : 'With a colleague';
  return <Pill tone="waiting" icon="user" label={label} />;
}
