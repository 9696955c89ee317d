import { screen } from '@testing-library/react-native';
import { MINUTE } from '#domain/basics/time.js';
import { driveLocalServer } from '../../dev/drivers/client.js';
import { CREDIT_CARD, DEBIT_CARD } from '../../dev/gateway/cards.js';
import { addPayee } from '../support/payments.js';
import { willAnswer, willClose } from './support/payment-page.js';
import { launch, press, sees } from './support/phone.js';

jest.mock('../../app/src/constants/server.js', () => ({ API_URL: process.env.CARD_PAGE_API_URL }));

const server = driveLocalServer(process.env.CARD_PAGE_API_URL);

async function payWithoutCard() {
  await sees('The 1.5% card fee is ₹300, so your card pays ₹20,300.');
  expect(screen.queryByLabelText('Credit card number')).toBeNull();
  await press('Review');
  await press('Pay ₹20,300');
}

test('the provider’s card page is refused, abandoned, resumed and paid', async () => {
  const payer = await server.signIn();
  await launch(payer, `pay?payeeId=${(await addPayee(payer)).id}&amount=20000`);
  willAnswer('approve', DEBIT_CARD);
  await payWithoutCard();
  await sees('This is a debit card. Use a credit card.');

  await press('Try again');
  willClose();
  await payWithoutCard();
  await sees('Waiting for you');
  await server.moveClockBy(15 * MINUTE);
  await sees('The time to finish this payment ran out');

  await press('Try again');
  willClose();
  await payWithoutCard();
  willAnswer('approve', CREDIT_CARD);
  await press('Continue payment');
  await sees('Cashback earned');
  await sees('Visa ••1111');
});
