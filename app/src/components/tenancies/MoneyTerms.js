import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, formatMonth, istDate } from '#domain/basics/time.js';
import { countOf } from '#domain/basics/words.js';
import { monthOf } from '#domain/tenancies/schedule.js';
import { useNow } from '../../hooks/useNow';
import { Fact } from '../kit';

const inMonths = (count) => (count === 0 ? 'None' : count && countOf(count, 'month'));

const STEP_FACTS = {
  rent: (rent, month) => ({ label: `Rent from ${month}`, value: formatRupees(rent) }),
  maintenance: (amount, month) => ({
    label: `Maintenance from ${month}`,
    value: formatRupees(amount),
  }),
  dueDay: (day, month) => ({ label: `Due day from ${month}`, value: day }),
};

/** What has been agreed for months still to come. This month's may not have begun yet. */
function StepsAhead({ tenancy: { steps, current } }) {
  const thisMonth = monthOf(istDate(useNow()));
  const isInForce = ({ from, ...terms }) =>
    from < thisMonth ||
    (from === thisMonth && Object.keys(terms).every((name) => terms[name] === current[name]));
  return steps
    .filter((step) => !isInForce(step))
    .sort((a, b) => a.from.localeCompare(b.from))
    .flatMap(({ from, ...terms }) =>
      Object.entries(terms).map(([name, value]) => (
        <Fact key={name + from} {...STEP_FACTS[name](value, formatMonth(from))} />
      )),
    );
}

/** What a tenancy costs today and how long it runs, for its parties and for whoever is invited. */
export function MoneyTerms({ tenancy }) {
  const { current, yearlyRise, deposit, startDate, termMonths, isMonthToMonth } = tenancy;
  const isEnding = Boolean(tenancy.noticeOn ?? tenancy.endAgreedOn);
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
      <StepsAhead tenancy={tenancy} />
      <Fact label="Deposit" value={formatRupees(deposit)} />
      <Fact
        label="Term"
        value={
          isMonthToMonth ? `${term} from ${start}, then month to month` : `${term} from ${start}`
        }
      />
      <Fact label="Last day" value={isEnding && formatDate(tenancy.endDate)} />
      <Fact label="Lock-in" value={inMonths(tenancy.lockInMonths)} />
      <Fact label="Notice" value={inMonths(tenancy.noticeMonths)} />
    </>
  );
}
