import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatInstant } from '#domain/basics/time.js';
import { useClosedAttemptQuery } from '../../redux/api/paymentsApi';
import {
  attemptAnswered,
  attemptTookNothing,
  missedPaymentSeen,
  selectAttempt,
  selectAttemptAmount,
} from '../../redux/slices/paymentAttemptSlice';
import { Body, Button, EmptyState, Notice } from '../kit';
import { Pending } from '../kit/QueryView';
import { goToPayment } from './ContinueButton';
import { PaymentDetails } from './PaymentDetails';
import { useWatchedPayment } from './useWatchedPayment';

const Reminder = ({ children }) => (
  <Notice tone="waiting" title="Before you pay, check your last payment">
    {children}
  </Notice>
);

/** @param {{ charged?: object }} props The payment, if it has taken money or still may. */
function WaysOn({ charged }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { key } = useSelector(selectAttempt);
  const goOn = () => dispatch(charged ? missedPaymentSeen(charged) : attemptTookNothing(key));

  function leave() {
    navigation.goBack();
    goOn();
  }

  function carryOn() {
    dispatch(attemptAnswered({ key, paymentId: charged.id }));
    goToPayment(navigation, charged);
  }

  const done = charged?.action
    ? { title: 'Continue payment', icon: 'lock', writes: true, onPress: carryOn }
    : { title: 'Done', onPress: leave };
  const startAnew = { title: 'Start a new payment', onPress: goOn };
  const [likelier, other] = charged ? [done, startAnew] : [startAnew, done];
  return (
    <>
      <Button {...likelier} />
      <Button {...other} kind="quiet" isSmall />
    </>
  );
}

function Made({ found }) {
  const payment = useWatchedPayment('payment', found.id).currentData ?? found;
  return (
    <Body footer={<WaysOn charged={payment.status === 'failed' ? undefined : payment} />}>
      <Reminder>{`You sent it on ${formatInstant(payment.createdAt)}.`}</Reminder>
      <PaymentDetails payment={payment} />
    </Body>
  );
}

function NeverMade() {
  const amount = formatRupees(useSelector(selectAttemptAmount));
  const time = formatInstant(useSelector(selectAttempt).openedAt);
  return (
    <Body footer={<WaysOn />}>
      <EmptyState
        icon="slash"
        title="Nothing was charged"
        message={`On ${time} you began a payment of ${amount}. It was not made, and cannot go through later.`}
      />
    </Body>
  );
}

/** What became of an attempt whose outcome never reached the payer. Asking ends it for good. */
export function UnseenPayment({ attemptKey }) {
  // A Pay screen that lies beneath another must not call off what that one is sending.
  const query = useClosedAttemptQuery(attemptKey, { skip: !useIsFocused() });
  if (!query.currentData) {
    return (
      <Body>
        <Reminder>It may have gone through, so we must find out before you start another.</Reminder>
        <Pending query={query} />
      </Body>
    );
  }
  const { payment } = query.currentData;
  return payment ? <Made found={payment} /> : <NeverMade />;
}
