import { AgreementForm } from '../../components/agreements/AgreementForm';
import { useStartingDetails } from '../../components/agreements/useStartingDetails';
import { FormSkeleton, Notice, Screen } from '../../components/kit';
import { useKeyed } from '../../hooks/useKeyed';
import { useRequestAgreementMutation } from '../../redux/api/agreementsApi';
import { showSuccess } from '../../services/toasts';

export function RequestAgreementScreen({ navigation, route }) {
  const { details, link } = useStartingDetails(route.params);
  const requestAgreement = useKeyed(useRequestAgreementMutation());

  function showRequest({ id }) {
    showSuccess('Request submitted');
    navigation.replace('Agreement', { id });
  }

  return (
    <Screen title="Request agreement">
      {!details ? (
        <FormSkeleton />
      ) : (
        <AgreementForm
          details={details}
          submitTitle="Submit request"
          save={(values) => requestAgreement({ ...values, ...link }).unwrap()}
          onSaved={showRequest}
        >
          <Notice tone="good" icon="clock" title="Ready within 24 hours">
            We prepare the PDF from these details, for you to stamp and sign.
          </Notice>
        </AgreementForm>
      )}
    </Screen>
  );
}
