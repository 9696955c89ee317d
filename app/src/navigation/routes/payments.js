import { PaymentsScreen } from '../../screens/payments/PaymentsScreen';
import { PayoutAccountScreen } from '../../screens/payments/PayoutAccountScreen';
import { PayoutsScreen } from '../../screens/payments/PayoutsScreen';
import { PayScreen } from '../../screens/payments/PayScreen';
import { ReceiptScreen } from '../../screens/payments/ReceiptScreen';
import { RewardsScreen } from '../../screens/payments/RewardsScreen';
import { StaffPaymentScreen } from '../../screens/payments/StaffPaymentScreen';

export const paymentsRoutes = [
  { name: 'Pay', component: PayScreen, path: 'pay' },
  { name: 'Payments', component: PaymentsScreen, path: 'payments' },
  { name: 'Receipt', component: ReceiptScreen, path: 'payments/:id' },
  { name: 'Rewards', component: RewardsScreen, path: 'rewards' },
  { name: 'Payouts', component: PayoutsScreen, path: 'payouts' },
  { name: 'PayoutAccount', component: PayoutAccountScreen, path: 'payouts/account' },
  {
    name: 'StaffPayment',
    component: StaffPaymentScreen,
    path: 'staff/payments/:id',
    audience: 'staff',
  },
];
