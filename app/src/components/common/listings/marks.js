import { useSelector } from 'react-redux';
import { selectEnquiryId } from '../../../redux/api/enquiriesApi';
import { selectIsSeen } from '../../../redux/slices/browsingSlice';

export const VERIFIED = { label: 'Verified', icon: 'check-decagram' };

const CONTACTED = { label: 'Contacted', icon: 'message-circle', tone: 'info' };
const SEEN = { label: 'Seen', icon: 'eye', tone: 'neutral' };

/** How far the user has gone with a listing, as a Pill's props. The phone knows, so search is not asked. */
export const useMark = (listingId) =>
  useSelector((state) => {
    if (selectEnquiryId(state, listingId)) return CONTACTED;
    return selectIsSeen(state, listingId) ? SEEN : undefined;
  });
