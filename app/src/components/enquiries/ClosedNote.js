import { useSelector } from 'react-redux';
import { CLOSING_CAUSES, isWarned } from '#domain/enquiries/causes.js';
import { isReopenable, sideOf } from '#domain/enquiries/lifecycle.js';
import { useUser } from '../../hooks/useUser';
import { useOpenEnquiryMutation } from '../../redux/api/enquiriesApi';
import { selectDraft } from '../../redux/slices/outboxSlice';
import { withToast } from '../../services/toasts';
import { Button, Notice, Text } from '../kit';
import { partyName } from './threadText';

function causeOf({ closedBy, closedFor, otherParty, hasBlocked }, side) {
  const cause = CLOSING_CAUSES[closedFor];
  if (isWarned({ closedFor }, side)) return cause[side];
  if (otherParty.isDeleted) {
    return hasBlocked
      ? 'The other person has deleted their account. Their number stays blocked.'
      : CLOSING_CAUSES.account_deleted[side];
  }
  if (hasBlocked) return `You have blocked ${partyName(otherParty)}.`;
  if ([null, 'system'].includes(closedBy)) return cause?.[side];
  return closedBy === side ? 'You closed it.' : `${partyName(otherParty)} closed it.`;
}

/** Stands in for the message box of a closed thread. */
export function ClosedNote({ enquiry }) {
  const { id, listing, hasBlocked } = enquiry;
  const side = sideOf(enquiry, useUser().id);
  const draft = useSelector((state) => selectDraft(state, id));
  const [openEnquiry, { isLoading }] = useOpenEnquiryMutation();
  const look = isWarned(enquiry, side) ? { tone: 'bad' } : { icon: 'lock' };
  return (
    <>
      <Notice {...look} title="This enquiry is closed">
        {causeOf(enquiry, side)}
      </Notice>
      {Boolean(draft) && (
        <Text selectable color="muted" numberOfLines={5}>{`Draft: ${draft}`}</Text>
      )}
      {side === 'seeker' && !hasBlocked && isReopenable(enquiry, listing) && (
        <Button
          title="Reopen enquiry"
          writes
          isBusy={isLoading}
          onPress={() => withToast(openEnquiry({ listingId: listing.id }))}
        />
      )}
    </>
  );
}
