import { useEffect, useEffectEvent, useState } from 'react';
import { CLAIM } from '#domain/staff/desk.js';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useUser } from '../../../hooks/useUser';
import { useClaimItemMutation, useReleaseItemMutation } from '../../../redux/api/staffApi';
import { withToast } from '../../../services/toasts';

/**
 * Claims a queue's item while the component is mounted and `isOpen`, and releases it after. A claim
 * that cannot be made holds nobody up, since the decision has guards of its own.
 *
 * @returns {{ state: 'asking' | 'mine' | 'theirs' | 'lapsed', holderName?: string,
 *   take: () => Promise<void> }} `take` takes it over from a colleague, or takes a lapsed one again.
 */
export function useClaim(itemId, isOpen) {
  const user = useUser();
  const isForeground = useIsForeground();
  const [claimItem] = useClaimItemMutation();
  const [releaseItem] = useReleaseItemMutation();
  const [answer, setAnswer] = useState();
  const [lapsedId, setLapsedId] = useState();
  const isLapsed = lapsedId === itemId;
  const isWanted = isOpen && !isLapsed;

  const renew = useEffectEvent(() =>
    claimItem({ id: itemId }).then(({ data }) =>
      setAnswer((last) => data ?? (last?.itemId === itemId ? last : { itemId, staffId: user.id })),
    ),
  );

  useEffect(() => {
    if (!isWanted) return undefined;
    const timer = setTimeout(() => setLapsedId(itemId), CLAIM.renewal.forAtMost);
    return () => {
      clearTimeout(timer);
      releaseItem(itemId);
    };
  }, [itemId, isWanted, releaseItem]);

  // In the background, as during a call to the customer, the claim is left to run its time.
  useEffect(() => {
    if (!isWanted || !isForeground) return undefined;
    renew();
    const timer = setInterval(() => renew(), CLAIM.renewal.every);
    return () => clearInterval(timer);
  }, [itemId, isWanted, isForeground]);

  async function take() {
    const claim = await withToast(claimItem({ id: itemId, takeOver: !isLapsed }));
    if (!claim) return;
    setAnswer(claim);
    setLapsedId();
  }

  function state() {
    if (!isOpen) return 'mine';
    if (isLapsed) return 'lapsed';
    if (answer?.itemId !== itemId) return 'asking';
    return answer.staffId === user.id ? 'mine' : 'theirs';
  }

  return { state: state(), holderName: answer?.staffName, take };
}
