import { SLOW_ACCOUNTS } from '../../dev/gateway/payees.js';
import { addPayee } from '../support/payments.js';
import { fill, launch, press, sees, server } from './support/phone.js';

test('a landlord adds a UPI ID', async () => {
  await launch(await server.signIn(), 'payouts');
  await press('Add UPI ID');
  await fill('UPI ID', ' Meera@OkAxis');
  await press('Save UPI ID');
  await sees('meera@okaxis');
});

test('Pay asks for no card while the bank is checking the payee', async () => {
  const payer = await server.signIn();
  const { id } = await addPayee(payer, { accountNo: SLOW_ACCOUNTS.accepted });
  await launch(payer, `pay?payeeId=${id}`);
  await sees('The bank is checking this account');
});
