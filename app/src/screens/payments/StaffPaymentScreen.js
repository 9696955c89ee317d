import { useState } from 'react';
import { formatPhone } from '#domain/accounts/accounts.js';
import { canMove } from '#domain/basics/lifecycle.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { PAYMENT_LIFECYCLE } from '#domain/payments/lifecycle.js';
import { Claimed } from '../../components/common/staff/Claimed';
import { StaffHistory } from '../../components/common/staff/StaffHistory';
import { Body, Button, Fact, Notice, QueryView, Screen, ReasonSheet } from '../../components/kit';
import { PaymentDetails } from '../../components/payments/PaymentDetails';
import { useWatchedPayment } from '../../components/payments/useWatchedPayment';
import { useRefundPaymentMutation } from '../../redux/api/paymentsApi';
import { showSuccess } from '../../services/toasts';

const USUAL_REASONS = ['Paid twice', 'Wrong payee', 'Wrong amount', 'Deal called off'];

function PaymentForStaff({ payment }) {
  const [refundPayment] = useRefundPaymentMutation();
  const [isAsking, setIsAsking] = useState(false);
  const canRefund =
    canMove(PAYMENT_LIFECYCLE, payment.status, 'refund', 'staff') &&
    !payment.isRefunding &&
    !payment.isOwn;
  const isInHand = canRefund || (Boolean(payment.waitingSince) && !payment.isOwn);

  async function refund({ reason }) {
    const { isRefunding } = await refundPayment({ id: payment.id, reason }).unwrap();
    setIsAsking(false);
    showSuccess(isRefunding ? 'Refund started' : 'Payment refunded');
  }

  return (
    <>
      <Body
        footer={
          isInHand && (
            <Claimed itemId={payment.id}>
              {canRefund ? (
                <Button kind="danger" title="Refund" writes onPress={() => setIsAsking(true)} />
              ) : (
                <Notice icon="user">You are looking into this payment.</Notice>
              )}
            </Claimed>
          )
        }
      >
        {payment.isOwn && <Notice>This payment is yours, so a colleague must handle it.</Notice>}
        <PaymentDetails payment={payment}>
          <Fact
            label="Payer’s number"
            value={payment.payerPhone && formatPhone(payment.payerPhone)}
          />
        </PaymentDetails>
        <StaffHistory itemId={payment.id} />
      </Body>
      <ReasonSheet
        title="Refund this payment?"
        message={`${formatRupees(payment.total)} goes back to the card, fee included, and the cashback is reversed. Both parties can read your reason.`}
        suggestions={USUAL_REASONS}
        confirmTitle={`Refund ${formatRupees(payment.total)}`}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onSubmit={refund}
      />
    </>
  );
}

export function StaffPaymentScreen({ route }) {
  const query = useWatchedPayment('staffPayment', route.params.id);
  return (
    <Screen title="Payment">
      <QueryView query={query}>{(payment) => <PaymentForStaff payment={payment} />}</QueryView>
    </Screen>
  );
}
