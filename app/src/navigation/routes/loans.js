import { LoansScreen } from '../../screens/loans/LoansScreen';

export const loansRoutes = [{ name: 'Loans', component: LoansScreen, path: 'loans' }];
