import { formatRupees } from '#domain/basics/rupees.js';
import { totalOf } from '#domain/payments/pricing.js';
import { priceLines } from '#domain/payments/receipt.js';
import { Card, Fact } from '../kit';
import { Lines } from './Lines';

const CASHBACK_LOOKS = {
  settled: { label: 'Cashback earned', color: 'good' },
  refunded: { label: 'Cashback reversed', color: 'muted' },
};

/** @param {{ price: object }} props A payment, or the price of one that is being reviewed. */
export function PriceCard({ price }) {
  const cashback = CASHBACK_LOOKS[price.status] ?? { label: 'Cashback once paid', color: 'good' };
  return (
    <Card isOutlined>
      <Lines lines={priceLines(price)} />
      <Fact isTotal label="Total" value={formatRupees(totalOf(price))} />
      <Fact {...cashback} value={formatRupees(price.cashback)} />
    </Card>
  );
}
