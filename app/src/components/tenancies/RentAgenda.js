import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate } from '#domain/basics/time.js';
import { CHANGE_KINDS } from '#domain/tenancies/changes.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRentAgendaQuery } from '../../redux/api/tenanciesApi';
import { isAsBegun, selectUpiPayment } from '../../redux/slices/upiPaymentSlice';
import { Card, Text, Touchable, useIsTextLarge } from '../kit';
import { PROPOSED_BY } from './Changes';
import { InvitationLink } from './Invitation';
import { LinkCard } from './LinkCard';
import { PayRentButton } from './PayRentButton';
import { UpiQuestion } from './upi/UpiQuestion';

function RentDue({ rent }) {
  const { tenancyId, address, left, disputed, toPay, dueDate, state, upi } = rent;
  const navigation = useNavigation();
  const isStacked = useIsTextLarge() || Boolean(upi);
  const isOverdue = state === 'overdue';
  const amount = left - disputed;
  return (
    <Card isOutlined className={isStacked ? '' : 'flex-row items-center'}>
      <Touchable
        className={isStacked ? '' : 'flex-1'}
        onPress={() => navigation.navigate('Tenancy', { id: tenancyId })}
      >
        <Text variant="caption" weight="semibold" color={isOverdue ? 'bad' : 'forest'}>
          {isOverdue
            ? `Rent overdue since ${formatDate(dueDate)}`
            : `Next rent due ${formatDate(dueDate)}`}
        </Text>
        <Text variant="section">{formatRupees(amount)}</Text>
        {toPay > amount && (
          <Text variant="caption" color="label">{`${formatRupees(toPay)} is due in all`}</Text>
        )}
        <Text variant="caption" color="muted" numberOfLines={1}>
          {address}
        </Text>
      </Touchable>
      <PayRentButton rent={rent} isSmall title="Pay" />
    </Card>
  );
}

function Lettings({ lettings: { overdue, overdueCount, toConfirm, toAnswer } }) {
  const waiting = toConfirm + toAnswer;
  return (
    <>
      {overdue > 0 && (
        <LinkCard
          icon="alert-circle"
          title={`${formatRupees(overdue)} is overdue to you`}
          detail={overdueCount === 1 ? 'In one tenancy' : `In ${overdueCount} tenancies`}
          opens={['Lettings', { only: 'overdue' }]}
        />
      )}
      {waiting > 0 && (
        <LinkCard
          icon="check-circle"
          title={waiting === 1 ? 'One entry waits for you' : `${waiting} entries wait for you`}
          detail={
            toAnswer > 0
              ? 'See what your tenants recorded or dispute'
              : 'Confirm what your tenants recorded'
          }
          opens={['Lettings', { only: 'waiting' }]}
        />
      )}
    </>
  );
}

export const ProposalLink = ({ proposal: { tenancyId, kind, proposedBy, address } }) => (
  <LinkCard
    icon="edit-3"
    title={PROPOSED_BY[proposedBy]}
    detail={`${CHANGE_KINDS[kind].label} · ${address}`}
    opens={['Tenancy', { id: tenancyId }]}
  />
);

/** For Home: the next rent to pay, what is overdue to a landlord, and what waits for an answer. */
export function RentAgenda() {
  const query = useRentAgendaQuery();
  const begun = useSelector(selectUpiPayment);
  useRefreshOnReturn(query);
  if (!query.data) return null;
  const { nextDue, rentsDue, lettings, invitations, proposals } = query.data;
  // Once that month has moved on, the landlord has recorded the payment or it was made another way.
  const isUnanswered = rentsDue.some(
    (rent) =>
      isAsBegun(begun, rent) ||
      (rent.tenancyId === begun.tenancyId && rent.month < begun.row.month),
  );
  return (
    <>
      {isUnanswered && <UpiQuestion payment={begun} />}
      {nextDue && !(isUnanswered && isAsBegun(begun, nextDue)) && <RentDue rent={nextDue} />}
      <Lettings lettings={lettings} />
      {proposals[0] && <ProposalLink proposal={proposals[0]} />}
      {invitations[0] && <InvitationLink invitation={invitations[0]} />}
    </>
  );
}
