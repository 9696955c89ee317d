import { useSelector } from 'react-redux';
import { isReopenable, sideOf } from '#domain/enquiries/lifecycle.js';
import { useUser } from '../../hooks/useUser';
import { useOpenEnquiryMutation } from '../../redux/api/enquiriesApi';
import { selectDraft } from '../../redux/slices/outboxSlice';
import { withToast } from '../../services/toasts';
import { Button, Notice, Text } from '../kit';
import { partyName } from './threadText';

function causeOf({ closedBy, otherParty, hasBlocked }, side) {
  if (otherParty.isDeleted) return 'The other person has deleted their account.';
  if (hasBlocked) return `You have blocked ${partyName(otherParty)}.`;
  if (closedBy === 'system') return 'The listing was removed.';
  return closedBy && `${closedBy === side ? 'You' : partyName(otherParty)} closed it.`;
}

/** Stands in for the message box of a closed thread. */
export function ClosedNote({ enquiry }) {
  const { id, listing, hasBlocked } = enquiry;
  const side = sideOf(enquiry, useUser().id);
  const draft = useSelector((state) => selectDraft(state, id));
  const [openEnquiry, { isLoading }] = useOpenEnquiryMutation();
  return (
    <>
      <Notice icon="lock" title="This enquiry is closed">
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
