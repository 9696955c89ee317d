// This folder is what the manual says of a rent book, worked out the slow way. Its model imports
// nothing from the product, so that the two can be wrong only in different ways.

const DAY = 86_400_000;
const dayOf = (time) => new Date(time).toISOString().slice(0, 10);
const daysFrom = (first, last) => Math.max(0, (Date.parse(last) - Date.parse(first)) / DAY + 1);

export const daysAfter = (day, count) => dayOf(Date.parse(day) + count * DAY);
export const latest = (...days) => days.sort().at(-1);
export const earliest = (...days) => days.sort()[0];
export const taxYearOf = (day) => Number(day.slice(0, 4)) - Number(day.slice(5, 7) < '04');

/** A date in a later month, or that month's last if it is too short. */
export function monthsAfter(day, count, date = Number(day.slice(8))) {
  const [year, month] = day.split('-').map(Number);
  return dayOf(Math.min(Date.UTC(year, month + count, 0), Date.UTC(year, month - 1 + count, date)));
}

export const endOfMonths = (day, count) =>
  day.endsWith('-01')
    ? daysAfter(monthsAfter(day, count), -1)
    : monthsAfter(day, count, Number(day.slice(8)) - 1);

export const termEndOf = (book) => endOfMonths(book.startDate, book.termMonths);

/** Every month of the term and any beyond it. A book with no `lastDay` runs from month to month. */
export function monthsOf(book, today) {
  const { startDate, isFirstMonthByDay, lastDay } = book;
  const termEnd = termEndOf(book);
  const horizon = latest(termEnd, lastDay ?? daysAfter(today, 31));
  const startOf = (index) =>
    index === book.termMonths && horizon === termEnd && !isFirstMonthByDay
      ? daysAfter(termEnd, 1)
      : monthsAfter(startDate, index, isFirstMonthByDay ? 1 : undefined);
  const terms = { rent: book.rent, maintenance: book.maintenance, dueDay: book.dueDay };
  const months = [];
  for (let index = 0, years = 1; startOf(index) <= horizon; index += 1) {
    const [from, to] = [latest(startDate, startOf(index)), daysAfter(startOf(index + 1), -1)];
    const month = from.slice(0, 7);
    if (from >= monthsAfter(startDate, 12 * years)) {
      terms.rent = Math.round((terms.rent * (100 + (book.yearlyRise ?? 0))) / 100);
      years += 1;
    }
    for (const step of book.agreed) if (step.from === month) terms[step.name] = step.value;
    const lived = daysFrom(from, earliest(to, lastDay ?? to));
    const share = (amount) => Math.round((amount * lived) / daysFrom(startOf(index), to));
    const dueDates = [0, 1].map((ahead) => monthsAfter(from, ahead, terms.dueDay));
    months.push({
      ...{ month, from, terms: { ...terms } },
      dueDate: isFirstMonthByDay ? latest(from, dueDates[0]) : dueDates.find((day) => day >= from),
      due: share(terms.rent),
      maintenance: share(terms.maintenance),
      isLeftEarly: Boolean(lastDay) && lastDay < to && lastDay !== termEnd,
    });
  }
  return months;
}
