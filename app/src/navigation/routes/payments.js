import { deferred } from '../deferred';

export const paymentsRoutes = [
  { name: 'Pay', component: deferred('PayScreen'), path: 'pay' },
  { name: 'Payments', component: deferred('PaymentsScreen'), path: 'payments' },
  { name: 'Receipt', component: deferred('ReceiptScreen'), path: 'payments/:id' },
  { name: 'Rewards', component: deferred('RewardsScreen'), path: 'rewards' },
  { name: 'Payouts', component: deferred('PayoutsScreen'), path: 'payouts' },
  { name: 'PayoutAccount', component: deferred('PayoutAccountScreen'), path: 'payouts/account' },
  {
    name: 'StaffPayment',
    component: deferred('StaffPaymentScreen'),
    path: 'staff/payments/:id',
    audience: 'staff',
  },
];
