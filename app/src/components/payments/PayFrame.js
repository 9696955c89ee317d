import { useSelector } from 'react-redux';
import { selectAttempt } from '../../redux/slices/paymentAttemptSlice';
import { EmptyState, FormSkeleton, Screen } from '../kit';
import { Pending } from '../kit/QueryView';
import { UnseenPayment } from './UnseenPayment';

/**
 * The Screen of every part of Pay. An attempt whose outcome the payer has not seen takes the place
 * of its content, so no payment can start before they have.
 * @param {{ ownKey?: string }} props The key of an attempt that the content itself answers for.
 */
export function PayFrame({ title = 'Pay', actions, onBack, ownKey, children }) {
  const { key } = useSelector(selectAttempt);
  const isUnseen = Boolean(key) && key !== ownKey;
  return (
    <Screen title={title} actions={actions} onBack={!isUnseen && onBack}>
      {isUnseen ? <UnseenPayment attemptKey={key} /> : children}
    </Screen>
  );
}

export const NothingToPay = ({ icon, title = 'Nothing to pay here', message, action }) => (
  <PayFrame>
    <EmptyState icon={icon} title={title} message={message} action={action} />
  </PayFrame>
);

const UNPAYABLE = ['own_listing', 'listing_not_live', 'owner_unavailable'];

export const PayPending = ({ query }) =>
  UNPAYABLE.includes(query.error?.code) ? (
    <NothingToPay icon="slash" title="You cannot pay this here" message={query.error.message} />
  ) : (
    <PayFrame>
      <Pending query={query} skeleton={<FormSkeleton />} />
    </PayFrame>
  );
