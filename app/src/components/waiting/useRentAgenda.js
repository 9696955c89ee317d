import { useSelector } from 'react-redux';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRentAgendaQuery } from '../../redux/api/tenanciesApi';
import { isAsBegun, selectUpiPayment } from '../../redux/slices/upiPaymentSlice';

/** The next rent to pay, what is overdue to a landlord, and what waits for an answer. */
export function useRentAgenda() {
  const query = useRentAgendaQuery();
  const begun = useSelector(selectUpiPayment);
  useRefreshOnReturn(query);
  if (!query.data) return [];
  const { nextDue, rentsDue, lettings, invitations, proposals } = query.data;
  // Once that month has moved on, the landlord has recorded the payment or it was made another way.
  const isUnanswered = rentsDue.some(
    (rent) =>
      isAsBegun(begun, rent) ||
      (rent.tenancyId === begun.tenancyId && rent.month < begun.row.month),
  );
  const hasRentToPay = nextDue && !(isUnanswered && isAsBegun(begun, nextDue));
  return [
    isUnanswered && { kind: 'upi_question', payment: begun },
    hasRentToPay && {
      kind: nextDue.state === 'overdue' ? 'rent_overdue' : 'rent_due',
      rent: nextDue,
    },
    lettings.overdue > 0 && { kind: 'overdue_to_landlord', ...lettings },
    lettings.toConfirm + lettings.toAnswer > 0 && { kind: 'rent_entries', ...lettings },
    proposals[0] && { kind: 'tenancy_change', proposal: proposals[0] },
    invitations[0] && { kind: 'tenancy_invitation', invitation: invitations[0] },
  ].filter(Boolean);
}
