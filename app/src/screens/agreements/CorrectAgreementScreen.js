import { detailsOf } from '#domain/agreements/input.js';
import { AgreementForm } from '../../components/agreements/AgreementForm';
import { formValuesOf } from '../../components/agreements/startingDetails';
import { FormSkeleton, QueryView, Screen } from '../../components/kit';
import { useAgreementQuery, useCorrectAgreementMutation } from '../../redux/api/agreementsApi';
import { showSuccess } from '../../services/toasts';

function CorrectionForm({ agreement, onSaved }) {
  const [correct] = useCorrectAgreementMutation();
  const { id, version } = agreement;
  return (
    <AgreementForm
      details={formValuesOf(detailsOf(agreement))}
      submitTitle="Save details"
      save={(details) => correct({ id, version, ...details }).unwrap()}
      onSaved={onSaved}
    />
  );
}

export function CorrectAgreementScreen({ navigation, route }) {
  function finish() {
    showSuccess('Details saved');
    navigation.goBack();
  }
  return (
    <Screen title="Correct details">
      <QueryView query={useAgreementQuery(route.params.id)} skeleton={<FormSkeleton />}>
        {(agreement) => <CorrectionForm agreement={agreement} onSaved={finish} />}
      </QueryView>
    </Screen>
  );
}
