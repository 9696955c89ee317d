import AsyncStorage from '@react-native-async-storage/async-storage';
import { http } from '../../app/src/services/http.js';
import { addPayee, outcomeOf, pay } from '../support/payments.js';
import { fill, launch, press, relaunch, sees, server, staff } from './support/phone.js';

async function fillAll(values) {
  for (const [label, value] of Object.entries(values)) await fill(label, value);
}

const BANK = {
  'Account number': '001234567890',
  'Confirm account number': '001234567890',
  IFSC: 'hdfc0001234',
};

test('rent is paid, and neither card nor account number stays on the phone', async () => {
  await launch(await server.signIn(), 'pay');
  await press('Rent');
  await fillAll({ 'Landlord’s name': 'Test Landlord', ...BANK });
  await press('Continue');
  await fillAll({
    Amount: '20k',
    'Credit card number': '4111111111111111',
    Expiry: '0120',
    CVV: '123',
  });
  await press('Review');
  await sees('This card has expired');
  await fill('Expiry', '1260');
  await press('Review');
  await press('Pay ₹20,300');
  await sees('Cashback earned');

  const everWritten = JSON.stringify([
    AsyncStorage.setItem.mock.calls,
    AsyncStorage.multiSet.mock.calls,
  ]);
  expect(everWritten).toMatch(/openedAt/);
  expect(everWritten).not.toMatch(/4111 ?1111|001234567890|cvv\W/);
});

test('an attempt is stored before it is sent, and shown after a restart ahead of a new one', async () => {
  const payer = await server.signIn();
  const link = `pay?payeeId=${(await addPayee(payer)).id}&amount=20000`;
  async function review() {
    await fillAll({ 'Credit card number': '4111111111111111', Expiry: '1260', CVV: '123' });
    await press('Review');
  }
  const app = await launch(payer, link);
  await review();
  let storedOnSending;
  const watcher = http.interceptors.request.use(async (request) => {
    if (request.url === '/payments') storedOnSending = await AsyncStorage.getItem('persist:chaabi');
    return request;
  });
  await press('Pay ₹20,300');
  await sees('Cashback earned');
  http.interceptors.request.eject(watcher);
  app.unmount();

  await AsyncStorage.setItem('persist:chaabi', storedOnSending);
  relaunch(link);
  await sees('Twenty thousand rupees');
  await sees('Before you pay, check your last payment');
  await press('Start a new payment');
  await review();
  await sees('This is a new payment');
  expect((await payer.get('/payments')).items).toHaveLength(1);
});

test('history and rewards lead to a receipt', async () => {
  const payer = await server.signIn();
  await outcomeOf(payer, await pay(payer));
  await launch(payer, 'pay');
  await press(/Rewards/);
  await sees('+₹100');
  await press('Back');
  await press('History');
  await press(/₹20,000/);
  await sees('Twenty thousand rupees');
});

test('an owner adds a payout account, which a payer of their listing then sees', async () => {
  const owner = await server.signIn();
  const app = await launch(owner, 'payouts');
  await press('Add payout account');
  await fillAll(BANK);
  await press('Save account');
  await sees('HDFC Bank ••7890');
  app.unmount();

  await launch(await server.signIn(), `pay?listingId=${await server.addListing(owner)}`);
  await sees('HDFC Bank ••7890');
  await sees('This is not escrow');
});

test('staff find and refund a payment', async () => {
  const payer = await server.signIn();
  const { gatewayRef } = await outcomeOf(payer, await pay(payer));
  await launch(staff, 'staff?queue=payments');
  await fill('Find a payment', gatewayRef);
  await press('Search payments');
  await press(/₹20,000/);
  await press('Refund');
  await press('Paid twice');
  await press('Refund ₹20,300');
  await sees('Returned to the card in full');
});
