import { formatMonth } from '#domain/basics/time.js';
import { EmptyState, QueryView, Screen } from '../../components/kit';
import { MonthPage } from '../../components/tenancies/MonthPage';
import { useTenancyQuery } from '../../redux/api/tenanciesApi';

export function RentMonthScreen({ route }) {
  const { id, month } = route.params;
  return (
    <Screen title={`Rent for ${formatMonth(month)}`}>
      <QueryView query={useTenancyQuery(id)}>
        {(tenancy) => {
          const row = tenancy.months.find((candidate) => candidate.month === month);
          return row ? (
            <MonthPage tenancy={tenancy} row={row} />
          ) : (
            <EmptyState
              icon="calendar"
              title="No rent for this month"
              message="It is outside the tenancy’s term."
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
