import { useState } from 'react';
import { detailsOf } from '#domain/agreements/input.js';
import { AgreementForm } from '../../components/agreements/AgreementForm';
import { formValuesOf } from '../../components/agreements/startingDetails';
import { FormSkeleton, QueryView, Screen } from '../../components/kit';
import { useAgreementQuery, useCorrectAgreementMutation } from '../../redux/api/agreementsApi';
import { showSuccess } from '../../services/toasts';

function CorrectionForm({ agreement, onSaved }) {
  const [correct] = useCorrectAgreementMutation();
  const [opened] = useState(detailsOf(agreement));

  // Only what was edited here is changed, so a colleague's correction of another field survives.
  function save(details) {
    const { id, version } = agreement;
    const edits = Object.entries(details).filter(([name, value]) => value !== opened[name]);
    return correct({ id, version, ...detailsOf(agreement), ...Object.fromEntries(edits) }).unwrap();
  }

  return (
    <AgreementForm
      details={formValuesOf(opened)}
      submitTitle="Save details"
      save={save}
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
