import AsyncStorage from '@react-native-async-storage/async-storage';
import { CARD_WITH_BANK_STEP } from '../../dev/gateway/cards.js';
import { addPayee } from '../support/payments.js';
import { willAnswer, willClose, willStay } from './support/payment-page.js';
import { fill, launch, press, relaunch, sees, server } from './support/phone.js';

async function payThroughBank() {
  await fill('Credit card number', CARD_WITH_BANK_STEP.number);
  await fill('Expiry', '1260');
  await fill('CVV', '123');
  await press('Review');
  await press('Pay ₹20,300');
}

test('the bank’s step is declined, and then outlasts the app and is approved', async () => {
  const payer = await server.signIn();
  const app = await launch(payer, `pay?payeeId=${(await addPayee(payer)).id}&amount=20000`);
  willAnswer('decline');
  await payThroughBank();
  await sees('Your bank declined this payment');

  await press('Try again');
  const atBank = willStay();
  await payThroughBank();
  await atBank;
  const stored = await AsyncStorage.getItem('persist:chaabi');
  app.unmount();

  await AsyncStorage.setItem('persist:chaabi', stored);
  relaunch();
  await press(/Finish paying ₹20,000/);
  willClose('success');
  await press('Continue payment');
  await sees('Waiting for you');
  willAnswer('approve');
  await press('Continue payment');
  await sees('Cashback earned');
  expect((await payer.get('/payments')).items.map(({ status }) => status)).toEqual([
    'settled',
    'failed',
  ]);
});
