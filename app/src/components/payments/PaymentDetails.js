import { ActivityIndicator, View } from 'react-native';
import { formatDay, formatInstant } from '#domain/basics/time.js';
import { paymentStanding } from '#domain/payments/lifecycle.js';
import { payeeLines, recordLines } from '#domain/payments/receipt.js';
import { colors } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { Card, Icon, Notice, Text } from '../kit';
import { BigAmount } from './BigAmount';
import { Lines } from './Lines';
import { PriceCard } from './PriceCard';

const ICONS = { settled: 'check', failed: 'x', refunded: 'corner-up-left' };

function Outcome({ payment }) {
  const { status, direction, action, arrivesAt } = payment;
  const { label, tone } = paymentStanding(payment);
  // A spinner would promise an end within moments.
  const icon = ICONS[status] ?? ((action || arrivesAt) && 'clock');
  return (
    <View className="items-center gap-2">
      <View
        className="h-16 w-16 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[`${tone}Tint`] }}
      >
        {icon ? (
          <Icon name={icon} size={32} color={tone} />
        ) : (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        )}
      </View>
      <Text aria-live="polite" variant="heading" color={tone}>
        {status === 'settled' && direction === 'received' ? 'Received' : label}
      </Text>
    </View>
  );
}

function moneyOfFailed({ isRefunding, refundedAt }) {
  if (isRefunding)
    return 'Your card was charged after it had failed, and we are returning the money.';
  return refundedAt
    ? 'Your card was charged after it had failed, and the money has been returned in full.'
    : 'No money was taken, and nothing is retried by itself.';
}

function Explanation({ payment }) {
  const { status, action, arrivesAt, failureReason, refundReason, isRefunding } = payment;
  const now = useNow();
  if (action) {
    return (
      <Notice tone="waiting" icon="lock" title="One step is left">
        {`Finish it on the bank’s or provider’s page by ${formatInstant(action.expiresAt)}. If you do not, the payment lapses and nothing is taken.`}
      </Notice>
    );
  }
  if (status === 'initiated') {
    return (
      <Notice tone="waiting" icon="clock" title="Do not pay again">
        The bank has not answered yet. We keep asking, and the result will be in your inbox.
      </Notice>
    );
  }
  if (status === 'failed') {
    return (
      <Notice tone="bad" title={failureReason}>
        {moneyOfFailed(payment)}
      </Notice>
    );
  }
  if (status === 'refunded' || isRefunding) {
    return (
      <Notice title={isRefunding ? 'A refund is on its way' : 'Returned to the card in full'}>
        {refundReason}
      </Notice>
    );
  }
  if (!arrivesAt || new Date(arrivesAt) <= now) return null;
  return (
    <Notice tone="info" icon="calendar">
      {payment.direction === 'received'
        ? `Your bank should have the money by ${formatDay(arrivesAt)}.`
        : `The payee’s bank should have the money by ${formatDay(arrivesAt)}.`}
    </Notice>
  );
}

/** A payment in full, as its payer, its recipient or staff see it. `children` are more Facts. */
export function PaymentDetails({ payment, children }) {
  return (
    <>
      <View className="gap-1">
        <Outcome payment={payment} />
        <BigAmount amount={payment.amount} />
      </View>
      <View className="gap-3">
        <Explanation payment={payment} />
        <Card isOutlined>
          <Lines lines={payeeLines(payment)} />
        </Card>
        {payment.direction === 'sent' && payment.status !== 'failed' && (
          <PriceCard price={payment} />
        )}
        <Card isOutlined>
          <Lines lines={recordLines(payment)} />
          {children}
        </Card>
      </View>
    </>
  );
}
