import { ActivityIndicator, View } from 'react-native';
import { PAYMENT_LIFECYCLE } from '#domain/payments/lifecycle.js';
import { payeeLines, recordLines } from '#domain/payments/receipt.js';
import { colors } from '../../constants/theme';
import { Card, Icon, Notice, Text } from '../kit';
import { BigAmount } from './BigAmount';
import { Lines } from './Lines';
import { PriceCard } from './PriceCard';

const ICONS = { settled: 'check', failed: 'x', refunded: 'corner-up-left' };

function Outcome({ payment: { status, direction } }) {
  const { label, tone } = PAYMENT_LIFECYCLE.states[status];
  return (
    <View className="items-center gap-2">
      <View
        className="h-16 w-16 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[`${tone}Tint`] }}
      >
        {ICONS[status] ? (
          <Icon name={ICONS[status]} size={32} color={tone} />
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

function Explanation({ payment: { status, failureReason, refundReason, isRefunding } }) {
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
        No money was taken, and nothing is retried by itself.
      </Notice>
    );
  }
  if (status !== 'refunded' && !isRefunding) return null;
  return (
    <Notice title={isRefunding ? 'A refund is on its way' : 'Returned to the card in full'}>
      {refundReason}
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
