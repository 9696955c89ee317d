import { noticeKinds } from './entries.js';

export const LOAN_NOTICES = noticeKinds(
  { topic: 'services', opens: () => ['Loans'], body: 'Open Loans to read their note.' },
  {
    loan_submitted: {
      title: 'Loan request sent',
      body: 'We will tell you when the lender responds.',
    },
    loan_contacted: { title: 'The lender has responded' },
    loan_declined: { title: 'The lender declined your loan request' },
  },
);
