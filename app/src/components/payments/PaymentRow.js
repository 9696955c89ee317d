import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDay } from '#domain/basics/time.js';
import { PAYMENT_CATEGORIES } from '#domain/payments/categories.js';
import { paymentStanding } from '#domain/payments/lifecycle.js';
import { nameOrDeleted } from '#domain/payments/receipt.js';
import { unbroken } from '../../utils/unbroken';
import { Avatar, Text, Touchable, useIsTextLarge } from '../kit';
import { CATEGORY_LOOKS } from './categoryLooks';

export function PaymentRow({ payment, onPress, className = '' }) {
  const { label, tone } = paymentStanding(payment);
  const otherParty = payment.direction === 'sent' ? payment.payee?.name : payment.payerName;
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      onPress={onPress}
      className={`${isTextLarge ? '' : 'flex-row items-center gap-3'} ${className}`}
    >
      <Avatar icon={CATEGORY_LOOKS[payment.category].icon} />
      <View className="shrink grow gap-0.5">
        <Text variant="row" numberOfLines={1}>
          {nameOrDeleted(otherParty)}
        </Text>
        <Text
          variant="caption"
          color="muted"
        >{`${PAYMENT_CATEGORIES[payment.category]} · ${unbroken(formatDay(payment.createdAt))}`}</Text>
      </View>
      <View
        className={isTextLarge ? 'flex-row flex-wrap items-center gap-x-3' : 'items-end gap-0.5'}
      >
        <Text variant="row" weight="semibold">
          {formatRupees(payment.amount)}
        </Text>
        <Text variant="caption" weight="semibold" color={tone}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
