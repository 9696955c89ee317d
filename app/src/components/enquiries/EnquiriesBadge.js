import { useUser } from '../../hooks/useUser';
import { useEnquirySummaryQuery } from '../../redux/api/enquiriesApi';
import { CountBadge } from '../kit';

export function EnquiriesBadge() {
  const { data } = useEnquirySummaryQuery(undefined, { skip: !useUser() });
  return <CountBadge isInBar count={data && data.unread.received + data.unread.sent} />;
}
