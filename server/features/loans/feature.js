import { loanQueue, removeLoansOfAccount } from './leads.js';
import { loanRoutes, staffLoanRoutes } from './routes.js';

export default {
  routes: [loanRoutes, staffLoanRoutes],
  queues: { loans: loanQueue.count },
  on: { accountDeleted: removeLoansOfAccount },
};
