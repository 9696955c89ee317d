import { AgreementReview } from '../../components/agreements/AgreementReview';
import { OwnAgreement } from '../../components/agreements/OwnAgreement';
import { QueryView, Screen } from '../../components/kit';
import { useUser } from '../../hooks/useUser';
import { useAgreementQuery } from '../../redux/api/agreementsApi';

export function AgreementScreen({ route }) {
  const user = useUser();
  return (
    <Screen title="Agreement">
      <QueryView query={useAgreementQuery(route.params.id)}>
        {(agreement) =>
          agreement.userId === user.id ? (
            <OwnAgreement agreement={agreement} />
          ) : (
            <AgreementReview key={agreement.id} agreement={agreement} />
          )
        }
      </QueryView>
    </Screen>
  );
}
