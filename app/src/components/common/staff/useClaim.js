import { useEffect, useEffectEvent, useState } from 'react';
import { CLAIM } from '#domain/staff/desk.js';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useUser } from '../../../hooks/useUser';
import { useClaimItemMutation, useReleaseItemMutation } from '../../../redux/api/staffApi';
import { withToast } from '../../../services/toasts';

/** Sends requests one after another, or a renewal could land after a release and claim again. */
function newLine() {
  let last = Promise.resolve();
  return (send) => (last = last.then(send));
}

/**
 * Claims a queue's item while the component is mounted and `isOpen`, and releases it after. A claim
 * that cannot be made holds nobody up, since the decision has guards of its own.
 *
 * @returns {{ state: 'asking' | 'mine' | 'theirs' | 'lapsed', isHeldUp: boolean,
 *   holderName?: string, take: () => Promise<void> }} `isHeldUp` until `take` takes it over from a
 *   colleague, or takes a lapsed one again.
 */
export function useClaim(itemId, isOpen) {
  const user = useUser();
  const isForeground = useIsForeground();
  const [claimItem] = useClaimItemMutation();
  const [releaseItem] = useReleaseItemMutation();
  const [inTurn] = useState(newLine);
  const [answer, setAnswer] = useState();
  const [lapsedId, setLapsedId] = useState();
  const isLapsed = lapsedId === itemId;
  const isWanted = isOpen && !isLapsed;

  const renew = useEffectEvent(() =>
    inTurn(() => claimItem({ id: itemId })).then(({ data }) =>
      setAnswer((last) => data ?? (last?.itemId === itemId ? last : { itemId, staffId: user.id })),
    ),
  );

  useEffect(() => {
    if (!isWanted) return undefined;
    const timer = setTimeout(() => setLapsedId(itemId), CLAIM.renewal.forAtMost);
    return () => {
      clearTimeout(timer);
      inTurn(() => releaseItem(itemId));
    };
  }, [itemId, isWanted, inTurn, releaseItem]);

  // In the background, as during a call to the customer, the claim is left to run its time.
  useEffect(() => {
    if (!isWanted || !isForeground) return undefined;
    renew();
    const timer = setInterval(() => renew(), CLAIM.renewal.every);
    return () => clearInterval(timer);
  }, [itemId, isWanted, isForeground]);

  async function take() {
    const claim = await inTurn(() => withToast(claimItem({ id: itemId, takeOver: !isLapsed })));
    if (!claim) return;
    setAnswer(claim);
    setLapsedId();
  }

  function stateNow() {
    if (!isOpen) return 'mine';
    if (isLapsed) return 'lapsed';
    if (answer?.itemId !== itemId) return 'asking';
    return answer.staffId === user.id ? 'mine' : 'theirs';
  }

  const state = stateNow();
  const isHeldUp = state === 'theirs' || state === 'lapsed';
  return { state, isHeldUp, holderName: answer?.staffName, take };
}
