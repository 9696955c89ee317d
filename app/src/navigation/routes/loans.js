import { deferred } from '../deferred';

export const loansRoutes = [{ name: 'Loans', component: deferred('LoansScreen'), path: 'loans' }];
