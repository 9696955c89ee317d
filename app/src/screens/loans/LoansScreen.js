import { Body, EmptyState, FormSkeleton, QueryView, Screen } from '../../components/kit';
import { LoanForm } from '../../components/loans/LoanForm';
import { LoanHistory } from '../../components/loans/LoanHistory';
import { useSettingsQuery } from '../../redux/api/accountApi';

const Unavailable = () => (
  <Body>
    <EmptyState
      icon="bank-outline"
      title="Loans are unavailable"
      message="We have no partner lender at present. Your own bank can tell you what you could borrow."
    />
    <LoanHistory />
  </Body>
);

export function LoansScreen({ route }) {
  const settings = useSettingsQuery();
  return (
    <Screen title="Loans">
      <QueryView query={settings} skeleton={<FormSkeleton />}>
        {({ lenderName }) =>
          lenderName ? (
            <LoanForm
              lenderName={lenderName}
              amount={route.params?.amount}
              onLenderChanged={settings.refetch}
            />
          ) : (
            <Unavailable />
          )
        }
      </QueryView>
    </Screen>
  );
}
