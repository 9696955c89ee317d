import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate } from '#domain/basics/time.js';
import { countOf } from '#domain/basics/words.js';
import { Fact } from '../kit';

/** What a tenancy costs today and how long it runs, for its parties and for whoever is invited. */
export function MoneyTerms({ tenancy }) {
  const { current, yearlyRise, deposit, startDate, termMonths, isMonthToMonth } = tenancy;
  const [term, start] = [countOf(termMonths, 'month'), formatDate(startDate)];
  return (
    <>
      <Fact label="Monthly rent" value={formatRupees(current.rent)} />
      <Fact label="Yearly rise" value={yearlyRise > 0 && `${yearlyRise}%`} />
      <Fact
        label="Maintenance a month"
        value={current.maintenance > 0 && formatRupees(current.maintenance)}
      />
      <Fact label="Due on day" value={current.dueDay} />
      <Fact label="Deposit" value={formatRupees(deposit)} />
      <Fact
        label="Term"
        value={
          isMonthToMonth ? `${term} from ${start}, then month to month` : `${term} from ${start}`
        }
      />
    </>
  );
}
