import { useLoansInfiniteQuery } from '../../redux/api/loansApi';
import { PagedSection } from '../kit';
import { LoanCard } from './LoanCard';

/** The user's requests. It draws nothing until there is one. */
export function LoanHistory() {
  return (
    <PagedSection title="Your requests" query={useLoansInfiniteQuery()} className="gap-3">
      {(loan) => <LoanCard key={loan.id} loan={loan} />}
    </PagedSection>
  );
}
